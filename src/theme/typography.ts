import type { TextStyle } from 'react-native';

import type { Language } from '@/locale/languages';

interface TypeStyle {
    fontSize: number;
    fontWeight: FontWeight;
    lineHeightRatio: number;
    /** Reading text follows the system size to 200%. Display type, already large, grows less. */
    maxFontScale: number;
}

const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700', heavy: '800' } as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;

export const TYPE_STYLES = {
    number: { fontSize: 88, fontWeight: 'heavy', lineHeightRatio: 1.1, maxFontScale: 1 },
    title: { fontSize: 34, fontWeight: 'heavy', lineHeightRatio: 1.2, maxFontScale: 1.15 },
    figure: { fontSize: 28, fontWeight: 'heavy', lineHeightRatio: 1.22, maxFontScale: 1.3 },
    heading: { fontSize: 22, fontWeight: 'heavy', lineHeightRatio: 1.27, maxFontScale: 1.55 },
    subhead: { fontSize: 18, fontWeight: 'bold', lineHeightRatio: 1.35, maxFontScale: 1.85 },
    reading: { fontSize: 17, fontWeight: 'regular', lineHeightRatio: 1.6, maxFontScale: 2 },
    body: { fontSize: 16, fontWeight: 'regular', lineHeightRatio: 1.45, maxFontScale: 2 },
    secondary: { fontSize: 14, fontWeight: 'regular', lineHeightRatio: 1.4, maxFontScale: 2 },
    caption: { fontSize: 13, fontWeight: 'regular', lineHeightRatio: 1.3, maxFontScale: 2 },
    /** Tab and axis labels, which share a fixed width and repeat information given elsewhere. */
    label: { fontSize: 12, fontWeight: 'regular', lineHeightRatio: 1.35, maxFontScale: 1.15 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

const TALL_LINE_HEIGHT_RATIO = 1.6;

export function getFontStyle(
    variant: TextVariant,
    weight: FontWeight | undefined,
    { font, glyphHeight }: Pick<Language, 'font' | 'glyphHeight'>,
): Pick<TextStyle, 'fontFamily' | 'fontSize' | 'fontWeight' | 'lineHeight' | 'letterSpacing'> {
    const { fontSize, fontWeight, lineHeightRatio } = TYPE_STYLES[variant];
    // Digits have no stacked marks in any script.
    const isTall = glyphHeight === 'tall' && variant !== 'number';
    return {
        fontFamily: font === 'inter' ? 'Inter' : undefined,
        fontSize,
        fontWeight: FONT_WEIGHTS[weight ?? fontWeight],
        lineHeight: Math.round(fontSize * (isTall ? TALL_LINE_HEIGHT_RATIO : lineHeightRatio)),
        letterSpacing: font === 'inter' && fontWeight === 'heavy' ? fontSize * -0.012 : 0,
    };
}

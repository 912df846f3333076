import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';
import { LANGUAGES, type LanguageCode } from '@/locale/languages';
import type { ColorName } from '@/theme/themes';
import { getFontStyle, TYPE_STYLES, type FontWeight, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    weight?: FontWeight;
    color?: ColorName;
    align?: 'center' | 'end';
    /** Gives digits one width, for a figure that changes in place. */
    isTabular?: boolean;
    /** For text in another language than the app's. */
    language?: LanguageCode;
    ref?: Ref<NativeText>;
}

export function Text({
    variant = 'body',
    weight,
    color = 'text',
    align,
    isTabular = false,
    language,
    style,
    ...props
}: TextProps): ReactElement {
    const locale = useLocale();
    const textLanguage = language ?? locale.language;
    styles.useVariants({ align, isTabular });

    return (
        <NativeText
            accessibilityLanguage={textLanguage}
            lineBreakStrategyIOS="hangul-word"
            maxFontSizeMultiplier={TYPE_STYLES[variant].maxFontScale}
            style={[styles.font(variant, weight, textLanguage, color), styles.text, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    font: (
        variant: TextVariant,
        weight: FontWeight | undefined,
        language: LanguageCode,
        color: ColorName,
    ) => ({ ...getFontStyle(variant, weight, LANGUAGES[language]), color: theme.colors[color] }),
    text: {
        variants: {
            // In a native Text, `left` is the start edge and `right` the end edge.
            align: {
                default: { textAlign: 'left' },
                center: { textAlign: 'center' },
                end: { textAlign: 'right' },
            },
            isTabular: { true: { fontVariant: ['tabular-nums'] } },
        },
    },
}));

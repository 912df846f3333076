import { TYPE_STYLES } from '@/theme/typography';

const LOGICAL_ALIGNMENTS: Record<string, string> = { left: 'start', right: 'end' };

/** The inline styles that make `element` match a phone. */
function getCorrections(element: HTMLElement, fontScale: number): Partial<CSSStyleDeclaration> {
    const { textAlign, fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const typeStyle = Object.values(TYPE_STYLES).find((style) => style.fontSize === size);
    const scale = Math.min(fontScale, typeStyle?.maxFontScale ?? 1);
    const isLabel = !element.matches('input, textarea');

    return {
        ...(isLabel && { textAlign: LOGICAL_ALIGNMENTS[textAlign] ?? textAlign }),
        ...(scale !== 1 && {
            fontSize: `${size * scale}px`,
            lineHeight: `${parseFloat(lineHeight) * scale}px`,
        }),
    };
}

/**
 * Makes the browser lay out text as a phone does: `left` and `right` follow the layout direction,
 * sizes follow the system font scale up to each type style's limit, and headings have one level.
 */
export function emulateNativeText(root: HTMLElement, fontScale: number): void {
    const adjustedClassNames = new WeakMap<HTMLElement, string>();

    const observer = new MutationObserver(() => {
        const elements = [...root.querySelectorAll<HTMLElement>('[dir="auto"]')].filter(
            (element) => adjustedClassNames.get(element) !== element.className,
        );
        for (const element of elements) {
            adjustedClassNames.set(element, element.className);
            element.removeAttribute('style');
            if (element.role === 'heading') element.ariaLevel = '1';
        }
        // All reads come before all writes, so the browser computes styles once.
        const corrections = elements.map((element) => getCorrections(element, fontScale));
        elements.forEach((element, index) => Object.assign(element.style, corrections[index]));
    });
    observer.observe(root, { subtree: true, childList: true, attributeFilter: ['class'] });
}

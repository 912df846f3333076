import { TYPE_STYLES } from '@/theme/typography';

const LOGICAL_ALIGNMENTS: Record<string, string> = { left: 'start', right: 'end' };

function adjustText(element: HTMLElement, fontScale: number): void {
    element.style.cssText = '';
    const { textAlign, fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    const typeStyle = Object.values(TYPE_STYLES).find((style) => style.fontSize === size);
    const scale = Math.min(fontScale, typeStyle?.maxFontScale ?? 1);

    if (element.tagName !== 'INPUT' && element.tagName !== 'TEXTAREA') {
        element.style.textAlign = LOGICAL_ALIGNMENTS[textAlign] ?? textAlign;
    }
    // A phone's headings have one level.
    if (element.role === 'heading') element.ariaLevel = '1';
    element.style.fontSize = `${size * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/**
 * Makes the browser lay out text as a phone does: `left` and `right` follow the layout direction,
 * and sizes follow the system font scale up to each type style's limit.
 */
export function emulateNativeText(root: HTMLElement, fontScale: number): void {
    const adjustedClassNames = new WeakMap<HTMLElement, string>();

    const observer = new MutationObserver(() => {
        for (const element of root.querySelectorAll<HTMLElement>('[dir="auto"]')) {
            if (adjustedClassNames.get(element) === element.className) continue;
            adjustedClassNames.set(element, element.className);
            adjustText(element, fontScale);
        }
    });
    observer.observe(root, { subtree: true, childList: true, attributeFilter: ['class'] });
}

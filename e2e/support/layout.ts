/** Runs in the page. Returns one line for each text that is missing, clipped or out of its box. */
export function findLayoutFaults({ allowsWordBreaks }) {
    const TOLERANCE = 1.5;
    const faults = [];

    function findOverflow(element) {
        const box = element.getBoundingClientRect();
        if (element.scrollWidth > element.clientWidth + TOLERANCE) return 'is wider than its box';

        let isScrollable = false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { display, overflowY } = getComputedStyle(parent);
            if (display === 'contents') continue;
            const { left, right, top, bottom, height } = parent.getBoundingClientRect();
            if (box.left < left - TOLERANCE || box.right > right + TOLERANCE)
                return 'overflows sideways';
            if (overflowY === 'auto' && height < 40) return 'has no room to scroll';
            isScrollable ||= overflowY === 'auto';
            const isOutside = box.top < top - TOLERANCE || box.bottom > bottom + TOLERANCE;
            if (isOutside && !isScrollable) return 'overflows vertically';
        }
    }

    /** Finds a line break inside a word, in the scripts that break only between words. */
    function findBrokenWord(element) {
        const node = element.firstChild;
        const words = /[^\s\-/\u00ad\u2013\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]+/g;
        for (const { 0: word, index } of node?.nodeValue?.matchAll(words) ?? []) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const tops = [...range.getClientRects()]
                .filter((rect) => rect.width > 1)
                .map((rect) => rect.top);
            const isAfterSoftHyphen = node.nodeValue[index - 1] === '\u00ad';
            if (!isAfterSoftHyphen && Math.max(...tops) - Math.min(...tops) > 8)
                return `breaks "${word}"`;
        }
    }

    for (const element of document.querySelectorAll('#root [dir="auto"]:not(input, textarea)')) {
        if (!element.checkVisibility({ opacityProperty: true })) continue;
        const fault =
            (/\[missing|%\{/.test(element.textContent) && 'is untranslated') ||
            findOverflow(element) ||
            (!allowsWordBreaks && findBrokenWord(element));
        if (fault) faults.push(`"${element.textContent.slice(0, 40)}" ${fault}`);
    }

    const controls =
        '#root :is(button, input, [role="link"], [role="tab"], [role="radio"], [role="switch"])';
    for (const control of document.querySelectorAll(controls)) {
        const { width, height, top, bottom } = control.getBoundingClientRect();
        if (!control.checkVisibility()) continue;
        if (Math.min(width, height) < 47.5)
            faults.push(`"${control.ariaLabel}" is smaller than 48`);
        if (control.role === 'link' && (top < 0 || bottom > innerHeight))
            faults.push('Urgent is out of view');
    }
    return faults;
}

import type { ScreenReader } from '@/services/types';

export function createScreenReader(): ScreenReader {
    const announcer = Object.assign(document.createElement('div'), {
        id: 'announcer',
        role: 'status',
    });
    document.body.append(announcer);

    return {
        announce(text) {
            announcer.ariaLabel = text;
        },
        moveFocus(target) {
            if (!(target instanceof HTMLElement)) return;
            if (target.tabIndex < 0) target.tabIndex = -1;
            target.focus({ preventScroll: true });
        },
    };
}

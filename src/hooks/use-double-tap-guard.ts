import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** If `isEnabled`, true from the mount until the second tap of a double tap would have landed. */
export function useDoubleTapGuard(isEnabled: boolean): boolean {
    const [isGuarding, setIsGuarding] = useState(isEnabled);

    useEffect(() => {
        if (!isGuarding) return;
        const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, [isGuarding]);
    return isGuarding;
}

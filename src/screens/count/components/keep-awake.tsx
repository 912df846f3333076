import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useCount, useServices } from '@/hooks/use-app';

/** Keeps the screen on while a count is active and Count is in front. */
export function KeepAwake(): null {
    const { keepAwake } = useServices();
    const isActive = useCount((state) => state.activeCount !== null);
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!isActive || !isFocused) return;
        keepAwake.activate();
        return () => keepAwake.deactivate();
    }, [isActive, isFocused, keepAwake]);
    return null;
}

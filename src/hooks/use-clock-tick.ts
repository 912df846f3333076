import { useEffectEvent, useLayoutEffect } from 'react';

import { useServices } from './use-app';
import { useForeground } from './use-foreground';

/**
 * Calls `onTick` at once, whenever the clock reaches `originMs` plus a multiple of `intervalMs`,
 * and on foreground, because timers do not run in the background.
 * A null `originMs` stops the timer.
 */
export function useClockTick(
    originMs: number | null,
    intervalMs: number,
    onTick: () => void,
): void {
    const { clock } = useServices();
    const handleTick = useEffectEvent(onTick);

    useForeground(onTick);

    useLayoutEffect(() => {
        if (originMs === null) return;
        let timer: ReturnType<typeof setTimeout>;
        const scheduleTick = (): void => {
            const sinceTickMs = Math.abs(clock.getNowMs() - originMs) % intervalMs;
            timer = setTimeout(() => {
                scheduleTick();
                handleTick();
            }, intervalMs - sinceTickMs);
        };
        scheduleTick();
        handleTick();
        return () => clearTimeout(timer);
    }, [clock, originMs, intervalMs]);
}

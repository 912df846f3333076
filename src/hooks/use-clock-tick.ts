import { useEffect, useEffectEvent } from 'react';

import { useServices } from './use-app';
import { useForeground } from './use-foreground';

/**
 * Calls `onTick` whenever the clock reaches `originMs` plus a multiple of `intervalMs`,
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

    useEffect(() => {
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
        return () => clearTimeout(timer);
    }, [clock, originMs, intervalMs]);
}

import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Text } from '@/components/primitives/text';
import { SECOND_MS } from '@/constants/time';
import { getElapsedMs } from '@/helpers/count-transitions';
import { useCount, useServices } from '@/hooks/use-app';
import { useClockTick } from '@/hooks/use-clock-tick';
import { useLocale } from '@/hooks/use-locale';

/** Reads the clock when it mounts, and each second while `originMs` is set. */
function TimerText({ originMs }: { originMs: number | null }): ReactElement {
    const { formatElapsed } = useLocale();
    const { clock } = useServices();
    const [nowMs, setNowMs] = useState(() => clock.getNowMs());
    const elapsedMs = useCount(({ activeCount, result }) =>
        activeCount ? getElapsedMs(activeCount, nowMs) : (result?.durationSec ?? 0) * SECOND_MS,
    );
    useClockTick(originMs, SECOND_MS, () => setNowMs(clock.getNowMs()));

    return (
        <Text variant="figure" weight="bold" isTabular>
            {formatElapsed(elapsedMs)}
        </Text>
    );
}

/** Ticks only while Count is in front. The key makes it read the clock again on return. */
export function Timer(): ReactElement {
    const isFocused = useIsFocused();
    const startedAt = useCount((state) => state.activeCount?.startedAt ?? null);
    return <TimerText key={String(isFocused)} originMs={isFocused ? startedAt : null} />;
}

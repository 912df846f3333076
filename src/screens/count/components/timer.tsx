import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Text } from '@/components/primitives/text';
import { SECOND_MS } from '@/constants/time';
import { getElapsedMs } from '@/helpers/count-transitions';
import { useCount, useServices } from '@/hooks/use-app';
import { useClockTick } from '@/hooks/use-clock-tick';
import { useLocale } from '@/hooks/use-locale';

/** Ticks only while Count is in front. */
export function Timer(): ReactElement {
    const { formatElapsed } = useLocale();
    const { clock } = useServices();
    const isFocused = useIsFocused();
    const startedAt = useCount((state) => state.activeCount?.startedAt ?? null);
    const [nowMs, setNowMs] = useState(0);
    useClockTick(isFocused ? startedAt : null, SECOND_MS, () => setNowMs(clock.getNowMs()));

    const elapsedText = useCount(({ activeCount, result }) =>
        formatElapsed(
            activeCount ? getElapsedMs(activeCount, nowMs) : (result?.durationSec ?? 0) * SECOND_MS,
        ),
    );
    return (
        <Text variant="figure" weight="bold" isTabular>
            {elapsedText}
        </Text>
    );
}

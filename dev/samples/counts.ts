import { TARGET_KICK_COUNT } from '@/constants/count';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { EndedCountWithKicks } from '@/helpers/count';

export type SampleCountOptions = Pick<EndedCountWithKicks, 'startedAt' | 'durationSec'> &
    Partial<Pick<EndedCountWithKicks, 'id' | 'kickCount' | 'tzOffsetMin' | 'note' | 'strength'>>;

const NOTES = [
    'After dinner, on my left side. Mostly rolls.',
    'Stopped when the doorbell rang.',
    'Kicks low down today.\nHiccups afterwards, not counted.',
];

/** A repeatable value from 0 up to 1. */
function getNoise(seed: number): number {
    return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** A valid count, completed unless `kickCount` is below ten. */
export function createSampleCount(options: SampleCountOptions): EndedCountWithKicks {
    const { startedAt, durationSec, kickCount = TARGET_KICK_COUNT } = options;
    const elapsedMs = durationSec * SECOND_MS;
    const intervalMs = elapsedMs / (TARGET_KICK_COUNT - 1);
    const kicks = Array.from({ length: kickCount }, (_, index) => {
        const isEndpoint = index === 0 || index === TARGET_KICK_COUNT - 1;
        const jitter = isEndpoint ? 0 : (getNoise(durationSec + index) - 0.5) * 0.9;
        const atMs = Math.round((index + jitter) * intervalMs);
        return { id: crypto.randomUUID(), seq: index + 1, atMs };
    });
    return {
        id: crypto.randomUUID(),
        tzOffsetMin: 0,
        status: kickCount === TARGET_KICK_COUNT ? 'completed' : 'stopped',
        endedAt: startedAt + elapsedMs,
        kickCount,
        note: null,
        strength: null,
        kicks,
        ...options,
    };
}

/** `total` counts going back from `nowMs`, `countsPerDay` a day on average. */
export function createSampleHistory(
    total: number,
    nowMs: number,
    { countsPerDay = 3, tzOffsetMin = 0 } = {},
): EndedCountWithKicks[] {
    return Array.from({ length: total }, (_, index) => {
        const ageDays = Math.floor(index / countsPerDay);
        const indexInDay = index - Math.ceil(ageDays * countsPerDay);
        const ageMs =
            ageDays * DAY_MS + (1 + indexInDay * 4) * HOUR_MS + getNoise(index) * 50 * MINUTE_MS;
        return createSampleCount({
            startedAt: Math.round(nowMs - ageMs),
            durationSec: Math.round(60 * (13 + getNoise(index + 0.5) * 24)),
            kickCount: index % 9 === 2 ? 4 : TARGET_KICK_COUNT,
            tzOffsetMin,
            note: NOTES[index % 5 === 0 ? 0 : (index % 18) - 1] ?? null,
            strength: index % 3 === 0 ? 'strong' : null,
        });
    });
}

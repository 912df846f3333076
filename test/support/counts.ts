import { createSampleCount } from '../../dev/samples/counts';

export { createSampleCount, createSampleHistory } from '../../dev/samples/counts';

/** Monday 2027-01-11, 20:00 UTC: the time at which every flow test starts. */
export const NOW_MS = Date.UTC(2027, 0, 11, 20);

/** A count that started at an ISO 8601 instant. */
export function createCountAt(isoInstant, minutes, options = {}) {
    return createSampleCount({
        startedAt: Date.parse(isoInstant),
        durationSec: minutes * 60,
        ...options,
    });
}

/** Completed counts on consecutive days, the last one yesterday at 20:00 UTC. */
export function createDailyCounts(durationsMin) {
    return durationsMin.map((minutes, index) =>
        createSampleCount({
            startedAt: NOW_MS - (durationsMin.length - index) * 86_400_000,
            durationSec: minutes * 60,
        }),
    );
}

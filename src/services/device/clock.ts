import { getCalendars } from 'expo-localization';

import { MAX_UTC_OFFSET_MIN } from '@/constants/time';
import { toWallClockMs } from '@/helpers/local-day';

import type { Clock } from '../types';

const OFFSET_STEP_MIN = 15;

/** Finds the offset at which UTC shows the zone's wall clock. Null for a zone that Intl lacks. */
function findTzOffsetMin(timeZone: string, instantMs: number): number | null {
    const fields = { day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
    try {
        const wallClock = new Intl.DateTimeFormat('en', { ...fields, timeZone }).format(instantMs);
        const utcFormat = new Intl.DateTimeFormat('en', { ...fields, timeZone: 'UTC' });
        for (
            let offsetMin = -MAX_UTC_OFFSET_MIN;
            offsetMin <= MAX_UTC_OFFSET_MIN;
            offsetMin += OFFSET_STEP_MIN
        ) {
            if (utcFormat.format(toWallClockMs(instantMs, offsetMin)) === wallClock)
                return offsetMin;
        }
        return null;
    } catch {
        return null;
    }
}

export function createClock(): Clock {
    // Hermes's Date keeps the time zone of the launch, also after travel.
    const launchTimeZone = getCalendars()[0].timeZone;

    return {
        getNowMs: () => Date.now(),
        getTzOffsetMin(instantMs) {
            const { timeZone } = getCalendars()[0];
            const hasTravelled = timeZone !== null && timeZone !== launchTimeZone;
            // Subtracting from 0 gives 0 for UTC, where negation would give -0.
            const launchOffsetMin = 0 - new Date(instantMs).getTimezoneOffset();
            return (hasTravelled ? findTzOffsetMin(timeZone, instantMs) : null) ?? launchOffsetMin;
        },
    };
}

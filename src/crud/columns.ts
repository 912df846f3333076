import { and, between, ne, sql, type SQL } from 'drizzle-orm';

import { DAY_MS, MAX_UTC_OFFSET_MIN, MINUTE_MS } from '@/constants/time';
import { counts, kicks } from '@/db/schema';
import type { EndedCount } from '@/helpers/count';
import type { EpochDay, Period } from '@/helpers/local-day';

export const MAX_UTC_OFFSET_MS = MAX_UTC_OFFSET_MIN * MINUTE_MS;

export const isEnded = ne(counts.status, 'active');

/** For rows that match `isEnded`, where the schema's checks rule out the nulls. */
export const endedCountColumns = {
    id: counts.id,
    startedAt: counts.startedAt,
    tzOffsetMin: counts.tzOffsetMin,
    status: sql<EndedCount['status']>`${counts.status}`,
    endedAt: sql<number>`${counts.endedAt}`,
    durationSec: sql<number>`${counts.durationSec}`,
    kickCount: counts.kickCount,
    note: counts.note,
    strength: counts.strength,
};

export const kickColumns = { id: kicks.id, seq: kicks.seq, atMs: kicks.atMs };

// Literal constants keep the division an integer division.
const minuteMs = sql.raw(String(MINUTE_MS));
const dayMs = sql.raw(String(DAY_MS));

/** The SQL form of `getLocalDay`. SQLite truncates toward zero, so the dividend is kept positive. */
export const localDay = sql<EpochDay>`((${counts.startedAt} + ${counts.tzOffsetMin} * ${minuteMs} + ${dayMs}) / ${dayMs} - 1)`;

/** The bound on `startedAt` lets SQLite use an index before it computes local days. */
export function isEndedInPeriod({ firstDay, lastDay }: Period): SQL | undefined {
    return and(
        isEnded,
        between(
            counts.startedAt,
            firstDay * DAY_MS - MAX_UTC_OFFSET_MS,
            (lastDay + 1) * DAY_MS + MAX_UTC_OFFSET_MS,
        ),
        between(localDay, firstDay, lastDay),
    );
}

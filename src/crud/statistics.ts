import { and, asc, between, count, desc, max, min, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { counts } from '@/db/schema';
import type { ChartData } from '@/helpers/chart-geometry';
import type { Period } from '@/helpers/local-day';

import { isEnded, isEndedInPeriod, localDay, MAX_UTC_OFFSET_MS } from './columns';

export interface PeriodTotals {
    countTotal: number;
    noteTotal: number;
}

/** The local days of the counts that started near the first count in `order`. */
function getEdgeDays(database: Database, order: SQL): Period | null {
    const edge = database
        .select({ startedAt: counts.startedAt })
        .from(counts)
        .where(isEnded)
        .orderBy(order)
        .limit(1)
        .get();
    if (!edge) return null;

    // Across time zones, the first or last instant need not have the first or last local day.
    const windowMs = 2 * MAX_UTC_OFFSET_MS;
    const isNear = between(counts.startedAt, edge.startedAt - windowMs, edge.startedAt + windowMs);
    const days = database
        .select({ firstDay: min(localDay).mapWith(Number), lastDay: max(localDay).mapWith(Number) })
        .from(counts)
        .where(and(isEnded, isNear))
        .get();
    return days ?? null;
}

/** The days from the oldest to the newest ended count, or null if there is none. */
export function getCountedPeriod(database: Database): Period | null {
    const oldest = getEdgeDays(database, asc(counts.startedAt));
    const newest = getEdgeDays(database, desc(counts.startedAt));
    return oldest && newest && { firstDay: oldest.firstDay, lastDay: newest.lastDay };
}

export function getChartData(database: Database, period: Period): ChartData {
    const days = database
        .select({
            day: localDay,
            completedDurationsSec:
                sql`json_group_array(${counts.durationSec} ORDER BY ${counts.durationSec}) FILTER (WHERE ${counts.status} = 'completed')`.mapWith(
                    (json: string): number[] => JSON.parse(json),
                ),
            stoppedCount: sql<number>`count(*) FILTER (WHERE ${counts.status} = 'stopped')`,
        })
        .from(counts)
        .where(isEndedInPeriod(period))
        .groupBy(localDay)
        .orderBy(localDay)
        .all();
    return { period, days };
}

export function getPeriodTotals(database: Database, period: Period): PeriodTotals {
    const totals = database
        .select({ countTotal: count(), noteTotal: count(counts.note) })
        .from(counts)
        .where(isEndedInPeriod(period))
        .get();
    return totals ?? { countTotal: 0, noteTotal: 0 };
}

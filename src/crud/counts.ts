import { and, desc, eq, sql } from 'drizzle-orm';

import { cacheStatement, type Database } from '@/db/database';
import { counts, kicks } from '@/db/schema';
import type { EndedCount, EndedCountWithKicks, Kick } from '@/helpers/count';
import type { Period } from '@/helpers/local-day';
import { calculateUsualRange, MAX_SAMPLE_SIZE, type UsualRange } from '@/helpers/usual-range';

import { endedCountColumns, isEnded, isEndedInPeriod, kickColumns } from './columns';

export const PAGE_SIZE = 30;

/** The position of a count in the newest-first order. */
export type CountKey = Pick<EndedCount, 'startedAt' | 'id'>;

/** What the user adds to a count after it has ended. */
export type Observations = Pick<EndedCount, 'note' | 'strength'>;

const NEWEST_FIRST = [desc(counts.startedAt), desc(counts.id)];
const countKey = sql`(${counts.startedAt}, ${counts.id})`;

export function getKicks(database: Database, countId: string): Kick[] {
    return database
        .select(kickColumns)
        .from(kicks)
        .where(eq(kicks.countId, countId))
        .orderBy(kicks.seq)
        .all();
}

export function getEndedCount(database: Database, id: string): EndedCountWithKicks | null {
    const count = database
        .select(endedCountColumns)
        .from(counts)
        .where(and(eq(counts.id, id), isEnded))
        .get();
    return count ? { ...count, kicks: getKicks(database, id) } : null;
}

/** The page that follows the count `after`, or the first page. */
export function getCountPage(database: Database, after: CountKey | null): EndedCount[] {
    const isOlder = after ? sql`${countKey} < (${after.startedAt}, ${after.id})` : undefined;
    return database
        .select(endedCountColumns)
        .from(counts)
        .where(and(isEnded, isOlder))
        .orderBy(...NEWEST_FIRST)
        .limit(PAGE_SIZE)
        .all();
}

export function getCountsInPeriod(database: Database, period: Period): EndedCount[] {
    return database
        .select(endedCountColumns)
        .from(counts)
        .where(isEndedInPeriod(period))
        .orderBy(...NEWEST_FIRST)
        .all();
}

/** The range up to and including the count `asOf`, or the current range. */
export function getUsualRange(database: Database, asOf?: CountKey): UsualRange | null {
    const isNotNewer = asOf ? sql`${countKey} <= (${asOf.startedAt}, ${asOf.id})` : undefined;
    const rows = database
        .select({ durationSec: endedCountColumns.durationSec })
        .from(counts)
        .where(and(eq(counts.status, 'completed'), isNotNewer))
        .orderBy(...NEWEST_FIRST)
        .limit(MAX_SAMPLE_SIZE)
        .all();
    return calculateUsualRange(rows.map((row) => row.durationSec));
}

const getObservationsUpdate = cacheStatement((database) =>
    database
        .update(counts)
        .set({
            note: sql`${sql.placeholder('note')}`,
            strength: sql`${sql.placeholder('strength')}`,
        })
        .where(eq(counts.id, sql.placeholder('id')))
        .prepare(),
);

export function updateObservations(database: Database, id: string, values: Observations): void {
    getObservationsUpdate(database).run({ ...values, id });
}

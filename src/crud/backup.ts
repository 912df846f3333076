import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { counts, kicks } from '@/db/schema';
import type { EndedCountWithKicks, Kick } from '@/helpers/count';

import { endedCountColumns, isEnded } from './columns';

/** Counts per INSERT. Each batch is bound as one JSON value, which avoids a native call per row. */
const BATCH_SIZE = 200;

export function getAllEndedCounts(database: Database): EndedCountWithKicks[] {
    return database
        .select({
            ...endedCountColumns,
            kicks: sql`json_group_array(json_object('id', ${kicks.id}, 'seq', ${kicks.seq}, 'atMs', ${kicks.atMs}) ORDER BY ${kicks.seq})`.mapWith(
                (json: string): Kick[] => JSON.parse(json),
            ),
        })
        .from(counts)
        .innerJoin(kicks, eq(kicks.countId, counts.id))
        .where(isEnded)
        .groupBy(counts.startedAt, counts.id)
        .orderBy(counts.startedAt, counts.id)
        .all();
}

/** The candidates whose id is not in the database. */
export function findNewCounts(
    database: Database,
    candidates: EndedCountWithKicks[],
): EndedCountWithKicks[] {
    const rows = database.select({ id: counts.id }).from(counts).all();
    const existingIds = new Set(rows.map((row) => row.id));
    return candidates.filter((count) => !existingIds.has(count.id));
}

function insertBatch(database: Database, batch: EndedCountWithKicks[]): void {
    const json = JSON.stringify(batch);
    database.run(sql`
        INSERT INTO kicks (id, count_id, seq, at_ms)
        SELECT k.value ->> 'id', c.value ->> 'id', k.value ->> 'seq', k.value ->> 'atMs'
        FROM json_each(${json}) AS c, json_each(c.value, '$.kicks') AS k`);
    database.run(sql`
        INSERT INTO counts (id, started_at, tz_offset_min, status, ended_at, duration_sec,
            kick_count, note, strength)
        SELECT value ->> 'id', value ->> 'startedAt', value ->> 'tzOffsetMin', value ->> 'status',
            value ->> 'endedAt', value ->> 'durationSec', value ->> 'kickCount', value ->> 'note',
            value ->> 'strength'
        FROM json_each(${json})`);
}

/** Adds the counts whose id is new, in one transaction, and returns how many were added. */
export function mergeCounts(database: Database, candidates: EndedCountWithKicks[]): number {
    return database.transaction(() => {
        // A count's kick_count must match its kick rows on insert, so the kicks go in first.
        database.run(sql`PRAGMA defer_foreign_keys = ON`);
        const newCounts = findNewCounts(database, candidates);
        for (let start = 0; start < newCounts.length; start += BATCH_SIZE) {
            insertBatch(database, newCounts.slice(start, start + BATCH_SIZE));
        }
        return newCounts.length;
    });
}

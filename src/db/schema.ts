import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { COUNT_STATUSES, STRENGTHS } from '@/constants/count';

// The triggers in drizzle/0001_kick_triggers.sql keep kick_count equal to the kick rows.
// A migration that rebuilds either table must create them again.

export const counts = sqliteTable(
    'counts',
    {
        id: text('id').primaryKey(),
        startedAt: integer('started_at').notNull(),
        tzOffsetMin: integer('tz_offset_min').notNull(),
        status: text('status', { enum: COUNT_STATUSES }).notNull(),
        endedAt: integer('ended_at'),
        durationSec: integer('duration_sec'),
        kickCount: integer('kick_count').notNull().default(0),
        note: text('note'),
        strength: text('strength', { enum: STRENGTHS }),
    },
    (table) => [
        uniqueIndex('counts_one_active')
            .on(table.status)
            .where(sql`status = 'active'`),
        index('counts_by_start').on(table.startedAt, table.id),
        index('counts_by_status').on(table.status, table.startedAt, table.id),
        check(
            'counts_kick_count',
            sql`(status = 'active' AND kick_count BETWEEN 0 AND 10) OR (status = 'completed' AND kick_count = 10) OR (status = 'stopped' AND kick_count BETWEEN 1 AND 9)`,
        ),
        check(
            'counts_end_fields',
            sql`(status = 'active') = (ended_at IS NULL) AND (status = 'active') = (duration_sec IS NULL)`,
        ),
        check('counts_duration', sql`duration_sec >= 0 AND ended_at >= started_at`),
        check('counts_note_length', sql`length(note) <= 500`),
    ],
);

export const kicks = sqliteTable(
    'kicks',
    {
        id: text('id').primaryKey(),
        countId: text('count_id')
            .notNull()
            .references(() => counts.id, { onDelete: 'cascade' }),
        seq: integer('seq').notNull(),
        atMs: integer('at_ms').notNull(),
    },
    (table) => [
        uniqueIndex('kicks_by_count').on(table.countId, table.seq),
        check('kicks_seq', sql`seq BETWEEN 1 AND 10`),
        check('kicks_at_ms', sql`at_ms >= 0`),
    ],
);

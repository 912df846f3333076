import { eq, sql } from 'drizzle-orm';

import { cacheStatement, type Database } from '@/db/database';
import { counts, kicks } from '@/db/schema';
import type { ActiveCount, EndedCount, Kick } from '@/helpers/count';
import type { CountWrite } from '@/helpers/count-transitions';

import { getKicks } from './counts';

const getKickInsert = cacheStatement((database) =>
    database
        .insert(kicks)
        .values({
            id: sql.placeholder('id'),
            countId: sql.placeholder('countId'),
            seq: sql.placeholder('seq'),
            atMs: sql.placeholder('atMs'),
        })
        .prepare(),
);

function insertKick(database: Database, countId: string, kick: Kick): void {
    getKickInsert(database).run({ ...kick, countId });
}

function updateEnd(database: Database, { id, status, endedAt, durationSec }: EndedCount): void {
    database.update(counts).set({ status, endedAt, durationSec }).where(eq(counts.id, id)).run();
}

export function getActiveCount(database: Database): ActiveCount | null {
    const count = database
        .select({ id: counts.id, startedAt: counts.startedAt, tzOffsetMin: counts.tzOffsetMin })
        .from(counts)
        .where(eq(counts.status, 'active'))
        .get();
    return count ? { ...count, kicks: getKicks(database, count.id) } : null;
}

/** Applies `write` atomically, or throws and changes nothing. */
export function applyCountWrite(database: Database, write: CountWrite): void {
    switch (write.type) {
        case 'start':
            database.transaction(() => {
                database
                    .insert(counts)
                    .values({ ...write.count, status: 'active' })
                    .run();
                insertKick(database, write.count.id, write.kick);
            });
            break;
        case 'addKick':
            insertKick(database, write.countId, write.kick);
            break;
        case 'complete':
            database.transaction(() => {
                insertKick(database, write.count.id, write.kick);
                updateEnd(database, write.count);
            });
            break;
        case 'stop':
            updateEnd(database, write.count);
            break;
        case 'removeKick':
            database.delete(kicks).where(eq(kicks.id, write.kickId)).run();
            break;
        case 'discard':
            database.delete(counts).where(eq(counts.id, write.countId)).run();
            break;
    }
}

import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { counts } from '@/db/schema';

export function deleteCount(database: Database, id: string): void {
    database.delete(counts).where(eq(counts.id, id)).run();
}

export function deleteAllCounts(database: Database): void {
    database.delete(counts).run();
}

/** Deleted text stays in the write-ahead log until this checkpoint. */
export function truncateLog(database: Database): void {
    database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

export function compactDatabase(database: Database): void {
    database.run(sql`VACUUM`);
    truncateLog(database);
}

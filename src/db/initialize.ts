import { sql } from 'drizzle-orm';

import generated from '../../drizzle/migrations';
import type { Database } from './database';

/** Generated SQL, oldest first. `PRAGMA user_version` is the number of migrations applied. */
export const MIGRATIONS: string[] = Object.values(generated.migrations);

export class NewerDatabaseError extends Error {
    constructor(version: number) {
        super(`Database user_version ${version} exceeds the supported ${MIGRATIONS.length}.`);
    }
}

function getVersion(database: Database): number {
    const [row] = database.all<{ user_version: number }>(sql`PRAGMA user_version`);
    return row?.user_version ?? 0;
}

function applyMigrations(database: Database, version: number): void {
    // With foreign keys on, a migration that rebuilds `counts` would cascade to every kick.
    database.run(sql`PRAGMA foreign_keys = OFF`);
    database.transaction(() => {
        for (const migration of MIGRATIONS.slice(version)) {
            for (const statement of migration.split('--> statement-breakpoint')) {
                database.run(sql.raw(statement));
            }
        }
        database.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
    });
}

/** Migrates and configures a connection. A database of a newer version is left untouched. */
export function initializeDatabase(database: Database): void {
    const version = getVersion(database);
    if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

    database.all(sql`PRAGMA journal_mode = WAL`);
    database.all(sql`PRAGMA secure_delete = ON`);
    if (version < MIGRATIONS.length) applyMigrations(database, version);
    database.run(sql`PRAGMA foreign_keys = ON`);
}

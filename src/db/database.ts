import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * A synchronous drizzle connection: expo-sqlite on the phone, sql.js elsewhere.
 *
 * The drivers differ in what `.run()` and a raw `.get()` return, so callers depend on neither.
 * A raw statement that returns rows must use `.all()`: the expo driver otherwise leaves it in
 * progress, which blocks VACUUM and checkpoints.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Wraps `prepare` so that it runs once per connection. */
export function cacheStatement<Statement>(
    prepare: (database: Database) => Statement,
): (database: Database) => Statement {
    const statements = new WeakMap<Database, Statement>();
    return (database) => {
        const statement = statements.get(database) ?? prepare(database);
        statements.set(database, statement);
        return statement;
    };
}

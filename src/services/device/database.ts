import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

let database: Database | undefined;

/**
 * Opens the file once. A second `openDatabaseSync` returns a new JS object for the same native
 * connection, and Android releases that connection when either object is garbage-collected.
 */
export function openDatabase(): Database {
    database ??= drizzle(openDatabaseSync('little-ten.db'));
    return database;
}

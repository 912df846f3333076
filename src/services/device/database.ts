import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

/** expo-sqlite caches connections by file name, so a retry reuses the open one. */
export function openDatabase(): Database {
    return drizzle(openDatabaseSync('little-ten.db'));
}

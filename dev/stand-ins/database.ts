import { drizzle } from 'drizzle-orm/sql-js';
import { deleteDB, openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import initSqlJs, { type BindParams, type Database as Client } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm';

import type { Database } from '@/db/database';

import { throwIfFaulty } from '../faults';

// sql.js is SQLite in memory. Saving its whole file on each tap would cost more as history grows,
// so each write is appended to a journal, which the next page load folds into a snapshot.

const STORE_NAME = 'little-ten';

type JournalEntry = [sql: string, parameters: BindParams | undefined];

interface Schema extends DBSchema {
    snapshot: { key: 'file'; value: Uint8Array };
    journal: { key: number; value: JournalEntry[] };
}

async function restoreClient(store: IDBPDatabase<Schema>): Promise<Client> {
    const { Database: SqlJsDatabase } = await initSqlJs({ locateFile: () => wasmUrl });
    const client = new SqlJsDatabase(await store.get('snapshot', 'file'));
    for (const [sql, parameters] of (await store.getAll('journal')).flat()) {
        client.run(sql, parameters);
    }
    const transaction = store.transaction(['snapshot', 'journal'], 'readwrite');
    await Promise.all([
        transaction.objectStore('snapshot').put(client.export(), 'file'),
        transaction.objectStore('journal').clear(),
        transaction.done,
    ]);
    return client;
}

/** Journals every successful write. A transaction is one record, stored when it commits. */
function journalWrites(client: Client, store: IDBPDatabase<Schema>): void {
    let entries: JournalEntry[] = [];

    function recordWrite(entry: JournalEntry): void {
        const [sql] = entry;
        entries = sql === 'rollback' ? [] : [...entries, entry];
        if (entries.length === 0 || (entries[0]?.[0] === 'begin' && sql !== 'commit')) return;
        const transaction = unwrap(store).transaction('journal', 'readwrite');
        transaction.objectStore('journal').add(entries);
        transaction.commit();
        entries = [];
    }

    const prepare = client.prepare.bind(client);
    client.prepare = (sql) => {
        throwIfFaulty('read');
        const statement = prepare(sql);
        const run = statement.run.bind(statement);
        statement.run = (parameters) => {
            if (!sql.startsWith('PRAGMA')) throwIfFaulty('write');
            run(parameters);
            recordWrite([sql, parameters]);
        };
        return statement;
    };
}

export function deleteStoredDatabase(): Promise<void> {
    return deleteDB(STORE_NAME);
}

export async function loadDatabase(): Promise<Database> {
    const store = await openDB<Schema>(STORE_NAME, 1, {
        upgrade(emptyStore) {
            emptyStore.createObjectStore('snapshot');
            emptyStore.createObjectStore('journal', { autoIncrement: true });
        },
        blocking: () => store.close(),
    });
    const client = await restoreClient(store);
    journalWrites(client, store);
    return drizzle(client);
}

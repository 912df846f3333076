import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import { initializeDatabase, NewerDatabaseError } from '@/db/initialize';
import type { AppServices } from '@/services/types';

export interface DatabaseState {
    status: 'open' | 'unreadable' | 'newerVersion';
    open: () => void;
    /** Throws unless the database has been opened. */
    getDatabase: () => Database;
}

/** `onOpen` performs the launch reads. If it throws, the database counts as unreadable. */
export function createDatabaseStore(
    services: AppServices,
    onOpen: () => void,
): StoreApi<DatabaseState> {
    let database: Database | null = null;

    return createStore((set, get) => ({
        status: 'unreadable',

        open() {
            try {
                const connection = services.openDatabase();
                initializeDatabase(connection);
                database = connection;
                onOpen();
                set({ status: 'open' });
            } catch (error) {
                set({
                    status: error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable',
                });
            }
        },

        getDatabase() {
            if (!database) throw new Error(`The database is not open: status ${get().status}.`);
            return database;
        },
    }));
}

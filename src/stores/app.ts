import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import type { AppServices } from '@/services/types';

import { createCountStore, type CountState } from './count';
import { createDatabaseStore, type DatabaseState } from './database';
import { createEnvironmentStore, type EnvironmentState } from './environment';
import { createObservationsStore, type ObservationsState } from './observations';
import { createSettingsStore, type SettingsState } from './settings';

/** The state of one running app. */
export interface App {
    services: AppServices;
    queryClient: QueryClient;
    settingsStore: StoreApi<SettingsState>;
    environmentStore: StoreApi<EnvironmentState>;
    databaseStore: StoreApi<DatabaseState>;
    countStore: StoreApi<CountState>;
    observationsStore: StoreApi<ObservationsState>;
    getDatabase: () => Database;
    /** Marks every query stale, and reads those on the focused screen again. */
    refreshHistory: () => void;
}

function createQueryClient(): QueryClient {
    // The data is local: it needs no network and changes only through this app's own writes.
    const shared = { networkMode: 'always', retry: false, gcTime: 0 } as const;
    return new QueryClient({
        defaultOptions: { queries: { ...shared, staleTime: Infinity }, mutations: shared },
    });
}

/** Reads settings and opens the database synchronously, so the first render needs no wait. */
export function createApp(services: AppServices): App {
    const queryClient = createQueryClient();
    const refreshHistory = (): void => void queryClient.invalidateQueries();

    const settingsStore = createSettingsStore(services.storage);
    const databaseStore = createDatabaseStore(services, () =>
        countStore.getState().loadActiveCount(),
    );
    const { getDatabase, open } = databaseStore.getState();
    const countStore: StoreApi<CountState> = createCountStore({
        clock: services.clock,
        createId: services.createId,
        getDatabase,
        onAutoStop: (autoStopKickCount) => settingsStore.getState().update({ autoStopKickCount }),
        onHistoryChange: refreshHistory,
    });
    open();

    return {
        services,
        queryClient,
        settingsStore,
        environmentStore: createEnvironmentStore(services),
        databaseStore,
        countStore,
        observationsStore: createObservationsStore(getDatabase, refreshHistory),
        getDatabase,
        refreshHistory,
    };
}

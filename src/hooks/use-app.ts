import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/types';
import type { App } from '@/stores/app';
import type { CountState } from '@/stores/count';
import type { DatabaseState } from '@/stores/database';
import type { EnvironmentState } from '@/stores/environment';
import type { ObservationsState } from '@/stores/observations';
import type { SettingsState } from '@/stores/settings';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
    const app = use(AppContext);
    if (!app) throw new Error('useApp requires an enclosing AppProvider.');
    return app;
}

export function useServices(): AppServices {
    return useApp().services;
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
    return useStore(useApp().settingsStore, selector);
}

export function useCount<Value>(selector: (state: CountState) => Value): Value {
    return useStore(useApp().countStore, selector);
}

export function useObservations<Value>(selector: (state: ObservationsState) => Value): Value {
    return useStore(useApp().observationsStore, selector);
}

export function useEnvironment<Value>(selector: (state: EnvironmentState) => Value): Value {
    return useStore(useApp().environmentStore, selector);
}

export function useDatabase<Value>(selector: (state: DatabaseState) => Value): Value {
    return useStore(useApp().databaseStore, selector);
}

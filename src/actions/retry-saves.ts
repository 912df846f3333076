import type { App } from '@/stores/app';

/** Retries every write that has failed. */
export function retrySaves(app: App): void {
    app.countStore.getState().retrySave();
    app.observationsStore.getState().retrySave();
    app.settingsStore.getState().retrySave();
}

import type { App } from '@/stores/app';

export function hasUnsavedData({ countStore, observationsStore, settingsStore }: App): boolean {
    return (
        countStore.getState().pendingWrites.length > 0 ||
        Object.keys(observationsStore.getState().unsaved).length > 0 ||
        settingsStore.getState().hasUnsavedChanges
    );
}

/** Retries every write that has failed. */
export function retrySaves(app: App): void {
    app.countStore.getState().retrySave();
    app.observationsStore.getState().retrySave();
    app.settingsStore.getState().retrySave();
}

import { compactDatabase, deleteAllCounts, deleteCount, truncateLog } from '@/crud/deletion';
import type { App } from '@/stores/app';

export function deleteEndedCount(app: App, id: string): void {
    deleteCount(app.getDatabase(), id);
    app.observationsStore.getState().discard(id);
    const { result, dismissResult } = app.countStore.getState();
    if (result?.id === id) dismissResult();
    app.refreshHistory();
    truncateLog(app.getDatabase());
}

/** Settings go last: clearing them leaves the screen, and an earlier failure needs its retry. */
export function deleteAllData(app: App): void {
    deleteAllCounts(app.getDatabase());
    app.countStore.getState().reset();
    app.observationsStore.getState().reset();
    app.refreshHistory();
    compactDatabase(app.getDatabase());
    app.services.files.removeAll();
    app.settingsStore.getState().reset();
}

import { findNewCounts, getAllEndedCounts, mergeCounts } from '@/crud/backup';
import {
    MAX_BACKUP_MEGABYTES,
    parseBackup,
    serializeBackup,
    type Backup,
    type BackupError,
} from '@/helpers/backup';
import { toIsoDate } from '@/helpers/local-day';
import { preferencesSchema } from '@/helpers/preferences';
import type { App } from '@/stores/app';

import { shareFile } from './share-file';

export interface BackupPreview {
    backup: Backup;
    /** How many of the file's counts are not on this phone. */
    newCountTotal: number;
}

export async function shareBackup(app: App): Promise<void> {
    const { files, clock } = app.services;
    const text = serializeBackup({
        createdAt: clock.getNowMs(),
        settings: preferencesSchema.parse(app.settingsStore.getState()),
        counts: getAllEndedCounts(app.getDatabase()),
    });
    const fileName = `little-ten-backup-${toIsoDate(app.environmentStore.getState().today)}.json`;
    await shareFile(files, fileName, 'json', () => files.writeText(fileName, text));
}

/** Validates the file that the user picks, and changes nothing. Null if she cancels. */
export async function pickBackup(app: App): Promise<BackupPreview | { error: BackupError } | null> {
    const file = await app.services.files.pick();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) return { error: { cause: 'tooLarge' } };

    const result = parseBackup(await file.readText());
    if ('error' in result) return result;
    const { backup } = result;
    return { backup, newCountTotal: findNewCounts(app.getDatabase(), backup.counts).length };
}

/** Returns the number of counts added. */
export function restoreBackup(app: App, backup: Backup): number {
    const addedCountTotal = mergeCounts(app.getDatabase(), backup.counts);
    app.settingsStore.getState().mergePreferences(backup.settings);
    app.refreshHistory();
    return addedCountTotal;
}

import { z } from 'zod/v3';

import { backupCountSchema, instantSchema } from './backup-count';
import type { EndedCountWithKicks } from './count';
import { preferencesSchema, type Preferences } from './preferences';

const BACKUP_FORMAT = 'little-ten-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

export interface Backup {
    createdAt: number;
    settings: Preferences;
    counts: EndedCountWithKicks[];
}

export type BackupError =
    | { cause: 'tooLarge' | 'unreadable' | 'wrongFile' | 'damaged' | 'newerVersion' }
    | { cause: 'impossibleCount'; position: number };

export type BackupResult = { backup: Backup } | { error: BackupError };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });
const bodySchema = z.object({
    version: z.literal(BACKUP_VERSION),
    createdAt: instantSchema,
    settings: preferencesSchema,
    counts: z.array(z.unknown()),
});

export function serializeBackup(backup: Backup): string {
    return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Stops at the first count that is invalid or repeats an id. */
function parseCounts(values: unknown[]): EndedCountWithKicks[] | BackupError {
    const counts: EndedCountWithKicks[] = [];
    const ids = new Set<string>();
    for (const value of values) {
        const count = backupCountSchema.safeParse(value).data;
        const previousIdCount = ids.size;
        if (count) [count, ...count.kicks].forEach(({ id }) => ids.add(id));
        if (!count || ids.size !== previousIdCount + 1 + count.kickCount) {
            return { cause: 'impossibleCount', position: counts.length + 1 };
        }
        counts.push(count);
    }
    return counts;
}

export function parseBackup(text: string): BackupResult {
    let json: unknown;
    try {
        // trim() also removes a byte order mark.
        json = JSON.parse(text.trim());
    } catch {
        return { error: { cause: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'wrongFile' } };
    }

    const header = headerSchema.safeParse(json).data;
    if (!header) return { error: { cause: 'wrongFile' } };
    if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
        return { error: { cause: 'newerVersion' } };
    }

    const body = bodySchema.safeParse(json).data;
    if (!body) return { error: { cause: 'damaged' } };

    const counts = parseCounts(body.counts);
    if (!Array.isArray(counts)) return { error: counts };
    return { backup: { createdAt: body.createdAt, settings: body.settings, counts } };
}

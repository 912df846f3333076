import { sql } from 'drizzle-orm';

import { MAX_NOTE_LENGTH } from '@/constants/count';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { applyCountWrite } from '@/crud/active-count';
import { mergeCounts } from '@/crud/backup';
import type { Database } from '@/db/database';
import { initializeDatabase, MIGRATIONS } from '@/db/initialize';
import { getLocalDay, toIsoDate } from '@/helpers/local-day';
import { LANGUAGE_CODES } from '@/locale/languages';
import type { AppServices } from '@/services/types';
import { createSettingsStore } from '@/stores/settings';

import { createSampleCount, createSampleHistory } from './counts';

interface Context {
    database: Database;
    nowMs: number;
    tzOffsetMin: number;
    /** The `total` query parameter. */
    total: number;
}

const MIXED_SCRIPT_NOTE =
    '<b>x</b> & "y" %{count} حركة الجنين 胎动 हलचल Шевеления rolls and jabs.\n';

function addHistory(context: Context, total: number, countsPerDay: number, ageMs = 0): void {
    const { database, nowMs, tzOffsetMin } = context;
    mergeCounts(database, createSampleHistory(total, nowMs - ageMs, { countsPerDay, tzOffsetMin }));
}

function addActiveCount({ database, nowMs, tzOffsetMin }: Context, ageMs: number): void {
    const sample = createSampleCount({ startedAt: nowMs - ageMs, durationSec: 900, kickCount: 6 });
    const count = { id: sample.id, startedAt: sample.startedAt, tzOffsetMin };
    for (const kick of sample.kicks) {
        if (kick.seq === 1) applyCountWrite(database, { type: 'start', count, kick });
        else applyCountWrite(database, { type: 'addKick', countId: count.id, kick });
    }
}

export const SCENARIOS: Record<string, (context: Context) => void> = {
    'first-launch': () => undefined,
    'no-counts': () => undefined,
    'one-count': (context) => addHistory(context, 1, 1),
    'three-counts': (context) => addHistory(context, 3, 1),
    pregnancy: (context) => addHistory(context, 90, 1.2),
    'active-count': (context) => {
        addHistory(context, 30, 1.2);
        addActiveCount(context, 12.8 * MINUTE_MS);
    },
    'auto-stopped': (context) => addActiveCount(context, 9 * HOUR_MS),
    'only-stopped': ({ database, nowMs, tzOffsetMin }) => {
        const createCount = (ageDays: number): ReturnType<typeof createSampleCount> =>
            createSampleCount({
                startedAt: nowMs - ageDays * DAY_MS,
                durationSec: 540,
                kickCount: 4,
                tzOffsetMin,
            });
        mergeCounts(database, [1, 3].map(createCount));
    },
    'old-counts': (context) => addHistory(context, 12, 1, 40 * DAY_MS),
    'long-notes': ({ database, nowMs, tzOffsetMin }) => {
        const note = MIXED_SCRIPT_NOTE.repeat(10).slice(0, MAX_NOTE_LENGTH);
        const counts = createSampleHistory(120, nowMs, { countsPerDay: 1.5, tzOffsetMin });
        mergeCounts(
            database,
            counts.map((count) => ({ ...count, note })),
        );
    },
    'many-counts': (context) => addHistory(context, context.total, 3),
    'newer-database': ({ database }) => {
        database.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length + 1}`));
    },
};

/**
 * Fills empty storage. Query parameters: `scenario`, and optionally `language`, `dueInDays` (a
 * number or `none`), `phone` and `total`.
 */
export function applyScenario(services: AppServices, parameters: URLSearchParams): void {
    const name = parameters.get('scenario') ?? '';
    const fillDatabase = SCENARIOS[name];
    if (!fillDatabase) throw new Error(`Unknown scenario "${name}".`);
    if (name === 'first-launch') return;

    const nowMs = services.clock.getNowMs();
    const tzOffsetMin = services.clock.getTzOffsetMin(nowMs);
    const database = services.openDatabase();
    initializeDatabase(database);
    fillDatabase({ database, nowMs, tzOffsetMin, total: Number(parameters.get('total') ?? 3000) });

    const dueInDays = Number(parameters.get('dueInDays') ?? 70);
    createSettingsStore(services.storage)
        .getState()
        .update({
            language: LANGUAGE_CODES.find((code) => code === parameters.get('language')) ?? 'en',
            onboardingDone: true,
            dueDate: Number.isNaN(dueInDays)
                ? null
                : toIsoDate(getLocalDay(nowMs, tzOffsetMin) + dueInDays),
            careTeamPhone: parameters.get('phone'),
        });
}

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { mergeCounts } from '@/crud/backup';
import { initializeDatabase } from '@/db/initialize';

const sqlJsPromise = initSqlJs();

export const ONBOARDED_SETTINGS = { language: 'en', onboardingDone: true };

function createFiles() {
    const contents = new Map();
    return {
        /** The files that exist, by name. */
        contents,
        writePdf: jest.fn(async (fileName, html) => void contents.set(fileName, html)),
        writeText: jest.fn((fileName, text) => void contents.set(fileName, text)),
        share: jest.fn(async () => undefined),
        remove: jest.fn((fileName) => void contents.delete(fileName)),
        removeAll: jest.fn(() => contents.clear()),
        pick: jest.fn(async () => null),
    };
}

/**
 * A simulated phone: AppServices on real SQLite, plus controls and probes. Its storage outlives
 * the app, so creating a second app on the same device is a relaunch. The clock is `Date.now`.
 */
export async function createTestDevice({
    settings = ONBOARDED_SETTINGS,
    counts = [],
    databaseFile,
} = {}) {
    const client = new (await sqlJsPromise).Database(databaseFile);
    const statements = [];
    const database = drizzle(client, {
        logger: { logQuery: (sql, parameters) => statements.push({ sql, parameters }) },
    });
    if (counts.length > 0) {
        initializeDatabase(database);
        mergeCounts(database, counts);
    }
    const storedValues = new Map(
        Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]),
    );

    const device = {
        client,
        database,
        storedValues,
        /** Every SQL statement that has been attempted. */
        statements,
        tzOffsetMin: 0,
        fontScale: 1,
        isAwake: false,
        locale: { languageTags: ['en-US'], regionCode: 'US', uses24HourClock: false },

        /** SQLite itself then refuses every write. */
        setWritesFailing: (isFailing) => client.run(`PRAGMA query_only = ${isFailing}`),
        selectRows: (sql) => client.exec(sql)[0]?.values ?? [],

        services: {
            openDatabase: jest.fn(() => database),
            storage: {
                getString: (key) => storedValues.get(key),
                setString: (key, value) => void storedValues.set(key, value),
                clear: () => storedValues.clear(),
            },
            clock: { getNowMs: () => Date.now(), getTzOffsetMin: () => device.tzOffsetMin },
            createId: () => crypto.randomUUID(),
            playHaptic: jest.fn(),
            keepAwake: {
                activate: () => (device.isAwake = true),
                deactivate: () => (device.isAwake = false),
            },
            screenReader: { announce: jest.fn(), moveFocus: jest.fn() },
            system: {
                getLocale: () => device.locale,
                getFontScale: () => device.fontScale,
                setLanguage: jest.fn(),
            },
            files: createFiles(),
            datePicker: { type: 'dialog', open: jest.fn() },
            dialNumber: jest.fn(async () => undefined),
        },
    };
    return device;
}

import { createApp } from '@/stores/app';
import { createCountAt } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { deleteAllData, deleteEndedCount } from './deletion';

let device;
let app;

function saveNote(note) {
    app.observationsStore.getState().save('first', { note, strength: null });
}

function readDatabaseText() {
    return Buffer.from(device.client.export()).toString('latin1');
}

beforeEach(async () => {
    const counts = [
        createCountAt('2027-01-09T20:00Z', 20, { id: 'first', note: 'PRIVATE first' }),
        createCountAt('2027-01-10T20:00Z', 20, { id: 'second', note: 'PRIVATE second' }),
    ];
    device = await createTestDevice({ counts });
    app = createApp(device.services);
});

describe('deleteEndedCount', () => {
    test("leaves only the other counts' notes in the database file", () => {
        deleteEndedCount(app, 'first');
        expect([...new Set(readDatabaseText().match(/PRIVATE (first|second)/g))]).toEqual([
            'PRIVATE second',
        ]);
    });

    test("discards the count's unsaved note", () => {
        device.setWritesFailing(true);
        saveNote('Unsaved');
        device.setWritesFailing(false);
        deleteEndedCount(app, 'first');
        expect(app.observationsStore.getState().unsaved).toEqual({});
    });

    test("closes the count's result card", () => {
        app.countStore.getState().recordKick();
        app.countStore.getState().confirmStop();
        deleteEndedCount(app, app.countStore.getState().result.id);
        expect(app.countStore.getState().result).toBeNull();
    });
});

describe('deleteAllData', () => {
    test('leaves no text of a note, or of its earlier drafts, in the database file', () => {
        for (let length = 1; length <= 60; length++) saveNote('PRIVATE '.repeat(length));
        deleteAllData(app);
        expect(readDatabaseText()).not.toContain('PRIVATE');
    });

    test('ends by truncating the write-ahead log', () => {
        deleteAllData(app);
        expect(device.statements.slice(-2).map(({ sql }) => sql)).toEqual([
            'VACUUM',
            'PRAGMA wal_checkpoint(TRUNCATE)',
        ]);
    });

    test('ends an active count', () => {
        app.countStore.getState().recordKick();
        deleteAllData(app);
        expect(app.countStore.getState().activeCount).toBeNull();
        expect(device.selectRows('SELECT id FROM counts UNION SELECT id FROM kicks')).toEqual([]);
    });

    test('clears the settings and the exported files', () => {
        device.services.files.writeText('backup.json', '{}');
        deleteAllData(app);
        expect([device.storedValues.size, device.services.files.contents.size]).toEqual([0, 0]);
    });

    test('throws and keeps the settings if the database cannot be written', () => {
        device.setWritesFailing(true);
        expect(() => deleteAllData(app)).toThrow();
        expect(app.settingsStore.getState().language).toBe('en');
    });
});

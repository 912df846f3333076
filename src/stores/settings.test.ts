import { createSettingsStore } from './settings';

const BACKUP_PREFERENCES = {
    dueDate: '2027-03-22',
    careTeamPhone: '2025550142',
    hapticsOn: false,
    appearance: 'dark',
};

/** `values` holds the stored JSON text by key. */
function createStorage(values = {}) {
    const entries = new Map(Object.entries(values));
    const storage = {
        isFailing: false,
        getString: (key) => entries.get(key),
        setString(key, value) {
            if (storage.isFailing) throw new Error('Storage is full.');
            entries.set(key, value);
        },
        clear: () => entries.clear(),
    };
    return storage;
}

function loadSettings(storage) {
    return createSettingsStore(storage).getState();
}

test('empty storage gives the defaults', () => {
    expect(loadSettings(createStorage())).toMatchObject({
        schemaVersion: 1,
        language: null,
        onboardingDone: false,
        dueDate: null,
        careTeamPhone: null,
        hapticsOn: true,
        appearance: 'automatic',
        autoStopKickCount: null,
    });
});

test.each([
    ['language', '"tlh"', null],
    ['dueDate', '"2027-02-30"', null],
    ['dueDate', '1805673600000', null],
    ['careTeamPhone', '"call me"', null],
    ['hapticsOn', '"false"', true],
    ['appearance', '{"broken', 'automatic'],
    ['onboardingDone', '', false],
    ['autoStopKickCount', '0', null],
])('%s stored as %j falls back to %j alone', (key, json, expectedDefault) => {
    const valid = { ...BACKUP_PREFERENCES, language: 'en', onboardingDone: true };
    const storage = createStorage();
    loadSettings(storage).update(valid);
    storage.setString(key, json);
    expect(loadSettings(storage)).toMatchObject({ ...valid, [key]: expectedDefault });
});

test('an update stores the schema version and no default', () => {
    const storage = createStorage();
    loadSettings(storage).update({ dueDate: '2027-03-22' });
    expect(['dueDate', 'schemaVersion', 'hapticsOn'].map(storage.getString)).toEqual([
        '"2027-03-22"',
        '1',
        undefined,
    ]);
});

test('reset restores the defaults, in memory and in storage', () => {
    const storage = createStorage({ language: '"en"' });
    const store = createSettingsStore(storage);
    store.getState().reset();
    expect([store.getState().language, storage.getString('language')]).toEqual([null, undefined]);
});

describe('after a failed write', () => {
    let storage;
    let store;

    beforeEach(() => {
        storage = createStorage();
        store = createSettingsStore(storage);
        storage.isFailing = true;
        store.getState().update({ dueDate: '2027-04-01' });
        storage.isFailing = false;
    });

    test('the change is in memory and marked unsaved', () => {
        expect(store.getState()).toMatchObject({ dueDate: '2027-04-01', hasUnsavedChanges: true });
    });

    test('a retry stores it', () => {
        store.getState().retrySave();
        expect(store.getState().hasUnsavedChanges).toBe(false);
        expect(loadSettings(storage).dueDate).toBe('2027-04-01');
    });

    test('the next update stores it too', () => {
        store.getState().update({ hapticsOn: false });
        expect(loadSettings(storage)).toMatchObject({ dueDate: '2027-04-01', hapticsOn: false });
    });

    test('a merge keeps it', () => {
        store.getState().mergePreferences(BACKUP_PREFERENCES);
        expect(loadSettings(storage).dueDate).toBe('2027-04-01');
    });

    test('reset discards it', () => {
        store.getState().reset();
        store.getState().retrySave();
        expect(loadSettings(storage).dueDate).toBeNull();
    });
});

describe('mergePreferences', () => {
    function mergeInto(values) {
        const storage = createStorage(values);
        loadSettings(storage).mergePreferences(BACKUP_PREFERENCES);
        return loadSettings(storage);
    }

    test('takes every preference that is not set', () => {
        expect(mergeInto({ language: '"en"' })).toMatchObject(BACKUP_PREFERENCES);
    });

    test('keeps a due date and a phone number that are set', () => {
        expect(mergeInto({ dueDate: '"2027-04-01"', careTeamPhone: '"123"' })).toMatchObject({
            dueDate: '2027-04-01',
            careTeamPhone: '123',
        });
    });

    test('keeps a choice that equals the default', () => {
        expect(mergeInto({ hapticsOn: 'true', appearance: '"automatic"' })).toMatchObject({
            hapticsOn: true,
            appearance: 'automatic',
        });
    });

    test('fills a due date that was skipped or cleared', () => {
        expect(mergeInto({ dueDate: 'null' }).dueDate).toBe('2027-03-22');
    });
});

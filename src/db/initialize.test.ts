import { createDailyCounts } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { initializeDatabase, MIGRATIONS, NewerDatabaseError } from './initialize';

const ORIGINAL_MIGRATION_COUNT = MIGRATIONS.length;

afterEach(() => MIGRATIONS.splice(ORIGINAL_MIGRATION_COUNT));

test('an empty database is migrated to version 3', async () => {
    const device = await createTestDevice();
    initializeDatabase(device.database);
    expect(device.selectRows('PRAGMA user_version')).toEqual([[3]]);
});

test.each([
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['journal_mode', 'wal'],
])('reopening a current database sets %s to %s', async (pragma, expected) => {
    const { client } = await createTestDevice({ counts: createDailyCounts([20]) });
    const device = await createTestDevice({ databaseFile: client.export() });
    initializeDatabase(device.database);
    expect(device.selectRows(`PRAGMA ${pragma}`)).toEqual([[expected]]);
});

test('a newer database is refused and left byte for byte as it was', async () => {
    const { client } = await createTestDevice();
    client.run('CREATE TABLE future (id); INSERT INTO future VALUES (1); PRAGMA user_version = 99');
    const databaseFile = client.export();

    const device = await createTestDevice({ databaseFile: databaseFile.slice() });
    expect(() => initializeDatabase(device.database)).toThrow(NewerDatabaseError);
    expect(device.client.export()).toEqual(databaseFile);
});

test('a file that is no database is refused before any write', async () => {
    const device = await createTestDevice({ databaseFile: new Uint8Array(4096).fill(7) });
    expect(() => initializeDatabase(device.database)).toThrow('file is not a database');
    expect(device.statements.map(({ sql }) => sql)).toEqual(['PRAGMA user_version']);
});

test('a failing migration rolls back every pending migration', async () => {
    const device = await createTestDevice({ counts: createDailyCounts([20]) });
    MIGRATIONS.push("UPDATE counts SET note = 'migrated'", 'DROP TABLE missing');

    expect(() => initializeDatabase(device.database)).toThrow('DROP TABLE missing');
    expect(device.selectRows('SELECT note, user_version FROM counts, pragma_user_version')).toEqual(
        [[null, 3]],
    );
});

test('a migration that drops the counts table to rebuild it keeps the kicks', async () => {
    const device = await createTestDevice({ counts: createDailyCounts([20]) });
    MIGRATIONS.push('DROP TABLE counts');
    initializeDatabase(device.database);
    expect(device.selectRows('SELECT count(*) FROM kicks')).toEqual([[10]]);
});

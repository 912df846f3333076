jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** A new module registry is a new process: the adapter holds no connection. */
function loadModules() {
    jest.resetModules();
    const { openDatabaseSync } = jest.requireMock('expo-sqlite');
    const { openDatabase } = jest.requireActual('./database');
    const connection = {
        prepareSync: jest.fn(() => ({
            executeSync: () => ({ getAllSync: () => [{ user_version: 3 }] }),
        })),
    };
    openDatabaseSync.mockReturnValue(connection);
    return { openDatabase, openDatabaseSync, connection };
}

test('importing the adapter opens no file', () => {
    expect(loadModules().openDatabaseSync).not.toHaveBeenCalled();
});

test('a query runs synchronously on the expo-sqlite connection', () => {
    const { openDatabase, connection } = loadModules();

    expect(openDatabase().all('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
    expect(connection.prepareSync.mock.calls).toEqual([['PRAGMA user_version']]);
});

test('a second call reuses the connection, which Android would release with a second handle', () => {
    const { openDatabase, openDatabaseSync } = loadModules();

    expect(openDatabase()).toBe(openDatabase());
    expect(openDatabaseSync.mock.calls).toEqual([['little-ten.db']]);
});

test('a call after a failed open tries the file again', () => {
    const { openDatabase, openDatabaseSync } = loadModules();
    openDatabaseSync.mockImplementationOnce(() => {
        throw new Error('Could not open database');
    });

    expect(openDatabase).toThrow('Could not open database');
    expect(openDatabase().all('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
});

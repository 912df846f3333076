import { createTestDevice } from '@test/support/device';

import { createApp } from './app';

function failNextOpen(device) {
    device.services.openDatabase.mockImplementationOnce(() => {
        throw new Error('Unable to open the database file.');
    });
}

test('a database that cannot be opened is unreadable and unavailable to queries', async () => {
    const device = await createTestDevice();
    failNextOpen(device);
    const app = createApp(device.services);
    expect(app.databaseStore.getState().status).toBe('unreadable');
    expect(app.getDatabase).toThrow('The database is not open: status unreadable.');
});

test('a newer database is reported and unavailable to queries', async () => {
    const device = await createTestDevice();
    device.client.run('PRAGMA user_version = 99');
    expect(createApp(device.services).getDatabase).toThrow('status newerVersion');
});

test('a database whose launch read fails is unreadable', async () => {
    const device = await createTestDevice();
    createApp(device.services);
    device.client.run('ALTER TABLE counts RENAME TO renamed');
    expect(createApp(device.services).databaseStore.getState().status).toBe('unreadable');
});

test('a successful retry resumes the active count', async () => {
    const device = await createTestDevice();
    createApp(device.services).countStore.getState().recordKick();
    failNextOpen(device);
    const { databaseStore, countStore } = createApp(device.services);

    databaseStore.getState().open();
    expect(databaseStore.getState().status).toBe('open');
    expect(countStore.getState().activeCount.kicks).toHaveLength(1);
});

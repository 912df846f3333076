import { screen } from 'expo-router/testing-library';

import {
    getBump,
    launchApp,
    launchOnNewDevice,
    press,
    relaunchApp,
    tapBump,
} from '@test/support/app';
import { createTestDevice } from '@test/support/device';

const URGENT_TITLE = 'Contact your obstetrician, midwife or labor and delivery unit now.';

function failNextOpen(device) {
    device.services.openDatabase.mockImplementationOnce(() => {
        throw new Error('unable to open database file');
    });
}

describe('the database error screen', () => {
    test('replaces History when the file is not a database', async () => {
        await launchOnNewDevice({ databaseFile: new Uint8Array(4096).fill(7), url: '/history' });
        expect(screen.getByText('Your counts could not be opened')).toBeVisible();
    });

    test('says to update the app when the database is newer', async () => {
        const device = await createTestDevice();
        device.client.run('PRAGMA user_version = 99');
        await launchApp(device);
        expect(screen.getByText(/newer version of Little Ten/)).toBeVisible();
    });

    test('resumes the active count after a successful Retry', async () => {
        const device = await launchOnNewDevice();
        await tapBump(3);
        failNextOpen(device);
        await relaunchApp(device);
        await press('Retry');
        expect(getBump(3)).toBeVisible();
    });

    test('leads to Urgent', async () => {
        const device = await createTestDevice();
        failNextOpen(device);
        await launchApp(device);
        await press('Movements feel reduced?', 'link');
        expect(screen.getByText(URGENT_TITLE)).toBeVisible();
    });
});

describe('the error boundary', () => {
    async function crashOnFirstTap() {
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        const device = await launchOnNewDevice();
        jest.spyOn(device.services.keepAwake, 'activate').mockImplementation(() => {
            throw new Error('Simulated exception in an effect.');
        });
        await tapBump(1);
        return device;
    }

    afterEach(() => console.error.mockRestore());

    test('leads to Urgent', async () => {
        await crashOnFirstTap();
        await press('Movements feel reduced?', 'link');
        expect(screen.getByText(URGENT_TITLE)).toBeVisible();
    });

    test('keeps the count across Retry', async () => {
        const device = await crashOnFirstTap();
        device.services.keepAwake.activate.mockRestore();
        await press('Retry');
        expect(getBump(1)).toBeVisible();
    });
});

describe('not found', () => {
    test.each(['/no-such-route', '/counts/no-such-id', '/articles/no-such-id'])(
        'is shown for %s',
        async (url) => {
            await launchOnNewDevice({ url });
            expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
        },
    );

    test('leads back to Count', async () => {
        await launchOnNewDevice({ url: '/no-such-route' });
        await press('Back');
        expect(getBump(0)).toBeVisible();
    });
});

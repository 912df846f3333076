import { screen } from 'expo-router/testing-library';

import {
    advanceTime,
    getBump,
    getHistoryRows,
    launchOnNewDevice,
    press,
    tapBump,
    typeText,
} from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';
import { ONBOARDED_SETTINGS } from '@test/support/device';

const counts = createDailyCounts([20, 25]);

describe('Delete all data', () => {
    async function confirmDeletion() {
        await typeText('Type DELETE to confirm', ' delete ');
        await press('Delete all data');
    }

    test('is disabled until the word is typed', async () => {
        await launchOnNewDevice({ url: '/settings/delete' });
        await typeText('Type DELETE to confirm', 'delet');
        expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
    });

    test('removes every count', async () => {
        const device = await launchOnNewDevice({ counts, url: '/settings/delete' });
        await confirmDeletion();
        expect(device.selectRows('SELECT id FROM counts UNION SELECT id FROM kicks')).toEqual([]);
    });

    test('returns to the language picker', async () => {
        await launchOnNewDevice({ url: '/settings/delete' });
        await confirmDeletion();
        expect(screen).toHavePathname('/language');
    });

    test('ends an active count', async () => {
        await launchOnNewDevice();
        await tapBump(3);
        await press('Settings');
        await press('Delete all data');
        await confirmDeletion();
        await press('Save');
        await press('Continue');
        expect(getBump(0)).toBeVisible();
    });

    test('says so, and keeps the settings, when it fails', async () => {
        const device = await launchOnNewDevice({ counts, url: '/settings/delete' });
        device.setWritesFailing(true);
        await confirmDeletion();
        expect(screen.getByText('Could not delete everything. Try again.')).toBeVisible();
        expect(device.storedValues.get('language')).toBe('"en"');
    });
});

describe('backup and restore', () => {
    async function saveBackupOnOldPhone() {
        const settings = { ...ONBOARDED_SETTINGS, dueDate: '2027-03-22' };
        const device = await launchOnNewDevice({ settings, counts, url: '/settings/backup' });
        await press('Save backup file');
        await advanceTime(100);
        screen.unmount();
        return device.services.files.contents.get('little-ten-backup-2027-01-11.json');
    }

    async function pickOnNewPhone(readText) {
        const device = await launchOnNewDevice({ url: '/settings' });
        device.services.files.pick.mockResolvedValue({ byteCount: 1000, readText });
        await press('Backup and restore');
        await press('Choose backup file');
        return device;
    }

    async function confirmRestore() {
        await press('Restore');
        await advanceTime(100);
    }

    test('the screen says that the file is not encrypted', async () => {
        await launchOnNewDevice({ url: '/settings/backup' });
        expect(screen.getByText(/^The file is not encrypted/)).toBeVisible();
    });

    test('a picked file is described before anything changes', async () => {
        const text = await saveBackupOnOldPhone();
        const device = await pickOnNewPhone(async () => text);
        expect(screen.getByLabelText('In this file')).toHaveTextContent(
            /Counts2.*Due dateMar 22, 2027/,
        );
        expect(device.selectRows('SELECT id FROM counts')).toEqual([]);
    });

    test('a restored file fills History on a new phone', async () => {
        const text = await saveBackupOnOldPhone();
        await pickOnNewPhone(async () => text);
        await confirmRestore();
        expect(screen.getByText('Backup restored. 2 counts added.')).toBeVisible();

        await press('Back');
        await press('History');
        expect(getHistoryRows()).toHaveLength(2);
    });

    test('a failed restore says that nothing was changed', async () => {
        const text = await saveBackupOnOldPhone();
        const device = await pickOnNewPhone(async () => text);
        device.setWritesFailing(true);
        await confirmRestore();
        expect(
            screen.getByText(/^Could not restore the backup. Nothing was changed/),
        ).toBeVisible();
    });

    test('an impossible count is named by its position', async () => {
        const text = await saveBackupOnOldPhone();
        await pickOnNewPhone(async () => text.replace('"durationSec":1500', '"durationSec":-1'));
        expect(
            screen.getByText(/^Count number 2 in this file has impossible values/),
        ).toBeVisible();
    });

    test('an unreadable file is named as the cause', async () => {
        await pickOnNewPhone(() => Promise.reject(new Error('Permission denied.')));
        expect(screen.getByText('This file could not be read. Nothing was changed.')).toBeVisible();
    });

    test('a failed backup says so', async () => {
        const device = await launchOnNewDevice({ url: '/settings/backup' });
        device.services.files.share.mockRejectedValue(new Error('Share sheet unavailable.'));
        await press('Save backup file');
        await advanceTime(100);
        expect(screen.getByText('Could not create the backup file. Try again.')).toBeVisible();
    });
});

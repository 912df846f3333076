import { act, screen } from 'expo-router/testing-library';

import { launchApp, launchOnNewDevice, press, relaunchApp } from '@test/support/app';
import { createTestDevice } from '@test/support/device';

async function launchIntoWelcome() {
    return launchOnNewDevice({ settings: { language: 'en' } });
}

test('a fresh install shows the language picker, Welcome, Count and an empty History', async () => {
    await launchOnNewDevice({ settings: {} });
    expect(screen.getByRole('heading', { name: 'Choose your language' })).toBeVisible();

    await press('Save');
    expect(screen.getByText(/not medical advice/)).toBeVisible();

    await press('Continue');
    expect(screen.getByText('Tap when you feel a movement')).toBeVisible();

    await press('History');
    expect(screen.getByText('Your counts will appear here.')).toBeVisible();
});

test('a relaunch after onboarding opens Count', async () => {
    const device = await launchIntoWelcome();
    await press('Continue');
    await relaunchApp(device);
    expect(screen).toHavePathname('/');
});

test('the picker lists 23 languages', async () => {
    await launchOnNewDevice({ settings: {} });
    expect(screen.getAllByRole('radio')).toHaveLength(23);
});

test("the picker preselects the device's language", async () => {
    const device = await createTestDevice({ settings: {} });
    device.locale.languageTags = ['zh-TW'];
    await launchApp(device);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('繁體中文');
});

test("the picker's own text follows the selection", async () => {
    await launchOnNewDevice({ settings: {} });
    await press('Deutsch', 'radio');
    expect(screen.getByRole('button', { name: 'Speichern' })).toBeVisible();
});

test('Welcome leads back to the picker', async () => {
    await launchIntoWelcome();
    await press('Choose your language');
    expect(screen).toHavePathname('/language');
});

test('the due date picker accepts today through today + 300 days', async () => {
    const device = await launchIntoWelcome();
    await press('Due date, Optional');
    expect(device.services.datePicker.open.mock.lastCall[0]).toMatchObject({
        minDate: '2027-01-11',
        maxDate: '2027-11-07',
    });
});

test('Welcome shows the picked due date', async () => {
    const device = await launchIntoWelcome();
    await press('Due date, Optional');
    act(() => device.services.datePicker.open.mock.lastCall[1]('2027-03-22'));
    expect(screen.getByRole('button', { name: 'Due date, Mar 22, 2027' })).toBeVisible();
});

test.each(['/history', '/export', '/settings/backup', '/articles/when-to-call', '/welcome'])(
    'a link to %s cannot skip onboarding',
    async (url) => {
        await launchOnNewDevice({ settings: {}, url });
        expect(screen.getByRole('heading', { name: 'Choose your language' })).toBeVisible();
    },
);

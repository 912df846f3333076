import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import {
    getBump,
    launchApp,
    launchOnNewDevice,
    press,
    relaunchApp,
    tapBump,
    typeText,
} from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';
import { createTestDevice, ONBOARDED_SETTINGS } from '@test/support/device';

async function openSetting(name, settings = {}) {
    const device = await launchOnNewDevice({
        settings: { ...ONBOARDED_SETTINGS, ...settings },
        counts: createDailyCounts([20]),
        url: '/settings',
    });
    await press(name);
    return device;
}

describe('the due date', () => {
    async function openInlinePicker(dueDate) {
        const device = await createTestDevice({ settings: { ...ONBOARDED_SETTINGS, dueDate } });
        device.services.datePicker = {
            type: 'inline',
            Component: ({ value, onChange }) => (
                <TextInput aria-label="Picker" value={value} onChangeText={onChange} />
            ),
        };
        await launchApp(device, '/settings/due-date');
        await press('Change due date');
        return device;
    }

    test("is stored as a calendar date from Android's dialog", async () => {
        const device = await openSetting(/^Due date/);
        await press('Add due date');
        act(() => device.services.datePicker.open.mock.lastCall[1]('2027-03-22'));
        expect(device.storedValues.get('dueDate')).toBe('"2027-03-22"');
    });

    test('is changed by Save under the inline picker', async () => {
        await openInlinePicker('2027-03-22');
        await typeText('Picker', '2027-04-01');
        await press('Save');
        expect(screen.getByText('April 1, 2027')).toBeVisible();
    });

    test('stays after it has passed, when the picker is opened and cancelled', async () => {
        await openInlinePicker('2026-11-12');
        await typeText('Picker', '2027-04-01');
        await press('Cancel');
        expect(screen.getByText('November 12, 2026')).toBeVisible();
    });

    test('cannot be saved outside the allowed days', async () => {
        await openInlinePicker('2027-03-22');
        await typeText('Picker', '2027-11-08');
        expect(screen.getByText('Choose a date from Jan 11, 2027 to Nov 7, 2027.')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('is cleared without touching History', async () => {
        const device = await openSetting(/^Due date/, { dueDate: '2027-03-22' });
        await press('Clear due date');
        expect(screen.getByText('Not set')).toBeVisible();
        expect(device.selectRows('SELECT count(*) FROM counts')).toEqual([[1]]);
    });
});

describe('the care team phone', () => {
    test('is saved in its dialable form', async () => {
        await openSetting(/^Care team phone/);
        await typeText('Phone number', '+1 (202) 555-0100');
        await press('Save');
        expect(screen.getByRole('button', { name: 'Care team phone, +12025550100' })).toBeVisible();
    });

    test('is refused with the cause, and the text is kept', async () => {
        await openSetting(/^Care team phone/);
        await typeText('Phone number', '555-0100 x12');
        await press('Save');
        expect(screen.getByText(/cannot contain “x”/)).toBeVisible();
        expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555-0100 x12');
    });

    test('is removed by saving an empty field', async () => {
        await openSetting(/^Care team phone/, { careTeamPhone: '5550100' });
        await typeText('Phone number', '');
        await press('Save');
        expect(screen.getByRole('button', { name: 'Care team phone, Not set' })).toBeVisible();
    });

    test('can be removed', async () => {
        await openSetting(/^Care team phone/, { careTeamPhone: '5550100' });
        await press('Remove number');
        expect(screen.getByRole('button', { name: 'Care team phone, Not set' })).toBeVisible();
    });

    test.each([
        ['Save', 'Care team phone, 5550100'],
        ['Do not save', 'Care team phone, Not set'],
    ])(
        'asks before dropping typed text, and follows the answer %s',
        async (answer, expectedRow) => {
            await openSetting(/^Care team phone/);
            await typeText('Phone number', '555 0100');
            await press('Back');
            await press(answer);
            expect(screen.getByRole('button', { name: expectedRow })).toBeVisible();
        },
    );
});

describe('the language', () => {
    test('changes at once, direction included', async () => {
        const device = await openSetting(/^Language/);
        await press('العربية', 'radio');
        expect(screen.getByRole('heading', { name: 'اللغة' })).toBeVisible();
        expect(screen.root.findAllByType('View').at(1)).toHaveStyle({ direction: 'rtl' });
        expect(device.services.system.setLanguage).toHaveBeenLastCalledWith('ar');
    });

    test('changes without ending the active count', async () => {
        await launchOnNewDevice();
        await tapBump(3);
        await press('Settings');
        await press(/^Language/);
        await press('Deutsch', 'radio');
        await press('English', 'radio');
        await press('Back');
        await press('Count');
        expect(getBump(3)).toBeVisible();
    });
});

test('the haptics switch is remembered', async () => {
    const device = await launchOnNewDevice({ url: '/settings' });
    fireEvent.press(screen.getByRole('switch', { name: 'Haptics' }));
    await relaunchApp(device, 0, '/settings');
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('About says that the app alerts nobody and cannot tell twins apart', async () => {
    await openSetting('About and disclaimer');
    expect(screen.getByText(/it alerts nobody/)).toBeVisible();
    expect(screen.getByText(/cannot tell twins apart/)).toBeVisible();
});

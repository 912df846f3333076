import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { serializeBackup } from '@/helpers/backup';
import { advanceTime, launchOnNewDevice, press, tapBump, typeText } from '@test/support/app';
import { createDailyCounts, NOW_MS } from '@test/support/counts';

const counts = createDailyCounts([20]);

/** Each opens a dialog on a new device, and returns the device. */
const DIALOG_OPENERS = {
    'Stop this count?': async () => {
        const device = await launchOnNewDevice();
        await tapBump(2);
        await press('Stop');
        return device;
    },
    '10 kicks in 1 min.': async () => {
        const device = await launchOnNewDevice();
        await tapBump(10);
        return device;
    },
    'Delete this count?': async () => {
        const device = await launchOnNewDevice({ counts, url: `/counts/${counts[0].id}` });
        await press('Delete count');
        return device;
    },
    'In this file': async () => {
        const device = await launchOnNewDevice({ url: '/settings/backup' });
        const settings = {
            dueDate: null,
            careTeamPhone: null,
            hapticsOn: true,
            appearance: 'dark',
        };
        const readText = async () => serializeBackup({ createdAt: NOW_MS, settings, counts });
        device.services.files.pick.mockResolvedValue({ byteCount: 1000, readText });
        await press('Choose backup file');
        return device;
    },
    'Save this number?': async () => {
        const device = await launchOnNewDevice({ url: '/settings' });
        await press(/^Care team phone/);
        await typeText('Phone number', '555 0100');
        await press('Back');
        return device;
    },
};
const TITLES = Object.keys(DIALOG_OPENERS);

async function getFocusedProps(device) {
    await advanceTime(200);
    return device.services.screenReader.moveFocus.mock.lastCall[0].props;
}

describe('screen reader focus', () => {
    test.each(TITLES)('moves into "%s"', async (title) => {
        const device = await DIALOG_OPENERS[title]();
        expect((await getFocusedProps(device)).children).toBe(title);
    });

    test.each([
        ['Stop this count?', 'Record kick, 2 so far'],
        ['10 kicks in 1 min.', 'Record kick, 0 so far'],
        ['Delete this count?', 'Delete count'],
        ['In this file', 'Choose backup file'],
        ['Save this number?', 'Save'],
    ])('returns from "%s" to "%s" after the escape gesture', async (title, expectedName) => {
        const device = await DIALOG_OPENERS[title]();
        fireEvent(screen.getByLabelText(title), 'accessibilityEscape');
        const props = await getFocusedProps(device);
        expect(props['aria-label'] ?? props.accessibilityLabel).toBe(expectedName);
    });

    test('returns to the bump when Undo discards the count', async () => {
        const device = await launchOnNewDevice();
        await tapBump(1);
        await press('Undo');
        expect((await getFocusedProps(device))['aria-label']).toBe('Record kick, 0 so far');
    });

    test('does not return to the bump behind Count detail', async () => {
        const device = await DIALOG_OPENERS['10 kicks in 1 min.']();
        await press('Add note');
        expect((await getFocusedProps(device)).children).toBe('10 kicks in 1 min.');
    });
});

describe("Android's back action", () => {
    afterEach(() => jest.restoreAllMocks());

    test.each(TITLES)('closes "%s"', async (title) => {
        jest.replaceProperty(Platform, 'OS', 'android');
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await DIALOG_OPENERS[title]();
        act(() => void addListener.mock.lastCall[1]());
        expect(screen.queryByLabelText(title)).toBeNull();
    });
});

describe('the second tap of a double tap', () => {
    async function tapAgainOn(name) {
        await advanceTime(180);
        fireEvent.press(screen.getByRole('button', { name }));
    }

    test('on "Delete count" does not confirm the deletion', async () => {
        const device = await DIALOG_OPENERS['Delete this count?']();
        await tapAgainOn('Delete');
        expect(device.selectRows('SELECT count(*) FROM counts')).toEqual([[1]]);
    });

    test('on "Stop count" does not skip the result card', async () => {
        await DIALOG_OPENERS['Stop this count?']();
        await press('Stop count');
        await tapAgainOn('Add note');
        expect(screen.getByText('Count stopped.')).toBeVisible();
    });

    test("on the picker's Save does not skip the disclaimer", async () => {
        await launchOnNewDevice({ settings: {} });
        await press('Save');
        await tapAgainOn('Continue');
        expect(screen).toHavePathname('/welcome');
    });
});

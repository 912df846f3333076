import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import {
    advanceTime,
    getBump,
    getHistoryRows,
    launchOnNewDevice,
    press,
    relaunchApp,
    resumeAfter,
    tapBump,
    touchBump,
} from '@test/support/app';
import { ONBOARDED_SETTINGS } from '@test/support/device';

describe('tapping', () => {
    test('ten taps over 30 s complete a count of 1 min that appears in History', async () => {
        await launchOnNewDevice();
        await tapBump(10, 3300);
        expect(screen.getByRole('heading', { name: '10 kicks in 1 min.' })).toBeVisible();

        await press('History');
        expect(getHistoryRows()).toEqual(['Today, 8:00 PM, 10 kicks, Completed, 1 min']);
    });

    test('five taps within a second are five kicks', async () => {
        await launchOnNewDevice();
        await tapBump(5, 200);
        expect(screen.getByRole('heading', { name: '5' })).toBeVisible();
    });

    test('two taps 80 ms apart from idle are kicks 1 and 2 of one count', async () => {
        const device = await launchOnNewDevice();
        await tapBump(2, 80);
        expect(device.selectRows('SELECT kick_count FROM counts')).toEqual([[2]]);
        expect(device.selectRows('SELECT seq, at_ms FROM kicks')).toEqual([
            [1, 0],
            [2, 80],
        ]);
    });

    test('two fingers batched in one event are two kicks', async () => {
        await launchOnNewDevice();
        touchBump(2);
        expect(getBump(2)).toBeVisible();
    });

    test('taps after the tenth are ignored and leave the result card open', async () => {
        const device = await launchOnNewDevice();
        await tapBump(12, 160);
        expect(device.selectRows('SELECT status, kick_count FROM counts')).toEqual([
            ['completed', 10],
        ]);
        expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
    });

    test('Done returns to the idle screen', async () => {
        await launchOnNewDevice();
        await tapBump(10);
        await press('Done');
        expect(screen.getByText('Tap when you feel a movement')).toBeVisible();
    });

    test('each counted tap plays one haptic', async () => {
        const device = await launchOnNewDevice();
        await tapBump(12);
        expect(device.services.playHaptic).toHaveBeenCalledTimes(10);
    });

    test('no haptic plays when haptics are off', async () => {
        const device = await launchOnNewDevice({
            settings: { ...ONBOARDED_SETTINGS, hapticsOn: false },
        });
        await tapBump(1);
        expect(device.services.playHaptic).not.toHaveBeenCalled();
    });

    test.each([1, 2])(
        'the idle screen says not to wait to count, at font scale %i',
        async (fontScale) => {
            const device = await launchOnNewDevice();
            device.fontScale = fontScale;
            await resumeAfter(0);
            expect(
                screen.getByText(
                    'Not feeling your baby move as usual? Do not wait to count. Call your care team now.',
                ),
            ).toBeVisible();
        },
    );
});

describe('with a screen reader', () => {
    afterEach(() => jest.restoreAllMocks());

    test('a VoiceOver double-tap starts the count and is announced once', async () => {
        const device = await launchOnNewDevice();
        fireEvent(getBump(0), 'accessibilityTap');
        expect(getBump(1)).toBeVisible();
        expect(device.services.screenReader.announce.mock.calls).toEqual([
            ['Record kick, 1 so far'],
        ]);
    });

    test('a TalkBack double-tap is one kick', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        await launchOnNewDevice();
        fireEvent(getBump(0), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
        expect(getBump(1)).toBeVisible();
    });
});

describe('Undo', () => {
    test('removes the last kick', async () => {
        const device = await launchOnNewDevice();
        await tapBump(4);
        await press('Undo');
        expect(getBump(3)).toBeVisible();
        expect(device.selectRows('SELECT seq FROM kicks')).toEqual([[1], [2], [3]]);
    });

    test('of the only kick discards the count', async () => {
        const device = await launchOnNewDevice();
        await tapBump(1);
        await press('Undo');
        expect(screen.getByText('Tap when you feel a movement')).toBeVisible();
        expect(device.selectRows('SELECT id FROM counts')).toEqual([]);
    });
});

describe('the timer', () => {
    test('ticks each second', async () => {
        await launchOnNewDevice();
        await tapBump(1);
        await advanceTime(65_000);
        expect(screen.getByText('1:05')).toBeVisible();
    });

    test('shows the time spent locked at once', async () => {
        await launchOnNewDevice();
        await tapBump(1);
        await resumeAfter(12 * MINUTE_MS);
        expect(screen.getByText('12:00')).toBeVisible();
    });

    test('shows the time spent on another tab at once', async () => {
        await launchOnNewDevice();
        await tapBump(1);
        await press('Settings');
        await advanceTime(3 * MINUTE_MS);
        await press('Count');
        expect(screen.getByText('3:00')).toBeVisible();
    });

    test('continues, with the kicks, after the app is killed', async () => {
        const device = await launchOnNewDevice();
        await tapBump(3);
        await relaunchApp(device, 5 * MINUTE_MS);
        await advanceTime(1000);
        expect(getBump(3)).toBeVisible();
        expect(screen.getByText('5:01')).toBeVisible();
    });

    test('kick times do not decrease when the clock is set back an hour', async () => {
        const device = await launchOnNewDevice();
        await tapBump(2, 5000);
        await resumeAfter(-60 * MINUTE_MS);
        await tapBump(1);
        expect(device.selectRows('SELECT at_ms FROM kicks')).toEqual([[0], [5000], [5000]]);
    });
});

describe('the screen stays awake', () => {
    test('after a relaunch into an active count', async () => {
        const device = await launchOnNewDevice();
        await tapBump(3);
        await relaunchApp(device);
        expect(device.isAwake).toBe(true);
    });

    test('only until the count completes', async () => {
        const device = await launchOnNewDevice();
        await tapBump(10);
        expect(device.isAwake).toBe(false);
    });

    test('only while Count is in front', async () => {
        const device = await launchOnNewDevice();
        await tapBump(1);
        await press('History');
        expect(device.isAwake).toBe(false);
    });
});

import { screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import {
    advanceTime,
    getBump,
    getHistoryRows,
    launchOnNewDevice,
    press,
    relaunchApp,
    resumeAfter,
    tapBump,
} from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';

const NOTICE =
    'Your last count stopped after 2 hours with 6 kicks. If you were counting all that time, contact your obstetrician, midwife or labor and delivery unit now. Do not count again first.';
const SELECT_COUNTS = 'SELECT status, kick_count, duration_sec FROM counts ORDER BY started_at';

async function launchAndTap(tapCount, options) {
    const device = await launchOnNewDevice(options);
    await tapBump(tapCount);
    return device;
}

async function stopCount() {
    await press('Stop');
    await press('Stop count');
}

describe('Stop', () => {
    test('saves the count as stopped after confirmation', async () => {
        const device = await launchAndTap(4);
        await resumeAfter(9 * MINUTE_MS);
        await stopCount();
        expect(device.selectRows(SELECT_COUNTS)).toEqual([['stopped', 4, 540]]);
    });

    test('shows the result card without a range', async () => {
        await launchAndTap(4, { counts: createDailyCounts([12, 15, 18, 20, 22]) });
        await resumeAfter(9 * MINUTE_MS);
        await stopCount();
        expect(screen.getByText('4 kicks in 9 min.')).toBeVisible();
        expect(screen.getByText('Count stopped.')).toBeVisible();
        expect(screen.queryByText(/usual range/)).toBeNull();
    });

    test('excludes the count from the usual range', async () => {
        await launchAndTap(4, { counts: createDailyCounts([12, 15, 18, 20, 22]) });
        await stopCount();
        await press('History');
        expect(screen.getByText('12–22 min')).toBeVisible();
    });

    test('then Cancel leaves the count active', async () => {
        const device = await launchAndTap(4);
        await press('Stop');
        await press('Cancel');
        expect(device.selectRows(SELECT_COUNTS)).toEqual([['active', 4, null]]);
        expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
    });

    test('still counts taps while it asks', async () => {
        await launchAndTap(4);
        await press('Stop');
        await tapBump(1);
        expect(getBump(5)).toBeVisible();
    });

    test('stops asking when the tenth kick ends the count', async () => {
        await launchAndTap(9);
        await press('Stop');
        await tapBump(1);
        expect(screen.queryByText('Stop this count?')).toBeNull();
    });

    test('stops asking when auto-stop ends the count', async () => {
        await launchAndTap(6);
        await press('Stop');
        await resumeAfter(2 * HOUR_MS);
        expect(screen.queryByText('Stop this count?')).toBeNull();
    });
});

describe('auto-stop', () => {
    test('leaves a count active on a relaunch at 90 min', async () => {
        const device = await launchAndTap(6);
        await relaunchApp(device, 90 * MINUTE_MS);
        expect(screen.getByText('1:30:00')).toBeVisible();
    });

    test('stores 7200 s on a relaunch at 9 h', async () => {
        const device = await launchAndTap(6);
        await relaunchApp(device, 9 * HOUR_MS);
        expect(device.selectRows(SELECT_COUNTS)).toEqual([['stopped', 6, 7200]]);
    });

    test('happens on foreground', async () => {
        await launchAndTap(6);
        await resumeAfter(3 * HOUR_MS);
        expect(screen.getByText(NOTICE)).toBeVisible();
    });

    test('happens by timer at 2 hours, also while another tab is in front', async () => {
        const device = await launchAndTap(6);
        await press('Settings');
        await advanceTime(2 * HOUR_MS - 1000);
        expect(device.selectRows(SELECT_COUNTS)).toEqual([['active', 6, null]]);

        await advanceTime(1000);
        expect(device.selectRows(SELECT_COUNTS)).toEqual([['stopped', 6, 7200]]);
    });

    test('happens before a late tap, which starts a new count', async () => {
        const device = await launchAndTap(6);
        jest.setSystemTime(Date.now() + 2 * HOUR_MS);
        await tapBump(1);
        expect(device.selectRows(SELECT_COUNTS)).toEqual([
            ['stopped', 6, 7200],
            ['active', 1, null],
        ]);
    });

    test('is named in History', async () => {
        await launchAndTap(6);
        await resumeAfter(3 * HOUR_MS);
        await press('History');
        expect(getHistoryRows()).toEqual(['Today, 8:00 PM, 6 kicks, Stopped at 2 hours, 120 min']);
    });
});

describe('the auto-stop notice', () => {
    test('stays through a new count and a relaunch', async () => {
        const device = await launchAndTap(6);
        await resumeAfter(3 * HOUR_MS);
        await tapBump(2);
        await relaunchApp(device);
        expect(screen.getByText(NOTICE)).toBeVisible();
    });

    test('does not return once dismissed', async () => {
        const device = await launchAndTap(6);
        await resumeAfter(3 * HOUR_MS);
        await press('Dismiss notice');
        await relaunchApp(device);
        expect(screen.queryByText(NOTICE)).toBeNull();
    });
});

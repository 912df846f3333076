import { screen } from 'expo-router/testing-library';

import {
    advanceTime,
    getBump,
    launchOnNewDevice,
    press,
    resumeAfter,
    tapBump,
    touchBump,
} from '@test/support/app';
import { createDailyCounts } from '@test/support/counts';

const BANNER = 'Could not save, try again';

async function launchAndFailAfter(savedKickCount, options) {
    const device = await launchOnNewDevice(options);
    await tapBump(savedKickCount);
    device.setWritesFailing(true);
    return device;
}

test('a failed kick is counted and the banner is shown and announced', async () => {
    const device = await launchAndFailAfter(3);
    await tapBump(1);
    expect(getBump(4)).toBeVisible();
    expect(screen.getByText(BANNER)).toBeVisible();
    expect(device.services.screenReader.announce).toHaveBeenCalledWith(BANNER);
});

test.each([
    ['kick 1', [1]],
    ['kicks 4 to 6', [4, 5, 6]],
    ['kick 10', [10]],
    ['every kick', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
])(
    'after a failure at %s, every kick is stored once with its own time',
    async (_name, failingSeqs) => {
        const device = await launchOnNewDevice();
        for (let seq = 1; seq <= 10; seq++) {
            device.setWritesFailing(failingSeqs.includes(seq));
            touchBump();
            await advanceTime(1000);
        }
        device.setWritesFailing(false);
        await resumeAfter(0);

        expect(device.selectRows('SELECT status, duration_sec FROM counts')).toEqual([
            ['completed', 9],
        ]);
        expect(device.selectRows('SELECT at_ms FROM kicks ORDER BY rowid').flat()).toEqual([
            0, 1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000, 9000,
        ]);
    },
);

test.each([
    ['the next tap', () => tapBump(1)],
    ['Retry', () => press('Retry')],
    ['a return to the foreground', () => resumeAfter(0)],
])('%s saves the kick and removes the banner', async (_name, retry) => {
    const device = await launchAndFailAfter(3);
    await tapBump(1);
    device.setWritesFailing(false);
    await retry();
    expect(device.selectRows('SELECT seq FROM kicks WHERE seq = 4')).toEqual([[4]]);
    expect(screen.queryByText(BANNER)).toBeNull();
});

test('a failed Stop keeps the time at which it was confirmed', async () => {
    const device = await launchAndFailAfter(4);
    await resumeAfter(60_000);
    await press('Stop');
    await press('Stop count');
    await advanceTime(30_000);
    device.setWritesFailing(false);
    await press('Retry');
    expect(device.selectRows('SELECT status, duration_sec FROM counts')).toEqual([['stopped', 60]]);
});

test('Add note is disabled while the count is unsaved', async () => {
    await launchAndFailAfter(9);
    await tapBump(1);
    expect(screen.getByRole('button', { name: 'Add note' })).toBeDisabled();
});

test('the result card gains its range once the count is saved', async () => {
    const device = await launchAndFailAfter(9, { counts: createDailyCounts([12, 15, 18, 20]) });
    await tapBump(1);
    device.setWritesFailing(false);
    await press('Retry');
    expect(screen.getByText('Your usual range is 1–20 min.')).toBeVisible();
});

test('History shows the banner while a count is unsaved', async () => {
    await launchAndFailAfter(0);
    await tapBump(10);
    await press('History');
    expect(screen.getByText(BANNER)).toBeVisible();
});

test('a Retry that fails again is announced', async () => {
    const device = await launchAndFailAfter(3);
    await tapBump(1);
    device.services.screenReader.announce.mockClear();
    await press('Retry');
    expect(device.services.screenReader.announce.mock.calls).toEqual([[BANNER]]);
});

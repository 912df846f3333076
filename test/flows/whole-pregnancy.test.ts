import { act } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import {
    advanceTime,
    launchOnNewDevice,
    press,
    relaunchApp,
    resumeAfter,
    tapBump,
} from '@test/support/app';

const DAY_COUNT = 84;

test('a count on each day from week 28 to the due date gives a complete report', async () => {
    const device = await launchOnNewDevice({ settings: {} });
    await press('Save');
    await press('Due date, Optional');
    act(() => device.services.datePicker.open.mock.lastCall[1]('2027-04-05'));
    await press('Continue');

    for (let day = 0; day < DAY_COUNT; day++) {
        const durationMs = (15 + (day % 10)) * MINUTE_MS;
        await tapBump(9);
        await resumeAfter(durationMs - 100);
        await tapBump(1);
        await relaunchApp(device, DAY_MS - durationMs);
    }

    await press('History');
    await press('Export PDF');
    await press('All', 'radio');
    await press('Share PDF');
    await advanceTime(100);
    const html = device.services.files.contents.get('little-ten-2027-04-05.pdf');
    expect(html.match(/<tbody>/g)).toHaveLength(84);
    expect(html.match(/class="chart"/g)).toHaveLength(4);
    expect(html).toMatch(/Week 40[^]*16–23 min/);
});

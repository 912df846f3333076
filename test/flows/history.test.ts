import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/constants/time';
import {
    advanceTime,
    flushUpdates,
    getHistoryRows,
    launchApp,
    launchOnNewDevice,
    press,
    resumeAfter,
    tapBump,
} from '@test/support/app';
import { createCountAt, createDailyCounts } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

const openHistory = (counts) => launchOnNewDevice({ counts, url: '/history' });
const getChart = () => screen.getByRole('adjustable', { name: 'Chart of your counts, day by day' });

function stepChart(actionName, stepCount = 1) {
    for (let step = 0; step < stepCount; step++) {
        fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
    }
}

describe('the list', () => {
    test('is newest first, with date, time, kicks, status, duration and note', async () => {
        await openHistory([
            createCountAt('2026-12-30T08:05Z', 18),
            createCountAt('2027-01-10T14:10Z', 9, { kickCount: 1 }),
            createCountAt('2027-01-08T21:00Z', 24, { note: 'Rolls' }),
        ]);
        expect(getHistoryRows()).toEqual([
            'Yesterday, 2:10 PM, 1 kick, Stopped, 9 min',
            'Fri, Jan 8, 9:00 PM, 10 kicks, Completed, 24 min, Has a note',
            'Dec 30, 2026, 8:05 AM, 10 kicks, Completed, 18 min',
        ]);
    });

    test('omits the active count', async () => {
        await launchOnNewDevice();
        await tapBump(3);
        await press('History');
        expect(screen.getByText('Your counts will appear here.')).toBeVisible();
    });

    test('gains a count that ends after History was first opened', async () => {
        await openHistory([]);
        await press('Go to Count');
        await tapBump(10);
        await press('History');
        expect(getHistoryRows()).toHaveLength(1);
    });

    test('loads the next page at its end', async () => {
        await openHistory(createDailyCounts(Array(45).fill(20)));
        expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(30);

        fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
        await flushUpdates();
        expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(45);
    });

    test('shows a count from London at its own time when viewed in Tokyo', async () => {
        const device = await createTestDevice({ counts: [createCountAt('2027-01-08T21:00Z', 20)] });
        device.tzOffsetMin = 540;
        await launchApp(device, '/history');
        expect(getHistoryRows()).toEqual(['Fri, Jan 8, 9:00 PM, 10 kicks, Completed, 20 min']);
        expect(getChart()).toHaveAccessibilityValue({ text: 'Fri, Jan 8. Shortest: 20 min' });
    });

    test('times a count across the end of summer time by instants', async () => {
        jest.setSystemTime(Date.parse('2027-10-31T02:50+02:00'));
        const device = await launchOnNewDevice();
        device.tzOffsetMin = 120;
        await tapBump(9);
        device.tzOffsetMin = 60;
        await resumeAfter(Date.parse('2027-10-31T02:10+01:00') - Date.now());
        await tapBump(1);
        await press('History');
        expect(getHistoryRows()).toEqual(['Today, 2:50 AM, 10 kicks, Completed, 20 min']);
    });

    test('shows a read error, and the counts after Retry', async () => {
        const device = await launchOnNewDevice({ counts: createDailyCounts([20]) });
        device.client.run('ALTER TABLE counts RENAME TO unreadable');
        await press('History');
        expect(screen.getByText('Could not load your counts')).toBeVisible();

        device.client.run('ALTER TABLE unreadable RENAME TO counts');
        await press('Retry');
        expect(getHistoryRows()).toHaveLength(1);
    });
});

describe('the chart', () => {
    test("gives a day's shortest, other and stopped counts", async () => {
        await openHistory([
            createCountAt('2027-01-11T08:00Z', 100),
            createCountAt('2027-01-11T10:00Z', 12),
            createCountAt('2027-01-11T12:00Z', 5, { kickCount: 3 }),
        ]);
        expect(getChart()).toHaveAccessibilityValue({
            text: 'Today. Shortest: 12 min. Other counts: 100 min. 1 stopped count',
        });
    });

    test('puts a count that crosses midnight on the day it started', async () => {
        await openHistory([createCountAt('2027-01-10T23:50Z', 25)]);
        expect(getChart()).toHaveAccessibilityValue({ text: 'Yesterday. Shortest: 25 min' });

        stepChart('increment');
        expect(getChart()).toHaveAccessibilityValue({ text: 'Today. No count' });
    });

    test('steps back no further than 28 days for a screen reader', async () => {
        await openHistory([createCountAt('2027-01-11T08:00Z', 20)]);
        stepChart('decrement', 30);
        expect(getChart()).toHaveAccessibilityValue({ text: 'Dec 15, 2026. No count' });
    });

    test('selects the day under a sliding finger', async () => {
        await openHistory(createDailyCounts([11, 22, 33]));
        fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 280 } } });
        fireEvent(getChart(), 'responderMove', { nativeEvent: { locationX: 245 } });
        expect(getChart()).toHaveAccessibilityValue({ text: 'Fri, Jan 8. Shortest: 11 min' });
    });

    test('ends tomorrow for a count dated tomorrow after a flight west', async () => {
        await openHistory([createCountAt('2027-01-11T16:00Z', 20, { tzOffsetMin: 540 })]);
        expect(getChart()).toHaveAccessibilityValue({ text: 'Tue, Jan 12. Shortest: 20 min' });
    });

    test('gives way to a sentence when the last 28 days have no count', async () => {
        await openHistory([createCountAt('2026-12-14T20:00Z', 20)]);
        expect(screen.getByText('No counts in the last 28 days.')).toBeVisible();
    });

    test.each([
        ['at midnight', () => advanceTime(4 * HOUR_MS)],
        ['on foreground', () => resumeAfter(12 * HOUR_MS)],
    ])('moves on %s', async (_name, passTime) => {
        await openHistory([createCountAt('2027-01-11T08:00Z', 20)]);
        await passTime();
        await flushUpdates();
        stepChart('increment');
        expect(getChart()).toHaveAccessibilityValue({ text: 'Today. No count' });
    });
});

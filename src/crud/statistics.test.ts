import * as fc from 'fast-check';

import { initializeDatabase } from '@/db/initialize';
import { getLocalDay } from '@/helpers/local-day';
import { createCountAt, createSampleCount, NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { applyCountWrite } from './active-count';
import { getChartData, getCountedPeriod, getPeriodTotals } from './statistics';

const DAY_MS = 86_400_000;
/** 2027-01-10 to 2027-01-12. */
const PERIOD = { firstDay: 20828, lastDay: 20830 };

async function readChartDays(counts) {
    return getChartData((await createTestDevice({ counts })).database, PERIOD).days;
}

describe('getChartData', () => {
    test("sorts a day's completed durations and totals its stopped counts", async () => {
        const days = await readChartDays([
            createCountAt('2027-01-11T08:00Z', 100),
            createCountAt('2027-01-11T12:00Z', 12),
            createCountAt('2027-01-11T14:00Z', 3, { kickCount: 4 }),
        ]);
        expect(days).toEqual([{ day: 20829, completedDurationsSec: [720, 6000], stoppedCount: 1 }]);
    });

    test('keeps a day that has only a stopped count', async () => {
        const days = await readChartDays([createCountAt('2027-01-11T14:00Z', 3, { kickCount: 4 })]);
        expect(days).toEqual([{ day: 20829, completedDurationsSec: [], stoppedCount: 1 }]);
    });

    test('puts a count from 23:50 to 00:15 on its first day', async () => {
        const days = await readChartDays([createCountAt('2027-01-10T23:50Z', 25)]);
        expect(days).toEqual([{ day: 20828, completedDurationsSec: [1500], stoppedCount: 0 }]);
    });

    test('groups equal instants by their stored offsets', async () => {
        const counts = [840, 0, -720].map((tzOffsetMin) =>
            createCountAt('2027-01-11T11:00Z', 20, { tzOffsetMin }),
        );
        expect((await readChartDays(counts)).map(({ day }) => day)).toEqual([20828, 20829, 20830]);
    });
});

test('the counted period follows local days where they disagree with instants', async () => {
    const counts = [
        createCountAt('2027-01-11T10:00Z', 20, { tzOffsetMin: 840 }),
        createCountAt('2027-01-11T11:00Z', 20, { tzOffsetMin: -720 }),
    ];
    expect(getCountedPeriod((await createTestDevice({ counts })).database)).toEqual(PERIOD);
});

test('getPeriodTotals counts the counts and the notes of the period', async () => {
    const counts = [
        createCountAt('2027-01-09T20:00Z', 20, { note: 'Outside' }),
        createCountAt('2027-01-10T20:00Z', 20, { note: 'Inside' }),
        createCountAt('2027-01-11T20:00Z', 20, { kickCount: 2 }),
    ];
    const { database } = await createTestDevice({ counts });
    expect(getPeriodTotals(database, PERIOD)).toEqual({ countTotal: 2, noteTotal: 1 });
});

test('an active count is in no statistic', async () => {
    const { database } = await createTestDevice();
    initializeDatabase(database);
    applyCountWrite(database, {
        type: 'start',
        count: { id: 'active', startedAt: NOW_MS, tzOffsetMin: 0 },
        kick: { id: 'kick', seq: 1, atMs: 0 },
    });
    expect(getCountedPeriod(database)).toBeNull();
    expect(getChartData(database, PERIOD).days).toEqual([]);
    expect(getPeriodTotals(database, PERIOD)).toEqual({ countTotal: 0, noteTotal: 0 });
});

test('SQL and TypeScript agree on local days for any instants and offsets', async () => {
    const startArbitrary = fc
        .record({
            // Day 0 is the date of a phone whose clock has been reset.
            day: fc.oneof(fc.nat(1), fc.integer({ min: 20827, max: 20831 }), fc.nat(100_000)),
            timeOfDayMs: fc.oneof(fc.constantFrom(0, DAY_MS - 1), fc.nat(DAY_MS - 1)),
            tzOffsetMin: fc.integer({ min: -840, max: 840 }),
        })
        .map(({ day, timeOfDayMs, tzOffsetMin }) => ({
            startedAt: Math.max(0, day * DAY_MS + timeOfDayMs - tzOffsetMin * 60_000),
            tzOffsetMin,
        }));

    const property = fc.asyncProperty(
        fc.array(startArbitrary, { minLength: 1 }),
        async (starts) => {
            const counts = starts.map((start) => createSampleCount({ ...start, durationSec: 60 }));
            const { database, client } = await createTestDevice({ counts });
            const period = getCountedPeriod(database);
            const sqlDays = getChartData(database, period).days.flatMap((summary) =>
                summary.completedDurationsSec.map(() => summary.day),
            );
            client.close();

            const expectedDays = starts
                .map(({ startedAt, tzOffsetMin }) => getLocalDay(startedAt, tzOffsetMin))
                .sort((a, b) => a - b);
            expect(sqlDays).toEqual(expectedDays);
            expect(period).toEqual({ firstDay: expectedDays[0], lastDay: expectedDays.at(-1) });
        },
    );
    await fc.assert(property, { seed: 20270111, numRuns: 200 });
});

import { getExportPeriod, getRecentPeriod, splitChartData } from './periods';

const TODAY = 1000;

describe('getRecentPeriod', () => {
    test.each([
        ['ends today without counts', null, 1000],
        ['ends today when the newest count is older', { firstDay: 5, lastDay: 990 }, 1000],
        ['extends to a count dated tomorrow', { firstDay: 5, lastDay: 1001 }, 1001],
        ['extends at most two days', { firstDay: 5, lastDay: 1365 }, 1002],
    ])('%s', (_name, counted, lastDay) => {
        expect(getRecentPeriod(28, TODAY, counted)).toEqual({ firstDay: 973, lastDay });
    });
});

describe('getExportPeriod', () => {
    test.each([
        ['week', 994],
        ['month', 973],
        ['all', 900],
    ])('%s runs from day %i to today', (range, firstDay) => {
        const counted = { firstDay: 900, lastDay: 950 };
        expect(getExportPeriod(range, TODAY, counted)).toEqual({ firstDay, lastDay: 1000 });
    });

    test.each(['week', 'month', 'all'])('%s includes a count dated tomorrow', (range) => {
        expect(getExportPeriod(range, TODAY, { firstDay: 900, lastDay: 1001 }).lastDay).toBe(1001);
    });

    test('all is today alone without counts', () => {
        expect(getExportPeriod('all', TODAY, null)).toEqual({ firstDay: 1000, lastDay: 1000 });
    });
});

describe('splitChartData', () => {
    function splitDays(range, period, days) {
        return splitChartData(range, { period, days: days.map((day) => ({ day })) });
    }

    test('gives one chart for a week', () => {
        expect(splitDays('week', { firstDay: 994, lastDay: 1000 }, [994, 1000])).toEqual([
            { period: { firstDay: 994, lastDay: 1000 }, days: [{ day: 994 }, { day: 1000 }] },
        ]);
    });

    test('gives one chart per 28-day period that has counts, newest first', () => {
        expect(splitDays('all', { firstDay: 900, lastDay: 1000 }, [900, 972, 973, 1000])).toEqual([
            { period: { firstDay: 973, lastDay: 1000 }, days: [{ day: 973 }, { day: 1000 }] },
            { period: { firstDay: 945, lastDay: 972 }, days: [{ day: 972 }] },
            { period: { firstDay: 889, lastDay: 916 }, days: [{ day: 900 }] },
        ]);
    });

    test('gives no chart without counts', () => {
        expect(splitDays('month', { firstDay: 973, lastDay: 1000 }, [])).toEqual([]);
    });
});

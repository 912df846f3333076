import * as fc from 'fast-check';

import { calculateUsualRange } from './usual-range';

const SEED = 20270111;

function calculateFromMinutes(durationsMin) {
    return calculateUsualRange(durationsMin.map((minutes) => minutes * 60));
}

test('4 counts give no range', () => {
    expect(calculateFromMinutes([10, 20, 30, 40])).toBeNull();
});

test.each([
    ['5 counts give the minimum to the maximum', [18, 95, 12, 20, 15], 12, 95, 5],
    ['9 counts are not trimmed', [10, 15, 20, 25, 30, 35, 40, 45, 50], 10, 50, 9],
    ['10 counts lose both extremes', [10, 15, 20, 25, 30, 35, 40, 45, 50, 55], 15, 50, 10],
    ['of 11 counts the oldest is ignored', [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 1], 15, 50, 10],
    ['a repeated extreme is trimmed once', [5, 5, 9, 9, 9, 9, 9, 9, 100, 100], 5, 100, 10],
    ['equal durations give equal bounds', [15, 15, 15, 15, 15], 15, 15, 5],
])('%s', (_name, durationsMin, lowerMin, upperMin, sampleSize) => {
    expect(calculateFromMinutes(durationsMin)).toEqual({ lowerMin, upperMin, sampleSize });
});

test('the lower bound is rounded down and the upper bound up', () => {
    expect(calculateUsualRange([959, 1000, 1100, 1150, 1201])).toMatchObject({
        lowerMin: 15,
        upperMin: 21,
    });
});

test('no bound is below 1 min', () => {
    expect(calculateUsualRange([0, 0, 0, 0, 0])).toMatchObject({ lowerMin: 1, upperMin: 1 });
});

describe('for any durations', () => {
    const durationsArbitrary = fc.array(fc.integer({ min: 60, max: 7200 }), {
        minLength: 5,
        maxLength: 15,
    });

    test('the bounds are the tightest whole minutes that exclude only the trimmed counts', () => {
        const property = fc.property(durationsArbitrary, (durationsSec) => {
            const { lowerMin, upperMin } = calculateUsualRange(durationsSec);
            const sample = durationsSec.slice(0, 10);
            const trimCount = sample.length === 10 ? 1 : 0;
            const countBelow = (minutes) => sample.filter((sec) => sec < minutes * 60).length;
            const countAbove = (minutes) => sample.filter((sec) => sec > minutes * 60).length;

            expect(countBelow(lowerMin)).toBeLessThanOrEqual(trimCount);
            expect(countBelow(lowerMin + 1)).toBeGreaterThan(trimCount);
            expect(countAbove(upperMin)).toBeLessThanOrEqual(trimCount);
            expect(countAbove(upperMin - 1)).toBeGreaterThan(trimCount);
        });
        fc.assert(property, { seed: SEED, numRuns: 500 });
    });

    test('the order within the newest ten does not matter', () => {
        const property = fc.property(durationsArbitrary, (durationsSec) => {
            const reversed = durationsSec.slice(0, 10).reverse();
            expect(calculateUsualRange(reversed)).toEqual(calculateUsualRange(durationsSec));
        });
        fc.assert(property, { seed: SEED });
    });
});

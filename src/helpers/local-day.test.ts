import * as fc from 'fast-check';

import { getDayCount, getLocalDay, isIsoDate, toEpochDay, toIsoDate } from './local-day';

test.each([
    ['2027-01-11T23:59:59.999Z', 0, '2027-01-11'],
    ['2027-01-12T00:00:00.000Z', 0, '2027-01-12'],
    ['2027-01-12T07:59:00.000Z', -480, '2027-01-11'],
    ['2027-01-11T18:14:59.999Z', 345, '2027-01-11'],
    ['2027-01-11T18:15:00.000Z', 345, '2027-01-12'],
    ['2027-12-31T10:00:00.000Z', 840, '2028-01-01'],
    ['1970-01-01T00:00:00.000Z', -300, '1969-12-31'],
])('%s at offset %i is on %s', (instant, tzOffsetMin, expectedDate) => {
    expect(toIsoDate(getLocalDay(Date.parse(instant), tzOffsetMin))).toBe(expectedDate);
});

test('an epoch day counts from 1970-01-01', () => {
    expect(['1970-01-01', '2027-01-11'].map(toEpochDay)).toEqual([0, 20829]);
});

test('every epoch day survives conversion to a date and back', () => {
    const property = fc.property(fc.integer({ min: -1, max: 100_000 }), (day) => {
        expect(toEpochDay(toIsoDate(day))).toBe(day);
    });
    fc.assert(property, { seed: 20270111 });
});

test.each(['2027-03-22', '2028-02-29'])('%s is an ISO date', (text) => {
    expect(isIsoDate(text)).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-3-22', '2027-03-22T00:00:00Z', '22.03.2027', ''])(
    '%j is not an ISO date',
    (text) => {
        expect(isIsoDate(text)).toBe(false);
    },
);

test('a period includes both of its ends', () => {
    expect(getDayCount({ firstDay: 10, lastDay: 16 })).toBe(7);
});

import * as fc from 'fast-check';

import { getLocalDay, toEpochDay, toIsoDate } from './local-day';
import { getPregnancyWeek, getSelectableDueDates } from './pregnancy-week';

const DUE_DATE = '2027-03-22';

// Days relative to the due date. The rows cover every day from -300 to 60.
test.each([
    [-300, -85, 28, 'before'],
    [-84, -78, 28, 'within'],
    [-77, -71, 29, 'within'],
    [-70, -64, 30, 'within'],
    [-63, -57, 31, 'within'],
    [-56, -50, 32, 'within'],
    [-49, -43, 33, 'within'],
    [-42, -36, 34, 'within'],
    [-35, -29, 35, 'within'],
    [-28, -22, 36, 'within'],
    [-21, -15, 37, 'within'],
    [-14, -8, 38, 'within'],
    [-7, -1, 39, 'within'],
    [0, 6, 40, 'within'],
    [7, 13, 41, 'within'],
    [14, 20, 42, 'within'],
    [21, 60, 42, 'after'],
])('days %i to %i give week %i, position %s', (firstOffset, lastOffset, week, position) => {
    for (let offset = firstOffset; offset <= lastOffset; offset++) {
        const today = toEpochDay(DUE_DATE) + offset;
        expect(getPregnancyWeek(DUE_DATE, today)).toEqual({ week, position });
    }
});

test.each(['00:05', '23:55'])('2027-01-11 at %s in Auckland is week 30', (time) => {
    const today = getLocalDay(Date.parse(`2027-01-11T${time}+13:00`), 780);
    expect(getPregnancyWeek(DUE_DATE, today).week).toBe(30);
});

test('for any due date, the week is the completed weeks of a 280-day pregnancy', () => {
    const property = fc.property(
        fc.integer({ min: 18_000, max: 50_000 }),
        fc.integer({ min: 28, max: 42 }),
        fc.nat(6),
        (firstDay, week, dayInWeek) => {
            const today = firstDay + week * 7 + dayInWeek;
            const dueDate = toIsoDate(firstDay + 280);
            expect(getPregnancyWeek(dueDate, today)).toEqual({ week, position: 'within' });
        },
    );
    fc.assert(property, { seed: 20270111, numRuns: 500 });
});

test('a due date can be picked from today to 300 days ahead', () => {
    expect(getSelectableDueDates(1000)).toEqual({ firstDay: 1000, lastDay: 1300 });
});

import { toEpochDay } from '@/helpers/local-day';

import { createFormatter } from './formatter';

const DAY = toEpochDay('2027-03-22');
const INSTANT_MS = Date.parse('2027-01-11T20:42:10Z');

const getFormatter = (language, regionCode = null, uses24HourClock = null) =>
    createFormatter(language, { regionCode, uses24HourClock });

test.each([
    ['en', 'US', 'March 22, 2027'],
    ['en', 'GB', '22 March 2027'],
    ['de', 'US', '22. März 2027'],
    ['ja', null, '2027年3月22日'],
    ['zh-Hant', 'TW', '2027年3月22日'],
])('a date in %s with region %s is %s', (language, regionCode, expected) => {
    expect(getFormatter(language, regionCode).formatDay(DAY, 'long')).toBe(expected);
});

test('a region with another default calendar still gets Gregorian dates', () => {
    expect(getFormatter('ar', 'SA').formatDay(DAY, 'long')).toBe('٢٢ مارس ٢٠٢٧');
});

test.each([
    [true, /^20:42$/],
    [false, /^8:42\sPM$/],
])("a time follows the device's 24-hour switch set to %s", (uses24HourClock, expected) => {
    const { formatTime } = getFormatter('en', 'US', uses24HourClock);
    expect(formatTime(INSTANT_MS, 0, 'minutes')).toMatch(expected);
});

test('a time uses the given offset', () => {
    expect(getFormatter('en', 'GB').formatTime(INSTANT_MS, -330, 'seconds')).toBe('15:12:10');
});

test.each([
    [0, '0:00'],
    [59_999, '0:59'],
    [768_000, '12:48'],
    [3_600_000, '1:00:00'],
    [7_199_000, '1:59:59'],
])('%i ms elapsed is %s', (elapsedMs, expected) => {
    expect(getFormatter('en').formatElapsed(elapsedMs)).toBe(expected);
});

test("the timer uses the language's digits", () => {
    expect(getFormatter('bn', 'BD').formatElapsed(65_000)).toBe('১:০৫');
});

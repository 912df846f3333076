import { runInThisContext } from 'node:vm';

import { getCalendars } from 'expo-localization';

import { createClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

// Jest gives tests a copy of process.env. Node applies TZ only when it is set on the original.
const nodeEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

let clock;

beforeEach(() => {
    getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
    clock = createClock();
});

afterEach(() => {
    nodeEnv.TZ = originalTimeZone;
});

test('getNowMs returns the system time', () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(1_799_000_000_000);

    expect(clock.getNowMs()).toBe(1_799_000_000_000);
});

test.each([
    ['America/Los_Angeles', '2027-03-14T09:59:00Z', -480],
    ['America/Los_Angeles', '2027-03-14T10:00:00Z', -420],
    ['Pacific/Auckland', '2027-01-11T00:00:00Z', 780],
    ['Asia/Kathmandu', '2027-01-11T00:00:00Z', 345],
    ['UTC', '2027-01-11T00:00:00Z', 0],
])('the offset in %s at %s is %i minutes east of UTC', (timeZone, instant, expected) => {
    nodeEnv.TZ = timeZone;

    expect(clock.getTzOffsetMin(Date.parse(instant))).toBe(expected);
});

test.each([
    ['America/Los_Angeles', -480],
    ['Asia/Kathmandu', 345],
    ['Pacific/Kiritimati', 840],
    ['Pacific/Pago_Pago', -660],
])('after travel to %s the offset is %i, though Date keeps the old zone', (timeZone, expected) => {
    nodeEnv.TZ = 'Europe/London';
    getCalendars.mockReturnValue([{ timeZone }]);

    expect(clock.getTzOffsetMin(Date.parse('2027-01-11T20:42:10Z'))).toBe(expected);
});

test('after travel to a zone that Intl lacks, the offset is that of Date', () => {
    nodeEnv.TZ = 'Europe/Berlin';
    getCalendars.mockReturnValue([{ timeZone: 'Unknown/Zone' }]);

    expect(clock.getTzOffsetMin(Date.parse('2027-01-11T20:42:10Z'))).toBe(60);
});

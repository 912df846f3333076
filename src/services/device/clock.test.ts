import { runInThisContext } from 'node:vm';

import { clock } from './clock';

// Jest gives tests a copy of process.env. Node applies TZ only when it is set on the original.
const nodeEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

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

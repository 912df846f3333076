import {
    addKick,
    getElapsedMs,
    isExpired,
    removeLastKick,
    startCount,
    stopCount,
} from './count-transitions';

const START = { id: 'count', startedAt: 10_000_000, tzOffsetMin: 60 };

/** A count whose kicks are one second apart. */
function createActiveCount(kickCount) {
    const kicks = Array.from({ length: kickCount }, (_, index) => ({
        id: `kick${index + 1}`,
        seq: index + 1,
        atMs: index * 1000,
    }));
    return { ...START, kicks };
}

test('a count starts with kick 1 at time 0', () => {
    const kick = { id: 'kick1', seq: 1, atMs: 0 };
    expect(startCount(START, 'kick1')).toEqual({
        activeCount: { ...START, kicks: [kick] },
        result: null,
        write: { type: 'start', count: START, kick },
    });
});

describe('addKick', () => {
    test('keeps the count active at kick 9', () => {
        expect(addKick(createActiveCount(8), 'kick9', 10_008_000)).toEqual({
            activeCount: createActiveCount(9),
            result: null,
            write: { type: 'addKick', countId: 'count', kick: { id: 'kick9', seq: 9, atMs: 8000 } },
        });
    });

    test('completes the count at kick 10', () => {
        expect(addKick(createActiveCount(9), 'kick10', 10_030_000)).toMatchObject({
            activeCount: null,
            result: { status: 'completed', endedAt: 10_030_000, durationSec: 30, kickCount: 10 },
            write: { type: 'complete', kick: { id: 'kick10', seq: 10, atMs: 30_000 } },
        });
    });

    test.each([
        [10_030_499, 30],
        [10_030_500, 31],
    ])('at %i rounds the completed duration to %i s', (nowMs, expectedSec) => {
        expect(addKick(createActiveCount(9), 'kick10', nowMs).result.durationSec).toBe(expectedSec);
    });

    test("uses the last kick's time after the clock was set back", () => {
        expect(addKick(createActiveCount(3), 'kick4', 6_400_000).write.kick.atMs).toBe(2000);
    });
});

describe('removeLastKick', () => {
    test('leaves 3 of 4 kicks', () => {
        expect(removeLastKick(createActiveCount(4))).toEqual({
            activeCount: createActiveCount(3),
            result: null,
            write: { type: 'removeKick', kickId: 'kick4' },
        });
    });

    test('discards a count with one kick', () => {
        expect(removeLastKick(createActiveCount(1))).toEqual({
            activeCount: null,
            result: null,
            write: { type: 'discard', countId: 'count' },
        });
    });
});

describe('stopCount', () => {
    test('ends the count as stopped with its kicks', () => {
        expect(stopCount(createActiveCount(4), 10_540_000)).toMatchObject({
            activeCount: null,
            result: { status: 'stopped', endedAt: 10_540_000, durationSec: 540, kickCount: 4 },
            write: { type: 'stop' },
        });
    });

    test.each([
        ['1 ms before the timeout', 17_199_999, 7199],
        ['after 9 hours', 42_400_000, 7200],
        ['with the clock set back', 0, 3],
    ])('%s, at %i, stores %i s', (_name, nowMs, expectedSec) => {
        expect(stopCount(createActiveCount(4), nowMs).result.durationSec).toBe(expectedSec);
    });
});

test('elapsed time comes from instants across the end of summer time', () => {
    const count = { ...createActiveCount(1), startedAt: Date.parse('2027-10-31T02:50+02:00') };
    expect(getElapsedMs(count, Date.parse('2027-10-31T02:10+01:00'))).toBe(1_200_000);
});

test.each([
    [17_199_999, false],
    [17_200_000, true],
])('isExpired at %i, two hours being 17200000, is %s', (nowMs, expected) => {
    expect(isExpired(createActiveCount(2), nowMs)).toBe(expected);
});

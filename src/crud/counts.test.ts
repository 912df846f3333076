import { createCountAt, createDailyCounts, NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { applyCountWrite } from './active-count';
import { getCountPage, getCountsInPeriod, getEndedCount, getUsualRange } from './counts';

function getIds(counts) {
    return counts.map(({ id }) => id);
}

describe('getCountPage', () => {
    test('pages through counts with equal startedAt without a gap or a repeat', async () => {
        const ids = Array.from({ length: 65 }, (_, index) => `count${199 - index}`);
        const counts = ids.map((id) => createCountAt('2027-01-10T20:00Z', 20, { id }));
        const { database } = await createTestDevice({ counts });

        const firstPage = getCountPage(database, null);
        const secondPage = getCountPage(database, firstPage.at(-1));
        const thirdPage = getCountPage(database, secondPage.at(-1));
        expect([firstPage, secondPage, thirdPage].map(getIds)).toEqual([
            ids.slice(0, 30),
            ids.slice(30, 60),
            ids.slice(60),
        ]);
    });

    test('lists the newest count first', async () => {
        const { database } = await createTestDevice({ counts: createDailyCounts([1, 2, 3]) });
        expect(getCountPage(database, null).map((c) => c.durationSec)).toEqual([180, 120, 60]);
    });
});

describe('getUsualRange', () => {
    test('uses the last 10 completed counts', async () => {
        const counts = createDailyCounts([1, 2, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55]);
        const { database } = await createTestDevice({ counts });
        expect(getUsualRange(database)).toEqual({ lowerMin: 15, upperMin: 50, sampleSize: 10 });
    });

    test('excludes stopped counts', async () => {
        const stopped = createCountAt('2027-01-11T08:00Z', 9, { kickCount: 4 });
        const counts = [...createDailyCounts([12, 15, 18, 20]), stopped];
        expect(getUsualRange((await createTestDevice({ counts })).database)).toBeNull();
    });

    test('as of a count includes that count and no later one', async () => {
        const counts = createDailyCounts([12, 15, 18, 20, 95, 3]);
        const { database } = await createTestDevice({ counts });
        expect(getUsualRange(database, counts[4])).toEqual({
            lowerMin: 12,
            upperMin: 95,
            sampleSize: 5,
        });
    });
});

test('getCountsInPeriod selects by the stored offset, at both extremes', async () => {
    const counts = [
        createCountAt('2027-01-10T09:59Z', 5, { id: 'before', tzOffsetMin: 840 }),
        createCountAt('2027-01-10T10:00Z', 5, { id: 'first', tzOffsetMin: 840 }),
        createCountAt('2027-01-12T11:59Z', 5, { id: 'last', tzOffsetMin: -720 }),
        createCountAt('2027-01-12T12:00Z', 5, { id: 'after', tzOffsetMin: -720 }),
    ];
    const { database } = await createTestDevice({ counts });
    const period = { firstDay: 20829, lastDay: 20829 };
    expect(getIds(getCountsInPeriod(database, period))).toEqual(['last', 'first']);
});

test('getEndedCount returns the count with its kicks in order', async () => {
    const counts = createDailyCounts([12, 15]);
    const { database } = await createTestDevice({ counts });
    expect(getEndedCount(database, counts[1].id)).toEqual(counts[1]);
});

test('an active count is in no list and has no detail', async () => {
    const counts = [createCountAt('2027-01-11T08:00Z', 5, { id: 'ended' })];
    const { database } = await createTestDevice({ counts });
    applyCountWrite(database, {
        type: 'start',
        count: { id: 'active', startedAt: NOW_MS, tzOffsetMin: 0 },
        kick: { id: 'kick', seq: 1, atMs: 0 },
    });
    expect({
        page: getIds(getCountPage(database, null)),
        period: getIds(getCountsInPeriod(database, { firstDay: 20829, lastDay: 20829 })),
        detail: getEndedCount(database, 'active'),
    }).toEqual({ page: ['ended'], period: ['ended'], detail: null });
});

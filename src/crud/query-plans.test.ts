import { createApp } from '@/stores/app';
import { createSampleHistory, NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { getCountPage, getCountsInPeriod, getEndedCount, getUsualRange } from './counts';
import { deleteCount } from './deletion';
import { getChartData, getCountedPeriod, getPeriodTotals } from './statistics';

const KEY = { startedAt: NOW_MS - 1_000_000_000, id: 'id' };
const PERIOD = { firstDay: 20802, lastDay: 20829 };
const BY_START_RANGE = 'SEARCH counts USING INDEX counts_by_start (started_at>? AND started_at<?)';
const BY_START_ORDER = 'SCAN counts USING INDEX counts_by_start';

function createDevice(countTotal) {
    return createTestDevice({ counts: createSampleHistory(countTotal, NOW_MS) });
}

function captureStatements(device, action) {
    device.statements.length = 0;
    action(device.database);
    return [...device.statements];
}

function getPlanSteps(device, action) {
    return captureStatements(device, action)
        .flatMap(({ sql, parameters }) =>
            device.client.exec(`EXPLAIN QUERY PLAN ${sql}`, parameters),
        )
        .flatMap(({ values }) => values.map((row) => row[3]));
}

describe('a kick', () => {
    /** The leading words of each statement that kick number `seq` runs. */
    async function getKickStatements(seq) {
        const device = await createDevice(3);
        const { recordKick } = createApp(device.services).countStore.getState();
        for (let index = 1; index < seq; index++) recordKick();
        return captureStatements(device, recordKick).map(({ sql }) => sql.split(/ \(| set /)[0]);
    }

    test('number 1 is one transaction', async () => {
        expect(await getKickStatements(1)).toEqual([
            'begin',
            'insert into "counts"',
            'insert into "kicks"',
            'commit',
        ]);
    });

    test.each([2, 3, 4, 5, 6, 7, 8, 9])('number %i is one INSERT', async (seq) => {
        expect(await getKickStatements(seq)).toEqual(['insert into "kicks"']);
    });

    test('number 10 is one transaction', async () => {
        expect(await getKickStatements(10)).toEqual([
            'begin',
            'insert into "kicks"',
            'update "counts"',
            'commit',
        ]);
    });
});

describe('launch', () => {
    test.each([1, 1000])('with %i counts runs 5 statements', async (countTotal) => {
        const device = await createDevice(countTotal);
        expect(captureStatements(device, () => createApp(device.services))).toHaveLength(5);
    });

    test('into an active count reads it and its kicks by index', async () => {
        const device = await createDevice(300);
        createApp(device.services).countStore.getState().recordKick();
        const steps = getPlanSteps(device, () => createApp(device.services));
        expect(steps).toEqual([
            expect.stringMatching(/^SEARCH counts USING INDEX counts_\w+ \(status=\?\)$/),
            'SEARCH kicks USING INDEX kicks_by_count (count_id=?)',
        ]);
    });
});

describe('the query plan', () => {
    let device;

    beforeAll(async () => {
        device = await createDevice(300);
    });

    test('of the first History page walks an index up to its limit, without a sort', () => {
        const readPage = (database) => getCountPage(database, null);
        expect(getPlanSteps(device, readPage)).toEqual([BY_START_ORDER]);
        expect(captureStatements(device, readPage)[0].sql).toMatch(/ limit \?$/);
    });

    test('of a later History page seeks to its key', () => {
        expect(getPlanSteps(device, (database) => getCountPage(database, KEY))).toEqual([
            'SEARCH counts USING INDEX counts_by_start ((started_at,id)<(?,?))',
        ]);
    });

    test('of the current usual range reads completed counts in index order', () => {
        expect(getPlanSteps(device, (database) => getUsualRange(database))).toEqual([
            'SEARCH counts USING INDEX counts_by_status (status=?)',
        ]);
    });

    test('of an earlier usual range seeks to its count', () => {
        expect(getPlanSteps(device, (database) => getUsualRange(database, KEY))).toEqual([
            'SEARCH counts USING INDEX counts_by_status (status=? AND (started_at,id)<(?,?))',
        ]);
    });

    test('of the counted period reads only both ends of an index', () => {
        expect(getPlanSteps(device, getCountedPeriod)).toEqual([
            BY_START_ORDER,
            BY_START_RANGE,
            BY_START_ORDER,
            BY_START_RANGE,
        ]);
    });

    test.each([
        ['the chart', getChartData],
        ['the export totals', getPeriodTotals],
        ["the report's counts", getCountsInPeriod],
    ])('of %s reads only the period', (_name, readPeriod) => {
        const steps = getPlanSteps(device, (database) => readPeriod(database, PERIOD));
        expect(steps.filter((step) => /^(SCAN|SEARCH)/.test(step))).toEqual([BY_START_RANGE]);
    });

    test.each([
        ['reading', getEndedCount],
        ['deleting', deleteCount],
    ])('of %s one count has only index searches', (_name, access) => {
        const steps = getPlanSteps(device, (database) => access(database, 'id'));
        expect([...new Set(steps.map((step) => step.split(' ')[0]))]).toEqual(['SEARCH']);
    });
});

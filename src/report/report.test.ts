import { toEpochDay } from '@/helpers/local-day';
import { getPaperSize } from '@/helpers/paper-size';
import { createLocale } from '@/locale/locale';
import { createCountAt, createDailyCounts } from '@test/support/counts';

import { renderReport } from '.';

const TODAY = toEpochDay('2027-01-11');
const PERIOD = { firstDay: TODAY - 27, lastDay: TODAY };
const CHART = {
    period: PERIOD,
    days: [{ day: TODAY, completedDurationsSec: [600], stoppedCount: 0 }],
};

function renderHtml(overrides, language = 'en') {
    const report = {
        today: TODAY,
        period: PERIOD,
        dueDate: null,
        usualRange: null,
        charts: [],
        counts: [],
        paperSize: getPaperSize('US'),
        ...overrides,
    };
    return renderReport(
        report,
        createLocale(language, { regionCode: 'US', uses24HourClock: true }),
    );
}

const getCells = (html) => [...html.matchAll(/<td[^>]*>([^<]*)<\/td>/g)].map((match) => match[1]);
const getBarX = (html) => Number(/<rect\s+x="([\d.]+)"\s+y=/.exec(html)[1]);

test("a row has the count's own date and time, kicks, duration, status and strength", () => {
    const count = createCountAt('2027-01-10T16:00Z', 24, { tzOffsetMin: 540, strength: 'gentle' });
    expect(getCells(renderHtml({ counts: [count] }))).toEqual([
        'Jan 11, 2027',
        '01:00',
        '10',
        '24 min',
        'Completed',
        'Gentle',
    ]);
});

test('an auto-stopped count is named as such', () => {
    const count = createCountAt('2027-01-10T16:00Z', 120, { kickCount: 6 });
    expect(getCells(renderHtml({ counts: [count] }))).toContain('Stopped at 2 hours');
});

test('a note stays text, with its line breaks', () => {
    const count = createCountAt('2027-01-10T16:00Z', 24, {
        note: '<b>x</b> & "y"\n%{count} حركة 胎动',
    });
    expect(renderHtml({ counts: [count] })).toContain(
        '>&lt;b&gt;x&lt;/b&gt; &amp; &quot;y&quot;\n%{count} حركة 胎动<',
    );
});

test('30 counts are split into short tables that each have a header', () => {
    const html = renderHtml({ counts: createDailyCounts(Array(30).fill(20)) });
    expect([html.match(/<table>/g).length, html.match(/<thead>/g).length]).toEqual([3, 3]);
});

test('the due date comes with the week', () => {
    expect(renderHtml({ dueDate: '2027-03-22' })).toMatch(/Mar 22, 2027[^]*Week 30/);
});

test.each(['2027-05-31', '2026-11-12'])(
    'the due date %s comes without a clamped week',
    (dueDate) => {
        expect(renderHtml({ dueDate })).not.toContain('Week');
    },
);

test('the usual range is printed once it exists', () => {
    expect(renderHtml({ usualRange: { lowerMin: 15, upperMin: 35, sampleSize: 10 } })).toContain(
        '15–35 min',
    );
});

test('the guidance says not to wait for a visit', () => {
    expect(renderHtml({})).toContain('Do not wait for a visit to report a change in movements.');
});

test('the page has the paper size of the region', () => {
    expect(renderHtml({ paperSize: getPaperSize('DE') })).toContain('size: 595pt 842pt');
});

test('a right-to-left language sets the direction', () => {
    expect(renderHtml({}, 'ar')).toContain('<html lang="ar" dir="rtl">');
});

test("a right-to-left language moves today's bar from the right edge to the left", () => {
    expect(getBarX(renderHtml({ charts: [CHART] }))).toBeCloseTo(543.6);
    expect(getBarX(renderHtml({ charts: [CHART] }, 'ar'))).toBeCloseTo(3.6);
});

import { calculateChartGeometry, getDayCenterX, type ChartData } from '@/helpers/chart-geometry';
import { getDayCount, type EpochDay, type Period } from '@/helpers/local-day';
import type { Locale } from '@/locale/locale';
import { formatPeriod } from '@/locale/phrases';

import { html, type Markup } from './html';

const PLOT_WIDTH = 560;
const PLOT_HEIGHT = 124;
/** Room on both sides for the minute axis, and for a day label that overhangs the plot. */
const SIDE_MARGIN = 26;
const DAY_AXIS_HEIGHT = 16;
const MAX_DAY_LABEL_COUNT = 10;

const BAR_PAINT = html`fill="#555"`;
const DOT_PAINT = html`fill="#000" stroke="#fff"`;
const RING_PAINT = html`fill="none" stroke="#000" stroke-width="1.3"`;

/** Evenly spaced days, counted back from the last. */
function getLabelledDays(period: Period): EpochDay[] {
    const dayCount = getDayCount(period);
    const step = Math.ceil(dayCount / MAX_DAY_LABEL_COUNT);
    return Array.from({ length: Math.ceil(dayCount / step) }, (_, i) => period.lastDay - i * step);
}

function renderLegend({ t }: Locale): Markup {
    const entries = [
        [html`<rect x="3" width="6" height="12" rx="2" ${BAR_PAINT} />`, t('chart.legendShortest')],
        [html`<circle cx="6" cy="6" r="4" ${DOT_PAINT} />`, t('chart.legendOther')],
        [html`<circle cx="6" cy="6" r="4" ${RING_PAINT} />`, t('status.stopped')],
    ] as const;
    return html`<p class="legend">
        ${entries.map(([mark, label]) => html`<svg width="12" height="12">${mark}</svg><span>${label}</span>`)}
    </p>`;
}

export function renderChart(data: ChartData, locale: Locale): Markup {
    const frame = {
        width: PLOT_WIDTH,
        height: PLOT_HEIGHT,
        isMirrored: locale.direction === 'rtl',
    };
    const { gridLines, bars, dots, rings } = calculateChartGeometry(data, frame);
    const minuteAxisX = frame.isMirrored ? -SIDE_MARGIN / 2 : PLOT_WIDTH + SIDE_MARGIN / 2;
    const viewBox = [-SIDE_MARGIN, 0, PLOT_WIDTH + 2 * SIDE_MARGIN, PLOT_HEIGHT + DAY_AXIS_HEIGHT];

    const shapes = [
        gridLines.map(({ minutes, y }) => [
            html`<line x2="${PLOT_WIDTH}" y1="${y}" y2="${y}" stroke="#bbb" stroke-width="0.6" />`,
            html`<text x="${minuteAxisX}" y="${y + 3}">${locale.formatNumber(minutes)}</text>`,
        ]),
        bars.map(
            ({ x, y, width, height, rx }) =>
                html`<rect
                    x="${x}"
                    y="${y}"
                    width="${width}"
                    height="${height}"
                    rx="${rx}"
                    ${BAR_PAINT}
                />`,
        ),
        dots.map(({ cx, cy, r }) => html`<circle cx="${cx}" cy="${cy}" r="${r}" ${DOT_PAINT} />`),
        rings.map(({ cx, cy, r }) => html`<circle cx="${cx}" cy="${cy}" r="${r}" ${RING_PAINT} />`),
        getLabelledDays(data.period).map((day) => {
            const x = getDayCenterX(data.period, frame, day);
            const label = locale.formatDay(day, 'monthDay');
            return html`<text x="${x}" y="${PLOT_HEIGHT + 10}">${label}</text>`;
        }),
    ];

    return html`<section class="block">
        <h2>${formatPeriod(locale, data.period)}</h2>
        <p class="muted">${locale.t('chart.caption')}</p>
        <svg class="chart" viewBox="${viewBox.join(' ')}" text-anchor="middle">${shapes}</svg>
        ${renderLegend(locale)}
    </section>`;
}

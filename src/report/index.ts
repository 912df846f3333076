import { APP_NAME } from '@/constants/app';
import type { ChartData } from '@/helpers/chart-geometry';
import type { EndedCount } from '@/helpers/count';
import { type EpochDay, type IsoDate, type Period } from '@/helpers/local-day';
import type { PaperSize } from '@/helpers/paper-size';
import { getPregnancyWeek } from '@/helpers/pregnancy-week';
import type { UsualRange } from '@/helpers/usual-range';
import type { Locale } from '@/locale/locale';
import { formatPeriod, formatUsualRange } from '@/locale/phrases';

import { renderChart } from './chart';
import { html, type Markup } from './html';
import { renderStylesheet } from './stylesheet';
import { renderTables } from './tables';

export interface Report {
    today: EpochDay;
    period: Period;
    dueDate: IsoDate | null;
    usualRange: UsualRange | null;
    charts: ChartData[];
    /** Newest first. */
    counts: EndedCount[];
    paperSize: PaperSize;
}

function renderFact(label: string, value: string, detail: string | null): Markup {
    return html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
        ${detail && html`<dd class="muted">${detail}</dd>`}
    </div>`;
}

function renderDueDate(dueDate: IsoDate, today: EpochDay, { t, formatDate }: Locale): Markup {
    const { week, position } = getPregnancyWeek(dueDate, today);
    // A clamped week is not her week, so it is never printed.
    const weekText = position === 'within' ? t('learn.week', { week }) : null;
    return renderFact(t('dueDate.title'), formatDate(dueDate, 'medium'), weekText);
}

function renderFacts(report: Report, locale: Locale): Markup {
    const { t } = locale;
    const { period, counts, today, dueDate, usualRange } = report;
    const facts = [
        renderFact(
            t('report.period'),
            formatPeriod(locale, period),
            t('common.counts', { count: counts.length }),
        ),
        renderFact(t('report.created'), locale.formatDay(today, 'medium'), null),
        dueDate && renderDueDate(dueDate, today, locale),
        usualRange &&
            renderFact(
                t('report.usualRange'),
                formatUsualRange(locale, usualRange),
                t('range.basis', { count: usualRange.sampleSize }),
            ),
    ];
    return html`<dl>${facts}</dl>`;
}

/** The complete HTML. The guidance comes before the data, so it is always on the first page. */
export function renderReport(report: Report, locale: Locale): string {
    const { t } = locale;
    return html`<!doctype html>
        <html lang="${locale.language}" dir="${locale.direction}">
            <head>
                <meta charset="utf-8" />
                <title>${t('report.title')}</title>
                ${renderStylesheet(report.paperSize, locale)}
            </head>
            <body>
                <header>
                    <h1>${t('report.title')}</h1>
                    <p class="muted">${APP_NAME}</p>
                </header>
                ${renderFacts(report, locale)}
                <section class="block guidance">
                    <p><b>${t('safety.disclaimer')}</b></p>
                    <p>${t('safety.contactGuidance')} ${t('safety.doNotWaitForVisit')}</p>
                </section>
                <section class="block">
                    <h2>${t('report.howToRead')}</h2>
                    <p>${t('report.howToReadBody')}</p>
                </section>
                ${report.charts.map((chart) => renderChart(chart, locale))}
                ${renderTables(report.counts, locale)}
            </body>
        </html>`.source;
}

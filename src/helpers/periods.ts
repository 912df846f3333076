import type { ChartData } from './chart-geometry';
import { clamp } from './clamp';
import type { EpochDay, Period } from './local-day';

const CHART_DAY_COUNT = 28;

/** Time zones differ by up to 26 hours, so after travel a count can be dated two days ahead. */
const MAX_DAYS_AHEAD = 2;

export const EXPORT_RANGES = ['week', 'month', 'all'] as const;
export type ExportRange = (typeof EXPORT_RANGES)[number];

/** The last `dayCount` days up to today, extended to a count dated later after a flight west. */
export function getRecentPeriod(
    dayCount: number,
    today: EpochDay,
    countedPeriod: Period | null,
): Period {
    const countedLastDay = countedPeriod?.lastDay ?? today;
    return {
        firstDay: today - dayCount + 1,
        lastDay: clamp(countedLastDay, today, today + MAX_DAYS_AHEAD),
    };
}

/** `countedPeriod` spans the days of the oldest and newest count, and is null without counts. */
export function getExportPeriod(
    range: ExportRange,
    today: EpochDay,
    countedPeriod: Period | null,
): Period {
    if (range !== 'all') {
        return getRecentPeriod(range === 'week' ? 7 : CHART_DAY_COUNT, today, countedPeriod);
    }
    return {
        firstDay: Math.min(countedPeriod?.firstDay ?? today, today),
        lastDay: Math.max(countedPeriod?.lastDay ?? today, today),
    };
}

/**
 * The chart period that holds `day`: the export period itself, or for the range "all" one of the
 * 28-day periods counted back from its last day.
 */
export function getChartPeriod(range: ExportRange, exportPeriod: Period, day: EpochDay): Period {
    if (range !== 'all') return exportPeriod;
    const periodIndex = Math.floor((exportPeriod.lastDay - day) / CHART_DAY_COUNT);
    const lastDay = exportPeriod.lastDay - periodIndex * CHART_DAY_COUNT;
    return { firstDay: lastDay - CHART_DAY_COUNT + 1, lastDay };
}

/** One chart for each chart period that has a count, newest first. */
export function splitChartData(range: ExportRange, data: ChartData): ChartData[] {
    const charts: ChartData[] = [];
    for (const summary of data.days) {
        const period = getChartPeriod(range, data.period, summary.day);
        const chart = charts.at(-1);
        if (chart?.period.lastDay === period.lastDay) chart.days.push(summary);
        else charts.push({ period, days: [summary] });
    }
    return charts.reverse();
}

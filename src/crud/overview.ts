import type { Database } from '@/db/database';
import type { ChartData } from '@/helpers/chart-geometry';
import type { EpochDay, Period } from '@/helpers/local-day';
import { getChartPeriod, getExportPeriod, type ExportRange } from '@/helpers/periods';

import { getChartData, getCountedPeriod, getPeriodTotals, type PeriodTotals } from './statistics';

export interface RangeOverview extends PeriodTotals {
    period: Period;
    /** The newest chart of the range. */
    chart: ChartData;
}

export function getRangeOverview(
    database: Database,
    range: ExportRange,
    today: EpochDay,
): RangeOverview {
    const countedPeriod = getCountedPeriod(database);
    const period = getExportPeriod(range, today, countedPeriod);
    const chartPeriod = getChartPeriod(range, period, countedPeriod?.lastDay ?? today);
    return {
        period,
        chart: getChartData(database, chartPeriod),
        ...getPeriodTotals(database, period),
    };
}

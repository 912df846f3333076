import { getCountsInPeriod, getUsualRange } from '@/crud/counts';
import { getChartData, getCountedPeriod } from '@/crud/statistics';
import { toIsoDate } from '@/helpers/local-day';
import { getPaperSize } from '@/helpers/paper-size';
import { getExportPeriod, splitChartData, type ExportRange } from '@/helpers/periods';
import { runWithTimeout } from '@/helpers/timeout';
import type { Locale } from '@/locale/locale';
import { renderReport, type Report } from '@/report';
import type { App } from '@/stores/app';

import { shareFile } from './share-file';

const PRINT_TIMEOUT_MS = 60_000;

export function readReport(app: App, range: ExportRange): Report {
    const database = app.getDatabase();
    const { today, deviceLocale } = app.environmentStore.getState();
    const period = getExportPeriod(range, today, getCountedPeriod(database));
    return {
        today,
        period,
        dueDate: app.settingsStore.getState().dueDate,
        usualRange: getUsualRange(database),
        charts: splitChartData(range, getChartData(database, period)),
        counts: getCountsInPeriod(database, period),
        paperSize: getPaperSize(deviceLocale.regionCode),
    };
}

/** `canShare` is asked once the PDF is ready. If it is false, the file is discarded. */
export async function shareReport(
    app: App,
    range: ExportRange,
    locale: Locale,
    canShare: () => boolean,
): Promise<void> {
    const { files } = app.services;
    const report = readReport(app, range);
    const fileName = `little-ten-${toIsoDate(report.today)}.pdf`;

    async function writePdf(): Promise<void> {
        const printJob = files.writePdf(fileName, renderReport(report, locale), report.paperSize);
        try {
            await runWithTimeout(printJob, PRINT_TIMEOUT_MS);
        } catch (error) {
            // A job that timed out cannot be cancelled and may still write its file.
            printJob.finally(() => files.remove(fileName)).catch(() => undefined);
            throw error;
        }
    }

    await shareFile(files, fileName, 'pdf', writePdf, canShare);
}

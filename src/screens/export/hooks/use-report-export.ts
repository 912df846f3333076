import { useIsMutating, useMutation } from '@tanstack/react-query';

import { shareReport } from '@/actions/report';
import type { ExportRange } from '@/helpers/periods';
import { waitForNextFrame } from '@/helpers/timeout';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

const FILTER = { mutationKey: ['report'] };

interface ReportExport {
    start: (range: ExportRange) => void;
    isRunning: boolean;
    hasFailed: boolean;
}

/** Runs one export at a time, also across visits to the screen: concurrent print jobs hang. */
export function useReportExport(): ReportExport {
    const app = useApp();
    const locale = useLocale();
    const { mutate, isError } = useMutation({
        ...FILTER,
        mutationFn: async (range: ExportRange) => {
            await waitForNextFrame();
            await shareReport(app, range, locale);
        },
    });

    return {
        start(range) {
            if (app.queryClient.isMutating(FILTER) === 0) mutate(range);
        },
        isRunning: useIsMutating(FILTER) > 0,
        hasFailed: isError,
    };
}

import { useMutation, useMutationState } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';

import { shareReport } from '@/actions/report';
import { MINUTE_MS } from '@/constants/time';
import { waitForNextFrame } from '@/helpers/next-frame';
import type { ExportRange } from '@/helpers/periods';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

const REPORT_MUTATION = { mutationKey: ['report'] };
/** How long a later visit to the screen still shows the outcome. */
const OUTCOME_RETENTION_MS = 5 * MINUTE_MS;

interface ReportExport {
    startExport: (range: ExportRange) => void;
    isRunning: boolean;
    hasFailed: boolean;
}

/** Runs one export at a time, also across visits to the screen: concurrent print jobs hang. */
export function useReportExport(): ReportExport {
    const app = useApp();
    const locale = useLocale();
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    const status = useMutationState({ filters: REPORT_MUTATION }).at(-1)?.status;

    // The share sheet must not open over another screen, least of all Urgent.
    const canShare = (): boolean => navigation.getState().routes.at(-1)?.name === 'export';
    const { mutate } = useMutation({
        ...REPORT_MUTATION,
        gcTime: OUTCOME_RETENTION_MS,
        mutationFn: async (range: ExportRange) => {
            await waitForNextFrame();
            await shareReport(app, range, locale, canShare);
        },
    });

    return {
        startExport(range) {
            if (app.queryClient.isMutating(REPORT_MUTATION) === 0) mutate(range);
        },
        isRunning: status === 'pending',
        hasFailed: status === 'error',
    };
}

import { useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { Message } from '@/components/feedback/message';
import { ReadError } from '@/components/feedback/read-error';
import { SaveBanner } from '@/components/feedback/save-banner';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Text } from '@/components/primitives/text';
import { EXPORT_RANGES, type ExportRange } from '@/helpers/periods';
import { useRangeOverview } from '@/hooks/use-history-queries';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';

import { ExportPreview } from './components/export-preview';
import { useReportExport } from './hooks/use-report-export';

export function ExportScreen(): ReactElement {
    const { t } = useLocale();
    const isLargeText = useIsLargeText();
    const [range, setRange] = useState<ExportRange>('month');
    const { data: overview, isError } = useRangeOverview(range);
    const { startExport, isRunning, hasFailed } = useReportExport();

    // With large text the reminder would take half the screen in the footer, so it scrolls.
    const reminder = (
        <Text variant="secondary" color="textMuted" align="center">
            {t('safety.doNotWaitForVisit')}
        </Text>
    );
    const footer = (
        <>
            {!isLargeText && reminder}
            <SaveBanner />
            {hasFailed && <Message text={t('export.failed')} />}
            <Button
                icon="share"
                label={t(isRunning ? 'export.preparing' : 'export.share')}
                isDisabled={!overview?.countTotal}
                isBusy={isRunning}
                onPress={() => startExport(range)}
            />
        </>
    );

    return (
        <Screen footer={footer}>
            <Header title={t('export.title')} />
            <ScrollContent>
                {isLargeText && reminder}
                <SegmentedControl
                    label={t('report.period')}
                    values={EXPORT_RANGES}
                    selectedValue={range}
                    getLabel={(value) => t(`export.range.${value}`)}
                    onSelect={setRange}
                />
                {isError ? <ReadError /> : overview && <ExportPreview overview={overview} />}
            </ScrollContent>
        </Screen>
    );
}

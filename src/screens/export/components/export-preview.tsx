import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountChart } from '@/components/charts/count-chart';
import { Card } from '@/components/layout/card';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { Section } from '@/components/layout/section';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import type { RangeOverview } from '@/crud/overview';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { formatPeriod } from '@/locale/phrases';

export function ExportPreview({ overview }: { overview: RangeOverview }): ReactElement {
    const locale = useLocale();
    const { t, formatDate, formatNumber } = locale;
    const dueDate = useSettings((state) => state.dueDate);
    const { countTotal, noteTotal, period, chart } = overview;

    return (
        <>
            <Card>
                <View>
                    <Heading variant="figure">{t('common.counts', { count: countTotal })}</Heading>
                    <Text variant="secondary" color="textMuted">
                        {formatPeriod(locale, period)}
                    </Text>
                </View>
                {countTotal > 0 ? (
                    <CountChart data={chart} />
                ) : (
                    <Text>{t('export.emptyHint')}</Text>
                )}
            </Card>
            <Section title={t('export.contents')}>
                <Group>
                    <GroupRow icon="chart" title={t('export.chartAndTable')} />
                    <GroupRow
                        icon="note"
                        title={t('export.notes')}
                        value={formatNumber(noteTotal)}
                    />
                    {dueDate && (
                        <GroupRow
                            icon="calendar"
                            title={t('dueDate.title')}
                            value={formatDate(dueDate, 'medium')}
                        />
                    )}
                </Group>
            </Section>
        </>
    );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountChart } from '@/components/charts/count-chart';
import { Card } from '@/components/layout/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import type { ChartData } from '@/helpers/chart-geometry';
import type { UsualRange } from '@/helpers/usual-range';
import { useLocale } from '@/hooks/use-locale';
import { formatUsualRange } from '@/locale/phrases';

interface OverviewCardProps {
    chart: ChartData;
    usualRange: UsualRange | null;
}

export function OverviewCard({ chart, usualRange }: OverviewCardProps): ReactElement {
    const locale = useLocale();
    const { t } = locale;

    return (
        <Card>
            {usualRange ? (
                <View>
                    <Heading variant="secondary" color="textMuted">
                        {t('range.title')}
                    </Heading>
                    <Text variant="figure">{formatUsualRange(locale, usualRange)}</Text>
                    <Text variant="secondary" color="textMuted">
                        {t('range.basis', { count: usualRange.sampleSize })}
                    </Text>
                </View>
            ) : (
                <Heading variant="heading">{t('history.last28Days')}</Heading>
            )}
            {chart.days.length > 0 ? (
                <CountChart data={chart} />
            ) : (
                <Text>{t('history.noRecentCounts')}</Text>
            )}
        </Card>
    );
}

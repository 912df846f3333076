import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ChartGeometry } from '@/helpers/chart-geometry';
import type { Period } from '@/helpers/local-day';
import { useEnvironment } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

// Axis labels are native text, which shapes every script and uses the app's fonts.

const MINUTE_AXIS_WIDTH = 30;
const LABEL_BOX_HEIGHT = 24;

export function MinuteAxis({ gridLines }: Pick<ChartGeometry, 'gridLines'>): ReactElement {
    const { formatNumber } = useLocale();
    return (
        <View aria-hidden style={styles.minuteAxis}>
            {gridLines.map(({ minutes, y }) => (
                <View key={minutes} style={styles.minuteLabel(y)}>
                    <Text variant="label" color="textMuted" align="end">
                        {formatNumber(minutes)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export function DayAxis({ period }: { period: Period }): ReactElement {
    const { t, formatDay } = useLocale();
    const today = useEnvironment((state) => state.today);
    const middleDay = Math.ceil((period.firstDay + period.lastDay) / 2);

    return (
        <Row aria-hidden gap={1} style={styles.dayAxis}>
            {[period.firstDay, middleDay, period.lastDay].map((day) => (
                <Text key={day} variant="label" color="textMuted" style={styles.dayLabel}>
                    {day === today ? t('common.today') : formatDay(day, 'monthDay')}
                </Text>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    minuteAxis: { width: MINUTE_AXIS_WIDTH },
    minuteLabel: (y: number) => ({
        position: 'absolute',
        top: y - LABEL_BOX_HEIGHT / 2,
        width: MINUTE_AXIS_WIDTH,
        height: LABEL_BOX_HEIGHT,
        justifyContent: 'center',
    }),
    dayAxis: { justifyContent: 'space-between', marginEnd: MINUTE_AXIS_WIDTH },
    dayLabel: { flexShrink: 1 },
});

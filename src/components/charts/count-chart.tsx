import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
    calculateChartGeometry,
    getDayAtX,
    getDayCenterX,
    type ChartData,
} from '@/helpers/chart-geometry';
import { clamp } from '@/helpers/clamp';
import type { EpochDay } from '@/helpers/local-day';
import { useEnvironment } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { formatDayFigures, formatRelativeDay } from '@/locale/phrases';

import { Separator } from '../layout/separator';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';
import { DayAxis, MinuteAxis } from './chart-axes';
import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';

const PLOT_HEIGHT = 152;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch or slide selects a day. A screen reader steps through the days as on a slider. */
export function CountChart({ data }: { data: ChartData }): ReactElement {
    const locale = useLocale();
    const today = useEnvironment((state) => state.today);
    const [width, setWidth] = useState(0);
    const [chosenDay, setChosenDay] = useState<EpochDay | null>(null);

    const { period, days } = data;
    const frame = { width, height: PLOT_HEIGHT, isMirrored: locale.direction === 'rtl' };
    const geometry = calculateChartGeometry(data, frame);
    const defaultDay = days.at(-1)?.day ?? period.lastDay;
    const selectedDay = clamp(chosenDay ?? defaultDay, period.firstDay, period.lastDay);
    const dayLabel = formatRelativeDay(locale, selectedDay, today);
    const figures = formatDayFigures(
        locale,
        days.find(({ day }) => day === selectedDay),
    );

    function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
        setChosenDay(getDayAtX(period, frame, nativeEvent.locationX));
    }

    function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
        setChosenDay(selectedDay + (nativeEvent.actionName === 'increment' ? 1 : -1));
    }

    return (
        <Column gap={2}>
            <Text variant="secondary" color="textMuted">
                {locale.t('chart.caption')}
            </Text>
            <View style={styles.plotRow}>
                <View
                    accessible
                    // iOS has a trait for this legacy role, and none for role="slider".
                    accessibilityRole="adjustable"
                    aria-label={locale.t('chart.label')}
                    aria-valuetext={[dayLabel, ...figures].join('. ')}
                    accessibilityLanguage={locale.language}
                    accessibilityActions={ADJUST_ACTIONS}
                    onAccessibilityAction={selectAdjacentDay}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={selectTouchedDay}
                    onResponderMove={selectTouchedDay}
                    pointerEvents="box-only"
                    style={styles.plot}
                >
                    {width > 0 && (
                        <ChartPlot
                            frame={frame}
                            geometry={geometry}
                            selectedX={getDayCenterX(period, frame, selectedDay)}
                        />
                    )}
                </View>
                <MinuteAxis gridLines={geometry.gridLines} />
            </View>
            <DayAxis period={period} />
            <ChartLegend />
            <Separator />
            <View aria-hidden>
                <Text variant="secondary" weight="semibold">
                    {dayLabel}
                </Text>
                <Text variant="secondary" color="textMuted">
                    {figures.join(' · ')}
                </Text>
            </View>
        </Column>
    );
}

const styles = StyleSheet.create({
    plotRow: { flexDirection: 'row', height: PLOT_HEIGHT },
    plot: { flex: 1 },
});

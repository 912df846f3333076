import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { ChartMark } from './chart-mark';

const ENTRIES = [
    { shape: 'bar', labelKey: 'chart.legendShortest' },
    { shape: 'dot', labelKey: 'chart.legendOther' },
    { shape: 'ring', labelKey: 'status.stopped' },
] as const;

export function ChartLegend(): ReactElement {
    const { t } = useLocale();
    return (
        <View aria-hidden style={styles.legend}>
            {ENTRIES.map(({ shape, labelKey }) => (
                <Row key={shape} gap={1.5} style={styles.entry}>
                    <ChartMark shape={shape} />
                    <Text variant="caption" color="textMuted" style={styles.label}>
                        {t(labelKey)}
                    </Text>
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space(4) },
    entry: { maxWidth: '100%' },
    label: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A chart symbol outside the chart: in the legend and in the list of counts. */
export function ChartMark({ shape }: { shape: 'bar' | 'dot' | 'ring' }): ReactElement {
    styles.useVariants({ shape });
    return <View style={styles.mark} />;
}

const styles = StyleSheet.create((theme) => ({
    mark: {
        borderRadius: theme.radius.pill,
        variants: {
            shape: {
                bar: { width: 7, height: 14, backgroundColor: theme.colors.chartMark },
                dot: { width: 10, height: 10, backgroundColor: theme.colors.chartMark },
                ring: { width: 10, height: 10, borderWidth: 2, borderColor: theme.colors.text },
            },
        },
    },
}));

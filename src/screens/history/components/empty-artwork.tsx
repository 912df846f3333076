import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const BAR_HEIGHTS = [44, 68, 52, 92, 60, 76, 48];

export function EmptyArtwork(): ReactElement {
    return (
        <View style={styles.bars}>
            {BAR_HEIGHTS.map((height, index) => (
                <View key={height} style={styles.bar(height, 0.3 + index * 0.11)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.space(2.5) },
    bar: (height: number, opacity: number) => ({
        width: 18,
        height,
        opacity,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    }),
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCountPhase } from '../hooks/use-count-phase';

/** Fades the illustration while it ignores taps. */
export function ResultDimmer(): ReactElement | null {
    return useCountPhase() === 'result' ? <View style={styles.dimmer} /> : null;
}

const styles = StyleSheet.create((theme) => ({
    dimmer: {
        position: 'absolute',
        inset: 0,
        opacity: 0.55,
        backgroundColor: theme.colors.tapSurface,
    },
}));

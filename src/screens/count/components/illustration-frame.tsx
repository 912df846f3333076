import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { useCountPhase } from '../hooks/use-count-phase';

const MIN_LEGIBLE_HEIGHT = 88;
const DIMMED_OPACITY = 0.45;

/** The space that the text leaves. Its content dims while taps are ignored, and hides if tiny. */
export function IllustrationFrame({ children }: PropsWithChildren): ReactElement {
    const isLargeText = useIsLargeText();
    const [isLegible, setIsLegible] = useState(true);
    const phase = useCountPhase();
    const opacity = phase === 'result' ? DIMMED_OPACITY : 1;

    return (
        <View
            aria-hidden
            pointerEvents="none"
            onLayout={({ nativeEvent }) =>
                setIsLegible(nativeEvent.layout.height >= MIN_LEGIBLE_HEIGHT)
            }
            style={styles.frame(isLegible ? opacity : 0, isLargeText && phase === 'idle')}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    frame: (opacity: number, reservesSpace: boolean) => ({
        flex: 1,
        // A large idle prompt may have to scroll, and then this space is what remains to be tapped.
        minHeight: reservesSpace ? MIN_LEGIBLE_HEIGHT + theme.space(2) : 0,
        marginHorizontal: theme.space(-4),
        marginBottom: theme.space(2),
        overflow: 'hidden',
        opacity,
    }),
}));

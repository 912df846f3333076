import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** From the top inset to the bottom of the progress bar. */
const HEADER_EXTENT = 136;

/** Holds a sheet at the bottom of the tap area. Touches pass above the sheet. */
export function SheetOverlay({ children }: PropsWithChildren): ReactElement {
    const topInset = useUnistyles().rt.insets.top;
    const [spaceAbove, setSpaceAbove] = useState(Infinity);
    // A sheet that would cut through the kick number hides it altogether.
    const hidesHeader = spaceAbove < topInset + HEADER_EXTENT;

    return (
        <View pointerEvents="box-none" style={[styles.overlay, hidesHeader && styles.opaque]}>
            <View
                pointerEvents="none"
                onLayout={({ nativeEvent }) => setSpaceAbove(nativeEvent.layout.height)}
                style={styles.spacer}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    overlay: { position: 'absolute', inset: 0 },
    opaque: { backgroundColor: theme.colors.tapSurface },
    spacer: { flex: 1 },
}));

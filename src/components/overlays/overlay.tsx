import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

/** Fills its parent and holds a sheet at the bottom. Without `dimColor`, touches pass beside it. */
export function Overlay({
    dimColor,
    children,
}: PropsWithChildren<{ dimColor?: ColorName }>): ReactElement {
    return (
        <View pointerEvents={dimColor ? 'auto' : 'box-none'} style={styles.overlay(dimColor)}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    overlay: (dimColor: ColorName | undefined) => ({
        position: 'absolute',
        inset: 0,
        justifyContent: 'flex-end',
        backgroundColor: dimColor ? theme.colors[dimColor] : 'transparent',
    }),
}));

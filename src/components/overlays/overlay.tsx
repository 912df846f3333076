import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type OverlayProps = PropsWithChildren<{
    /** Dims and blocks what is behind. Otherwise touches pass beside the sheet. */
    isModal?: boolean;
}>;

/** Fills its parent and holds a sheet at the bottom. */
export function Overlay({ isModal = false, children }: OverlayProps): ReactElement {
    return (
        <View pointerEvents={isModal ? 'auto' : 'box-none'} style={styles.overlay(isModal)}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    overlay: (isModal: boolean) => ({
        position: 'absolute',
        inset: 0,
        justifyContent: 'flex-end',
        backgroundColor: isModal ? theme.colors.scrim : 'transparent',
    }),
}));

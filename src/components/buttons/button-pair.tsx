import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Button, type ButtonProps } from './button';

interface ButtonPairProps {
    start: ButtonProps;
    end: ButtonProps;
}

/** Two buttons side by side. With large text they stack if their labels need the width. */
export function ButtonPair({ start, end }: ButtonPairProps): ReactElement {
    styles.useVariants({ canWrap: useIsLargeText() });
    return (
        <View style={styles.pair}>
            <View style={styles.cell}>
                <Button variant="secondary" {...start} />
            </View>
            <View style={styles.cell}>
                <Button {...end} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    cell: {
        flexGrow: 1,
        maxWidth: '100%',
        variants: { canWrap: { true: { flexBasis: 'auto' }, false: { flexBasis: '40%' } } },
    },
}));

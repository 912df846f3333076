import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In steps of the spacing grid. */
    gap?: number;
}

export function Column({ gap = 0, style, ...props }: StackProps): ReactElement {
    return <View style={[styles.column(gap), style]} {...props} />;
}

export function Row({ gap = 0, style, ...props }: StackProps): ReactElement {
    return <View style={[styles.row(gap), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    column: (gap: number) => ({ gap: theme.space(gap) }),
    row: (gap: number) => ({ flexDirection: 'row', alignItems: 'center', gap: theme.space(gap) }),
}));

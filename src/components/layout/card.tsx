import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

interface CardProps extends ViewProps {
    color?: Extract<ColorName, 'surface' | 'accent' | 'tapSurface'>;
}

export function Card({ color = 'surface', ...props }: CardProps): ReactElement {
    return <View style={styles.card(color)} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    card: (color: ColorName) => ({
        gap: theme.space(3),
        padding: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors[color],
    }),
}));

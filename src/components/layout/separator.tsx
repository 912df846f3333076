import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

export function Separator({ color = 'border' }: { color?: ColorName }): ReactElement {
    return <View style={styles.separator(color)} />;
}

const styles = StyleSheet.create((theme) => ({
    separator: (color: ColorName) => ({ height: 1, backgroundColor: theme.colors[color] }),
}));

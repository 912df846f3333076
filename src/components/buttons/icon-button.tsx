import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../icons/icon';
import type { IconName } from '../icons/paths';
import { Pressable } from '../primitives/pressable';

interface IconButtonProps {
    label: string;
    icon: IconName;
    onPress: () => void;
    variant?: 'onAccent' | 'plain';
}

export function IconButton({ label, icon, onPress, variant }: IconButtonProps): ReactElement {
    styles.useVariants({ variant });
    return (
        <Pressable label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} size={22} color={variant === 'onAccent' ? 'onAccent' : 'text'} />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        width: theme.size.target,
        height: theme.size.target,
        alignItems: 'center',
        justifyContent: 'center',
        // Also gives a plain button a background on Android, without which a touch passes through.
        borderRadius: theme.radius.pill,
        variants: {
            variant: {
                default: { backgroundColor: theme.colors.surface },
                onAccent: { backgroundColor: theme.colors.onAccentFaint },
                plain: { backgroundColor: 'transparent' },
            },
        },
    },
}));

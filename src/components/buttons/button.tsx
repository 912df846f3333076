import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { ColorName } from '@/theme/themes';

import { Icon } from '../icons/icon';
import type { IconName } from '../icons/paths';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

const COLORS = {
    primary: { fill: 'text', content: 'background' },
    secondary: { fill: 'surfaceRaised', content: 'text' },
    danger: { fill: 'danger', content: 'background' },
    onAccent: { fill: 'onAccent', content: 'thumb' },
    disabled: { fill: 'surfaceRaised', content: 'textMuted' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: Exclude<keyof typeof COLORS, 'disabled'>;
    size?: 'small';
    icon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    /** For a button that appears where the previous one was pressed. */
    guardsDoubleTap?: boolean;
    ref?: Ref<View>;
}

export function Button({
    label,
    variant = 'primary',
    size,
    icon,
    isDisabled = false,
    isBusy = false,
    guardsDoubleTap = false,
    ...props
}: ButtonProps): ReactElement {
    const { theme } = useUnistyles();
    const isLargeText = useIsLargeText();
    const isGuarding = useDoubleTapGuard(guardsDoubleTap);
    const { fill, content } = COLORS[isDisabled ? 'disabled' : variant];
    styles.useVariants({ size });

    return (
        <Pressable
            label={label}
            disabled={isDisabled || isBusy || isGuarding}
            aria-busy={isBusy}
            style={[styles.button, styles.fill(fill)]}
            {...props}
        >
            {isBusy && <ActivityIndicator aria-hidden color={theme.colors[content]} />}
            {icon && !isBusy && !isLargeText && <Icon name={icon} color={content} />}
            <Text
                variant={size === 'small' ? 'secondary' : 'body'}
                weight="semibold"
                color={content}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(1),
        paddingHorizontal: theme.space(4),
        borderRadius: theme.size.button / 2,
        variants: {
            size: {
                default: { minHeight: theme.size.button },
                small: { minHeight: theme.size.target },
            },
        },
    },
    fill: (color: ColorName) => ({ backgroundColor: theme.colors[color] }),
    label: { flexShrink: 1 },
}));

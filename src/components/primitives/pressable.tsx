import type { ReactElement, Ref } from 'react';
import {
    Pressable as NativePressable,
    type PressableProps as NativePressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
    /** The accessible name. */
    label: string;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

export function Pressable({
    label,
    role = 'button',
    style,
    ...props
}: PressableProps): ReactElement {
    const { language } = useLocale();
    return (
        <NativePressable
            role={role}
            aria-label={label}
            accessibilityLanguage={language}
            style={({ pressed }) => [styles.target(pressed), style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    target: (isPressed: boolean) => ({
        minWidth: theme.size.target,
        minHeight: theme.size.target,
        opacity: isPressed ? 0.6 : 1,
    }),
}));

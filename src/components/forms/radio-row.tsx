import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { LanguageCode } from '@/locale/languages';

import { Icon } from '../icons/icon';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { Text } from '../primitives/text';

interface RadioRowProps extends Pick<PressableProps, 'label' | 'onLayout'> {
    isSelected: boolean;
    onPress: () => void;
    /** The language of `label`, if it is not the app's. */
    language?: LanguageCode;
}

export function RadioRow({ isSelected, language, ...props }: RadioRowProps): ReactElement {
    styles.useVariants({ isSelected });
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={language}
            style={styles.row}
            {...props}
        >
            <Text weight={isSelected ? 'bold' : 'regular'} language={language} style={styles.label}>
                {props.label}
            </Text>
            <View style={styles.indicator}>
                {isSelected && <Icon name="check" size={16} color="onAccent" />}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(3),
        minHeight: theme.size.button,
        paddingVertical: theme.space(2),
    },
    label: { flexShrink: 1 },
    indicator: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        variants: {
            isSelected: {
                true: { backgroundColor: theme.colors.accent },
                false: { borderWidth: 1.5, borderColor: theme.colors.controlOutline },
            },
        },
    },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

interface SegmentedControlProps<Value> {
    label: string;
    values: readonly Value[];
    selectedValue: Value | null;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    label,
    values,
    selectedValue,
    getLabel,
    onSelect,
}: SegmentedControlProps<Value>): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View role="radiogroup" aria-label={label} style={styles.control(isLargeText)}>
            {values.map((value) => {
                const isSelected = value === selectedValue;
                return (
                    <Pressable
                        key={value}
                        role="radio"
                        label={getLabel(value)}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={styles.segment(isSelected)}
                    >
                        <Text
                            weight="semibold"
                            color={isSelected ? 'background' : 'textMuted'}
                            align="center"
                        >
                            {getLabel(value)}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    control: (isStacked: boolean) => ({
        flexDirection: isStacked ? 'column' : 'row',
        padding: theme.space(1),
        borderRadius: theme.size.button / 2,
        backgroundColor: theme.colors.surface,
    }),
    segment: (isSelected: boolean) => ({
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '28%',
        justifyContent: 'center',
        paddingHorizontal: theme.space(2),
        borderRadius: theme.size.target / 2,
        backgroundColor: isSelected ? theme.colors.text : 'transparent',
    }),
}));

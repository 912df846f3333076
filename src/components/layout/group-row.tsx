import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Icon } from '../icons/icon';
import type { IconName } from '../icons/paths';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface GroupRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
    title: string;
    subtitle?: string;
    value?: string;
    icon?: IconName;
    color?: 'text' | 'danger';
    /** Replaces the chevron of a pressable row. */
    accessory?: ReactNode;
    onPress?: () => void;
    ref?: Ref<View>;
}

export function GroupRow({
    title,
    subtitle,
    value,
    icon,
    color = 'text',
    accessory = <Icon name="forward" color="textMuted" />,
    onPress,
    ...props
}: GroupRowProps): ReactElement {
    const isLargeText = useIsLargeText();
    const content = (
        <Row gap={3} style={styles.row}>
            {icon && !isLargeText && (
                <View style={styles.tile}>
                    <Icon name={icon} size={18} color={color} />
                </View>
            )}
            <View style={styles.texts}>
                <Column style={styles.text}>
                    <Text weight="semibold" color={color}>
                        {title}
                    </Text>
                    {subtitle !== undefined && (
                        <Text variant="secondary" color="textMuted">
                            {subtitle}
                        </Text>
                    )}
                </Column>
                {value !== undefined && (
                    <Text color="textMuted" style={styles.text}>
                        {value}
                    </Text>
                )}
            </View>
            {onPress && accessory}
        </Row>
    );

    if (!onPress) return <View accessible>{content}</View>;
    const label = [title, subtitle, value].filter(Boolean).join(', ');
    return (
        <Pressable label={label} onPress={onPress} {...props}>
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { minHeight: theme.size.button, paddingVertical: theme.space(3) },
    tile: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.surfaceRaised,
    },
    // The value moves under the title when both do not fit on one line.
    texts: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
    },
    text: { maxWidth: '100%' },
}));

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';

import { Icon } from '../icons/icon';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

const MIN_CHEVRON_SCREEN_WIDTH = 360;

function openUrgent(): void {
    router.navigate('/urgent');
}

export function UrgentLink({ onPress = openUrgent }: { onPress?: () => void }): ReactElement {
    const { t } = useLocale();
    const isLargeText = useIsLargeText();
    const hasRoomForChevron =
        useWindowDimensions().width >= MIN_CHEVRON_SCREEN_WIDTH && !isLargeText;
    const label = t('safety.urgentLink');

    return (
        <Pressable role="link" label={label} onPress={() => onPress()} style={styles.link}>
            <Icon name="phone" color="link" />
            <Text
                variant={isLargeText ? 'caption' : 'body'}
                weight="semibold"
                color="link"
                style={styles.label}
            >
                {label}
            </Text>
            {hasRoomForChevron && <Icon name="forward" color="link" />}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    link: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        minHeight: 52,
        paddingHorizontal: theme.space(4),
        borderWidth: 1,
        borderColor: theme.colors.linkOutline,
        borderRadius: 26,
    },
    label: { flex: 1 },
}));

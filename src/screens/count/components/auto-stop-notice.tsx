import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { OverflowScroll } from '@/components/layout/overflow-scroll';
import { Text } from '@/components/primitives/text';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useAnnouncement } from '@/hooks/use-screen-reader';

function NoticeCard({ kickCount }: { kickCount: number }): ReactElement {
    const { t } = useLocale();
    const updateSettings = useSettings((state) => state.update);
    const text = t('safety.autoStop', { count: kickCount });
    useAnnouncement(text);

    return (
        <View pointerEvents="box-none" style={styles.card}>
            <OverflowScroll>
                <View pointerEvents="none" style={styles.text}>
                    <Text variant="secondary">{text}</Text>
                </View>
            </OverflowScroll>
            <View style={styles.closeButton}>
                <IconButton
                    label={t('count.dismissNotice')}
                    icon="close"
                    variant="plain"
                    onPress={() => updateSettings({ autoStopKickCount: null })}
                />
            </View>
        </View>
    );
}

/** Stays until it is dismissed. Taps reach the bump through it, except on its close button. */
export function AutoStopNotice(): ReactElement | null {
    const kickCount = useSettings((state) => state.autoStopKickCount);
    return kickCount === null ? null : <NoticeCard kickCount={kickCount} />;
}

const styles = StyleSheet.create((theme) => ({
    card: {
        flexShrink: 1,
        minHeight: theme.size.target,
        borderWidth: 1,
        borderColor: theme.colors.linkOutline,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.background,
    },
    text: {
        paddingVertical: theme.space(3),
        paddingStart: theme.space(4),
        paddingEnd: theme.size.target,
    },
    closeButton: { position: 'absolute', top: 0, end: 0 },
}));

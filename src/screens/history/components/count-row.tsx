import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChartMark } from '@/components/charts/chart-mark';
import { Icon } from '@/components/icons/icon';
import { Separator } from '@/components/layout/separator';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { EndedCount } from '@/helpers/count';
import { useEnvironment } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { formatDuration, formatStart, formatStatus } from '@/locale/phrases';

interface CountRowProps {
    count: EndedCount;
    isFirst: boolean;
    isLast: boolean;
}

export function CountRow({ count, isFirst, isLast }: CountRowProps): ReactElement {
    const locale = useLocale();
    const today = useEnvironment((state) => state.today);
    const isLargeText = useIsLargeText();

    const start = formatStart(locale, count, today);
    const kicks = locale.t('common.kicks', { count: count.kickCount });
    const status = formatStatus(locale, count);
    const duration = formatDuration(locale, count.durationSec);
    const noteLabel = count.note === null ? [] : [locale.t('history.hasNote')];

    return (
        <View style={styles.cell(isFirst, isLast)}>
            {!isFirst && <Separator />}
            <Pressable
                label={[start, kicks, status, duration, ...noteLabel].join(', ')}
                onPress={() => router.navigate(`/counts/${count.id}`)}
                style={styles.row}
            >
                <ChartMark shape={count.status === 'completed' ? 'dot' : 'ring'} />
                <View style={styles.content(isLargeText)}>
                    <View style={styles.texts}>
                        <Text weight="semibold">{start}</Text>
                        <Text variant="secondary" color="textMuted">
                            {`${kicks} · ${status}`}
                        </Text>
                    </View>
                    <Row gap={2}>
                        {count.note !== null && <Icon name="note" size={18} color="textMuted" />}
                        <Text variant="subhead" weight="semibold">
                            {duration}
                        </Text>
                    </Row>
                </View>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The rows together form one card, so only its outer corners are round.
    cell: (isFirst: boolean, isLast: boolean) => ({
        marginHorizontal: theme.space(4),
        marginBottom: isLast ? theme.space(4) : 0,
        paddingHorizontal: theme.space(5),
        borderTopStartRadius: isFirst ? theme.radius.card : 0,
        borderTopEndRadius: isFirst ? theme.radius.card : 0,
        borderBottomStartRadius: isLast ? theme.radius.card : 0,
        borderBottomEndRadius: isLast ? theme.radius.card : 0,
        backgroundColor: theme.colors.surface,
    }),
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingVertical: theme.space(3.5),
    },
    content: (isStacked: boolean) => ({
        flex: 1,
        flexDirection: isStacked ? 'column' : 'row',
        justifyContent: 'space-between',
        columnGap: theme.space(2),
    }),
    texts: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Group } from '@/components/layout/group';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { EndedCountWithKicks } from '@/helpers/count';
import { useLocale } from '@/hooks/use-locale';

export function KickList({ count }: { count: EndedCountWithKicks }): ReactElement {
    const { t, formatNumber, formatTime, formatElapsed } = useLocale();

    return (
        <Section title={t('detail.kickTimes')}>
            <Group>
                {count.kicks.map(({ id, seq, atMs }) => {
                    const time = formatTime(count.startedAt + atMs, count.tzOffsetMin, 'seconds');
                    const elapsed = formatElapsed(atMs);
                    return (
                        <Row
                            key={id}
                            accessible
                            role="group"
                            aria-label={t('detail.kickLabel', { position: seq, time, elapsed })}
                            gap={3}
                            style={styles.row}
                        >
                            <View style={styles.badge}>
                                <Text variant="label" weight="bold">
                                    {formatNumber(seq)}
                                </Text>
                            </View>
                            <Row style={styles.times}>
                                <Text weight="semibold" isTabular style={styles.time}>
                                    {time}
                                </Text>
                                <Text color="textMuted" isTabular>
                                    {elapsed}
                                </Text>
                            </Row>
                        </Row>
                    );
                })}
            </Group>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { paddingVertical: theme.space(3) },
    badge: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    times: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
    time: { maxWidth: '100%' },
}));

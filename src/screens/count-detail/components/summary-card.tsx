import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ContactGuidance } from '@/components/counts/contact-guidance';
import { ResultDetails } from '@/components/counts/result-details';
import { Card } from '@/components/layout/card';
import { Heading } from '@/components/primitives/heading';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { EndedCountWithKicks } from '@/helpers/count';
import type { CountDetail } from '@/hooks/use-history-queries';
import { useLocale } from '@/hooks/use-locale';
import { formatResultSummary } from '@/locale/phrases';

const DOT_SIZE = 14;

/** Decorative: the list of kick times gives the same facts. */
function KickTimeline({ count }: { count: EndedCountWithKicks }): ReactElement {
    const { formatTime } = useLocale();
    const spanMs = Math.max(count.endedAt - count.startedAt, 1);

    return (
        <Column aria-hidden gap={1}>
            <View style={styles.timeline}>
                <View style={styles.line} />
                {count.kicks.map(({ id, atMs }) => (
                    <View key={id} style={styles.dot((atMs / spanMs) * 100)} />
                ))}
            </View>
            <Row style={styles.times}>
                {[count.startedAt, count.endedAt].map((instantMs, index) => (
                    <Text key={index} variant="label" color="onAccent">
                        {formatTime(instantMs, count.tzOffsetMin, 'minutes')}
                    </Text>
                ))}
            </Row>
        </Column>
    );
}

export function SummaryCard({ detail }: { detail: CountDetail }): ReactElement {
    const locale = useLocale();
    return (
        <Card color="accent">
            <Column gap={1}>
                <Heading variant="figure" color="onAccent">
                    {formatResultSummary(locale, detail.count)}
                </Heading>
                <ResultDetails {...detail} isOnAccent />
            </Column>
            <KickTimeline count={detail.count} />
            <ContactGuidance color="onAccent" />
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The dots are positioned by their start edge, so the last needs room after the track.
    timeline: { height: DOT_SIZE, marginEnd: DOT_SIZE, justifyContent: 'center' },
    line: { height: 2, marginStart: DOT_SIZE / 2, backgroundColor: theme.colors.onAccentFaint },
    dot: (positionPercent: number) => ({
        position: 'absolute',
        start: `${positionPercent}%`,
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderWidth: 2,
        borderColor: theme.colors.accent,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.onAccent,
    }),
    times: { justifyContent: 'space-between' },
}));

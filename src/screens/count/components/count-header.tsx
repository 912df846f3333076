import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { OverflowScroll } from '@/components/layout/overflow-scroll';
import { SegmentedProgress } from '@/components/layout/segmented-progress';
import { Heading } from '@/components/primitives/heading';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TARGET_KICK_COUNT } from '@/constants/count';
import { useCount, useSettings } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { getKickCount } from '@/stores/count';

import { Timer } from './timer';

function IdlePrompt(): ReactElement {
    const { t } = useLocale();
    const isLargeText = useIsLargeText();
    const hasNotice = useSettings((state) => state.autoStopKickCount !== null);

    // With large text the safety line moves here from under the bump, where it has no room.
    if (isLargeText) {
        return (
            <OverflowScroll>
                <Column gap={2} pointerEvents="none" style={styles.inset}>
                    <Heading variant="secondary" weight="bold">
                        {t('count.idleTitle')}
                    </Heading>
                    <Text variant="caption" color="textMuted">
                        {t('safety.doNotWaitToCount')}
                    </Text>
                </Column>
            </OverflowScroll>
        );
    }
    return (
        <Column gap={2} pointerEvents="none" style={[styles.inset, !hasNotice && styles.header]}>
            <Heading variant={hasNotice ? 'heading' : 'title'}>{t('count.idleTitle')}</Heading>
            <Text color="textMuted">{t('count.idleHint')}</Text>
        </Column>
    );
}

export function CountHeader(): ReactElement {
    const { t, formatNumber } = useLocale();
    const kickCount = useCount(getKickCount);
    if (kickCount === 0) return <IdlePrompt />;

    return (
        <Column gap={2} pointerEvents="none" style={[styles.inset, styles.header]}>
            <View style={styles.figures}>
                <Heading variant="number">{formatNumber(kickCount)}</Heading>
                <Text variant="heading" weight="semibold" color="textMuted" style={styles.target}>
                    {t('count.ofTarget')}
                </Text>
                <Timer />
            </View>
            <SegmentedProgress
                filledCount={kickCount}
                segmentCount={TARGET_KICK_COUNT}
                fillColor="chartMark"
                trackColor="tapTrack"
            />
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    inset: { paddingHorizontal: theme.space(2) },
    // One height idle and active, so the first tap does not move the illustration.
    header: { minHeight: 120, justifyContent: 'center' },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: theme.space(2),
    },
    target: { flexGrow: 1 },
}));

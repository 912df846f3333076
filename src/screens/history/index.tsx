import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { UrgentLink } from '@/components/buttons/urgent-link';
import { EmptyState } from '@/components/feedback/empty-state';
import { ReadError } from '@/components/feedback/read-error';
import { SaveBanner } from '@/components/feedback/save-banner';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/primitives/stack';
import { useCountList, useRangeOverview, useUsualRange } from '@/hooks/use-history-queries';
import { useLocale } from '@/hooks/use-locale';

import { CountRow } from './components/count-row';
import { EmptyArtwork } from './components/empty-artwork';
import { OverviewCard } from './components/overview-card';

function HistoryTitle({ hasCounts = false }: { hasCounts?: boolean }): ReactElement {
    const { t } = useLocale();
    return (
        <PageTitle title={t('tabs.history')}>
            <Button
                size="small"
                variant={hasCounts ? 'primary' : 'secondary'}
                icon="share"
                label={t('export.title')}
                onPress={() => router.navigate('/export')}
            />
        </PageTitle>
    );
}

function HistoryContent(): ReactElement {
    const { t } = useLocale();
    const { counts, isError: isListError, loadNextPage } = useCountList();
    const overview = useRangeOverview('month');
    const usualRange = useUsualRange();
    const isError = isListError || overview.isError || usualRange.isError;

    if (isError || !counts?.length || !overview.data) {
        return (
            <ScrollContent>
                <HistoryTitle />
                {isError && <ReadError />}
                {!isError && counts?.length === 0 && (
                    <EmptyState
                        artwork={<EmptyArtwork />}
                        title={t('history.emptyTitle')}
                        body={t('history.emptyBody')}
                        action={{
                            label: t('common.goToCount'),
                            onPress: () => router.navigate('/'),
                        }}
                    />
                )}
            </ScrollContent>
        );
    }

    return (
        <FlashList
            data={counts}
            keyExtractor={(count) => count.id}
            renderItem={({ item, index }) => (
                <CountRow count={item} isFirst={index === 0} isLast={index === counts.length - 1} />
            )}
            ListHeaderComponent={
                <Column gap={5} style={styles.header}>
                    <HistoryTitle hasCounts />
                    <OverviewCard
                        chart={overview.data.chart}
                        usualRange={usualRange.data ?? null}
                    />
                </Column>
            }
            // A new count appears at the top, and the list must not scroll to hide it.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
        />
    );
}

export function HistoryScreen(): ReactElement {
    const footer = (
        <>
            <SaveBanner />
            <UrgentLink />
        </>
    );
    return (
        <Screen omitInset="bottom" footer={footer}>
            <HistoryContent />
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { padding: theme.space(4) },
}));

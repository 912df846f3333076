import { useIsFocused } from 'expo-router';
import { useSyncExternalStore, type ReactElement } from 'react';

import { hasUnsavedData, retrySaves } from '@/actions/retry-saves';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

import { Button } from '../buttons/button';
import { Message } from './message';

function useHasUnsavedData(): boolean {
    const app = useApp();

    function subscribe(onChange: () => void): () => void {
        const stores = [app.countStore, app.observationsStore, app.settingsStore];
        const subscriptions = stores.map((store) => store.subscribe(onChange));
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    return useSyncExternalStore(subscribe, () => hasUnsavedData(app));
}

/** Shown on the focused screen while anything exists only in memory. */
export function SaveBanner(): ReactElement | null {
    const { t } = useLocale();
    const app = useApp();
    const isFocused = useIsFocused();
    if (!useHasUnsavedData() || !isFocused) return null;

    function retry(): void {
        retrySaves(app);
        if (hasUnsavedData(app)) app.services.screenReader.announce(t('common.saveFailed'));
    }

    return (
        <Message text={t('common.saveFailed')}>
            <Button size="small" label={t('common.retry')} onPress={retry} />
        </Message>
    );
}

import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { retrySaves } from '@/actions/retry-saves';
import { useApp, useCount, useObservations, useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

import { Button } from '../buttons/button';
import { Message } from './message';

/** Shown on the focused screen while anything exists only in memory. */
export function SaveBanner(): ReactElement | null {
    const { t } = useLocale();
    const app = useApp();
    const isFocused = useIsFocused();
    const hasUnsavedKicks = useCount((state) => state.pendingWrites.length > 0);
    const hasUnsavedNotes = useObservations((state) => Object.keys(state.unsaved).length > 0);
    const hasUnsavedSettings = useSettings((state) => state.hasUnsavedChanges);
    if (!isFocused || !(hasUnsavedKicks || hasUnsavedNotes || hasUnsavedSettings)) return null;

    return (
        <Message text={t('common.saveFailed')}>
            <Button size="small" label={t('common.retry')} onPress={() => retrySaves(app)} />
        </Message>
    );
}

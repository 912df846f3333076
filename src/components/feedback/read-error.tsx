import type { ReactElement } from 'react';

import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useAnnouncement } from '@/hooks/use-screen-reader';

import { EmptyState } from './empty-state';

export function ReadError(): ReactElement {
    const { t } = useLocale();
    const { refreshHistory } = useApp();
    useAnnouncement(t('errors.readTitle'));

    return (
        <EmptyState
            artwork="alert"
            title={t('errors.readTitle')}
            body={t('errors.unreadable')}
            action={{ label: t('common.retry'), onPress: refreshHistory }}
        />
    );
}

import type { ReactElement } from 'react';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useDatabase } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function DatabaseErrorScreen(): ReactElement {
    const { t } = useLocale();
    const isNewerVersion = useDatabase((state) => state.status === 'newerVersion');
    const openDatabase = useDatabase((state) => state.open);

    return (
        <Screen footer={<UrgentLink />}>
            <ScrollContent>
                <EmptyState
                    artwork="alert"
                    title={t('errors.databaseTitle')}
                    body={t(isNewerVersion ? 'errors.newerVersion' : 'errors.unreadable')}
                    action={{ label: t('common.retry'), onPress: openDatabase }}
                />
            </ScrollContent>
        </Screen>
    );
}

import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { useGoBack } from '@/hooks/use-navigation';

import { UrgentLink } from '../buttons/urgent-link';
import { Screen } from '../layout/screen';
import { ScrollContent } from '../layout/scroll-content';
import { EmptyState } from './empty-state';

/** The whole screen for an unknown route, count id or article id. */
export function NotFound(): ReactElement {
    const { t } = useLocale();
    const goBack = useGoBack();
    return (
        <Screen footer={<UrgentLink />}>
            <ScrollContent>
                <EmptyState
                    artwork="search"
                    title={t('errors.notFoundTitle')}
                    body={t('errors.notFoundBody')}
                    action={{ label: t('common.back'), onPress: goBack }}
                />
            </ScrollContent>
        </Screen>
    );
}

import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { UrgentGuidance } from '@/components/urgent/urgent-guidance';
import { useLocale } from '@/hooks/use-locale';

/** The error boundary replaces the navigator, so it shows Urgent itself. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useLocale();
    const [isUrgentOpen, setIsUrgentOpen] = useState(false);
    if (isUrgentOpen) return <UrgentGuidance onClose={() => setIsUrgentOpen(false)} />;

    return (
        <Screen footer={<UrgentLink onPress={() => setIsUrgentOpen(true)} />}>
            <ScrollContent>
                <EmptyState
                    artwork="alert"
                    title={t('errors.crashTitle')}
                    body={t('errors.crashBody')}
                    action={{ label: t('common.retry'), onPress: retry }}
                />
            </ScrollContent>
        </Screen>
    );
}

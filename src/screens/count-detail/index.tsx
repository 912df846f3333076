import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { NotFound } from '@/components/feedback/not-found';
import { ReadError } from '@/components/feedback/read-error';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useCountDetail } from '@/hooks/use-history-queries';

import { DetailContent } from './components/detail-content';

export function CountDetailScreen(): ReactElement {
    const { id, focus } = useLocalSearchParams<{ id: string; focus?: 'note' }>();
    const { data: detail, isError } = useCountDetail(id);

    if (detail === null) return <NotFound />;
    if (detail)
        return (
            <DetailContent key={detail.count.id} detail={detail} focusesNote={focus === 'note'} />
        );
    return (
        <Screen footer={<UrgentLink />}>
            <Header />
            <ScrollContent>{isError && <ReadError />}</ScrollContent>
        </Screen>
    );
}

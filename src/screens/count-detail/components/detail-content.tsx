import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { UrgentLink } from '@/components/buttons/urgent-link';
import { SaveBanner } from '@/components/feedback/save-banner';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useEnvironment } from '@/hooks/use-app';
import type { CountDetail } from '@/hooks/use-history-queries';
import { useLocale } from '@/hooks/use-locale';
import { useFocusReturn } from '@/hooks/use-screen-reader';
import { formatStart } from '@/locale/phrases';

import { DeleteDialog } from './delete-dialog';
import { KickList } from './kick-list';
import { ObservationsForm } from './observations-form';
import { SummaryCard } from './summary-card';

interface DetailContentProps {
    detail: CountDetail;
    focusesNote: boolean;
}

export function DetailContent({ detail, focusesNote }: DetailContentProps): ReactElement {
    const locale = useLocale();
    const today = useEnvironment((state) => state.today);
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const [isEditingNote, setIsEditingNote] = useState(focusesNote);
    const deleteRowRef = useFocusReturn<View>(isConfirmingDelete);
    const scrollRef = useRef<ScrollView>(null);
    const formYRef = useRef(0);
    const { count } = detail;

    // The scroll view is laid out again when the keyboard takes part of its height.
    function keepNoteInView(): void {
        if (isEditingNote) scrollRef.current?.scrollTo({ y: formYRef.current });
    }

    function requestDelete(): void {
        Keyboard.dismiss();
        setIsConfirmingDelete(true);
    }

    const footer = (
        <>
            <SaveBanner />
            <UrgentLink />
        </>
    );
    const dialog = isConfirmingDelete && (
        <DeleteDialog countId={count.id} onCancel={() => setIsConfirmingDelete(false)} />
    );

    return (
        <Screen footer={footer} dialog={dialog}>
            <Header title={formatStart(locale, count, today)} />
            <ScrollContent ref={scrollRef} onLayout={keepNoteInView}>
                <SummaryCard detail={detail} />
                <View onLayout={({ nativeEvent }) => (formYRef.current = nativeEvent.layout.y)}>
                    <ObservationsForm
                        count={count}
                        autoFocus={focusesNote}
                        onEditingChange={setIsEditingNote}
                    />
                </View>
                <KickList count={count} />
                <Group>
                    <GroupRow
                        ref={deleteRowRef}
                        icon="trash"
                        color="danger"
                        title={locale.t('detail.delete')}
                        accessory={null}
                        onPress={requestDelete}
                    />
                </Group>
            </ScrollContent>
        </Screen>
    );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { SaveBanner } from '@/components/feedback/save-banner';
import { useDueDatePicker } from '@/components/forms/use-due-date-picker';
import { Icon } from '@/components/icons/icon';
import { Card } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Text } from '@/components/primitives/text';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function DueDateScreen(): ReactElement {
    const { t, formatDate } = useLocale();
    const dueDate = useSettings((state) => state.dueDate);
    const updateSettings = useSettings((state) => state.update);
    const { open: openPicker, triggerRef, dialog } = useDueDatePicker();

    const footer = (
        <>
            <SaveBanner />
            {dueDate && (
                <Button
                    variant="secondary"
                    label={t('dueDate.clear')}
                    onPress={() => updateSettings({ dueDate: null })}
                />
            )}
            <Button
                ref={triggerRef}
                label={t(dueDate ? 'dueDate.change' : 'dueDate.add')}
                onPress={openPicker}
            />
        </>
    );

    return (
        <Screen footer={!dialog && footer} dialog={dialog}>
            <Header title={t('dueDate.title')} />
            <ScrollContent>
                <Card color="tapSurface">
                    <Icon name="calendar" size={32} color="link" />
                    <Text variant="figure">
                        {dueDate ? formatDate(dueDate, 'long') : t('settings.notSet')}
                    </Text>
                    <Text color="textMuted">{t('dueDate.explanation')}</Text>
                </Card>
            </ScrollContent>
        </Screen>
    );
}

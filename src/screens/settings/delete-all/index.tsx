import { useState, type ReactElement } from 'react';

import { deleteAllData } from '@/actions/deletion';
import { Button } from '@/components/buttons/button';
import { Message } from '@/components/feedback/message';
import { TextField } from '@/components/forms/text-field';
import { Icon } from '@/components/icons/icon';
import { Card } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { matchesConfirmationWord } from '@/helpers/confirmation-word';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

export function DeleteAllScreen(): ReactElement {
    const { t } = useLocale();
    const app = useApp();
    const [text, setText] = useState('');
    const [hasFailed, setHasFailed] = useState(false);
    const word = t('deleteAll.word');

    function confirmDelete(): void {
        try {
            deleteAllData(app);
        } catch {
            setHasFailed(true);
        }
    }

    // In the footer, the field and its button stay above the keyboard.
    const footer = (
        <>
            <TextField
                label={t('deleteAll.prompt', { word })}
                value={text}
                autoCapitalize="characters"
                autoComplete="off"
                onChangeText={setText}
            />
            <Button
                variant="danger"
                label={t('deleteAll.title')}
                isDisabled={!matchesConfirmationWord(text, word)}
                onPress={confirmDelete}
            />
        </>
    );

    return (
        <Screen footer={footer}>
            <Header title={t('deleteAll.title')} />
            <ScrollContent>
                {hasFailed && <Message text={t('deleteAll.failed')} />}
                <Card>
                    <Icon name="trash" size={32} color="danger" />
                    <Heading variant="heading">{t('deleteAll.heading')}</Heading>
                    <Text>{t('deleteAll.body')}</Text>
                </Card>
            </ScrollContent>
        </Screen>
    );
}

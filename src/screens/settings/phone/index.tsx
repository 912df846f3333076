import { useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/button';
import { Message } from '@/components/feedback/message';
import { TextField } from '@/components/forms/text-field';
import { Header } from '@/components/layout/header';
import { IconParagraph } from '@/components/layout/icon-paragraph';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Dialog } from '@/components/overlays/dialog';
import { parsePhoneNumber } from '@/helpers/phone-number';
import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

import { useLeaveGuard } from './use-leave-guard';

export function PhoneScreen(): ReactElement {
    const { t } = useLocale();
    const savedNumber = useSettings((state) => state.careTeamPhone);
    const updateSettings = useSettings((state) => state.update);
    const [text, setText] = useState(savedNumber ?? '');
    const [errorText, setErrorText] = useState<string | null>(null);
    const { isAsking, stay, leave } = useLeaveGuard(text.trim() !== '' && text !== savedNumber);

    function storeNumber(careTeamPhone: string | null): void {
        updateSettings({ careTeamPhone });
        leave();
    }

    function submitText(): void {
        const result = parsePhoneNumber(text);
        if ('phoneNumber' in result) {
            storeNumber(result.phoneNumber);
        } else {
            setErrorText(t(`phone.errors.${result.error}`, result));
            stay();
        }
    }

    function changeText(nextText: string): void {
        setText(nextText);
        setErrorText(null);
    }

    const saveButton = { label: t('common.save'), onPress: submitText };
    const dialog = isAsking && (
        <Dialog
            title={t('phone.discardTitle')}
            onDismiss={stay}
            decline={{ label: t('phone.discard'), onPress: leave }}
            confirm={saveButton}
        />
    );

    return (
        <Screen footer={!dialog && <Button {...saveButton} />} dialog={dialog}>
            <Header title={t('phone.title')} />
            <ScrollContent>
                <TextField
                    label={t('phone.label')}
                    value={text}
                    inputMode="tel"
                    autoComplete="off"
                    onChangeText={changeText}
                    onSubmitEditing={submitText}
                />
                {errorText !== null && <Message text={errorText} />}
                <IconParagraph icon="phone" text={t('phone.explanation')} />
                {savedNumber && (
                    <Button
                        variant="secondary"
                        label={t('phone.remove')}
                        onPress={() => storeNumber(null)}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}

import { useState, type ReactElement } from 'react';
import type { View } from 'react-native';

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
import { useFocusReturn } from '@/hooks/use-screen-reader';

import { useExitGuard } from './hooks/use-exit-guard';

export function PhoneScreen(): ReactElement {
    const { t } = useLocale();
    const savedNumber = useSettings((state) => state.careTeamPhone);
    const updateSettings = useSettings((state) => state.update);
    const [text, setText] = useState(savedNumber ?? '');
    const [errorText, setErrorText] = useState<string | null>(null);
    const { isConfirmingExit, cancelExit, confirmExit } = useExitGuard(
        text.trim() !== '' && text !== savedNumber,
    );
    const saveButtonRef = useFocusReturn<View>(isConfirmingExit);

    function storeNumber(careTeamPhone: string | null): void {
        updateSettings({ careTeamPhone });
        confirmExit();
    }

    function submitText(): void {
        const result = text.trim() === '' ? { phoneNumber: null } : parsePhoneNumber(text);
        if ('phoneNumber' in result) {
            storeNumber(result.phoneNumber);
        } else {
            setErrorText(t(`phone.errors.${result.error}`, result));
            cancelExit();
        }
    }

    function changeText(nextText: string): void {
        setText(nextText);
        setErrorText(null);
    }

    const saveButton = { label: t('common.save'), onPress: submitText };
    const dialog = isConfirmingExit && (
        <Dialog
            title={t('phone.discardTitle')}
            onDismiss={cancelExit}
            decline={{ label: t('phone.discard'), onPress: confirmExit }}
            confirm={saveButton}
        />
    );

    return (
        <Screen footer={!dialog && <Button ref={saveButtonRef} {...saveButton} />} dialog={dialog}>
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

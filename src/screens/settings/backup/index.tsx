import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { View } from 'react-native';

import { shareBackup } from '@/actions/backup';
import { Button } from '@/components/buttons/button';
import { Message } from '@/components/feedback/message';
import { SaveBanner } from '@/components/feedback/save-banner';
import { Card } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { IconParagraph } from '@/components/layout/icon-paragraph';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { waitForNextFrame } from '@/helpers/next-frame';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useFocusReturn } from '@/hooks/use-screen-reader';

import { RestoreDialog } from './components/restore-dialog';
import { useRestore } from './hooks/use-restore';

function SaveBackupCard(): ReactElement {
    const { t } = useLocale();
    const app = useApp();
    const { mutate, isPending, isError } = useMutation({
        mutationFn: () => waitForNextFrame().then(() => shareBackup(app)),
    });

    return (
        <Card>
            <Heading>{t('backup.saveTitle')}</Heading>
            <Text color="textMuted">{t('backup.saveBody')}</Text>
            <IconParagraph icon="alert" text={t('backup.unencrypted')} />
            {isError && <Message text={t('backup.saveFailed')} />}
            <Button
                icon="share"
                label={t('backup.save')}
                isBusy={isPending}
                onPress={() => mutate()}
            />
        </Card>
    );
}

export function BackupScreen(): ReactElement {
    const { t } = useLocale();
    const { preview, outcome, isBusy, pickFile, confirmRestore, cancelRestore } = useRestore();
    const pickButtonRef = useFocusReturn<View>(preview !== null);
    const dialog = preview && (
        <RestoreDialog
            preview={preview}
            isBusy={isBusy}
            onConfirm={confirmRestore}
            onCancel={cancelRestore}
        />
    );

    return (
        <Screen footer={outcome && <Message {...outcome} />} dialog={dialog}>
            <Header title={t('backup.title')} />
            <ScrollContent>
                <SaveBanner />
                <SaveBackupCard />
                <Card>
                    <Heading>{t('backup.restoreTitle')}</Heading>
                    <Text color="textMuted">{t('backup.restoreBody')}</Text>
                    <Button
                        ref={pickButtonRef}
                        variant="secondary"
                        icon="download"
                        label={t('backup.choose')}
                        isBusy={isBusy}
                        onPress={pickFile}
                    />
                </Card>
            </ScrollContent>
        </Screen>
    );
}

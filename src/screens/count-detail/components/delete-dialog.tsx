import { useState, type ReactElement } from 'react';

import { deleteEndedCount } from '@/actions/deletion';
import { Message } from '@/components/feedback/message';
import { Dialog } from '@/components/overlays/dialog';
import { Text } from '@/components/primitives/text';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useGoBack } from '@/hooks/use-navigation';

interface DeleteDialogProps {
    countId: string;
    onCancel: () => void;
}

export function DeleteDialog({ countId, onCancel }: DeleteDialogProps): ReactElement {
    const { t } = useLocale();
    const app = useApp();
    const goBack = useGoBack();
    const [hasFailed, setHasFailed] = useState(false);

    function confirmDelete(): void {
        try {
            deleteEndedCount(app, countId);
            goBack();
        } catch {
            setHasFailed(true);
        }
    }

    return (
        <Dialog
            title={t('detail.deleteTitle')}
            onDismiss={onCancel}
            confirm={{
                label: t('detail.confirmDelete'),
                variant: 'danger',
                onPress: confirmDelete,
            }}
        >
            <Text color="textMuted">{t('detail.deleteBody')}</Text>
            {hasFailed && <Message text={t('common.saveFailed')} />}
        </Dialog>
    );
}

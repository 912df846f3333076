import type { ReactElement } from 'react';

import type { BackupPreview } from '@/actions/backup';
import { Group } from '@/components/layout/group';
import { GroupRow } from '@/components/layout/group-row';
import { Dialog } from '@/components/overlays/dialog';
import { Text } from '@/components/primitives/text';
import type { Backup } from '@/helpers/backup';
import { getLocalDay } from '@/helpers/local-day';
import { useServices } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { formatPhoneNumber } from '@/locale/phrases';

interface RestoreDialogProps {
    preview: BackupPreview;
    isBusy: boolean;
    onConfirm: (backup: Backup) => void;
    onCancel: () => void;
}

export function RestoreDialog({
    preview,
    isBusy,
    onConfirm,
    onCancel,
}: RestoreDialogProps): ReactElement {
    const locale = useLocale();
    const { t, formatNumber, formatDay, formatDate } = locale;
    const { clock } = useServices();
    const { backup, newCountTotal } = preview;
    const { dueDate, careTeamPhone } = backup.settings;
    const createdDay = getLocalDay(backup.createdAt, clock.getTzOffsetMin(backup.createdAt));
    const noteTotal = backup.counts.filter((count) => count.note !== null).length;

    return (
        <Dialog
            title={t('backup.previewTitle')}
            onDismiss={onCancel}
            confirm={{ label: t('backup.confirm'), isBusy, onPress: () => onConfirm(backup) }}
        >
            <Group>
                <GroupRow title={t('report.created')} value={formatDay(createdDay, 'medium')} />
                <GroupRow
                    title={t('backup.previewCounts')}
                    value={formatNumber(backup.counts.length)}
                />
                <GroupRow
                    title={t('backup.previewNewCounts')}
                    value={formatNumber(newCountTotal)}
                />
                <GroupRow title={t('backup.previewNotes')} value={formatNumber(noteTotal)} />
                {dueDate && (
                    <GroupRow title={t('dueDate.title')} value={formatDate(dueDate, 'medium')} />
                )}
                {careTeamPhone && (
                    <GroupRow
                        title={t('phone.title')}
                        value={formatPhoneNumber(locale, careTeamPhone)}
                    />
                )}
            </Group>
            <Text variant="secondary" color="textMuted">
                {t('backup.restoreBody')}
            </Text>
        </Dialog>
    );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { pickBackup, restoreBackup, type BackupPreview } from '@/actions/backup';
import type { Backup, BackupError } from '@/helpers/backup';
import { waitForNextFrame } from '@/helpers/next-frame';
import { useApp } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

interface Outcome {
    type: 'error' | 'info';
    text: string;
}

interface Restore {
    /** The validated file that awaits confirmation. */
    preview: BackupPreview | null;
    outcome: Outcome | null;
    isBusy: boolean;
    pickFile: () => void;
    confirmRestore: (backup: Backup) => void;
    cancelRestore: () => void;
}

export function useRestore(): Restore {
    const { t } = useLocale();
    const app = useApp();
    const [preview, setPreview] = useState<BackupPreview | null>(null);
    const [outcome, setOutcome] = useState<Outcome | null>(null);

    function showFileError({ cause, ...values }: BackupError): void {
        setOutcome({ type: 'error', text: t(`backup.errors.${cause}`, values) });
    }

    const pick = useMutation({
        mutationFn: () => pickBackup(app),
        onMutate: () => setOutcome(null),
        onSuccess: (result) =>
            result && 'error' in result ? showFileError(result.error) : setPreview(result),
        onError: () => showFileError({ cause: 'unreadable' }),
    });

    const restore = useMutation({
        mutationFn: (backup: Backup) => waitForNextFrame().then(() => restoreBackup(app, backup)),
        onSuccess: (count) => setOutcome({ type: 'info', text: t('backup.restored', { count }) }),
        onError: () => setOutcome({ type: 'error', text: t('backup.restoreFailed') }),
        onSettled: () => setPreview(null),
    });

    return {
        preview,
        outcome,
        isBusy: pick.isPending || restore.isPending,
        pickFile: () => pick.mutate(),
        confirmRestore: restore.mutate,
        cancelRestore: () => setPreview(null),
    };
}

import { useEffect } from 'react';

import { retrySaves } from '@/actions/retry-saves';
import { MINUTE_MS } from '@/constants/time';
import type { Files } from '@/services/types';

import { useApp, useCount, useEnvironment } from './use-app';
import { useClockTick } from './use-clock-tick';
import { useForeground } from './use-foreground';

/** Long enough for the first frame, and too short to reach a new export. */
const EXPORT_CLEANUP_DELAY_MS = 500;

function removeOldExports(files: Files): void {
    try {
        files.removeAll();
    } catch (error) {
        console.warn('Removing old exports failed. The next launch retries.', error);
    }
}

/** The work that belongs to no screen: the date, auto-stop, retries, an old result and old exports. */
export function useAppLifecycle(): void {
    const app = useApp();
    const startedAt = useCount((state) => state.activeCount?.startedAt ?? null);
    const stopIfExpired = useCount((state) => state.stopIfExpired);
    const refreshEnvironment = useEnvironment((state) => state.refresh);

    // Midnight falls on a whole minute in every zone, and auto-stop on a whole minute of the count.
    useClockTick(0, MINUTE_MS, refreshEnvironment);
    useClockTick(startedAt, MINUTE_MS, stopIfExpired);
    useForeground(() => {
        retrySaves(app);
        app.countStore.getState().dismissStaleResult();
    });

    useEffect(() => {
        const timer = setTimeout(removeOldExports, EXPORT_CLEANUP_DELAY_MS, app.services.files);
        return () => clearTimeout(timer);
    }, [app]);
}

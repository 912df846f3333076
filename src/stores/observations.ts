import { createStore, type StoreApi } from 'zustand';

import { updateObservations, type Observations } from '@/crud/counts';
import type { Database } from '@/db/database';

export interface ObservationsState {
    /** Notes and strengths whose write failed, by count id. They outlive the screen. */
    unsaved: Record<string, Observations>;
    save: (countId: string, observations: Observations) => void;
    retrySave: () => void;
    /** Drops the unsaved entry of a deleted count. */
    discard: (countId: string) => void;
    reset: () => void;
}

export function createObservationsStore(
    getDatabase: () => Database,
    onHistoryChange: () => void,
): StoreApi<ObservationsState> {
    /** Writes each entry and returns those that failed. */
    function saveEntries(entries: Record<string, Observations>): Record<string, Observations> {
        const failed: Record<string, Observations> = {};
        for (const [countId, observations] of Object.entries(entries)) {
            try {
                updateObservations(getDatabase(), countId, observations);
                onHistoryChange();
            } catch {
                failed[countId] = observations;
            }
        }
        return failed;
    }

    return createStore((set, get) => ({
        unsaved: {},
        save: (countId, observations) =>
            set({ unsaved: saveEntries({ ...get().unsaved, [countId]: observations }) }),
        retrySave: () => set({ unsaved: saveEntries(get().unsaved) }),
        discard(countId) {
            const { [countId]: _discarded, ...unsaved } = get().unsaved;
            set({ unsaved });
        },
        reset: () => set({ unsaved: {} }),
    }));
}

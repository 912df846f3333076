import { createStore, type StoreApi } from 'zustand';

import { RESULT_TIMEOUT_MS } from '@/constants/count';
import { applyCountWrite, getActiveCount } from '@/crud/active-count';
import type { Database } from '@/db/database';
import type { ActiveCount, EndedCount } from '@/helpers/count';
import {
    addKick,
    isExpired,
    removeLastKick,
    startCount,
    stopCount,
    type CountWrite,
    type Transition,
} from '@/helpers/count-transitions';
import type { AppServices } from '@/services/types';

interface CountData {
    activeCount: ActiveCount | null;
    /** The count on the open result card. */
    result: EndedCount | null;
    isConfirmingStop: boolean;
    /** Writes that failed, oldest first. Empty whenever the database is up to date. */
    pendingWrites: CountWrite[];
}

export interface CountState extends CountData {
    loadActiveCount: () => void;
    /** Returns the kick's number, or null if the open result card made it ignore the tap. */
    recordKick: () => number | null;
    undoKick: () => void;
    requestStop: () => void;
    cancelStop: () => void;
    confirmStop: () => void;
    stopIfExpired: () => void;
    dismissResult: () => void;
    /** Closes a result card that was left open long ago, which would ignore new taps. */
    dismissStaleResult: () => void;
    retrySave: () => void;
    reset: () => void;
}

interface CountStoreOptions extends Pick<AppServices, 'clock' | 'createId'> {
    getDatabase: () => Database;
    onAutoStop: (kickCount: number) => void;
    /** Called after the end of a count has reached the database. */
    onHistoryChange: () => void;
}

const IDLE: CountData = {
    activeCount: null,
    result: null,
    isConfirmingStop: false,
    pendingWrites: [],
};

export function getKickCount(state: CountState): number {
    return state.activeCount?.kicks.length ?? state.result?.kickCount ?? 0;
}

export function createCountStore(options: CountStoreOptions): StoreApi<CountState> {
    const { clock, createId, getDatabase } = options;

    /** Applies `writes` in order and returns those from the first failure on. */
    function saveWrites(writes: CountWrite[]): CountWrite[] {
        for (const [index, write] of writes.entries()) {
            try {
                applyCountWrite(getDatabase(), write);
            } catch {
                return writes.slice(index);
            }
            if (write.type === 'complete' || write.type === 'stop') options.onHistoryChange();
        }
        return [];
    }

    return createStore((set, get) => {
        function applyTransition({ activeCount, result, write }: Transition): void {
            set({
                activeCount,
                result,
                isConfirmingStop: get().isConfirmingStop && activeCount !== null,
                pendingWrites: saveWrites([...get().pendingWrites, write]),
            });
        }

        /** Auto-stops the active count if it is due, and returns the count that is still active. */
        function applyAutoStop(nowMs: number): ActiveCount | null {
            const { activeCount } = get();
            if (!activeCount || !isExpired(activeCount, nowMs)) return activeCount;
            // The notice is stored first, so that a kill between the two writes cannot lose it.
            options.onAutoStop(activeCount.kicks.length);
            applyTransition({ ...stopCount(activeCount, nowMs), result: null });
            return null;
        }

        return {
            ...IDLE,

            loadActiveCount() {
                set({ activeCount: getActiveCount(getDatabase()) });
                applyAutoStop(clock.getNowMs());
            },

            recordKick() {
                if (get().result) return null;
                const nowMs = clock.getNowMs();
                const activeCount = applyAutoStop(nowMs);
                if (activeCount) {
                    applyTransition(addKick(activeCount, createId(), nowMs));
                } else {
                    const tzOffsetMin = clock.getTzOffsetMin(nowMs);
                    const count = { id: createId(), startedAt: nowMs, tzOffsetMin };
                    applyTransition(startCount(count, createId()));
                }
                return getKickCount(get());
            },

            undoKick() {
                const activeCount = applyAutoStop(clock.getNowMs());
                if (activeCount) applyTransition(removeLastKick(activeCount));
            },

            requestStop: () => set({ isConfirmingStop: get().activeCount !== null }),

            cancelStop: () => set({ isConfirmingStop: false }),

            confirmStop() {
                const nowMs = clock.getNowMs();
                const activeCount = applyAutoStop(nowMs);
                if (activeCount) applyTransition(stopCount(activeCount, nowMs));
            },

            stopIfExpired: () => void applyAutoStop(clock.getNowMs()),

            dismissResult: () => set({ result: null }),

            dismissStaleResult() {
                const { result } = get();
                if (result && clock.getNowMs() - result.endedAt >= RESULT_TIMEOUT_MS)
                    set({ result: null });
            },

            retrySave: () => set({ pendingWrites: saveWrites(get().pendingWrites) }),

            reset: () => set(IDLE),
        };
    });
}

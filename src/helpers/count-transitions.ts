import { AUTO_STOP_TIMEOUT_MS, TARGET_KICK_COUNT } from '@/constants/count';
import { SECOND_MS } from '@/constants/time';

import { clamp } from './clamp';
import type { ActiveCount, CountStart, EndedCount, Kick } from './count';

/** One atomic change to the database. */
export type CountWrite =
    | { type: 'start'; count: CountStart; kick: Kick }
    | { type: 'addKick'; countId: string; kick: Kick }
    | { type: 'complete'; count: EndedCount; kick: Kick }
    | { type: 'stop'; count: EndedCount }
    | { type: 'removeKick'; kickId: string }
    | { type: 'discard'; countId: string };

export interface Transition {
    activeCount: ActiveCount | null;
    /** The count to show on the result card. */
    result: EndedCount | null;
    write: CountWrite;
}

/** Never less than the last kick's time, even if the clock was set back. */
export function getElapsedMs(count: ActiveCount, nowMs: number): number {
    return clamp(nowMs - count.startedAt, count.kicks.at(-1)?.atMs ?? 0, AUTO_STOP_TIMEOUT_MS);
}

export function isExpired(count: ActiveCount, nowMs: number): boolean {
    return getElapsedMs(count, nowMs) === AUTO_STOP_TIMEOUT_MS;
}

export function getDurationSec(status: EndedCount['status'], elapsedMs: number): number {
    const elapsedSec = elapsedMs / SECOND_MS;
    return status === 'completed' ? Math.round(elapsedSec) : Math.floor(elapsedSec);
}

function endCount(count: ActiveCount, status: EndedCount['status'], elapsedMs: number): EndedCount {
    return {
        id: count.id,
        startedAt: count.startedAt,
        tzOffsetMin: count.tzOffsetMin,
        status,
        endedAt: count.startedAt + elapsedMs,
        durationSec: getDurationSec(status, elapsedMs),
        kickCount: count.kicks.length,
        note: null,
        strength: null,
    };
}

export function startCount(count: CountStart, kickId: string): Transition {
    const kick = { id: kickId, seq: 1, atMs: 0 };
    return {
        activeCount: { ...count, kicks: [kick] },
        result: null,
        write: { type: 'start', count, kick },
    };
}

export function addKick(count: ActiveCount, kickId: string, nowMs: number): Transition {
    const kick = { id: kickId, seq: count.kicks.length + 1, atMs: getElapsedMs(count, nowMs) };
    const activeCount = { ...count, kicks: [...count.kicks, kick] };
    if (kick.seq < TARGET_KICK_COUNT) {
        return { activeCount, result: null, write: { type: 'addKick', countId: count.id, kick } };
    }
    const result = endCount(activeCount, 'completed', kick.atMs);
    return { activeCount: null, result, write: { type: 'complete', count: result, kick } };
}

export function removeLastKick(count: ActiveCount): Transition {
    const lastKick = count.kicks.at(-1);
    if (!lastKick || lastKick.seq === 1) {
        return { activeCount: null, result: null, write: { type: 'discard', countId: count.id } };
    }
    return {
        activeCount: { ...count, kicks: count.kicks.slice(0, -1) },
        result: null,
        write: { type: 'removeKick', kickId: lastKick.id },
    };
}

export function stopCount(count: ActiveCount, nowMs: number): Transition {
    const result = endCount(count, 'stopped', getElapsedMs(count, nowMs));
    return { activeCount: null, result, write: { type: 'stop', count: result } };
}

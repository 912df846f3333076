import { AUTO_STOP_DURATION_SEC, type Strength } from '@/constants/count';

export interface Kick {
    id: string;
    seq: number;
    /** Milliseconds since the count's `startedAt`. */
    atMs: number;
}

export interface CountStart {
    id: string;
    startedAt: number;
    /** Minutes east of UTC at `startedAt`. */
    tzOffsetMin: number;
}

export interface ActiveCount extends CountStart {
    kicks: Kick[];
}

export interface EndedCount extends CountStart {
    status: 'completed' | 'stopped';
    endedAt: number;
    durationSec: number;
    kickCount: number;
    note: string | null;
    strength: Strength | null;
}

export interface EndedCountWithKicks extends EndedCount {
    kicks: Kick[];
}

/** A manual stop rounds its duration down, so only an auto-stop stores the full timeout. */
export function isAutoStopped(count: EndedCount): boolean {
    return count.status === 'stopped' && count.durationSec === AUTO_STOP_DURATION_SEC;
}

export function toDisplayMinutes(durationSec: number): number {
    return Math.max(1, Math.round(durationSec / 60));
}

// A pair, or else one surrogate. Babel compiles the shorter `u` flag form incorrectly.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * A blank note is `null`. NUL is removed because SQLite ends text at it, and an unpaired
 * surrogate becomes U+FFFD because UTF-8 cannot encode it.
 */
export function normalizeNote(text: string): string | null {
    const note = text
        .replaceAll('\0', '')
        .replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));
    return note.trim() === '' ? null : note;
}

// The counting rules, written without any import from src/.

const AUTO_STOP_MS = 7_200_000;

/**
 * `fault` names the writes that SQLite refuses: 'none', 'all', 'kickInsert' or 'countEnd'.
 * The last two fail in the middle of the transactions of kicks 1 and 10.
 */
export class CountingModel {
    fault = 'none';
    /** The database, by count key, in order of creation. */
    savedCounts = new Map();
    pendingWrites = [];
    unsavedNotes = new Map();
    activeCount = null;
    result = null;
    noticeKickCount = null;
    nextKey = 0;

    constructor(clock) {
        this.clock = clock;
    }

    getElapsedMs() {
        const { startedAt, kickTimesMs } = this.activeCount;
        return Math.max(this.clock.nowMs - startedAt, ...kickTimesMs);
    }

    /** Queues `count` as the new content of its row. A count without kicks is deleted. */
    writeCount(count, operations) {
        this.activeCount = count.status === 'active' && count.kickTimesMs.length ? count : null;
        this.pendingWrites.push({ count, operations: ['all', ...operations] });
        this.flushCounts();
    }

    flushCounts() {
        while (this.pendingWrites[0]?.operations.includes(this.fault) === false) {
            const { count } = this.pendingWrites.shift();
            if (count.kickTimesMs.length > 0) this.savedCounts.set(count.key, count);
            else this.savedCounts.delete(count.key);
        }
    }

    flushNotes() {
        if (this.fault === 'all') return;
        for (const [key, note] of this.unsavedNotes) {
            this.savedCounts.set(key, { ...this.savedCounts.get(key), note });
        }
        this.unsavedNotes.clear();
    }

    stopAfter(elapsedMs) {
        const durationSec = Math.floor(elapsedMs / 1000);
        const count = { ...this.activeCount, status: 'stopped', elapsedMs, durationSec };
        this.writeCount(count, ['countEnd']);
        return count;
    }

    getEndedKey(index) {
        const endedCounts = [...this.savedCounts.values()].filter((c) => c.status !== 'active');
        return endedCounts[index % endedCounts.length]?.key;
    }

    checkExpiry() {
        if (!this.activeCount || this.getElapsedMs() < AUTO_STOP_MS) return;
        this.noticeKickCount = this.activeCount.kickTimesMs.length;
        this.stopAfter(AUTO_STOP_MS);
    }

    recordKick() {
        if (this.result) return;
        this.checkExpiry();
        this.activeCount ??= {
            key: this.nextKey++,
            startedAt: this.clock.nowMs,
            tzOffsetMin: this.clock.tzOffsetMin,
            status: 'active',
            elapsedMs: null,
            durationSec: null,
            note: null,
            kickTimesMs: [],
        };
        const elapsedMs = this.getElapsedMs();
        const kickTimesMs = [...this.activeCount.kickTimesMs, elapsedMs];
        const count = { ...this.activeCount, kickTimesMs };
        if (kickTimesMs.length < 10) return this.writeCount(count, ['kickInsert']);

        const durationSec = Math.round(elapsedMs / 1000);
        this.result = { ...count, status: 'completed', elapsedMs, durationSec };
        this.writeCount(this.result, ['kickInsert', 'countEnd']);
    }

    undoKick() {
        this.checkExpiry();
        if (!this.activeCount) return;
        const kickTimesMs = this.activeCount.kickTimesMs.slice(0, -1);
        this.writeCount({ ...this.activeCount, kickTimesMs }, []);
    }

    stopCount() {
        this.checkExpiry();
        if (this.activeCount) this.result = this.stopAfter(this.getElapsedMs());
    }

    dismissResult() {
        this.result = null;
    }

    dismissNotice() {
        this.noticeKickCount = null;
    }

    saveNote({ index, note }) {
        const key = this.getEndedKey(index);
        if (key === undefined) return;
        this.unsavedNotes.set(key, note);
        this.flushNotes();
    }

    deleteCount({ index }) {
        const key = this.getEndedKey(index);
        if (key === undefined || this.fault === 'all') return;
        this.savedCounts.delete(key);
        this.unsavedNotes.delete(key);
        if (this.result?.key === key) this.result = null;
    }

    deleteAllData() {
        if (this.fault === 'all') return;
        this.savedCounts.clear();
        this.noticeKickCount = null;
        this.relaunchApp();
    }

    relaunchApp() {
        this.pendingWrites = [];
        this.unsavedNotes.clear();
        this.result = null;
        this.activeCount = [...this.savedCounts.values()].find((c) => c.status === 'active');
        this.checkExpiry();
    }

    setFault({ fault }) {
        this.fault = fault;
    }

    retrySaves() {
        this.flushCounts();
        this.flushNotes();
    }

    getState() {
        return {
            savedCounts: [...this.savedCounts.values()].map(({ key, ...count }) => count),
            activeKickTimesMs: this.activeCount?.kickTimesMs ?? null,
            result: this.result && [this.result.status, this.result.durationSec],
            noticeKickCount: this.noticeKickCount,
            hasUnsavedWrites: this.pendingWrites.length + this.unsavedNotes.size > 0,
        };
    }
}

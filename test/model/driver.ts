import { deleteAllData, deleteEndedCount } from '@/actions/deletion';
import { retrySaves } from '@/actions/retry-saves';
import { createApp } from '@/stores/app';

const FAULT_EVENTS = { kickInsert: 'INSERT ON kicks', countEnd: 'UPDATE OF status ON counts' };

/** Runs the commands of `CountingModel` on the real stores and real SQLite. */
export class AppDriver {
    constructor(device, clock) {
        let idCount = 0;
        // Ascending ids make `ORDER BY id` the order of creation.
        device.services.createId = () =>
            `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
        device.services.clock = {
            getNowMs: () => clock.nowMs,
            getTzOffsetMin: () => clock.tzOffsetMin,
        };
        this.device = device;
        this.relaunchApp();
    }

    getCountState() {
        return this.app.countStore.getState();
    }

    getEndedId(index) {
        const ids = this.device.selectRows(
            "SELECT id FROM counts WHERE status <> 'active' ORDER BY id",
        );
        return ids[index % ids.length]?.[0];
    }

    /** Runs an action that reports a failed write by throwing. */
    runDeletion(action) {
        if (this.fault === 'all') expect(action).toThrow();
        else action();
    }

    checkExpiry() {
        this.getCountState().stopIfExpired();
    }

    recordKick() {
        this.getCountState().recordKick();
    }

    undoKick() {
        this.getCountState().undoKick();
    }

    stopCount() {
        this.getCountState().requestStop();
        this.getCountState().confirmStop();
    }

    dismissResult() {
        this.getCountState().dismissResult();
    }

    dismissNotice() {
        this.app.settingsStore.getState().update({ autoStopKickCount: null });
    }

    saveNote({ index, note }) {
        const id = this.getEndedId(index);
        if (id) this.app.observationsStore.getState().save(id, { note, strength: null });
    }

    deleteCount({ index }) {
        const id = this.getEndedId(index);
        if (id) this.runDeletion(() => deleteEndedCount(this.app, id));
    }

    deleteAllData() {
        this.runDeletion(() => deleteAllData(this.app));
    }

    relaunchApp() {
        this.app = createApp(this.device.services);
    }

    setFault({ fault }) {
        this.fault = fault;
        this.device.setWritesFailing(false);
        this.device.client.run('DROP TRIGGER IF EXISTS fault');
        if (fault in FAULT_EVENTS) {
            this.device.client.run(`CREATE TRIGGER fault BEFORE ${FAULT_EVENTS[fault]}
                BEGIN SELECT RAISE(ABORT, 'Injected fault.'); END`);
        }
        this.device.setWritesFailing(fault === 'all');
    }

    retrySaves() {
        retrySaves(this.app);
    }

    /** Every count row with its kicks, and the number of kick rows, read with plain SQL. */
    readTables() {
        this.tablesStatement ??= this.device.client.prepare(`
            SELECT (SELECT count(*) FROM kicks), json_group_array(json_object(
                'startedAt', started_at, 'tzOffsetMin', tz_offset_min, 'status', status,
                'elapsedMs', ended_at - started_at, 'durationSec', duration_sec, 'note', note,
                'kickCount', kick_count,
                'kicks', json((SELECT json_group_array(json_array(seq, at_ms) ORDER BY seq)
                    FROM kicks WHERE count_id = counts.id))
            ) ORDER BY id) FROM counts`);
        const [kickRowCount, json] = this.tablesStatement.get([]);
        this.tablesStatement.reset();
        return { kickRowCount, counts: JSON.parse(json) };
    }

    getState(tables) {
        const { activeCount, result, pendingWrites } = this.getCountState();
        const { unsaved } = this.app.observationsStore.getState();
        return {
            savedCounts: tables.counts.map(({ kickCount, kicks, ...count }) => ({
                ...count,
                kickTimesMs: kicks.map(([, atMs]) => atMs),
            })),
            activeKickTimesMs: activeCount?.kicks.map((kick) => kick.atMs) ?? null,
            result: result && [result.status, result.durationSec],
            noticeKickCount: this.app.settingsStore.getState().autoStopKickCount,
            hasUnsavedWrites: pendingWrites.length + Object.keys(unsaved).length > 0,
        };
    }
}

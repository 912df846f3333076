import { createCountAt } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

const ACTIVE_COUNT_INSERT =
    "INSERT INTO counts (id, started_at, tz_offset_min, status) VALUES (?, 0, 0, 'active')";
const KICK_INSERT = 'INSERT INTO kicks (id, count_id, seq, at_ms) VALUES (?, ?, ?, ?)';

let device;

function runSql(sql, parameters) {
    device.client.run(sql, parameters);
}

function getActiveKickCount() {
    return device.selectRows("SELECT kick_count FROM counts WHERE id = 'active'")[0][0];
}

// One completed count, and one active count with one kick.
beforeEach(async () => {
    const counts = [createCountAt('2027-01-10T20:00Z', 20, { id: 'completed' })];
    device = await createTestDevice({ counts });
    runSql(ACTIVE_COUNT_INSERT, ['active']);
    runSql(KICK_INSERT, ['kick1', 'active', 1, 0]);
});

test('a second active count is refused', () => {
    expect(() => runSql(ACTIVE_COUNT_INSERT, ['second'])).toThrow(
        'UNIQUE constraint failed: counts.status',
    );
});

test.each([
    ['a repeated seq', ['kick2', 'active', 1, 5], 'UNIQUE constraint failed: kicks.count_id'],
    ['seq 0', ['kick2', 'active', 0, 5], 'kicks_seq'],
    ['seq 11', ['kick2', 'active', 11, 5], 'kicks_seq'],
    ['a negative time', ['kick2', 'active', 2, -1], 'kicks_at_ms'],
    ['no count', ['kick2', 'missing', 1, 0], 'FOREIGN KEY'],
])('a kick with %s is refused', (_name, parameters, expectedError) => {
    expect(() => runSql(KICK_INSERT, parameters)).toThrow(expectedError);
});

test.each([
    ["status = 'completed', ended_at = 5, duration_sec = 0", 'counts_kick_count'],
    ["status = 'paused', ended_at = 5, duration_sec = 0", 'counts_kick_count'],
    ["status = 'stopped'", 'counts_end_fields'],
    ['ended_at = 5, duration_sec = 0', 'counts_end_fields'],
    ["status = 'stopped', ended_at = 5, duration_sec = -1", 'counts_duration'],
    ["status = 'stopped', ended_at = -1, duration_sec = 0", 'counts_duration'],
])('SET %s on an active count of one kick violates %s', (assignments, constraint) => {
    expect(() => runSql(`UPDATE counts SET ${assignments} WHERE id = 'active'`)).toThrow(
        constraint,
    );
});

test('a note holds 500 characters of any script', () => {
    runSql('UPDATE counts SET note = ?', ['胎'.repeat(500)]);
    expect(device.selectRows('SELECT DISTINCT length(note) FROM counts')).toEqual([[500]]);
});

test('a note of 501 characters is refused', () => {
    expect(() => runSql('UPDATE counts SET note = ?', ['x'.repeat(501)])).toThrow(
        'counts_note_length',
    );
});

test('deleting a count deletes its kicks and no others', () => {
    runSql("DELETE FROM counts WHERE id = 'completed'");
    expect(device.selectRows('SELECT id FROM kicks')).toEqual([['kick1']]);
});

describe('kick_count', () => {
    test('rises with an inserted kick', () => {
        runSql(KICK_INSERT, ['kick2', 'active', 2, 5]);
        expect(getActiveKickCount()).toBe(2);
    });

    test('falls with a deleted kick', () => {
        runSql(KICK_INSERT, ['kick2', 'active', 2, 5]);
        runSql("DELETE FROM kicks WHERE id = 'kick2'");
        expect(getActiveKickCount()).toBe(1);
    });

    test.each([
        "UPDATE counts SET kick_count = 3 WHERE id = 'active'",
        "INSERT INTO counts VALUES ('new', 0, 0, 'stopped', 0, 0, 4, NULL, NULL)",
    ])('cannot differ from the kick rows after %s', (sql) => {
        expect(() => runSql(sql)).toThrow('counts.kick_count must equal the number of kick rows');
    });

    test('cannot be bypassed by moving a kick to another count', () => {
        expect(() => runSql("UPDATE kicks SET count_id = 'active' WHERE seq = 2")).toThrow(
            'kicks.count_id is immutable',
        );
    });

    test('of a completed count cannot fall below 10', () => {
        expect(() => runSql('DELETE FROM kicks WHERE seq = 10')).toThrow('counts_kick_count');
    });
});

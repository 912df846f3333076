import { createCountAt } from '@test/support/counts';

import { parseBackup, serializeBackup } from './backup';

const COMPLETED = createCountAt('2027-01-09T20:00Z', 20, { note: 'حركة\r\n胎动' });
const STOPPED = createCountAt('2027-01-10T20:00Z', 9, { kickCount: 4, strength: 'gentle' });
const BACKUP = {
    createdAt: 1799697600000,
    settings: { dueDate: '2027-03-22', careTeamPhone: null, hapticsOn: true, appearance: 'dark' },
    counts: [COMPLETED, STOPPED],
};
const TEXT = serializeBackup(BACKUP);

function parseWithChanges(changes) {
    return parseBackup(JSON.stringify({ ...JSON.parse(TEXT), ...changes }));
}

function changeKick(index, changes) {
    return {
        kicks: STOPPED.kicks.map((kick, i) => (i === index ? { ...kick, ...changes } : kick)),
    };
}

test.each([
    ['no change', TEXT],
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF', `${JSON.stringify(JSON.parse(TEXT), null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(TEXT), null, '\t')],
    ['another key order', JSON.stringify({ ...BACKUP, version: 1, format: 'little-ten-backup' })],
    ['an unknown key', JSON.stringify({ ...JSON.parse(TEXT), comment: 'Old phone' })],
])('a file re-saved with %s is read the same', (_name, text) => {
    expect(parseBackup(text)).toEqual({ backup: BACKUP });
});

test.each(['', '%PDF-1.7', 'null', '[]', '{"format":"other","version":1}'])(
    'the text %j is a wrong file',
    (text) => {
        expect(parseBackup(text)).toEqual({ error: { cause: 'wrongFile' } });
    },
);

test('a file truncated anywhere after its format name is damaged', () => {
    const causes = new Set();
    for (let length = '{"format":"little-ten-backup"'.length; length < TEXT.length; length++) {
        causes.add(parseBackup(TEXT.slice(0, length)).error?.cause);
    }
    expect([...causes]).toEqual(['damaged']);
});

test('a newer version is reported whatever its content', () => {
    expect(parseWithChanges({ version: 2, counts: 'new shape' })).toEqual({
        error: { cause: 'newerVersion' },
    });
});

test.each([
    ['no version', { version: undefined }],
    ['version 0', { version: 0 }],
    ['no counts', { counts: undefined }],
    ['a nonexistent due date', { settings: { ...BACKUP.settings, dueDate: '2027-02-30' } }],
    ['letters in the phone number', { settings: { ...BACKUP.settings, careTeamPhone: 'abc' } }],
])('a file with %s is damaged', (_name, changes) => {
    expect(parseWithChanges(changes)).toEqual({ error: { cause: 'damaged' } });
});

test.each([
    ['the status active', { status: 'active' }],
    ['the status completed at 4 kicks', { status: 'completed' }],
    ['no kicks', { kickCount: 0, kicks: [] }],
    ['a kickCount that differs from its kicks', { kickCount: 5 }],
    ['a first kick after time 0', changeKick(0, { atMs: 1 })],
    ['decreasing kick times', changeKick(2, { atMs: 0 })],
    ['a kick after its end', changeKick(3, { atMs: 540_001 })],
    ['a gap in seq', changeKick(3, { seq: 5 })],
    ['a kick id of another count', changeKick(1, { id: COMPLETED.kicks[0].id })],
    ['the id of another count', { id: COMPLETED.id }],
    ['an id that is no UUID', { id: '7' }],
    ['a duration that differs from its instants', { durationSec: 541 }],
    ['a negative duration', { endedAt: STOPPED.startedAt - 1000, durationSec: -1 }],
    ['a duration over 2 hours', { endedAt: STOPPED.startedAt + 7_201_000, durationSec: 7201 }],
    ['an offset over 14 hours', { tzOffsetMin: 841 }],
    ['a note of 501 characters', { note: 'x'.repeat(501) }],
    ['an unknown strength', { strength: 'huge' }],
])('a count with %s is impossible, and its position is reported', (_name, changes) => {
    expect(parseWithChanges({ counts: [COMPLETED, { ...STOPPED, ...changes }] })).toEqual({
        error: { cause: 'impossibleCount', position: 2 },
    });
});

test('a note of 500 code points is accepted, as it is by the database', () => {
    const counts = [{ ...STOPPED, note: '👣'.repeat(500) }];
    expect(parseWithChanges({ counts }).backup.counts).toEqual(counts);
});

test('a blank note is read as null', () => {
    const counts = [{ ...STOPPED, note: ' \n' }];
    expect(parseWithChanges({ counts }).backup.counts[0].note).toBeNull();
});

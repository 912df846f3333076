import { isAutoStopped, normalizeNote, toDisplayMinutes } from './count';

test.each([
    [0, 1],
    [20, 1],
    [89, 1],
    [90, 2],
    [1469, 24],
    [7200, 120],
])('%i s is displayed as %i min', (durationSec, expectedMinutes) => {
    expect(toDisplayMinutes(durationSec)).toBe(expectedMinutes);
});

test.each([
    ['stopped', 7200, true],
    ['stopped', 7199, false],
    ['completed', 7200, false],
])('isAutoStopped for a %s count of %i s is %s', (status, durationSec, expected) => {
    expect(isAutoStopped({ status, durationSec })).toBe(expected);
});

describe('normalizeNote', () => {
    test.each(['', '  ', '\n\t', '\u3000', '\0'])('turns the blank note %j into null', (text) => {
        expect(normalizeNote(text)).toBeNull();
    });

    test('keeps outer spaces, line breaks, markup and emoji', () => {
        expect(normalizeNote(' <b>x</b>\r\nحركة 👣 ')).toBe(' <b>x</b>\r\nحركة 👣 ');
    });

    test('removes NUL', () => {
        expect(normalizeNote('a\0b')).toBe('ab');
    });

    test('replaces an unpaired surrogate', () => {
        expect(normalizeNote('a\udc63👣\udc63\ud83d')).toBe('a\ufffd👣\ufffd\ufffd');
    });
});

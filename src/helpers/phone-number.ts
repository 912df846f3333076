const MIN_DIGIT_COUNT = 3;
/** The 15 digits of E.164 after an international prefix such as 011. */
const MAX_DIGIT_COUNT = 18;

/** Code points of zero in Arabic, Urdu, Hindi, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const SEPARATORS = /[\s.\uff0e\-\u2010-\u2015\u2212\u30fc\uff0d]/g;
const BRACKETS = /[()[\]\uff08\uff09\uff3b\uff3d]/g;
/** The "(0)" in "+44 (0)20 …" is not dialed. Italy (+39) does dial its leading zero. */
const OPTIONAL_TRUNK_PREFIX = /^(\(?(?:\+|00)(?!39)\d{1,3}\)?)[(\uff08]0[)\uff09]/;

export type PhoneNumberResult =
    | { phoneNumber: string }
    | { error: 'invalidCharacter'; character: string }
    | { error: 'misplacedPlus' | 'tooShort' | 'tooLong' };

function toAsciiCharacter(character: string): string {
    if (character === '\uff0b') return '+';
    const code = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((candidate) => code >= candidate && code <= candidate + 9);
    return zero === undefined ? character : String(code - zero);
}

/** Reduces typed or pasted text to ASCII digits with an optional leading plus. */
export function parsePhoneNumber(text: string): PhoneNumberResult {
    const phoneNumber = Array.from(text.replace(INVISIBLE_MARKS, ''), toAsciiCharacter)
        .join('')
        .replace(SEPARATORS, '')
        .replace(OPTIONAL_TRUNK_PREFIX, '$1')
        .replace(BRACKETS, '');

    const character = /[^\d+]/u.exec(phoneNumber)?.[0];
    if (character) return { error: 'invalidCharacter', character };
    if (phoneNumber.lastIndexOf('+') > 0) return { error: 'misplacedPlus' };

    const digitCount = phoneNumber.replace('+', '').length;
    if (digitCount < MIN_DIGIT_COUNT) return { error: 'tooShort' };
    if (digitCount > MAX_DIGIT_COUNT) return { error: 'tooLong' };
    return { phoneNumber };
}

export function isNormalizedPhoneNumber(text: string): boolean {
    const result = parsePhoneNumber(text);
    return 'phoneNumber' in result && result.phoneNumber === text;
}

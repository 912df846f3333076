import { isNormalizedPhoneNumber, parsePhoneNumber } from './phone-number';

test.each([
    ['spaces', ' 202 555\u00a00142\n', '2025550142'],
    ['dashes', '202-555\u201101\u201342', '2025550142'],
    ['dots', '202.555.0142', '2025550142'],
    ['brackets', '(202) [555] 0142', '2025550142'],
    ['a leading plus', '+1 202 555 0142', '+12025550142'],
    ['a plus inside brackets', '(+44) 20 7946 0142', '+442079460142'],
    ['Arabic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['Urdu digits', '۰۱۲۳۴۵۶۷۸۹', '0123456789'],
    ['Hindi digits', '०१२३४५६७८९', '0123456789'],
    ['Bengali digits', '০১২৩৪৫৬৭৮৯', '0123456789'],
    ['full-width digits', '０１２３４５６７８９', '0123456789'],
    ['full-width punctuation', '＋８１\u3000（３）１２ー３４－５．６', '+813123456'],
    [
        'direction marks',
        '\u202a\u200e+1 202\u200f 555\u061c \u20660142\u2069\u202c',
        '+12025550142',
    ],
    ['an optional trunk prefix', '+44 (0)20 7946 0142', '+442079460142'],
    ['an optional trunk prefix after 00', '0044 (0)20 7946 0142', '00442079460142'],
    ['an optional trunk prefix after brackets', '(+44) (0)20 7946 0142', '+442079460142'],
    ['an optional trunk prefix in full width', '＋８１（０）３１２３４', '+8131234'],
    ['an optional trunk prefix with spaces', '+44 ( 0 ) 20 7946 0142', '+442079460142'],
    ["Italy's dialed zero", '+39 (0)6 1234 5678', '+390612345678'],
    ['a national zero in brackets', '(0)20 7946 0142', '02079460142'],
    ['3 digits', '123', '123'],
    ['18 digits', '011123456789012345', '011123456789012345'],
])('a number with %s is accepted', (_name, text, phoneNumber) => {
    expect(parsePhoneNumber(text)).toEqual({ phoneNumber });
});

test.each([
    ['555 0142 ext 3', 'e'],
    ['555 0142,3', ','],
    ['*123#', '*'],
    ['555/0142', '/'],
    ['📞 555 0142', '📞'],
])('%j is refused for the character %s', (text, character) => {
    expect(parsePhoneNumber(text)).toEqual({ error: 'invalidCharacter', character });
});

test.each([
    ['1+202', 'misplacedPlus'],
    ['++1202', 'misplacedPlus'],
    ['', 'tooShort'],
    ['+1 (2)', 'tooShort'],
    ['1234567890123456789', 'tooLong'],
])('%j is refused as %s', (text, error) => {
    expect(parsePhoneNumber(text)).toEqual({ error });
});

test.each([
    ['+12025550142', true],
    ['202 555 0142', false],
    ['12', false],
])('isNormalizedPhoneNumber(%j) is %s', (text, expected) => {
    expect(isNormalizedPhoneNumber(text)).toBe(expected);
});

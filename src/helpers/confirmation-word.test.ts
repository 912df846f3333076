import { matchesConfirmationWord } from './confirmation-word';

test.each([
    [' delete ', 'DELETE'],
    ['ｄｅｌｅｔｅ', 'DELETE'],
    ['sil', 'SİL'],
    ['SIL', 'SİL'],
    ['sıl', 'SİL'],
    ['SİL', 'sil'],
    ['lo\u0308schen', 'LÖSCHEN'],
    ['удалить', 'УДАЛИТЬ'],
    ['\u200fحذف ', 'حذف'],
    ['削除\u3000', '削除'],
])('%j matches %s', (text, word) => {
    expect(matchesConfirmationWord(text, word)).toBe(true);
});

test.each([
    ['', 'DELETE'],
    ['delet', 'DELETE'],
    ['del ete', 'DELETE'],
    ['delete all', 'DELETE'],
    ['delete', 'SİL'],
])('%j does not match %s', (text, word) => {
    expect(matchesConfirmationWord(text, word)).toBe(false);
});

import { getArticleText, getWeeklyNote } from './content';
import { createLocale } from './locale';

const getLocale = (language, regionCode = null) =>
    createLocale(language, { regionCode, uses24HourClock: null });

test.each([
    [1, '1 шевеление'],
    [3, '3 шевеления'],
    [5, '5 шевелений'],
    [21, '21 шевеление'],
])('Russian takes the CLDR plural form for %i', (count, expected) => {
    expect(getLocale('ru').t('common.kicks', { count })).toBe(expected);
});

test('a plural count is printed as a formatted number', () => {
    expect(getLocale('en').t('common.counts', { count: 3000 })).toBe('3,000 counts');
});

test('a value is inserted literally', () => {
    expect(getLocale('en').t('learn.due', { date: '$& $1' })).toBe('Due $& $1');
});

test('interface text, articles and weekly notes share one digit set', () => {
    const locale = getLocale('ar', 'EG');
    const texts = [
        locale.t('history.last28Days'),
        getWeeklyNote(locale, 28),
        getArticleText(locale, 'your-pattern').sections[0].body,
    ];
    expect(texts.filter((text) => /[0-9]/.test(text) || !text.includes('٢٨'))).toEqual([]);
});

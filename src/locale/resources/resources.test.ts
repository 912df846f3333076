import fs from 'node:fs';
import path from 'node:path';

import * as pluralCategories from 'make-plural/pluralCategories';

import { ARTICLES } from '@/constants/articles';

import { LANGUAGE_CODES } from '../languages';
import { createLocale } from '../locale';
import { RESOURCES } from '.';

const CATEGORIES_BY_LANGUAGE = { ...pluralCategories };
const NAMESPACES = ['screens', 'safety', 'articles', 'weeks'];
const LANGUAGES_WITHOUT_WORD_BOUNDARIES = ['ja', 'ko', 'zh-Hans', 'zh-Hant'];
const TRANSLATED_CODES = LANGUAGE_CODES.filter((code) => code !== 'en');

const readJson = (...segments) => JSON.parse(fs.readFileSync(path.join(...segments), 'utf8'));
const readResources = (code) =>
    Object.fromEntries(NAMESPACES.map((name) => [name, readJson(__dirname, code, `${name}.json`)]));

/** Maps each dotted key to its string or plural group. */
function flattenTree(tree, prefix = '') {
    if (typeof tree === 'string' || 'other' in tree) return { [prefix.slice(1)]: tree };
    const entries = Object.entries(tree).map(([key, node]) =>
        flattenTree(node, `${prefix}.${key}`),
    );
    return Object.assign({}, ...entries);
}

const readMessages = (code) => flattenTree(readResources(code));
const getForms = (message) => (typeof message === 'string' ? [message] : Object.values(message));
const getPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const countWords = (text) => text.split(/\s+/).length;

/** The keys of the messages that have a form for which `predicate` holds. */
function findKeys(code, predicate) {
    return Object.entries(readMessages(code))
        .filter(([key, message]) => getForms(message).some((text) => predicate(text, key)))
        .map(([key]) => key);
}

const english = readMessages('en');

describe.each(LANGUAGE_CODES)('%s', (code) => {
    test('has the keys of English, with every article section and week', () => {
        expect(Object.keys(readMessages(code)).sort()).toEqual(Object.keys(english).sort());
    });

    test('has no blank text', () => {
        expect(findKeys(code, (text) => text.trim() === '')).toEqual([]);
    });

    test('has the placeholders of English', () => {
        // A form that stands for one number, such as the Arabic dual, may spell the number out.
        const hasOtherPlaceholders = (text, key) => {
            const expected = getPlaceholders(getForms(english[key]).at(-1));
            const isSpelledOut = ['ar', 'he'].includes(code) && !text.includes('%{number}');
            const required = expected.filter((name) => !isSpelledOut || name !== '%{number}');
            return getPlaceholders(text).join() !== required.join();
        };
        expect(findKeys(code, hasOtherPlaceholders)).toEqual([]);
    });

    test('has every CLDR plural category', () => {
        // The app's rules come from make-plural, whose CLDR version can differ from Node's.
        const expectedCategories = [...CATEGORIES_BY_LANGUAGE[code.split('-')[0]].cardinal];
        const messages = readMessages(code);
        for (const key of Object.keys(english).filter((key) => typeof english[key] !== 'string')) {
            expect([key, Object.keys(messages[key]).sort()]).toEqual([
                key,
                expectedCategories.sort(),
            ]);
        }
    });

    test('translates a plural for every count up to 200', () => {
        const { t } = createLocale(code, { regionCode: null, uses24HourClock: null });
        const texts = Array.from({ length: 201 }, (_, count) => t('common.counts', { count }));
        expect(texts.filter((text) => text.includes('[missing'))).toEqual([]);
    });

    test('has no digit on Urgent', () => {
        const hasDigit = (text, key) => key.startsWith('safety.urgent') && /\p{Nd}/u.test(text);
        expect(findKeys(code, hasDigit)).toEqual([]);
    });

    test('writes digits in ASCII, which the formatter localizes', () => {
        expect(findKeys(code, (text) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
    });

    test('has no verdict word', () => {
        const words = readJson(process.cwd(), 'test/verdict-words', `${code}.json`).join('|');
        const source = LANGUAGES_WITHOUT_WORD_BOUNDARIES.includes(code)
            ? words
            : `(?<![\\p{L}\\p{M}])(${words})(?![\\p{L}\\p{M}])`;
        expect(findKeys(code, (text) => new RegExp(source, 'iu').test(text))).toEqual([]);
    });
});

describe.each(TRANSLATED_CODES)('%s', (code) => {
    test('has no phrase left in English', () => {
        const isEnglishPhrase = (text, key) =>
            getForms(english[key]).includes(text) && /[a-z]{2} [a-z]{2}/i.test(text);
        expect(findKeys(code, isEnglishPhrase)).toEqual([]);
    });
});

test.each(LANGUAGE_CODES)('the loaders of %s return its own files', (code) => {
    const { loadScreens, loadSafety, loadArticles, loadWeeks } = RESOURCES[code];
    expect({
        screens: loadScreens(),
        safety: loadSafety(),
        articles: loadArticles(),
        weeks: loadWeeks(),
    }).toEqual(readResources(code));
});

describe('English content', () => {
    const { articles, weeks } = readResources('en');

    test('has the 15 listed articles', () => {
        expect(Object.keys(articles)).toEqual(ARTICLES.map(({ id }) => id));
        expect(ARTICLES).toHaveLength(15);
    });

    test.each(ARTICLES)('article $id has 130 to 200 words', ({ id }) => {
        const { sections, keyPoint } = articles[id];
        const wordCount = countWords([...sections.flatMap(Object.values), keyPoint].join(' '));
        expect(wordCount).toBeGreaterThanOrEqual(130);
        expect(wordCount).toBeLessThanOrEqual(200);
    });

    test.each(Array.from({ length: 15 }, (_, i) => 28 + i))(
        'week %i has 35 to 60 words',
        (week) => {
            expect(countWords(weeks[week])).toBeGreaterThanOrEqual(35);
            expect(countWords(weeks[week])).toBeLessThanOrEqual(60);
        },
    );
});

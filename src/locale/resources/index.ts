import * as plurals from 'make-plural/cardinals';

import type { ArticleId } from '@/constants/articles';

import type { LanguageCode } from '../languages';

export interface ArticleText {
    title: string;
    summary: string;
    sections: { heading: string; body: string }[];
    keyPoint: string;
}

interface LanguageResources {
    pluralRule: (count: number) => string;
    loadScreens: () => object;
    loadSafety: () => object;
    loadArticles: () => Record<ArticleId, ArticleText>;
    loadWeeks: () => Record<number, string>;
}

/** Every file is in the bundle, and is evaluated only when its loader is first called. */
export const RESOURCES: Record<LanguageCode, LanguageResources> = {
    en: {
        pluralRule: plurals.en,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    es: {
        pluralRule: plurals.es,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    pt: {
        pluralRule: plurals.pt,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    fr: {
        pluralRule: plurals.fr,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    de: {
        pluralRule: plurals.de,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    it: {
        pluralRule: plurals.it,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    nl: {
        pluralRule: plurals.nl,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    sv: {
        pluralRule: plurals.sv,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    pl: {
        pluralRule: plurals.pl,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    ru: {
        pluralRule: plurals.ru,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    uk: {
        pluralRule: plurals.uk,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    tr: {
        pluralRule: plurals.tr,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    ar: {
        pluralRule: plurals.ar,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    he: {
        pluralRule: plurals.he,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    ur: {
        pluralRule: plurals.ur,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    hi: {
        pluralRule: plurals.hi,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    bn: {
        pluralRule: plurals.bn,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    id: {
        pluralRule: plurals.id,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    vi: {
        pluralRule: plurals.vi,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    ja: {
        pluralRule: plurals.ja,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    ko: {
        pluralRule: plurals.ko,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    'zh-Hans': {
        pluralRule: plurals.zh,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
    'zh-Hant': {
        pluralRule: plurals.zh,
        loadScreens: () => require('./en/screens.json'),
        loadSafety: () => require('./en/safety.json'),
        loadArticles: () => require('./en/articles.json'),
        loadWeeks: () => require('./en/weeks.json'),
    },
};

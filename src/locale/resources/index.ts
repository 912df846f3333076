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
        loadScreens: () => require('./es/screens.json'),
        loadSafety: () => require('./es/safety.json'),
        loadArticles: () => require('./es/articles.json'),
        loadWeeks: () => require('./es/weeks.json'),
    },
    pt: {
        pluralRule: plurals.pt,
        loadScreens: () => require('./pt/screens.json'),
        loadSafety: () => require('./pt/safety.json'),
        loadArticles: () => require('./pt/articles.json'),
        loadWeeks: () => require('./pt/weeks.json'),
    },
    fr: {
        pluralRule: plurals.fr,
        loadScreens: () => require('./fr/screens.json'),
        loadSafety: () => require('./fr/safety.json'),
        loadArticles: () => require('./fr/articles.json'),
        loadWeeks: () => require('./fr/weeks.json'),
    },
    de: {
        pluralRule: plurals.de,
        loadScreens: () => require('./de/screens.json'),
        loadSafety: () => require('./de/safety.json'),
        loadArticles: () => require('./de/articles.json'),
        loadWeeks: () => require('./de/weeks.json'),
    },
    it: {
        pluralRule: plurals.it,
        loadScreens: () => require('./it/screens.json'),
        loadSafety: () => require('./it/safety.json'),
        loadArticles: () => require('./it/articles.json'),
        loadWeeks: () => require('./it/weeks.json'),
    },
    nl: {
        pluralRule: plurals.nl,
        loadScreens: () => require('./nl/screens.json'),
        loadSafety: () => require('./nl/safety.json'),
        loadArticles: () => require('./nl/articles.json'),
        loadWeeks: () => require('./nl/weeks.json'),
    },
    sv: {
        pluralRule: plurals.sv,
        loadScreens: () => require('./sv/screens.json'),
        loadSafety: () => require('./sv/safety.json'),
        loadArticles: () => require('./sv/articles.json'),
        loadWeeks: () => require('./sv/weeks.json'),
    },
    pl: {
        pluralRule: plurals.pl,
        loadScreens: () => require('./pl/screens.json'),
        loadSafety: () => require('./pl/safety.json'),
        loadArticles: () => require('./pl/articles.json'),
        loadWeeks: () => require('./pl/weeks.json'),
    },
    ru: {
        pluralRule: plurals.ru,
        loadScreens: () => require('./ru/screens.json'),
        loadSafety: () => require('./ru/safety.json'),
        loadArticles: () => require('./ru/articles.json'),
        loadWeeks: () => require('./ru/weeks.json'),
    },
    uk: {
        pluralRule: plurals.uk,
        loadScreens: () => require('./uk/screens.json'),
        loadSafety: () => require('./uk/safety.json'),
        loadArticles: () => require('./uk/articles.json'),
        loadWeeks: () => require('./uk/weeks.json'),
    },
    tr: {
        pluralRule: plurals.tr,
        loadScreens: () => require('./tr/screens.json'),
        loadSafety: () => require('./tr/safety.json'),
        loadArticles: () => require('./tr/articles.json'),
        loadWeeks: () => require('./tr/weeks.json'),
    },
    ar: {
        pluralRule: plurals.ar,
        loadScreens: () => require('./ar/screens.json'),
        loadSafety: () => require('./ar/safety.json'),
        loadArticles: () => require('./ar/articles.json'),
        loadWeeks: () => require('./ar/weeks.json'),
    },
    he: {
        pluralRule: plurals.he,
        loadScreens: () => require('./he/screens.json'),
        loadSafety: () => require('./he/safety.json'),
        loadArticles: () => require('./he/articles.json'),
        loadWeeks: () => require('./he/weeks.json'),
    },
    ur: {
        pluralRule: plurals.ur,
        loadScreens: () => require('./ur/screens.json'),
        loadSafety: () => require('./ur/safety.json'),
        loadArticles: () => require('./ur/articles.json'),
        loadWeeks: () => require('./ur/weeks.json'),
    },
    hi: {
        pluralRule: plurals.hi,
        loadScreens: () => require('./hi/screens.json'),
        loadSafety: () => require('./hi/safety.json'),
        loadArticles: () => require('./hi/articles.json'),
        loadWeeks: () => require('./hi/weeks.json'),
    },
    bn: {
        pluralRule: plurals.bn,
        loadScreens: () => require('./bn/screens.json'),
        loadSafety: () => require('./bn/safety.json'),
        loadArticles: () => require('./bn/articles.json'),
        loadWeeks: () => require('./bn/weeks.json'),
    },
    id: {
        pluralRule: plurals.id,
        loadScreens: () => require('./id/screens.json'),
        loadSafety: () => require('./id/safety.json'),
        loadArticles: () => require('./id/articles.json'),
        loadWeeks: () => require('./id/weeks.json'),
    },
    vi: {
        pluralRule: plurals.vi,
        loadScreens: () => require('./vi/screens.json'),
        loadSafety: () => require('./vi/safety.json'),
        loadArticles: () => require('./vi/articles.json'),
        loadWeeks: () => require('./vi/weeks.json'),
    },
    ja: {
        pluralRule: plurals.ja,
        loadScreens: () => require('./ja/screens.json'),
        loadSafety: () => require('./ja/safety.json'),
        loadArticles: () => require('./ja/articles.json'),
        loadWeeks: () => require('./ja/weeks.json'),
    },
    ko: {
        pluralRule: plurals.ko,
        loadScreens: () => require('./ko/screens.json'),
        loadSafety: () => require('./ko/safety.json'),
        loadArticles: () => require('./ko/articles.json'),
        loadWeeks: () => require('./ko/weeks.json'),
    },
    'zh-Hans': {
        pluralRule: plurals.zh,
        loadScreens: () => require('./zh-Hans/screens.json'),
        loadSafety: () => require('./zh-Hans/safety.json'),
        loadArticles: () => require('./zh-Hans/articles.json'),
        loadWeeks: () => require('./zh-Hans/weeks.json'),
    },
    'zh-Hant': {
        pluralRule: plurals.zh,
        loadScreens: () => require('./zh-Hant/screens.json'),
        loadSafety: () => require('./zh-Hant/safety.json'),
        loadArticles: () => require('./zh-Hant/articles.json'),
        loadWeeks: () => require('./zh-Hant/weeks.json'),
    },
};

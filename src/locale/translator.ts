import { I18n, useMakePlural as createPluralizer } from 'i18n-js';

import type { Formatter } from './formatter';
import type { LanguageCode } from './languages';
import { RESOURCES } from './resources';
import type safety from './resources/en/safety.json';
import type screens from './resources/en/screens.json';

/** The dotted paths to strings and to plural groups. */
type LeafPath<Tree> = {
    [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
        ? Key
        : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

type TranslationKey = LeafPath<typeof screens & { safety: typeof safety }>;

/**
 * Numeric values are formatted for the locale. `count` selects the plural form, and the
 * placeholder `%{number}` prints it.
 */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export function createTranslator(language: LanguageCode, formatter: Formatter): Translate {
    const { loadScreens, loadSafety, pluralRule } = RESOURCES[language];
    const translations = { [language]: { ...loadScreens(), safety: loadSafety() } };
    const i18n = new I18n(translations, { locale: language, defaultLocale: language });
    const pluralizer = createPluralizer({ pluralizer: pluralRule, includeZero: false });
    i18n.pluralization.register(language, pluralizer);

    function formatValue(value: string | number): string {
        return typeof value === 'number' ? formatter.formatNumber(value) : value;
    }

    return (key, { count, ...values } = {}) => {
        const entries = Object.entries(values).map(([name, value]) => [name, formatValue(value)]);
        const plural = typeof count === 'number' ? { count, number: formatValue(count) } : {};
        return formatter.localizeDigits(i18n.t(key, { ...Object.fromEntries(entries), ...plural }));
    };
}

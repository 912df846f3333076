import { createFormatter, type FormatPreferences, type Formatter } from './formatter';
import { LANGUAGES, type Language, type LanguageCode } from './languages';
import { createTranslator, type Translate } from './translator';

/** Everything needed to present text, numbers and dates in one language. */
export interface Locale extends Language, Formatter {
    language: LanguageCode;
    t: Translate;
}

export function createLocale(language: LanguageCode, device: FormatPreferences): Locale {
    const formatter = createFormatter(language, device);
    const t = createTranslator(language, formatter);
    return { ...LANGUAGES[language], ...formatter, language, t };
}

export type Direction = 'ltr' | 'rtl';

export interface Language {
    nativeName: string;
    direction: Direction;
    /** `system` where Inter lacks the script. */
    font: 'inter' | 'system';
    /** `tall` where stacked marks would be clipped by the default line height. */
    glyphHeight: 'default' | 'tall';
}

const INTER = { direction: 'ltr', font: 'inter', glyphHeight: 'default' } as const;
const SYSTEM = { ...INTER, font: 'system' } as const;

/** Supported languages by BCP 47 tag, in the order of the picker. */
export const LANGUAGES = {
    en: { ...INTER, nativeName: 'English' },
    es: { ...INTER, nativeName: 'Español' },
    pt: { ...INTER, nativeName: 'Português (Brasil)' },
    fr: { ...INTER, nativeName: 'Français' },
    de: { ...INTER, nativeName: 'Deutsch' },
    it: { ...INTER, nativeName: 'Italiano' },
    nl: { ...INTER, nativeName: 'Nederlands' },
    sv: { ...INTER, nativeName: 'Svenska' },
    pl: { ...INTER, nativeName: 'Polski' },
    ru: { ...INTER, nativeName: 'Русский' },
    uk: { ...INTER, nativeName: 'Українська' },
    tr: { ...INTER, nativeName: 'Türkçe' },
    ar: { ...SYSTEM, nativeName: 'العربية', direction: 'rtl', glyphHeight: 'tall' },
    he: { ...SYSTEM, nativeName: 'עברית', direction: 'rtl' },
    ur: { ...SYSTEM, nativeName: 'اردو', direction: 'rtl', glyphHeight: 'tall' },
    hi: { ...SYSTEM, nativeName: 'हिन्दी', glyphHeight: 'tall' },
    bn: { ...SYSTEM, nativeName: 'বাংলা', glyphHeight: 'tall' },
    id: { ...INTER, nativeName: 'Bahasa Indonesia' },
    vi: { ...INTER, nativeName: 'Tiếng Việt', glyphHeight: 'tall' },
    ja: { ...SYSTEM, nativeName: '日本語' },
    ko: { ...SYSTEM, nativeName: '한국어' },
    'zh-Hans': { ...SYSTEM, nativeName: '简体中文' },
    'zh-Hant': { ...SYSTEM, nativeName: '繁體中文' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [LanguageCode, ...LanguageCode[]];

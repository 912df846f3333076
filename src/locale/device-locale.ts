import { LANGUAGE_CODES, type LanguageCode } from './languages';

export interface DeviceLocale {
    /** BCP 47 tags, most preferred first. */
    languageTags: string[];
    regionCode: string | null;
    uses24HourClock: boolean | null;
}

/** Withdrawn ISO 639 codes that Android still reports. */
const LEGACY_CODES: Record<string, LanguageCode> = { iw: 'he', in: 'id' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguageTag(tag: string): LanguageCode | undefined {
    const [language = '', scriptOrRegion = ''] = tag.toLowerCase().split(/[-_]/);
    if (language === 'zh') {
        return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
    }
    return LEGACY_CODES[language] ?? LANGUAGE_CODES.find((code) => code === language);
}

/** The first supported language among the device's, or English. */
export function matchDeviceLanguage(languageTags: string[]): LanguageCode {
    return languageTags.map(matchLanguageTag).find((code) => code !== undefined) ?? 'en';
}

import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, PixelRatio } from 'react-native';

import { LANGUAGES } from '@/locale/languages';

import type { SystemPreferences } from '../types';

/** A BCP 47 region subtag. Any other value makes the Intl constructors throw a RangeError. */
const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/;

export const system: SystemPreferences = {
    getLocale() {
        const locales = getLocales();
        // On Xiaomi phones `regionCode` is the unvalidated `ro.miui.region` system property.
        const regionCodes = [locales[0].regionCode, locales[0].languageRegionCode];
        return {
            languageTags: locales.map((locale) => locale.languageTag),
            regionCode: regionCodes.find((code) => code && REGION_SUBTAG.test(code)) ?? null,
            uses24HourClock: getCalendars()[0].uses24hourClock,
        };
    },
    getFontScale: () => PixelRatio.getFontScale(),
    setLanguage(language) {
        // Applies from the next launch. forceRTL(false) alone does not force left to right.
        const isRtl = LANGUAGES[language].direction === 'rtl';
        I18nManager.allowRTL(isRtl);
        I18nManager.forceRTL(isRtl);
    },
};

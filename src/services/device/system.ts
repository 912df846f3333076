import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, PixelRatio } from 'react-native';

import { LANGUAGES } from '@/locale/languages';

import type { SystemPreferences } from '../types';

export const system: SystemPreferences = {
    getLocale() {
        const locales = getLocales();
        return {
            languageTags: locales.map((locale) => locale.languageTag),
            regionCode: locales[0].regionCode,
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

import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, PixelRatio } from 'react-native';

import { system } from './system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

beforeEach(() => {
    getLocales.mockReturnValue([
        { languageTag: 'pt-BR', regionCode: 'US', languageRegionCode: 'BR' },
        { languageTag: 'en-GB', regionCode: 'US', languageRegionCode: 'GB' },
    ]);
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

test('getLocale returns the ordered languages, the device region and the clock setting', () => {
    expect(system.getLocale()).toEqual({
        languageTags: ['pt-BR', 'en-GB'],
        regionCode: 'US',
        uses24HourClock: true,
    });
});

test('getLocale reads the device settings at every call', () => {
    system.getLocale();
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    expect(system.getLocale().uses24HourClock).toBe(false);
});

test.each([
    ['419', null, '419'],
    ['EEA', 'DE', 'DE'],
    ['GLOBAL', null, null],
    [null, null, null],
])(
    'regionCode %p with languageRegionCode %p gives the region %p',
    (regionCode, languageRegionCode, expected) => {
        getLocales.mockReturnValue([{ languageTag: 'de', regionCode, languageRegionCode }]);

        expect(system.getLocale().regionCode).toBe(expected);
    },
);

test('getFontScale returns the system font scale', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.35);

    expect(system.getFontScale()).toBe(1.35);
});

test.each([
    ['ar', true],
    ['he', true],
    ['ur', true],
    ['en', false],
])('setLanguage(%p) sets both allowRTL and forceRTL to %p', (language, expected) => {
    const allowRtlSpy = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtlSpy = jest.spyOn(I18nManager, 'forceRTL');

    system.setLanguage(language);

    expect(allowRtlSpy).toHaveBeenLastCalledWith(expected);
    expect(forceRtlSpy).toHaveBeenLastCalledWith(expected);
});

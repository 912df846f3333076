import { matchDeviceLanguage } from './device-locale';

test.each([
    ['de-AT', 'de'],
    ['pt-PT', 'pt'],
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hant-CN', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['iw-IL', 'he'],
    ['in_ID', 'id'],
    ['fi-FI', 'en'],
])('the device language %s preselects %s', (tag, expected) => {
    expect(matchDeviceLanguage([tag])).toBe(expected);
});

test('a supported second language is preferred to English', () => {
    expect(matchDeviceLanguage(['fi-FI', 'sv-FI'])).toBe('sv');
});

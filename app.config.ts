// Expo compiles only this file. The tsx hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import { LANGUAGE_CODES, type LanguageCode } from './src/locale/languages';

const environment = z
    .object({
        APP_VARIANT: z.enum(['release', 'development']).default('release'),
        APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
    })
    .parse(process.env);

const isDevelopment = environment.APP_VARIANT === 'development';

const identity = isDevelopment
    ? { name: 'Little Ten Dev', applicationId: 'app.littleten.dev', scheme: 'littleten-dev' }
    : { name: 'Little Ten', applicationId: 'app.littleten', scheme: 'littleten' };

const COLORS = {
    light: { background: '#FFFFFF', accent: '#A3401A' },
    dark: { background: '#0A0A0A', accent: '#FFAE85' },
};

type LocaleOverrides = Partial<Record<LanguageCode, string>>;

const IOS_LOCALE_OVERRIDES: LocaleOverrides = { pt: 'pt-BR' };

/** Android resources use the legacy ISO 639 codes for Hebrew and Indonesian. */
const ANDROID_LOCALE_OVERRIDES: LocaleOverrides = { pt: 'pt-BR', he: 'iw', id: 'in' };

function getLocaleTags(overrides: LocaleOverrides): string[] {
    return LANGUAGE_CODES.map((code) => overrides[code] ?? code);
}

const INTER_FONTS = Object.entries({
    400: 'Regular',
    600: 'SemiBold',
    700: 'Bold',
    800: 'ExtraBold',
}).map(([weight, name]) => ({
    weight: Number(weight),
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
}));

/** Requested by Expo's project template and expo-file-system, and unused by the app. */
const UNUSED_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Needed only for the Metro connection and React Native's debug overlays. */
const DEVELOPMENT_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The union of the reasons in the PrivacyInfo.xcprivacy files of the installed libraries. */
const REQUIRED_API_REASONS = {
    NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
    name: identity.name,
    slug: 'little-ten',
    scheme: identity.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: COLORS.light.accent,
    experiments: { typedRoutes: true, reactCompiler: true },
    ios: {
        bundleIdentifier: identity.applicationId,
        buildNumber: String(environment.APP_BUILD_NUMBER),
        supportsTablet: false,
        icon: {
            light: './assets/icon.png',
            dark: './assets/icon-dark.png',
            tinted: './assets/icon-tinted.png',
        },
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(
                ([category, reasons]) => ({
                    NSPrivacyAccessedAPIType: category,
                    NSPrivacyAccessedAPITypeReasons: reasons,
                }),
            ),
        },
    },
    android: {
        package: identity.applicationId,
        versionCode: environment.APP_BUILD_NUMBER,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon-foreground.png',
            backgroundImage: './assets/adaptive-icon-background.png',
            monochromeImage: './assets/adaptive-icon-monochrome.png',
        },
        allowBackup: false,
        permissions: ['android.permission.VIBRATE'],
        blockedPermissions: [
            ...UNUSED_PERMISSIONS,
            ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS),
        ],
    },
    plugins: [
        // Mods run in reverse order, so this entry must precede expo-dev-client to undo its keys.
        ...(isDevelopment ? [] : ['./plugins/with-no-local-network']),
        ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
        './plugins/with-no-android-backup',
        './plugins/with-android-chinese-resources',
        ['./plugins/with-android-theme-colors', COLORS],
        ['expo-router', { root: './src/routes', sitemap: false }],
        [
            'expo-localization',
            // supportsRTL and forcesRTL stay unset: on iOS they overwrite the direction of the
            // language chosen in the app at every launch.
            {
                supportedLocales: {
                    ios: getLocaleTags(IOS_LOCALE_OVERRIDES),
                    android: getLocaleTags(ANDROID_LOCALE_OVERRIDES),
                },
            },
        ],
        [
            'expo-font',
            {
                // iOS groups the files by the typographic family in their name tables, "Inter".
                ios: { fonts: INTER_FONTS.map(({ path }) => path) },
                android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 192,
                backgroundColor: COLORS.light.background,
                dark: {
                    image: './assets/splash-dark.png',
                    backgroundColor: COLORS.dark.background,
                },
            },
        ],
    ],
};

export default config;

/** Generates the release native projects in a temporary directory and checks their settings. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { version } from '../package.json';
import { LANGUAGE_CODES } from '../src/locale/languages';

interface Check {
    key: string;
    actual: unknown;
    expected: unknown;
}

interface PrivacyManifest {
    NSPrivacyTracking?: boolean;
    NSPrivacyTrackingDomains?: string[];
    NSPrivacyCollectedDataTypes?: unknown[];
    NSPrivacyAccessedAPITypes?: {
        NSPrivacyAccessedAPIType: string;
        NSPrivacyAccessedAPITypeReasons: string[];
    }[];
}

const PROJECT_ROOT = path.join(__dirname, '..');
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];

const EXCLUDE_ALL = {
    exclude: [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
        'device_root',
        'device_file',
        'device_database',
        'device_sharedpref',
    ].map((domain) => ({ $: { domain, path: '.' } })),
};

const installedFiles = fs.readdirSync(NODE_MODULES, { recursive: true, encoding: 'utf8' });

function findLibraryFiles(suffix: string): string[] {
    return installedFiles
        .filter((filePath) => filePath.endsWith(path.normalize(suffix)))
        .map((filePath) => path.join(NODE_MODULES, filePath));
}

function sortUnique(values: string[]): string[] {
    return [...new Set(values)].sort();
}

function readPlist<T>(filePath: string): T {
    return plist.parse(fs.readFileSync(filePath, 'utf8'));
}

/** One check for each key of `expected`. An `undefined` value requires the key to be absent. */
function createChecks(source: string, actual: object, expected: object): Check[] {
    const actualValues = new Map(Object.entries(actual));
    return Object.entries(expected).map(([key, expectedValue]) => ({
        key: `${source} ${key}`,
        actual: actualValues.get(key),
        expected: expectedValue,
    }));
}

/** APP_VARIANT is unset, so the checks also prove that the default variant is the release. */
function runNpx(directory: string, args: string[]): string {
    return execFileSync('npx', args, {
        cwd: directory,
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, APP_VARIANT: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

function generateNativeProjects(directory: string): void {
    for (const input of PREBUILD_INPUTS) {
        fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
    }
    fs.symlinkSync(NODE_MODULES, path.join(directory, 'node_modules'));
    runNpx(directory, ['expo', 'prebuild', '--no-install']);
}

/** The permissions left after Gradle merges the manifests of the app and its npm libraries. */
async function getMergedPermissions(
    appManifest: AndroidConfig.Manifest.AndroidManifest,
): Promise<string[]> {
    const libraryManifests = await Promise.all(
        findLibraryFiles('src/main/AndroidManifest.xml').map(
            AndroidConfig.Manifest.readAndroidManifestAsync,
        ),
    );
    const removedNames = (appManifest.manifest['uses-permission'] ?? [])
        .filter(({ $ }) => $['tools:node'] === 'remove')
        .map(({ $ }) => $['android:name']);
    const requestedNames = [appManifest, ...libraryManifests]
        .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
        .map(({ $ }) => $['android:name']);
    return sortUnique(requestedNames.filter((name) => !removedNames.includes(name)));
}

async function getAndroidChecks(directory: string): Promise<Check[]> {
    const mainDirectory = path.join(directory, 'android/app/src/main');
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(mainDirectory, 'AndroidManifest.xml'),
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const readRules = (fileName: string): Promise<XML.XMLObject> =>
        XML.readXMLAsync({
            path: path.join(mainDirectory, 'res/xml', fileName),
            fallback: '<missing/>',
        });

    return [
        {
            key: 'AndroidManifest.xml uses-permission',
            actual: await getMergedPermissions(manifest),
            expected: ['android.permission.VIBRATE'],
        },
        {
            key: 'AndroidManifest.xml android:scheme',
            actual: AndroidConfig.Scheme.getSchemesFromManifest(manifest),
            expected: ['littleten'],
        },
        ...createChecks('AndroidManifest.xml', application.$, {
            'android:allowBackup': 'false',
            'android:fullBackupContent': '@xml/backup_rules',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
            'android:supportsRtl': 'true',
            'android:localeConfig': '@xml/locales_config',
        }),
        ...createChecks('backup_rules.xml', await readRules('backup_rules.xml'), {
            'full-backup-content': EXCLUDE_ALL,
        }),
        ...createChecks('data_extraction_rules.xml', await readRules('data_extraction_rules.xml'), {
            'data-extraction-rules': {
                'cloud-backup': [EXCLUDE_ALL],
                'device-transfer': [EXCLUDE_ALL],
            },
        }),
    ];
}

function getInfoPlistChecks(sourceDirectory: string): Check[] {
    const infoPlist = readPlist<IOSConfig.InfoPlist>(path.join(sourceDirectory, 'Info.plist'));
    return [
        {
            key: 'Info.plist *UsageDescription',
            actual: Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
            expected: [],
        },
        {
            key: 'Info.plist CFBundleURLSchemes',
            actual: IOSConfig.Scheme.getSchemesFromPlist(infoPlist),
            expected: ['littleten', 'app.littleten'],
        },
        ...createChecks('Info.plist', infoPlist, {
            CFBundleDisplayName: 'Little Ten',
            CFBundleShortVersionString: version,
            CFBundleLocalizations: LANGUAGE_CODES.map((code) => (code === 'pt' ? 'pt-BR' : code)),
            UIUserInterfaceStyle: 'Automatic',
            UIAppFonts: [
                'Inter_400Regular.ttf',
                'Inter_600SemiBold.ttf',
                'Inter_700Bold.ttf',
                'Inter_800ExtraBold.ttf',
            ],
            NSAppTransportSecurity: undefined,
            NSBonjourServices: undefined,
            UIBackgroundModes: undefined,
            UIFileSharingEnabled: undefined,
            LSSupportsOpeningDocumentsInPlace: undefined,
            ExpoLocalization_supportsRTL: undefined,
            ExpoLocalization_forcesRTL: undefined,
        }),
    ];
}

function getRequiredReasons(manifests: PrivacyManifest[]): string[] {
    return sortUnique(
        manifests
            .flatMap((manifest) => manifest.NSPrivacyAccessedAPITypes ?? [])
            .flatMap((api) =>
                api.NSPrivacyAccessedAPITypeReasons.map(
                    (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
                ),
            ),
    );
}

function getPrivacyManifestChecks(sourceDirectory: string): Check[] {
    const fileName = 'PrivacyInfo.xcprivacy';
    const manifest = readPlist<PrivacyManifest>(path.join(sourceDirectory, fileName));
    return [
        {
            key: `${fileName} NSPrivacyAccessedAPITypes`,
            actual: getRequiredReasons([manifest]),
            expected: getRequiredReasons(
                findLibraryFiles(fileName).map(readPlist<PrivacyManifest>),
            ),
        },
        ...createChecks(fileName, manifest, {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
        }),
    ];
}

function getAutolinkingChecks(directory: string): Check[] {
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(
        runNpx(directory, ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']),
    );
    const localModule = modules.find(({ packageName }) => packageName === 'backup-exclusion');
    return createChecks('autolinking backup-exclusion', localModule ?? {}, {
        swiftModuleNames: ['BackupExclusion'],
        appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'],
    });
}

function reportChecks(checks: Check[]): void {
    const failures = checks.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
    for (const { key, actual, expected } of failures) {
        console.error(
            `${key}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
        );
    }
    console.log(`${checks.length - failures.length} of ${checks.length} native checks passed.`);
    process.exitCode = failures.length > 0 ? 1 : 0;
}

async function checkNativeConfig(): Promise<void> {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'little-ten-prebuild-'));
    try {
        generateNativeProjects(directory);
        const iosSourceDirectory = IOSConfig.Paths.getSourceRoot(directory);
        reportChecks([
            ...(await getAndroidChecks(directory)),
            ...getInfoPlistChecks(iosSourceDirectory),
            ...getPrivacyManifestChecks(iosSourceDirectory),
            ...getAutolinkingChecks(directory),
        ]);
    } finally {
        fs.rmSync(directory, { recursive: true, force: true });
    }
}

void checkNativeConfig();

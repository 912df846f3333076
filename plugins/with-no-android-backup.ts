import path from 'node:path';

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    XML,
} from 'expo/config-plugins';

/** Android traverses each domain separately, so excluding `root` does not cover the others. */
const STORAGE_DOMAINS = [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
];

const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const RULE_FILES = [
    {
        // Android 11 and earlier.
        manifestAttribute: 'android:fullBackupContent',
        resourceName: 'backup_rules',
        xml: { 'full-backup-content': EXCLUDE_ALL },
    },
    {
        // Android 12 and later, where allowBackup="false" does not disable device transfer.
        manifestAttribute: 'android:dataExtractionRules',
        resourceName: 'data_extraction_rules',
        xml: {
            'data-extraction-rules': {
                'cloud-backup': EXCLUDE_ALL,
                'device-transfer': EXCLUDE_ALL,
            },
        },
    },
];

const withRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
                modConfig.modRequest.projectRoot,
            );
            for (const { resourceName, xml } of RULE_FILES) {
                const filePath = path.join(resourceDirectory, 'xml', `${resourceName}.xml`);
                await XML.writeXMLAsync({ path: filePath, xml });
            }
            return modConfig;
        },
    ]);

const withRuleAttributes: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        for (const { manifestAttribute, resourceName } of RULE_FILES) {
            application.$[manifestAttribute] = `@xml/${resourceName}`;
        }
        return modConfig;
    });

/** Excludes all app storage from cloud backup and device-to-device transfer. */
const withNoAndroidBackup: ConfigPlugin = (config) =>
    withPlugins(config, [withRuleFiles, withRuleAttributes]);

export default withNoAndroidBackup;

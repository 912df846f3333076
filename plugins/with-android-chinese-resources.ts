import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const GRADLE_STATEMENT =
    'android.defaultConfig.resourceConfigurations += ["zh-rCN", "zh-rHK", "zh-rTW"]';

/**
 * Keeps the Chinese strings of React Native and AndroidX, which include TalkBack's role names.
 * They are qualified by region, and expo-localization filters resources by script (b+zh+Hans).
 */
const withAndroidChineseResources: ConfigPlugin = (config) =>
    withAppBuildGradle(config, (modConfig) => {
        if (!modConfig.modResults.contents.includes(GRADLE_STATEMENT)) {
            modConfig.modResults.contents += `\n${GRADLE_STATEMENT}\n`;
        }
        return modConfig;
    });

export default withAndroidChineseResources;

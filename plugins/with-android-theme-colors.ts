import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
} from 'expo/config-plugins';

interface ThemeColors {
    background: string;
    accent: string;
}

const THEME_ITEMS = [
    { key: 'background', attribute: 'android:windowBackground', colorName: 'app_background' },
    { key: 'accent', attribute: 'colorAccent', colorName: 'app_accent' },
] as const;

function assignColors(resources: AndroidConfig.Resources.ResourceXML, colors: ThemeColors): void {
    for (const { key, colorName } of THEME_ITEMS) {
        AndroidConfig.Colors.assignColorValue(resources, { name: colorName, value: colors[key] });
    }
}

/**
 * Sets the window background, visible between the splash screen and the first frame, and the
 * accent of the date picker and text cursor. Expo's `backgroundColor` has no dark value.
 */
const withAndroidThemeColors: ConfigPlugin<Record<'light' | 'dark', ThemeColors>> = (
    config,
    { light, dark },
) => {
    config = withAndroidColors(config, (modConfig) => {
        assignColors(modConfig.modResults, light);
        return modConfig;
    });
    config = withAndroidColorsNight(config, (modConfig) => {
        assignColors(modConfig.modResults, dark);
        return modConfig;
    });
    return withAndroidStyles(config, (modConfig) => {
        for (const { attribute, colorName } of THEME_ITEMS) {
            modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
                add: true,
                parent: AndroidConfig.Styles.getAppThemeGroup(),
                name: attribute,
                value: `@color/${colorName}`,
            });
        }
        return modConfig;
    });
};

export default withAndroidThemeColors;

import { StyleSheet } from 'react-native-unistyles';

import { themes } from './themes';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: typeof themes.light;
        dark: typeof themes.dark;
    }
}

// Must run before any module calls StyleSheet.create.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });

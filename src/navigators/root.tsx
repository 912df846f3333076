import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';
import { useHomePath } from '@/hooks/use-navigation';

/** Every route that needs the database and a finished onboarding. */
const MAIN_ROUTES = [
    '(tabs)',
    'counts/[id]',
    'articles/[id]',
    'export',
    'settings/due-date',
    'settings/phone',
    'settings/language',
    'settings/appearance',
    'settings/backup',
    'settings/delete',
    'settings/about',
];

export function RootNavigator(): ReactElement {
    const { direction } = useLocale();
    const { theme, rt } = useUnistyles();
    const isMotionReduced = useReducedMotion();
    const homePath = useHomePath();

    const isDark = rt.themeName === 'dark';
    const { background } = theme.colors;
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    useEffect(() => void setBackgroundColorAsync(background), [background]);

    return (
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <LocaleProvider direction={direction}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <Stack
                    screenOptions={{
                        headerShown: false,
                        animation: isMotionReduced ? 'fade' : 'default',
                    }}
                >
                    {/* A link to a route that is not allowed opens the first one that is. */}
                    <Stack.Protected guard={homePath === '/'}>
                        {MAIN_ROUTES.map((name) => (
                            <Stack.Screen key={name} name={name} />
                        ))}
                    </Stack.Protected>
                    <Stack.Protected guard={homePath === '/language'}>
                        <Stack.Screen name="language" />
                    </Stack.Protected>
                    <Stack.Protected guard={homePath === '/welcome'}>
                        <Stack.Screen name="welcome" />
                    </Stack.Protected>
                    <Stack.Protected guard={homePath === '/database-error'}>
                        <Stack.Screen name="database-error" />
                    </Stack.Protected>
                    <Stack.Screen name="urgent" options={{ animation: 'fade' }} />
                </Stack>
            </LocaleProvider>
        </ThemeProvider>
    );
}

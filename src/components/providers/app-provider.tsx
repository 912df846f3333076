import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, useEnvironment, useServices, useSettings } from '@/hooks/use-app';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { matchDeviceLanguage } from '@/locale/device-locale';
import type { App } from '@/stores/app';

import { LanguageScope } from './language-scope';

function AppLifecycle(): null {
    useAppLifecycle();
    return null;
}

/** The chosen language, or the device's until one is chosen. */
function AppLanguageScope({ children }: PropsWithChildren): ReactElement {
    const { system } = useServices();
    const chosenLanguage = useSettings((state) => state.language);
    const language = useEnvironment(
        (state) => chosenLanguage ?? matchDeviceLanguage(state.deviceLocale.languageTags),
    );
    useLayoutEffect(() => system.setLanguage(language), [system, language]);
    return <LanguageScope language={language}>{children}</LanguageScope>;
}

export function AppProvider({ app, children }: PropsWithChildren<{ app: App }>): ReactElement {
    return (
        <AppContext value={app}>
            <QueryClientProvider client={app.queryClient}>
                <AppLifecycle />
                <GestureHandlerRootView>
                    <AppLanguageScope>{children}</AppLanguageScope>
                </GestureHandlerRootView>
            </QueryClientProvider>
        </AppContext>
    );
}

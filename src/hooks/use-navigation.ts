import { router, useNavigation } from 'expo-router';

import { useDatabase, useSettings } from './use-app';

export type HomePath = '/database-error' | '/language' | '/welcome' | '/';

/** The route that the app starts on in its current state. */
export function useHomePath(): HomePath {
    const isDatabaseOpen = useDatabase((state) => state.status === 'open');
    const hasLanguage = useSettings((state) => state.language !== null);
    const onboardingDone = useSettings((state) => state.onboardingDone);
    if (!isDatabaseOpen) return '/database-error';
    if (!hasLanguage) return '/language';
    return onboardingDone ? '/' : '/welcome';
}

/** Goes back, or home from a screen that was opened by a link. */
export function useGoBack(): () => void {
    const homePath = useHomePath();
    const navigation = useNavigation();
    return () => {
        // A second press while the screen closes would go back twice.
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace(homePath);
    };
}

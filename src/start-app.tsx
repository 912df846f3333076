import '@/theme/configure';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProvider } from '@/components/providers/app-provider';
import type { AppServices } from '@/services/types';
import { createApp } from '@/stores/app';
import { applyAppearance } from '@/theme/appearance';

/** Opens settings and the database, then renders the routes. */
export function startApp(services: AppServices): void {
    const app = createApp(services);
    const routes = require.context('./routes');

    // Applied outside React, so that the first frame already has the chosen theme.
    applyAppearance(app.settingsStore.getState().appearance);
    app.settingsStore.subscribe(({ appearance }, previous) => {
        if (appearance !== previous.appearance) applyAppearance(appearance);
    });

    function Root(): ReactElement {
        return (
            <AppProvider app={app}>
                <ExpoRoot context={routes} />
            </AppProvider>
        );
    }

    registerRootComponent(Root);
}

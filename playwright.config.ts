import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: '75%',
    timeout: 60_000,
    reporter: 'dot',
    use: {
        baseURL: `http://127.0.0.1:${PORT}`,
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'UTC',
    },
    projects: [
        { name: 'tests', testMatch: '*.spec.ts' },
        { name: 'screenshots', testMatch: 'screenshots.ts' },
    ],
    webServer: {
        command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        url: `http://127.0.0.1:${PORT}`,
    },
});

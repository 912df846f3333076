import fs from 'node:fs/promises';

import { test } from '@playwright/test';

import { createPreview } from './support/preview';
import { printReport } from './support/report';
import { openState, STATES } from './support/states';

// Example: APP_LANGUAGE=de SIZE=320x568 FONT_SCALE=2 npm run screenshots
const APP_LANGUAGE = process.env.APP_LANGUAGE ?? 'en';
const SIZE = process.env.SIZE ?? '390x844';
const FONT_SCALE = process.env.FONT_SCALE ?? '1';
const [width, height] = SIZE.split('x').map(Number);
const ANIMATION_DURATION_MS = 500;

test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

for (const colorScheme of ['light', 'dark']) {
    for (const name of Object.keys(STATES)) {
        test(`${name} ${colorScheme}`, async ({ page }) => {
            await page.emulateMedia({ colorScheme });
            await openState(
                await createPreview(page, { language: APP_LANGUAGE, fontScale: FONT_SCALE }),
                name,
            );
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            const outputDirectory = `screenshots/${APP_LANGUAGE}-${SIZE}-${FONT_SCALE}x-${colorScheme}`;
            await page.screenshot({ path: `${outputDirectory}/${name}.png` });
        });
    }
}

for (const scenario of ['three-counts', 'pregnancy', 'long-notes']) {
    test(`report ${scenario}`, async ({ page }) => {
        const preview = await createPreview(page, { language: APP_LANGUAGE });
        const pdf = await printReport(
            preview,
            scenario,
            scenario === 'long-notes' ? 'export.range.all' : undefined,
        );
        await fs.mkdir('screenshots/reports', { recursive: true });
        await fs.writeFile(`screenshots/reports/${APP_LANGUAGE}-${scenario}.pdf`, pdf);
    });
}

import { test } from '@playwright/test';

import { createPreview } from './support/preview';
import { openState, STATES } from './support/states';

// Example: APP_LANGUAGE=de SIZE=320x568 FONT_SCALE=2 npm run screenshots
const { APP_LANGUAGE = 'en', SIZE = '390x844', FONT_SCALE = '1' } = process.env;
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

import { expect, test } from '@playwright/test';

import { createPreview } from './support/preview';
import { openState } from './support/states';

const WHITE = 'rgb(255, 255, 255)';
const NEAR_BLACK = 'rgb(10, 10, 10)';

const getTitle = (page) => page.getByRole('heading', { name: 'Appearance' });

test('Automatic follows a change of the system theme', async ({ page }) => {
    await openState(await createPreview(page), 'settings-appearance');
    await expect(getTitle(page)).toHaveCSS('color', NEAR_BLACK);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(getTitle(page)).toHaveCSS('color', WHITE);
});

test('Dark overrides a light system theme, also after a reload', async ({ page }) => {
    const preview = await createPreview(page);
    await openState(preview, 'settings-appearance');
    await preview.press('appearance.dark', 'radio');
    await expect(getTitle(page)).toHaveCSS('color', WHITE);
    await page.reload();
    await expect(getTitle(page)).toHaveCSS('color', WHITE);
});

test('Automatic returns to the system theme', async ({ page }) => {
    const preview = await createPreview(page);
    await openState(preview, 'settings-appearance');
    await preview.press('appearance.dark', 'radio');
    await preview.press('appearance.automatic', 'radio');
    await expect(getTitle(page)).toHaveCSS('color', NEAR_BLACK);
});

import { expect, test } from '@playwright/test';

import { LANGUAGE_CODES } from '@/locale/languages';

import { findLayoutFaults } from './support/layout';
import { createPreview } from './support/preview';
import { openState, STATES } from './support/states';

const LARGE_TEXT_LANGUAGES = ['en', 'de', 'ar', 'hi', 'ja'];

test.use({ viewport: { width: 320, height: 568 } });
test.describe.configure({ timeout: 10 * 60_000 });

async function expectEveryStateToFit(page, language, fontScale) {
    const preview = await createPreview(page, { language, fontScale });
    const findFaults = () => page.evaluate(findLayoutFaults, { allowsWordBreaks: fontScale > 1 });
    for (const name of Object.keys(STATES)) {
        await openState(preview, name);
        // Polls, because a list settles only after it has measured its rows.
        await expect.configure({ soft: true }).poll(findFaults, { message: name }).toEqual([]);
    }
}

for (const language of LANGUAGE_CODES) {
    test(`every screen fits 320 wide in ${language}`, async ({ page }) => {
        await expectEveryStateToFit(page, language, 1);
    });

    test(`the bump covers at least 60% of 320×568 in ${language}`, async ({ page }) => {
        const preview = await createPreview(page, { language });
        await openState(preview, 'count-idle');
        expect((await preview.getBump(0).boundingBox()).height / 568).toBeGreaterThanOrEqual(0.6);
    });
}

for (const language of LARGE_TEXT_LANGUAGES) {
    test(`every screen fits 320 wide at 200% text in ${language}`, async ({ page }) => {
        await expectEveryStateToFit(page, language, 2);
    });
}

test('Arabic mirrors the tab bar', async ({ page }) => {
    const preview = await createPreview(page, { language: 'ar' });
    await openState(preview, 'count-idle');
    expect((await preview.getByKey('tab', 'tabs.count').boundingBox()).x).toBeGreaterThan(200);
});

test("the picker scrolls to the device's language", async ({ browser }) => {
    const page = await browser.newPage({ locale: 'ko-KR' });
    await page.goto('/');
    await expect(page.getByRole('radio', { name: '한국어', checked: true })).toBeInViewport({
        ratio: 1,
    });
    await page.close();
});

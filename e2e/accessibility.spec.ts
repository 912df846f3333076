import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { createPreview } from './support/preview';
import { openState, STATES } from './support/states';

test.describe.configure({ timeout: 10 * 60_000 });

for (const colorScheme of ['light', 'dark']) {
    test(`no screen has an axe violation in the ${colorScheme} theme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        const preview = await createPreview(page);
        const faults = [];
        for (const name of Object.keys(STATES)) {
            await openState(preview, name);
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            faults.push(
                ...violations.map(
                    ({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 120)}`,
                ),
            );
        }
        expect(faults).toEqual([]);
    });
}

/** Taps once, and returns the distinct transforms of the illustration's layers that follow. */
async function recordKickTransforms(page, reducedMotion) {
    await page.emulateMedia({ reducedMotion });
    const preview = await createPreview(page);
    await openState(preview, 'count-idle');
    await page.evaluate(() => {
        window.transforms = new Set();
        const observer = new MutationObserver((records) => {
            records.forEach(({ target }) => window.transforms.add(target.style.transform));
        });
        for (const layer of document.querySelectorAll('svg[viewBox="0 0 390 420"]')) {
            observer.observe(layer.parentElement, { attributeFilter: ['style'] });
        }
    });
    await preview.tapBump(1);
    await page.waitForTimeout(600);
    return page.evaluate(() => [...window.transforms]);
}

const isMoving = (transform) => /scaleX?\((?!1\))/.test(transform);

test('a tap moves the bump', async ({ page }) => {
    expect((await recordKickTransforms(page, 'no-preference')).some(isMoving)).toBe(true);
});

test('under reduced motion a tap restyles the bump without moving it', async ({ page }) => {
    const transforms = await recordKickTransforms(page, 'reduce');
    expect(transforms).not.toEqual([]);
    expect(transforms.filter(isMoving)).toEqual([]);
});

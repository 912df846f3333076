import { expect, test } from '@playwright/test';

import { createPreview } from './support/preview';

const FIRST_FINGER = { id: 0, x: 120, y: 300 };
const SECOND_FINGER = { id: 1, x: 240, y: 300 };

async function openCount(page, scenario = 'no-counts') {
    const preview = await createPreview(page);
    await preview.open('/', { scenario });
    return preview;
}

test('a new user picks a language, passes Welcome, taps ten times and reads the result', async ({
    page,
}) => {
    const preview = await openCount(page, 'first-launch');
    await preview.press('common.save');
    await preview.press('welcome.continue');
    await expect(preview.getBump(0)).toBeVisible();
    await preview.tapBump(10, FIRST_FINGER);
    await expect(page.getByRole('heading', { name: '10 kicks in 1 min.' })).toBeVisible();
});

test('five rapid touches are five kicks', async ({ page }) => {
    const preview = await openCount(page);
    await preview.tapBump(5, FIRST_FINGER);
    await expect(preview.getBump(5)).toBeVisible();
});

test('a kick counts at touch-down, before the finger lifts', async ({ page }) => {
    const preview = await openCount(page);
    await preview.sendTouch('touchStart', [FIRST_FINGER]);
    await expect(preview.getBump(1)).toBeVisible();
});

test('two fingers that land together are two kicks', async ({ page }) => {
    const preview = await openCount(page);
    await preview.sendTouch('touchStart', [FIRST_FINGER, SECOND_FINGER]);
    await expect(preview.getBump(2)).toBeVisible();
});

test('a second finger counts while the first is resting', async ({ page }) => {
    const preview = await openCount(page);
    await preview.sendTouch('touchStart', [FIRST_FINGER]);
    for (let index = 0; index < 3; index++) {
        await preview.sendTouch('touchStart', [FIRST_FINGER, SECOND_FINGER]);
        await preview.sendTouch('touchEnd', [SECOND_FINGER]);
    }
    await expect(preview.getBump(4)).toBeVisible();
});

test('twelve touches at the lowest edge of the bump leave one count and an open card', async ({
    page,
}) => {
    const preview = await openCount(page);
    const { y, height } = await preview.getBump(0).boundingBox();
    await preview.tapBump(12, { x: 290, y: y + height - 2 });
    await expect(preview.getByKey('button', 'common.done')).toBeVisible();

    await preview.press('tabs.history', 'tab');
    await expect(page.getByRole('button', { name: /10 kicks, Completed/ })).toHaveCount(1);
});

test('a reload in mid-count keeps the kicks and the timer', async ({ page }) => {
    const preview = await openCount(page);
    await preview.tapBump(3);
    await preview.advanceClock(5);
    await page.reload();
    await expect(preview.getBump(3)).toBeVisible();
    await expect(page.getByText('5:00')).toBeVisible();
});

test('a touch on the auto-stop notice reaches the bump', async ({ page }) => {
    const preview = await openCount(page, 'auto-stopped');
    const { x, y } = await page.getByText(/^Your last count stopped/).boundingBox();
    await preview.tapBump(1, { x: x + 40, y: y + 30 });
    await expect(preview.getBump(1)).toBeVisible();
});

test("a touch on the notice's close button is not a kick", async ({ page }) => {
    const preview = await openCount(page, 'auto-stopped');
    await preview.getByKey('button', 'count.dismissNotice').tap();
    await expect(page.getByText(/^Your last count stopped/)).toBeHidden();
    await expect(preview.getBump(0)).toBeVisible();
});

test('a touch on the Stop confirmation reaches the bump', async ({ page }) => {
    const preview = await openCount(page, 'active-count');
    await preview.press('count.stop');
    const { x, y } = await page.getByText(/^The kicks so far/).boundingBox();
    await preview.tapBump(1, { x: x + 40, y: y + 10 });
    await expect(preview.getBump(7)).toBeVisible();
});

for (const [width, height] of [
    [320, 568],
    [390, 844],
    [430, 932],
]) {
    test.describe(`at ${width}×${height}`, () => {
        test.use({ viewport: { width, height } });

        test('the bump covers at least 60% of the screen', async ({ page }) => {
            const box = await (await openCount(page)).getBump(0).boundingBox();
            expect((box.width * box.height) / (width * height)).toBeGreaterThanOrEqual(0.6);
        });

        test('the bump has one size idle and active', async ({ page }) => {
            const preview = await openCount(page);
            const idleBox = await preview.getBump(0).boundingBox();
            await preview.tapBump(1);
            expect(await preview.getBump(1).boundingBox()).toEqual(idleBox);
        });

        test('touches count on a grid over the whole bump, number and timer included', async ({
            page,
        }) => {
            const preview = await openCount(page);
            const box = await preview.getBump(0).boundingBox();
            for (const y of [70, box.height / 2, box.height - 4]) {
                for (const x of [40, width / 2, width - 40]) await preview.tapBump(1, { x, y });
            }
            await expect(preview.getBump(9)).toBeVisible();
        });
    });
}

import { expect } from '@playwright/test';

import { createLocale } from '@/locale/locale';

const NOW = new Date('2027-01-11T22:05:00Z');

/** Drives the preview in one language through roles, labels and real touch events. */
export async function createPreview(page, { language = 'en', fontScale = 1 } = {}) {
    const locale = createLocale(language, { regionCode: 'US', uses24HourClock: null });
    const devTools = await page.context().newCDPSession(page);
    await page.clock.setFixedTime(NOW);

    const getByKey = (role, key) => page.getByRole(role, { name: locale.t(key), exact: true });
    const getBump = (kicks) =>
        page.getByRole('button', { name: locale.t('count.recordKick', { kicks }), exact: true });

    /** `touchPoints` lists every finger that is down after a start, or that lifts at an end. */
    const sendTouch = (type, touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

    return {
        page,
        locale,
        getByKey,
        getBump,
        sendTouch,

        async open(path, parameters) {
            await page.goto(
                `${path}?${new URLSearchParams({ language, fontScale, ...parameters })}`,
            );
            await expect(page.getByRole('heading').first()).toBeVisible();
        },

        press: (key, role = 'button') => getByKey(role, key).click(),

        /** Taps near the top of the screen, which is part of the bump at every size. */
        async tapBump(tapCount, point = { x: 8, y: 8 }) {
            for (let index = 0; index < tapCount; index++) {
                await sendTouch('touchStart', [point]);
                await sendTouch('touchEnd', []);
            }
        },

        advanceClock: (minutes) => page.clock.setFixedTime(NOW.getTime() + minutes * 60_000),

        toggleFault: (name) => page.locator(`#fault-${name}`).dispatchEvent('click'),

        async pickFile(text) {
            const chooser = page.waitForEvent('filechooser');
            await getByKey('button', 'backup.choose').click();
            const file = {
                name: 'file.json',
                mimeType: 'application/json',
                buffer: Buffer.from(text),
            };
            await (await chooser).setFiles(file);
        },
    };
}

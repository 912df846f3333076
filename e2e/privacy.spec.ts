import { expect, test } from '@playwright/test';

import { createPreview } from './support/preview';
import { openState, STATES } from './support/states';

test("no request from any screen, export or backup leaves the app's origin", async ({
    page,
    context,
    baseURL,
}) => {
    test.setTimeout(10 * 60_000);
    const origins = new Set();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('websocket', (socket) => origins.add(socket.url()));

    const preview = await createPreview(page);
    for (const name of Object.keys(STATES)) await openState(preview, name);
    await openState(preview, 'export');
    await Promise.all([context.waitForEvent('page'), preview.press('export.share')]);
    await openState(preview, 'settings-backup');
    await Promise.all([page.waitForEvent('download'), preview.press('backup.save')]);

    expect([...origins]).toEqual([baseURL]);
});

test('Urgent opens offline', async ({ page, context }) => {
    const preview = await createPreview(page);
    await openState(preview, 'count-idle');
    await context.setOffline(true);
    await preview.press('safety.urgentLink', 'link');
    await expect(preview.getByKey('heading', 'safety.urgent.title')).toBeVisible();
});

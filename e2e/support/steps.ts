import { expect } from '@playwright/test';

export async function waitForText(preview, key) {
    await expect(preview.page.getByText(preview.locale.t(key)).first()).toBeAttached();
}

export async function openCount(preview, status) {
    const name = preview.locale.t(`status.${status}`);
    await preview.page.getByRole('button', { name }).first().click();
    await waitForText(preview, 'detail.kickTimes');
}

export async function passLanguagePicker(preview) {
    await preview.page.getByRole('radio', { name: preview.locale.nativeName, exact: true }).click();
    await preview.press('common.save');
    await waitForText(preview, 'welcome.tagline');
}

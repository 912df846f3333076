import { expect, test } from '@playwright/test';

import { createPreview } from './support/preview';
import { printReport, readPages } from './support/report';

const ROW_PATTERN = /\w{3} \d+, \d{4} \d+:\d\d [AP]M \d+ \d+ min (Completed|Stopped)/g;
const TABLE_HEADER = 'Date Start Kicks Duration Status Felt';

test('3 counts print on one page with 3 rows, the notes and the disclaimer', async ({ page }) => {
    const pages = await readPages(await printReport(await createPreview(page), 'three-counts'));
    expect(pages).toHaveLength(1);
    expect(pages[0].match(ROW_PATTERN)).toHaveLength(3);
    expect(pages[0]).toContain('After dinner, on my left side. Mostly rolls.');
    expect(pages[0]).toContain('Stopped when the doorbell rang.');
    expect(pages[0]).toContain('This is a counting tool, not medical advice.');
});

test.describe('120 counts with 500-character notes in mixed scripts', () => {
    test.describe.configure({ mode: 'serial', timeout: 180_000 });
    let pages;

    test.beforeAll(async ({ browser }) => {
        const page = await (await browser.newContext()).newPage();
        const preview = await createPreview(page);
        pages = await readPages(await printReport(preview, 'long-notes', 'export.range.all'));
        await page.context().close();
    });

    test('print every row', () => {
        expect(pages.join(' ').match(ROW_PATTERN)).toHaveLength(120);
    });

    test('leave no page blank', () => {
        expect(pages.filter((text) => text.length < 100)).toEqual([]);
    });

    test('start every page of rows with a header, so no row is cut', () => {
        const rowPages = pages.slice(pages.findIndex((text) => text.includes(TABLE_HEADER)) + 1);
        expect(rowPages.length).toBeGreaterThan(10);
        expect(rowPages.filter((text) => !text.startsWith(TABLE_HEADER))).toEqual([]);
    });

    test('print markup in a note as text', () => {
        expect(pages.at(-1)).toContain('<b>x</b> & "y" %{count}');
    });
});

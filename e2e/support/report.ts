import { extractText } from 'unpdf';

/** Exports through the Export screen, and prints the report's tab with Chromium. */
export async function printReport(preview, scenario, rangeKey = 'export.range.month') {
    await preview.open('/export', { scenario });
    await preview.press(rangeKey, 'radio');
    const [reportPage] = await Promise.all([
        preview.page.context().waitForEvent('page'),
        preview.press('export.share'),
    ]);
    await reportPage.waitForLoadState();
    return reportPage.pdf({ preferCSSPageSize: true });
}

/** The text of each page, with runs of whitespace reduced to one space. */
export async function readPages(pdf) {
    const { text } = await extractText(new Uint8Array(pdf));
    return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}

import { screen } from 'expo-router/testing-library';

import { advanceTime, launchOnNewDevice, press, relaunchApp } from '@test/support/app';
import { createCountAt } from '@test/support/counts';

const FILE_NAME = 'little-ten-2027-01-11.pdf';
const ERROR_TEXT = 'Could not create the PDF. Try again, or choose a shorter period.';
const COUNTS = [
    createCountAt('2027-01-05T00:00Z', 20, { note: 'Mostly rolls' }),
    createCountAt('2027-01-04T23:59Z', 15),
    createCountAt('2026-12-15T00:00Z', 9, { kickCount: 4 }),
    createCountAt('2026-12-14T23:59Z', 30),
];

const openExport = (counts = COUNTS) => launchOnNewDevice({ counts, url: '/export' });

async function sharePdf() {
    await press('Share PDF');
    await advanceTime(100);
}

async function reopenDuringHungExport() {
    const { files } = (await launchOnNewDevice({ counts: COUNTS, url: '/history' })).services;
    files.writePdf.mockReturnValue(new Promise(() => undefined));
    await press('Export PDF');
    await sharePdf();
    await press('Back');
    await press('Export PDF');
}

test('the 28-day export shares a PDF with 3 rows, the notes and the disclaimer', async () => {
    const { files } = (await openExport()).services;
    await sharePdf();
    expect(files.share.mock.calls).toEqual([[FILE_NAME, 'pdf']]);

    const html = files.contents.get(FILE_NAME);
    expect(html.match(/<tbody>/g)).toHaveLength(3);
    expect(html).toContain('Mostly rolls');
    expect(html).toContain('This is a counting tool, not medical advice.');
});

test.each([
    ['7 days', '1 count', 'Jan 5, 2027 – Jan 11, 2027'],
    ['28 days', '3 counts', 'Dec 15, 2026 – Jan 11, 2027'],
    ['All', '4 counts', 'Dec 14, 2026 – Jan 11, 2027'],
])('the range %s previews %s', async (range, expectedTotal, expectedPeriod) => {
    await openExport();
    await press(range, 'radio');
    expect(screen.getByRole('heading', { name: expectedTotal })).toBeVisible();
    expect(screen.getByText(expectedPeriod)).toBeVisible();
});

test.each(['7 days', '28 days', 'All'])(
    'the range %s includes a count dated tomorrow',
    async (range) => {
        await openExport([createCountAt('2027-01-11T16:00Z', 20, { tzOffsetMin: 540 })]);
        await press(range, 'radio');
        expect(screen.getByRole('heading', { name: '1 count' })).toBeVisible();
    },
);

test('a range with no counts disables the button, with a hint', async () => {
    await openExport(COUNTS.slice(1));
    await press('7 days', 'radio');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
    expect(screen.getByText('There are no counts in this period to export.')).toBeVisible();
});

test('the screen says not to wait for a visit', async () => {
    await openExport();
    expect(
        screen.getByText('Do not wait for a visit to report a change in movements.'),
    ).toBeVisible();
});

test('a running export blocks another, also after reopening the screen', async () => {
    await reopenDuringHungExport();
    expect(screen.getByRole('button', { name: 'Preparing PDF…' })).toBeDisabled();
});

test('a failure shows an error and leaves no file', async () => {
    const { files } = (await openExport()).services;
    files.writePdf.mockImplementation(async (fileName) => {
        files.contents.set(fileName, 'partial output');
        throw new Error('Print job failed.');
    });
    await sharePdf();
    expect(screen.getByText(ERROR_TEXT)).toBeVisible();
    expect(files.contents.size).toBe(0);
});

test('a print job that hangs fails after a minute', async () => {
    const { files } = (await openExport()).services;
    files.writePdf.mockReturnValue(new Promise(() => undefined));
    await sharePdf();
    await advanceTime(60_000);
    expect(screen.getByText(ERROR_TEXT)).toBeVisible();
});

test('a file written after the timeout is removed', async () => {
    const { files } = (await openExport()).services;
    files.writePdf.mockImplementation(async (fileName) => {
        await new Promise((resolve) => setTimeout(resolve, 90_000));
        files.contents.set(fileName, 'late output');
    });
    await sharePdf();
    await advanceTime(90_000);
    expect(files.contents.size).toBe(0);
});

test('a shared file stays until after the first frame of the next launch', async () => {
    const device = await openExport();
    await advanceTime(1000);
    await sharePdf();
    await relaunchApp(device);
    expect(device.services.files.contents.size).toBe(1);

    await advanceTime(1000);
    expect(device.services.files.contents.size).toBe(0);
});

test('a PDF that is ready while Urgent is open is discarded, not shared', async () => {
    const { files } = (await launchOnNewDevice({ counts: COUNTS, url: '/history' })).services;
    files.writePdf.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    await press('Export PDF');
    await sharePdf();
    await press('Back');
    await press('Movements feel reduced?', 'link');
    await advanceTime(5000);
    expect(files.share).not.toHaveBeenCalled();
    expect(files.remove).toHaveBeenCalledWith(FILE_NAME);
});

test('a failure is shown also after reopening the screen', async () => {
    await reopenDuringHungExport();
    await advanceTime(60_000);
    expect(screen.getByText(ERROR_TEXT)).toBeVisible();
});

import { createLocale } from '@/locale/locale';
import { createApp } from '@/stores/app';
import { createDailyCounts, NOW_MS } from '@test/support/counts';
import { createTestDevice } from '@test/support/device';

import { shareReport } from './report';

afterEach(() => jest.useRealTimers());

test('a print job that finishes after the timeout is not shared and leaves no file', async () => {
    const device = await createTestDevice({ counts: createDailyCounts([20]) });
    const { files } = device.services;
    jest.useFakeTimers({ now: NOW_MS });
    files.writePdf.mockImplementationOnce(async (fileName, html) => {
        await new Promise((resolve) => setTimeout(resolve, 61_000));
        files.contents.set(fileName, html);
    });

    const locale = createLocale('en', device.locale);
    const outcome = shareReport(createApp(device.services), 'week', locale, () => true).catch(
        String,
    );
    await jest.advanceTimersByTimeAsync(61_000);
    expect(await outcome).toBe('Error: Timed out: 60000 ms.');
    expect(files.share).not.toHaveBeenCalled();
    expect(files.contents.size).toBe(0);
});

import { createApp } from '@/stores/app';
import {
    createBackupText,
    dumpDevice,
    pickBackupText,
    restoreBackupText,
} from '@test/fixtures/backup-files';
import { createDailyCounts, createSampleHistory, NOW_MS } from '@test/support/counts';
import { createTestDevice, ONBOARDED_SETTINGS } from '@test/support/device';

import { pickBackup, shareBackup } from './backup';

const COUNTS = createDailyCounts([10, 20, 30]);
const SETTINGS = { ...ONBOARDED_SETTINGS, dueDate: '2027-03-22', appearance: 'dark' };

async function createPhone(options) {
    const device = await createTestDevice(options);
    device.services.clock.getNowMs = () => NOW_MS;
    return { device, app: createApp(device.services) };
}

async function backUpCounts(counts) {
    return createBackupText((await createPhone({ counts, settings: SETTINGS })).app);
}

describe('shareBackup', () => {
    test('shares a JSON file named after today', async () => {
        const { app } = await createPhone();
        await shareBackup(app);
        expect(app.services.files.share.mock.calls).toEqual([
            ['little-ten-backup-2027-01-11.json', 'json'],
        ]);
    });

    test('writes the preferences and the ended counts, and no active count', async () => {
        const { app } = await createPhone({ counts: COUNTS, settings: SETTINGS });
        app.countStore.getState().recordKick();
        expect(JSON.parse(await createBackupText(app))).toEqual({
            format: 'little-ten-backup',
            version: 1,
            createdAt: 1799697600000,
            settings: {
                dueDate: '2027-03-22',
                careTeamPhone: null,
                hapticsOn: true,
                appearance: 'dark',
            },
            counts: COUNTS,
        });
    });

    test('leaves no file if sharing fails', async () => {
        const { app } = await createPhone();
        app.services.files.share.mockRejectedValueOnce(new Error('No share sheet.'));
        await expect(shareBackup(app)).rejects.toThrow('No share sheet.');
        expect(app.services.files.contents.size).toBe(0);
    });
});

describe('pickBackup', () => {
    test('is null when the picker is cancelled', async () => {
        expect(await pickBackup((await createPhone()).app)).toBeNull();
    });

    test('reports how many counts are new, and changes nothing', async () => {
        const { app, device } = await createPhone({ counts: COUNTS.slice(0, 1) });
        const before = dumpDevice(device);
        expect((await pickBackupText(app, await backUpCounts(COUNTS))).newCountTotal).toBe(2);
        expect(dumpDevice(device)).toEqual(before);
    });

    test('refuses a file over 50 MB without reading it', async () => {
        const { app } = await createPhone();
        const readText = jest.fn();
        app.services.files.pick.mockResolvedValueOnce({ byteCount: 50_000_001, readText });
        expect(await pickBackup(app)).toEqual({ error: { cause: 'tooLarge' } });
        expect(readText).not.toHaveBeenCalled();
    });

    test('reads a file of exactly 50 MB', async () => {
        const { app } = await createPhone();
        const preview = await pickBackupText(app, await backUpCounts(COUNTS), 50_000_000);
        expect(preview.newCountTotal).toBe(3);
    });

    test.each([
        ['wrongFile', () => '%PDF-1.7'],
        ['damaged', (text) => text.slice(0, -10)],
        ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
        ['impossibleCount', (text) => text.replace('"durationSec":1800', '"durationSec":-1')],
    ])('reports %s and changes nothing', async (cause, changeText) => {
        const { app, device } = await createPhone();
        const before = dumpDevice(device);
        const preview = await pickBackupText(app, changeText(await backUpCounts(COUNTS)));
        expect(preview.error.cause).toBe(cause);
        expect(dumpDevice(device)).toEqual(before);
    });
});

describe('restoreBackup', () => {
    test('adds every count of a file that spans several batches', async () => {
        const { app, device } = await createPhone();
        const text = await backUpCounts(createSampleHistory(450, NOW_MS));
        expect(await restoreBackupText(app, text)).toBe(450);
        expect(device.selectRows('SELECT count(*) FROM kicks')).toEqual([[4200]]);
    });

    test('changes nothing the second time', async () => {
        const { app, device } = await createPhone();
        const text = await backUpCounts(COUNTS);
        await restoreBackupText(app, text);
        const before = dumpDevice(device);
        expect(await restoreBackupText(app, text)).toBe(0);
        expect(dumpDevice(device)).toEqual(before);
    });

    test("keeps the phone's version of a count that is in both", async () => {
        const { app, device } = await createPhone({ counts: [{ ...COUNTS[1], note: 'Edited' }] });
        await restoreBackupText(app, await backUpCounts(COUNTS));
        expect(device.selectRows('SELECT note FROM counts ORDER BY started_at')).toEqual([
            [null],
            ['Edited'],
            [null],
        ]);
    });

    test('keeps an active count running', async () => {
        const { app, device } = await createPhone();
        app.countStore.getState().recordKick();
        await restoreBackupText(app, await backUpCounts(COUNTS));
        app.countStore.getState().recordKick();
        expect(device.selectRows("SELECT kick_count FROM counts WHERE status = 'active'")).toEqual([
            [2],
        ]);
    });

    test('keeps a setting that is set and takes one that is not', async () => {
        const { app } = await createPhone({ settings: { dueDate: '2027-05-05' } });
        await restoreBackupText(app, await backUpCounts(COUNTS));
        expect(app.settingsStore.getState()).toMatchObject({
            dueDate: '2027-05-05',
            appearance: 'dark',
        });
    });

    test('changes nothing when a write fails in the last batch', async () => {
        const { app, device } = await createPhone({ counts: COUNTS });
        const text = await backUpCounts(createSampleHistory(450, NOW_MS));
        device.client.run(`CREATE TRIGGER fault BEFORE INSERT ON counts
            WHEN (SELECT count(*) FROM counts) > 440 BEGIN SELECT RAISE(ABORT, 'Disk full.'); END`);
        const before = dumpDevice(device);

        await expect(restoreBackupText(app, text)).rejects.toThrow();
        expect(dumpDevice(device)).toEqual(before);
    });
});

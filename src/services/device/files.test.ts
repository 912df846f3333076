import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

// Except for its picker, expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pickFileSpy = jest.spyOn(File, 'pickFileAsync');
const A4 = { width: 595, height: 842, margin: 40 };

function createFile(uri, text) {
    const file = new File(uri);
    file.create({ intermediates: true });
    file.write(text);
    return file;
}

/** The paths of all files under `directory`, relative to the cache directory. */
function listCachedFiles(directory = Paths.cache) {
    return directory
        .list()
        .flatMap((entry) =>
            entry instanceof Directory
                ? listCachedFiles(entry)
                : entry.uri.replace(Paths.cache.uri, ''),
        );
}

function readExport(fileName) {
    return new File(Paths.cache, 'exports', fileName).textSync();
}

beforeEach(() => {
    [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
    shareAsync.mockReset().mockResolvedValue(undefined);
    printToFileAsync.mockReset().mockImplementation(async ({ html }) => ({
        uri: createFile(`${Paths.cache.uri}Print/6f1c.pdf`, html).uri,
        numberOfPages: 1,
    }));
});

describe('writePdf', () => {
    test('prints at the paper size, with iOS margins and a fixed Android text zoom', async () => {
        await files.writePdf('report.pdf', '<p>1</p>', A4);

        expect(printToFileAsync).toHaveBeenCalledWith({
            html: '<p>1</p>',
            width: 595,
            height: 842,
            margins: { top: 40, right: 40, bottom: 40, left: 40 },
            textZoom: 100,
        });
    });

    test('moves the output from the print directory to its export name', async () => {
        await files.writePdf('report.pdf', '<p>1</p>', A4);

        expect(listCachedFiles()).toEqual(['exports/report.pdf']);
    });

    test('replaces an earlier export of the same name', async () => {
        await files.writePdf('report.pdf', '<p>1</p>', A4);
        await files.writePdf('report.pdf', '<p>2</p>', A4);

        expect(readExport('report.pdf')).toBe('<p>2</p>');
    });

    test('rejects when printing fails', async () => {
        printToFileAsync.mockRejectedValue(new Error('PDF write failed'));

        await expect(files.writePdf('report.pdf', '', A4)).rejects.toThrow('PDF write failed');
    });

    test('rejects when the output is missing', async () => {
        printToFileAsync.mockResolvedValue({ uri: `${Paths.cache.uri}Print/missing.pdf` });

        await expect(files.writePdf('report.pdf', '', A4)).rejects.toThrow();
    });
});

test('writeText replaces a longer file of the same name', () => {
    files.writeText('backup.json', '{"note":"a longer text"}');
    files.writeText('backup.json', '{"note":"حركة"}');

    expect(readExport('backup.json')).toBe('{"note":"حركة"}');
});

describe('share', () => {
    test.each([
        ['pdf', 'file:///mock/cache/exports/a.pdf', 'application/pdf', 'com.adobe.pdf'],
        ['json', 'file:///mock/cache/exports/a.json', 'application/json', 'public.json'],
    ])('passes the file URI and types of a %s export', async (type, uri, mimeType, UTI) => {
        await files.share(`a.${type}`, type);

        expect(shareAsync.mock.calls).toEqual([[uri, { mimeType, UTI }]]);
    });

    test('keeps the file for an app that reads it after the sheet closes', async () => {
        files.writeText('backup.json', '{}');

        await files.share('backup.json', 'json');

        expect(listCachedFiles()).toEqual(['exports/backup.json']);
    });

    test('rejects when the sheet cannot open', async () => {
        shareAsync.mockRejectedValue(new Error('Failed to share the file'));

        await expect(files.share('a.pdf', 'pdf')).rejects.toThrow('Failed to share the file');
    });
});

describe('removal', () => {
    test('remove deletes the named export and partial print output, and no other export', () => {
        files.writeText('report.pdf', '');
        files.writeText('backup.json', '{}');
        createFile(`${Paths.cache.uri}Print/partial.pdf`, '%PDF');

        files.remove('report.pdf');

        expect(listCachedFiles()).toEqual(['exports/backup.json']);
    });

    test('removeAll deletes exports and print output, and no other cached file', () => {
        files.writeText('backup.json', '{}');
        createFile(`${Paths.cache.uri}Print/partial.pdf`, '%PDF');
        createFile(`${Paths.cache.uri}other.txt`, '');

        files.removeAll();

        expect(listCachedFiles()).toEqual(['other.txt']);
    });

    test('remove and removeAll do not throw when no file exists', () => {
        expect(() => files.remove('report.pdf')).not.toThrow();
        expect(() => files.removeAll()).not.toThrow();
    });
});

describe('pick', () => {
    const PICKED_URIS = {
        ios: 'file:///mock/cache/tmp/app.littleten-Inbox/backup.json',
        android: 'content://com.android.externalstorage.documents/document/primary%3Abackup.json',
    };

    function selectFile(platform, text) {
        jest.replaceProperty(Platform, 'OS', platform);
        const uri = PICKED_URIS[platform];
        if (new File(uri).exists) new File(uri).delete();
        pickFileSpy.mockResolvedValueOnce({ result: createFile(uri, text), canceled: false });
    }

    test('passes no type filter, which both systems treat as any type', async () => {
        selectFile('ios', '{}');

        await files.pick();

        expect(pickFileSpy).toHaveBeenLastCalledWith();
    });

    test.each(['ios', 'android'])('returns the byte count and text on %s', async (platform) => {
        selectFile(platform, '"胎动"');

        const file = await files.pick();

        expect([file.byteCount, await file.readText()]).toEqual([8, '"胎动"']);
    });

    test('resolves to null when the user cancels', async () => {
        pickFileSpy.mockResolvedValueOnce({ result: null, canceled: true });

        await expect(files.pick()).resolves.toBeNull();
    });

    test('removeAll deletes the copy that iOS made, even if it was never read', async () => {
        selectFile('ios', '{}');
        await files.pick();

        files.removeAll();

        expect(listCachedFiles()).toEqual([]);
    });

    test("removeAll keeps the user's document on Android", async () => {
        selectFile('android', '{}');
        await files.pick();

        files.removeAll();

        expect(new File(PICKED_URIS.android).textSync()).toBe('{}');
    });

    test('rejects when the iOS copy is missing', async () => {
        selectFile('ios', '{}');
        new File(PICKED_URIS.ios).delete();

        await expect(files.pick()).rejects.toThrow('File does not exist');
    });

    test('readText rejects when the Android document has become unavailable', async () => {
        selectFile('android', '{}');
        const file = await files.pick();
        new File(PICKED_URIS.android).delete();

        await expect(file.readText()).rejects.toThrow();
    });
});

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../types';

const SHARE_OPTIONS = {
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    json: { mimeType: 'application/json', UTI: 'public.json' },
};

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes. Android leaves a partial file there after a failure. */
const PRINT_DIRECTORY_NAME = 'Print';
const PICKED_COPY_NAME = 'picked-file';
/** Without an explicit value, Android's WebView scales printed text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

function getExportFile(fileName: string): File {
    return new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
}

function removeIfExists(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

/** Returns an unused path for `fileName` in an existing directory. */
function prepareExportFile(fileName: string): File {
    new Directory(Paths.cache, EXPORT_DIRECTORY_NAME).create({ idempotent: true });
    const file = getExportFile(fileName);
    removeIfExists(file);
    return file;
}

export const files: Files = {
    async writePdf(fileName, html, { width, height, margin }) {
        // iOS takes its margins from this option, Android from the report's CSS @page rule.
        const margins = { top: margin, right: margin, bottom: margin, left: margin };
        const { uri } = await printToFileAsync({
            html,
            width,
            height,
            margins,
            textZoom: TEXT_ZOOM_PERCENT,
        });
        await new File(uri).move(prepareExportFile(fileName));
    },
    writeText: (fileName, text) => prepareExportFile(fileName).write(text),
    share: (fileName, type) => shareAsync(getExportFile(fileName).uri, SHARE_OPTIONS[type]),
    remove(fileName) {
        removeIfExists(getExportFile(fileName));
        removeIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
    },
    removeAll() {
        removeIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
        removeIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
    },
    async pick() {
        // No type filter: mail and chat apps save JSON under other MIME types.
        const { result: file } = await File.pickFileAsync();
        if (!file) return null;
        // iOS returns a copy in the app's tmp directory, which `removeAll` would not delete.
        // Android returns the user's own document.
        if (Platform.OS === 'ios') await file.move(prepareExportFile(PICKED_COPY_NAME));
        return { byteCount: file.size, readText: () => file.text() };
    },
};

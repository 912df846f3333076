import type { Files, PickedFile } from '@/services/types';

import { throwIfFaulty } from '../faults';

const blobs = new Map<string, Blob>();

function pickFile(): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
            const file = input.files?.[0];
            resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
        };
        input.click();
    });
}

/** A report opens in a new tab, for the browser to print or save. A backup is downloaded. */
export const files: Files = {
    async writePdf(fileName, html) {
        throwIfFaulty('print');
        blobs.set(fileName, new Blob([html], { type: 'text/html' }));
    },
    writeText: (fileName, text) => void blobs.set(fileName, new Blob([text])),
    async share(fileName, type) {
        const blob = blobs.get(fileName);
        if (!blob) throw new Error(`No export is named "${fileName}".`);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(blob);
        if (type === 'pdf') link.target = '_blank';
        else link.download = fileName;
        link.click();
    },
    remove: (fileName) => void blobs.delete(fileName),
    removeAll: () => blobs.clear(),
    pick: pickFile,
};

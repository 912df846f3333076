import type { ExportType, Files } from '@/services/types';

/**
 * Writes a file and opens the share sheet. A failure leaves no file. After a success the file
 * stays until the next launch, because Android mail apps read it after the sheet has closed.
 */
export async function shareFile(
    files: Files,
    fileName: string,
    type: ExportType,
    writeFile: () => void | Promise<void>,
): Promise<void> {
    try {
        await writeFile();
        await files.share(fileName, type);
    } catch (error) {
        files.remove(fileName);
        throw error;
    }
}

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
    canShare: () => boolean = () => true,
): Promise<void> {
    try {
        await writeFile();
        if (canShare()) await files.share(fileName, type);
        else files.remove(fileName);
    } catch (error) {
        files.remove(fileName);
        throw error;
    }
}

import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { Database } from '@/db/database';
import type { IsoDate } from '@/helpers/local-day';
import type { PaperSize } from '@/helpers/paper-size';
import type { DeviceLocale } from '@/locale/device-locale';
import type { LanguageCode } from '@/locale/languages';

export interface KeyValueStorage {
    getString(key: string): string | undefined;
    setString(key: string, value: string): void;
    clear(): void;
}

export interface Clock {
    getNowMs(): number;
    /** Minutes east of UTC in the device's time zone at `instantMs`. */
    getTzOffsetMin(instantMs: number): number;
}

export interface KeepAwake {
    activate(): void;
    deactivate(): void;
}

export interface ScreenReader {
    announce(text: string): void;
    moveFocus(target: HostInstance): void;
}

/** The device's own language and text settings. */
export interface SystemPreferences {
    getLocale(): DeviceLocale;
    getFontScale(): number;
    /** Applies the language's direction to the views that the system draws. */
    setLanguage(language: LanguageCode): void;
}

export type ExportType = 'pdf' | 'json';

export interface PickedFile {
    byteCount: number;
    readText(): Promise<string>;
}

/** Files that leave through the share sheet, addressed by name, and files that the user picks. */
export interface Files {
    writePdf(fileName: string, html: string, paperSize: PaperSize): Promise<void>;
    writeText(fileName: string, text: string): void;
    /** Resolves when the share sheet closes, whether or not the file was sent. */
    share(fileName: string, type: ExportType): Promise<void>;
    /** Removes the file, if it exists, and any partial print output. */
    remove(fileName: string): void;
    /** Removes every written file, and the app's copy of a picked file. */
    removeAll(): void;
    /** Resolves to null if the user cancels. */
    pick(): Promise<PickedFile | null>;
}

export interface DateRequest {
    value: IsoDate;
    minDate: IsoDate;
    maxDate: IsoDate;
}

export interface InlineDatePickerProps extends DateRequest {
    label: string;
    localeTag: string;
    colorScheme: 'light' | 'dark';
    onChange(date: IsoDate): void;
}

/** Android shows its own dialog. iOS provides a view, which the app shows with a Save button. */
export type DatePicker =
    | { type: 'dialog'; open(request: DateRequest, onPick: (date: IsoDate) => void): void }
    | { type: 'inline'; Component: ComponentType<InlineDatePickerProps> };

/** Everything that differs off the phone. Each entry point, and each test, provides its own. */
export interface AppServices {
    /** Returns the app's single connection. Throws if the file cannot be opened. */
    openDatabase(): Database;
    storage: KeyValueStorage;
    clock: Clock;
    createId(): string;
    /** Never throws, and does nothing on a device without a haptic engine. */
    playHaptic(): void;
    keepAwake: KeepAwake;
    screenReader: ScreenReader;
    system: SystemPreferences;
    files: Files;
    datePicker: DatePicker;
    /** Rejects on a device that cannot place calls. */
    dialNumber(phoneNumber: string): Promise<void>;
}

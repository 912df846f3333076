import { DAY_MS, SECOND_MS } from '@/constants/time';
import { toEpochDay, toWallClockMs, type EpochDay, type IsoDate } from '@/helpers/local-day';

import type { DeviceLocale } from './device-locale';
import type { LanguageCode } from './languages';

const DATE_STYLES = {
    monthDay: { month: 'short', day: 'numeric' },
    weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
    medium: { year: 'numeric', month: 'short', day: 'numeric' },
    long: { year: 'numeric', month: 'long', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLES = {
    minutes: { hour: 'numeric', minute: '2-digit' },
    seconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatter {
    localeTag: string;
    /** Replaces ASCII digits with the locale's own, so that a screen shows one digit set. */
    localizeDigits: (text: string) => string;
    formatNumber: (value: number) => string;
    formatDay: (day: EpochDay, style: keyof typeof DATE_STYLES) => string;
    formatDate: (date: IsoDate, style: keyof typeof DATE_STYLES) => string;
    /** The wall clock time at `tzOffsetMin`, whatever the device's current zone. */
    formatTime: (instantMs: number, tzOffsetMin: number, style: keyof typeof TIME_STYLES) => string;
    /** `m:ss`, or `h:mm:ss` from one hour. */
    formatElapsed: (elapsedMs: number) => string;
}

export type FormatPreferences = Pick<DeviceLocale, 'regionCode' | 'uses24HourClock'>;

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

function getHourCycle(uses24HourClock: boolean | null): 'h23' | 'h12' | undefined {
    if (uses24HourClock === null) return undefined;
    return uses24HourClock ? 'h23' : 'h12';
}

export function createFormatter(language: LanguageCode, device: FormatPreferences): Formatter {
    // iOS ignores the `calendar` option, so the calendar is part of the tag.
    const localeTag = [language, device.regionCode, 'u-ca-gregory'].filter(Boolean).join('-');
    const hourCycle = getHourCycle(device.uses24HourClock);
    const numberFormat = new Intl.NumberFormat(localeTag);
    const digits = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));
    const dateTimeFormats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

    function localizeDigits(text: string): string {
        return text.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);
    }

    function formatWallClock(wallClockMs: number, options: Intl.DateTimeFormatOptions): string {
        const format =
            dateTimeFormats.get(options) ??
            new Intl.DateTimeFormat(localeTag, { ...options, hourCycle, timeZone: 'UTC' });
        dateTimeFormats.set(options, format);
        return localizeDigits(format.format(wallClockMs));
    }

    function formatDay(day: EpochDay, style: keyof typeof DATE_STYLES): string {
        return formatWallClock(day * DAY_MS, DATE_STYLES[style]);
    }

    return {
        localeTag,
        localizeDigits,
        formatNumber: (value) => numberFormat.format(value),
        formatDay,
        formatDate: (date, style) => formatDay(toEpochDay(date), style),
        formatTime: (instantMs, tzOffsetMin, style) =>
            formatWallClock(toWallClockMs(instantMs, tzOffsetMin), TIME_STYLES[style]),
        formatElapsed(elapsedMs) {
            const totalSec = Math.floor(elapsedMs / SECOND_MS);
            const hours = Math.floor(totalSec / 3600);
            const minutes = Math.floor(totalSec / 60) % 60;
            const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
            return localizeDigits(`${prefix}:${padTwoDigits(totalSec % 60)}`);
        },
    };
}

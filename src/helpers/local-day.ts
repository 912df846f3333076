import { DAY_MS, MINUTE_MS } from '@/constants/time';

/** A calendar day with no time zone, as the number of days since 1970-01-01. */
export type EpochDay = number;

/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export type IsoDate = string;

/** An inclusive range of calendar days. */
export interface Period {
    firstDay: EpochDay;
    lastDay: EpochDay;
}

/** Shifts an instant so that its UTC fields read as the wall clock at `tzOffsetMin`. */
export function toWallClockMs(instantMs: number, tzOffsetMin: number): number {
    return instantMs + tzOffsetMin * MINUTE_MS;
}

export function getLocalDay(instantMs: number, tzOffsetMin: number): EpochDay {
    return Math.floor(toWallClockMs(instantMs, tzOffsetMin) / DAY_MS);
}

export function toEpochDay(date: IsoDate): EpochDay {
    return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function toIsoDate(day: EpochDay): IsoDate {
    return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** True for `YYYY-MM-DD` text that names an existing day, so false for `2027-02-30`. */
export function isIsoDate(text: string): boolean {
    const day = toEpochDay(text);
    return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(day) && toIsoDate(day) === text;
}

export function getDayCount(period: Period): number {
    return period.lastDay - period.firstDay + 1;
}

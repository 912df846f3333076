import { clamp } from './clamp';
import { toEpochDay, type EpochDay, type IsoDate, type Period } from './local-day';

export const FIRST_NOTE_WEEK = 28;
export const LAST_NOTE_WEEK = 42;
const DUE_DATE_WEEK = 40;
const MAX_DAYS_UNTIL_DUE = 300;

export interface PregnancyWeek {
    /** Completed weeks, clamped to the weeks that have a note. */
    week: number;
    /** Where the unclamped week lies relative to the weeks that have a note. */
    position: 'before' | 'within' | 'after';
}

export function getPregnancyWeek(dueDate: IsoDate, today: EpochDay): PregnancyWeek {
    const unclampedWeek = DUE_DATE_WEEK - Math.ceil((toEpochDay(dueDate) - today) / 7);
    const week = clamp(unclampedWeek, FIRST_NOTE_WEEK, LAST_NOTE_WEEK);
    if (unclampedWeek === week) return { week, position: 'within' };
    return { week, position: unclampedWeek < week ? 'before' : 'after' };
}

export function getSelectableDueDates(today: EpochDay): Period {
    return { firstDay: today, lastDay: today + MAX_DAYS_UNTIL_DUE };
}

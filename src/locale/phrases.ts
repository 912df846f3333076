import type { DaySummary } from '@/helpers/chart-geometry';
import { isAutoStopped, toDisplayMinutes, type EndedCount } from '@/helpers/count';
import { getLocalDay, toIsoDate, type EpochDay, type Period } from '@/helpers/local-day';
import type { UsualRange } from '@/helpers/usual-range';

import type { Locale } from './locale';

export function formatDuration({ t }: Locale, durationSec: number): string {
    return t('common.minutes', { minutes: toDisplayMinutes(durationSec) });
}

export function formatUsualRange({ t }: Locale, { lowerMin, upperMin }: UsualRange): string {
    return lowerMin === upperMin
        ? t('common.minutes', { minutes: lowerMin })
        : t('range.minutes', { lower: lowerMin, upper: upperMin });
}

export function formatStatus({ t }: Locale, count: EndedCount): string {
    return t(`status.${isAutoStopped(count) ? 'autoStopped' : count.status}`);
}

export function formatPeriod({ t, formatDay }: Locale, { firstDay, lastDay }: Period): string {
    const [start, end] = [formatDay(firstDay, 'medium'), formatDay(lastDay, 'medium')];
    return firstDay === lastDay ? start : t('common.period', { start, end });
}

export function formatResultSummary({ t }: Locale, count: EndedCount): string {
    const minutes = toDisplayMinutes(count.durationSec);
    return t('result.summary', { count: count.kickCount, minutes });
}

/** "Today", "Yesterday", or a date that includes the year if it is not the current one. */
export function formatRelativeDay(
    { t, formatDay }: Locale,
    day: EpochDay,
    today: EpochDay,
): string {
    if (day === today) return t('common.today');
    if (day === today - 1) return t('common.yesterday');
    const isCurrentYear = toIsoDate(day).slice(0, 4) === toIsoDate(today).slice(0, 4);
    return formatDay(day, isCurrentYear ? 'weekdayMonthDay' : 'medium');
}

export function formatStart(locale: Locale, count: EndedCount, today: EpochDay): string {
    const { startedAt, tzOffsetMin } = count;
    return locale.t('common.dayAndTime', {
        day: formatRelativeDay(locale, getLocalDay(startedAt, tzOffsetMin), today),
        time: locale.formatTime(startedAt, tzOffsetMin, 'minutes'),
    });
}

/** One phrase for each kind of mark that the chart draws on a day. */
export function formatDayFigures(locale: Locale, summary: DaySummary | undefined): string[] {
    const { t } = locale;
    if (!summary) return [t('chart.dayEmpty')];

    const [duration, ...others] = summary.completedDurationsSec.map((durationSec) =>
        formatDuration(locale, durationSec),
    );
    const figures = duration ? [t('chart.dayShortest', { duration })] : [];
    if (others.length > 0) {
        figures.push(t('chart.dayOther', { durations: others.join(t('chart.listSeparator')) }));
    }
    if (summary.stoppedCount > 0)
        figures.push(t('chart.dayStopped', { count: summary.stoppedCount }));
    return figures;
}

/** In a right-to-left language, a direction override keeps the plus sign in front of the digits. */
export function formatPhoneNumber(
    { direction, localizeDigits }: Locale,
    phoneNumber: string,
): string {
    const text = localizeDigits(phoneNumber);
    return direction === 'rtl' ? `\u202d${text}\u202c` : text;
}

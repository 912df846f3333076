import type { EndedCount } from '@/helpers/count';
import { getLocalDay } from '@/helpers/local-day';
import type { Locale } from '@/locale/locale';
import { formatDuration, formatStatus } from '@/locale/phrases';

import { html, type Markup } from './html';

const COLUMNS = [
    { name: 'date', widthPercent: 22 },
    { name: 'start', widthPercent: 13 },
    { name: 'kicks', widthPercent: 14 },
    { name: 'duration', widthPercent: 15 },
    { name: 'status', widthPercent: 22 },
    { name: 'strength', widthPercent: 14 },
] as const;

/** About a third of a page, which bounds the gap that a table leaves when it moves to the next. */
const MAX_TABLE_LINE_COUNTS = { default: 14, tall: 9 };
/** Low enough to hold for scripts with wide characters. */
const NOTE_CHARACTERS_PER_LINE = 70;

function estimateLineCount({ note }: EndedCount): number {
    const noteLines = note?.split('\n') ?? [];
    return noteLines.reduce(
        (total, line) => total + Math.max(1, Math.ceil(line.length / NOTE_CHARACTERS_PER_LINE)),
        1,
    );
}

function groupIntoTables(counts: EndedCount[], maxLineCount: number): EndedCount[][] {
    const tables: EndedCount[][] = [];
    let remainingLineCount = 0;
    for (const count of counts) {
        const lineCount = estimateLineCount(count);
        if (lineCount > remainingLineCount) {
            tables.push([]);
            remainingLineCount = maxLineCount;
        }
        tables.at(-1)?.push(count);
        remainingLineCount -= lineCount;
    }
    return tables;
}

function renderCount(count: EndedCount, locale: Locale): Markup {
    const { startedAt, tzOffsetMin, note, strength } = count;
    // `pre-wrap` prints whitespace, so the note has none around it.
    const noteText = note !== null && html`<div dir="auto">${note}</div>`;
    return html`<tbody>
        <tr>
            <td>${locale.formatDay(getLocalDay(startedAt, tzOffsetMin), 'medium')}</td>
            <td>${locale.formatTime(startedAt, tzOffsetMin, 'minutes')}</td>
            <td>${locale.formatNumber(count.kickCount)}</td>
            <td class="duration">${formatDuration(locale, count.durationSec)}</td>
            <td>${formatStatus(locale, count)}</td>
            <td>${strength && locale.t(`strength.${strength}`)}</td>
        </tr>
        ${
            noteText &&
            html`<tr>
                <td class="note" colspan="${COLUMNS.length}">${noteText}</td>
            </tr>`
        }
    </tbody>`;
}

/** Short tables that each have a header: WebKit neither repeats a header nor keeps a row whole. */
export function renderTables(counts: EndedCount[], locale: Locale): Markup[] {
    const headerCells = COLUMNS.map(
        ({ name, widthPercent }) =>
            html`<th style="width: ${widthPercent}%">${locale.t(`report.columns.${name}`)}</th>`,
    );
    return groupIntoTables(counts, MAX_TABLE_LINE_COUNTS[locale.glyphHeight]).map(
        (tableCounts) =>
            html`<section class="block">
                <table>
                    <thead>
                        <tr>
                            ${headerCells}
                        </tr>
                    </thead>
                    ${tableCounts.map((count) => renderCount(count, locale))}
                </table>
            </section>`,
    );
}

import type { PaperSize } from '@/helpers/paper-size';
import type { Language } from '@/locale/languages';

import { html, type Markup } from './html';

/** Black and grey only, so the report survives a monochrome printer or a fax. */
export function renderStylesheet(paperSize: PaperSize, { glyphHeight }: Language): Markup {
    const { width, height, margin } = paperSize;
    return html`<style>
        @page {
            size: ${width}pt ${height}pt;
            margin: ${margin}pt;
        }
        * {
            box-sizing: border-box;
            margin: 0;
        }
        body {
            font:
                9.5pt / ${glyphHeight === 'tall' ? 1.6 : 1.35} system-ui,
                sans-serif;
            color: #000;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
        }
        header {
            display: flex;
            justify-content: space-between;
            align-items: baseline;
        }
        h1 {
            font-size: 19pt;
        }
        h2 {
            font-size: 10.5pt;
        }
        .muted,
        dt {
            color: #444;
        }
        dl {
            display: flex;
            flex-wrap: wrap;
            gap: 4pt 18pt;
            margin-top: 6pt;
            padding: 8pt 0;
            border-block: 1.5pt solid #000;
            border-bottom-width: 0.5pt;
        }
        dl div {
            flex: 1;
        }
        dd {
            font-weight: 700;
            white-space: nowrap;
        }
        dd.muted {
            font-weight: 400;
            white-space: normal;
        }
        .block {
            margin-top: 11pt;
            break-inside: avoid;
        }
        .guidance {
            padding: 7pt 9pt;
            border: 1pt solid #000;
            border-radius: 6pt;
        }
        .chart {
            display: block;
            width: 100%;
            font-size: 9px;
        }
        .legend {
            display: flex;
            gap: 5pt;
            align-items: center;
        }
        .legend span {
            margin-inline-end: 10pt;
        }
        table {
            width: 100%;
            border-collapse: collapse;
            table-layout: fixed;
        }
        th,
        td {
            padding: 2.5pt 5pt;
            text-align: start;
            vertical-align: top;
            overflow-wrap: break-word;
        }
        th {
            background: #e8e8e8;
        }
        tbody {
            border-bottom: 0.5pt solid #999;
        }
        .duration {
            font-weight: 700;
        }
        .note {
            padding-top: 0;
        }
        .note div {
            padding-inline: 7pt;
            border-inline-start: 1.5pt solid #999;
            white-space: pre-wrap;
        }
    </style>`;
}

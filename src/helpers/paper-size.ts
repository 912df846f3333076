/** Page dimensions in points. */
export interface PaperSize {
    width: number;
    height: number;
    margin: number;
}

const A4: PaperSize = { width: 595, height: 842, margin: 40 };
const LETTER: PaperSize = { width: 612, height: 792, margin: 40 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
    return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

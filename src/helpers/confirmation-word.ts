/** Folds case, width and accents, and maps the Turkish dotted and dotless i to one letter. */
function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u200e\u200f]/g, '')
        .trim()
        .toUpperCase();
}

export function matchesConfirmationWord(text: string, expectedWord: string): boolean {
    return foldText(text) === foldText(expectedWord);
}

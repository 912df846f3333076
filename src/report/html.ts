/** Markup that is safe to insert as it is. Only the `html` tag creates it. */
export interface Markup {
    readonly source: string;
}

type Content = Markup | string | number | null | false | Content[];

const ESCAPES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    "'": '&#39;',
};

function renderContent(content: Content): string {
    if (content === null || content === false) return '';
    if (Array.isArray(content)) return content.map(renderContent).join('');
    if (typeof content === 'object') return content.source;
    return String(content).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? character);
}

/** A template tag that escapes every interpolated string. Scripts run in the print view. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
    return { source: strings.map((text, i) => text + renderContent(contents[i] ?? null)).join('') };
}

import type { ArticleId } from '@/constants/articles';

import type { Locale } from './locale';
import { RESOURCES, type ArticleText } from './resources';

export function getArticleText({ language, localizeDigits }: Locale, id: ArticleId): ArticleText {
    const { title, summary, sections, keyPoint } = RESOURCES[language].loadArticles()[id];
    return {
        title: localizeDigits(title),
        summary: localizeDigits(summary),
        sections: sections.map(({ heading, body }) => ({
            heading: localizeDigits(heading),
            body: localizeDigits(body),
        })),
        keyPoint: localizeDigits(keyPoint),
    };
}

export function getWeeklyNote({ language, localizeDigits }: Locale, week: number): string {
    const note = RESOURCES[language].loadWeeks()[week];
    if (note === undefined) throw new Error(`No weekly note for week ${week} in ${language}.`);
    return localizeDigits(note);
}

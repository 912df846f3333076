export const ARTICLE_CATEGORIES = ['basics', 'placenta', 'myths'] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

/** The articles in reading order. Their text is in `locale/resources/<language>/articles.json`. */
export const ARTICLES = [
    { id: 'how-to-count', category: 'basics' },
    { id: 'what-counts', category: 'basics' },
    { id: 'your-pattern', category: 'basics' },
    { id: 'when-to-call', category: 'basics' },
    { id: 'going-in', category: 'basics' },
    { id: 'placenta-basics', category: 'placenta' },
    { id: 'anterior-placenta', category: 'placenta' },
    { id: 'counting-with-anterior-placenta', category: 'placenta' },
    { id: 'low-lying-placenta', category: 'placenta' },
    { id: 'myth-less-room', category: 'myths' },
    { id: 'myth-cold-drink', category: 'myths' },
    { id: 'myth-home-heartbeat', category: 'myths' },
    { id: 'myth-reaching-ten', category: 'myths' },
    { id: 'myth-only-less-movement', category: 'myths' },
    { id: 'myth-calling-again', category: 'myths' },
] as const satisfies readonly { id: string; category: ArticleCategory }[];

export type ArticleId = (typeof ARTICLES)[number]['id'];

import { createContext, use } from 'react';

import type { Locale } from '@/locale/locale';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
    const locale = use(LocaleContext);
    if (!locale) throw new Error('useLocale requires an enclosing LanguageScope.');
    return locale;
}

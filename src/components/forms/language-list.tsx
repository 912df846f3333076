import { useRef, type ReactElement } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/locale/languages';

import { Group } from '../layout/group';
import { ScrollContent } from '../layout/scroll-content';
import { RadioRow } from './radio-row';

const VISIBLE_ROWS_ABOVE_SELECTION = 1.5;

/** Every language in its own script. The enclosing scope's language is the selected one. */
export function LanguageList({
    onSelect,
}: {
    onSelect: (code: LanguageCode) => void;
}): ReactElement {
    const { t, language } = useLocale();
    const scrollRef = useRef<ScrollView>(null);
    const hasScrolledRef = useRef(false);

    function scrollToRow(code: LanguageCode, { nativeEvent }: LayoutChangeEvent): void {
        if (code !== language || hasScrolledRef.current) return;
        hasScrolledRef.current = true;
        const { y, height } = nativeEvent.layout;
        const offsetY = Math.max(0, y - height * VISIBLE_ROWS_ABOVE_SELECTION);
        scrollRef.current?.scrollTo({ y: offsetY, animated: false });
    }

    return (
        <ScrollContent ref={scrollRef}>
            <Group role="radiogroup" aria-label={t('settings.language')}>
                {LANGUAGE_CODES.map((code) => (
                    <RadioRow
                        key={code}
                        label={LANGUAGES[code].nativeName}
                        language={code}
                        isSelected={code === language}
                        onPress={() => onSelect(code)}
                        onLayout={(event) => scrollToRow(code, event)}
                    />
                ))}
            </Group>
        </ScrollContent>
    );
}

import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';

import { Text, type TextProps } from '../primitives/text';

/** The same words after every result, so that their presence is never a verdict. */
export function ContactGuidance({ color }: Pick<TextProps, 'color'>): ReactElement {
    const { t } = useLocale();
    return (
        <Text variant="secondary" color={color}>
            {t('safety.contactGuidance')}
        </Text>
    );
}

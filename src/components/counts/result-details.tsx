import type { ReactElement } from 'react';

import { isAutoStopped, type EndedCount } from '@/helpers/count';
import type { UsualRange } from '@/helpers/usual-range';
import { useLocale } from '@/hooks/use-locale';
import { formatUsualRange } from '@/locale/phrases';

import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface ResultDetailsProps {
    count: EndedCount;
    usualRange: UsualRange | null;
    isOnAccent?: boolean;
}

/** What follows a result's summary: that it was stopped, or the range as plain text. */
export function ResultDetails({
    count,
    usualRange,
    isOnAccent,
}: ResultDetailsProps): ReactElement | null {
    const locale = useLocale();
    const { t } = locale;
    const color = isOnAccent ? 'onAccent' : 'text';

    if (count.status === 'stopped') {
        return (
            <Text variant="subhead" color={color}>
                {t(isAutoStopped(count) ? 'status.autoStopped' : 'result.stopped')}
            </Text>
        );
    }
    if (!usualRange) return null;
    return (
        <Column gap={1}>
            <Text variant="subhead" color={color}>
                {t('result.usualRange', { range: formatUsualRange(locale, usualRange) })}
            </Text>
            <Text variant="secondary" color={isOnAccent ? 'onAccent' : 'textMuted'}>
                {t('result.rangeBasis', { count: usualRange.sampleSize })}
            </Text>
        </Column>
    );
}

import type { ReactElement } from 'react';

import { ContactGuidance } from '@/components/counts/contact-guidance';
import { ResultDetails } from '@/components/counts/result-details';
import { SaveBanner } from '@/components/feedback/save-banner';
import { Separator } from '@/components/layout/separator';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/primitives/text';
import type { EndedCount } from '@/helpers/count';
import { useCount } from '@/hooks/use-app';
import { useResultRange } from '@/hooks/use-history-queries';
import { useLocale } from '@/hooks/use-locale';
import { formatResultSummary } from '@/locale/phrases';

import { useCountPhase } from '../hooks/use-count-phase';
import { SheetOverlay } from './sheet-overlay';

function ResultCard({ count }: { count: EndedCount }): ReactElement {
    const locale = useLocale();
    const dismissResult = useCount((state) => state.dismissResult);
    const { data: usualRange = null } = useResultRange(count.id);

    return (
        <SheetOverlay>
            <Sheet title={formatResultSummary(locale, count)} onDismiss={dismissResult}>
                <SaveBanner />
                <ResultDetails count={count} usualRange={usualRange} />
                <Separator />
                <ContactGuidance />
            </Sheet>
        </SheetOverlay>
    );
}

/** The count is still running, so taps reach the bump above and through this sheet. */
function StopConfirmation(): ReactElement {
    const { t } = useLocale();
    const cancelStop = useCount((state) => state.cancelStop);
    return (
        <SheetOverlay>
            <Sheet title={t('count.stopTitle')} onDismiss={cancelStop} passesTouches>
                <Text color="textMuted">{t('count.stopBody')}</Text>
                <Separator />
                <ContactGuidance />
            </Sheet>
        </SheetOverlay>
    );
}

/** The sheets over the tap area. Their buttons are in Controls, outside it. */
export function CountSheets(): ReactElement | null {
    const result = useCount((state) => state.result);
    const phase = useCountPhase();
    if (phase === 'result' && result) return <ResultCard count={result} />;
    return phase === 'confirmingStop' ? <StopConfirmation /> : null;
}

import type { ReactElement } from 'react';

import { SaveBanner } from '@/components/feedback/save-banner';
import { OverflowScroll } from '@/components/layout/overflow-scroll';

import { useCountPhase } from '../hooks/use-count-phase';

/** The banner in the tap area. An open result card shows its own. */
export function CountSaveBanner(): ReactElement | null {
    if (useCountPhase() === 'result') return null;
    return (
        <OverflowScroll>
            <SaveBanner />
        </OverflowScroll>
    );
}

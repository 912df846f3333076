import { useDeferredValue } from 'react';

import { useCount } from '@/hooks/use-app';
import type { CountState } from '@/stores/count';

export type CountPhase = 'idle' | 'active' | 'confirmingStop' | 'result';

function getPhase({ activeCount, result, isConfirmingStop }: CountState): CountPhase {
    if (result) return 'result';
    if (!activeCount) return 'idle';
    return isConfirmingStop ? 'confirmingStop' : 'active';
}

/** Deferred, so that mounting the buttons or the result card never delays the kick number. */
export function useCountPhase(): CountPhase {
    return useDeferredValue(useCount(getPhase));
}

import { useCount } from '@/hooks/use-app';

export type CountPhase = 'idle' | 'active' | 'confirmingStop' | 'result';

export function useCountPhase(): CountPhase {
    return useCount(({ activeCount, result, isConfirmingStop }) => {
        if (result) return 'result';
        if (!activeCount) return 'idle';
        return isConfirmingStop ? 'confirmingStop' : 'active';
    });
}

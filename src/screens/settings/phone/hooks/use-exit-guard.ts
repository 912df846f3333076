import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useGoBack } from '@/hooks/use-navigation';

interface ExitGuard {
    /** True after an attempt to go back with unsaved text. */
    isConfirmingExit: boolean;
    cancelExit: () => void;
    /** Goes back without a confirmation. */
    confirmExit: () => void;
}

export function useExitGuard(hasUnsavedText: boolean): ExitGuard {
    const [state, setState] = useState<'editing' | 'confirming' | 'exiting'>('editing');
    const goBack = useEffectEvent(useGoBack());

    usePreventRemove(hasUnsavedText && state !== 'exiting', () => {
        Keyboard.dismiss();
        setState('confirming');
    });

    // The guard is lifted by a render, so the navigation has to follow it.
    useEffect(() => {
        if (state === 'exiting') goBack();
    }, [state]);

    return {
        isConfirmingExit: state === 'confirming',
        cancelExit: () => setState('editing'),
        confirmExit: () => setState('exiting'),
    };
}

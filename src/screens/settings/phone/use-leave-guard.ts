import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useGoBack } from '@/hooks/use-navigation';

interface LeaveGuard {
    /** True after an attempt to go back with unsaved text. */
    isAsking: boolean;
    stay: () => void;
    /** Goes back without asking. */
    leave: () => void;
}

export function useLeaveGuard(hasUnsavedText: boolean): LeaveGuard {
    const [state, setState] = useState<'editing' | 'asking' | 'leaving'>('editing');
    const goBack = useEffectEvent(useGoBack());

    usePreventRemove(hasUnsavedText && state !== 'leaving', () => {
        Keyboard.dismiss();
        setState('asking');
    });

    // The guard is lifted by a render, so the navigation has to follow it.
    useEffect(() => {
        if (state === 'leaving') goBack();
    }, [state]);

    return {
        isAsking: state === 'asking',
        stay: () => setState('editing'),
        leave: () => setState('leaving'),
    };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types';

const TAG = 'active-count';

// Android rejects while it has no current activity. The count does not depend on the screen.
export const keepAwake: KeepAwake = {
    activate: () => void activateKeepAwakeAsync(TAG).catch(() => undefined),
    deactivate: () => void deactivateKeepAwake(TAG).catch(() => undefined),
};

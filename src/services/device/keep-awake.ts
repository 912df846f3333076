import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types';

const TAG = 'active-count';

// Android rejects while it has no current activity. The count does not depend on the screen.
export const keepAwake: KeepAwake = {
    activate() {
        // A rejected deactivation leaves TAG registered, and Android then skips the window flag
        // on the next activity. Both native calls run in order on one queue.
        keepAwake.deactivate();
        activateKeepAwakeAsync(TAG).catch(() => undefined);
    },
    deactivate: () => void deactivateKeepAwake(TAG).catch(() => undefined),
};

import type { Clock } from '../types';

export const clock: Clock = {
    getNowMs: () => Date.now(),
    // Subtracting from 0 gives 0 for UTC, where negation would give -0.
    getTzOffsetMin: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
};

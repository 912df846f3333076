import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const TARGET_KICK_COUNT = 10;
export const AUTO_STOP_TIMEOUT_MS = 2 * HOUR_MS;
export const AUTO_STOP_DURATION_SEC = AUTO_STOP_TIMEOUT_MS / SECOND_MS;
export const RESULT_TIMEOUT_MS = 30 * MINUTE_MS;
export const MAX_NOTE_LENGTH = 500;

export const COUNT_STATUSES = ['active', 'completed', 'stopped'] as const;

export const STRENGTHS = ['gentle', 'medium', 'strong'] as const;
export type Strength = (typeof STRENGTHS)[number];

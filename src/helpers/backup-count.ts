import { z } from 'zod/v3';

import {
    AUTO_STOP_TIMEOUT_MS,
    MAX_NOTE_LENGTH,
    STRENGTHS,
    TARGET_KICK_COUNT,
} from '@/constants/count';
import { MAX_UTC_OFFSET_MIN } from '@/constants/time';

import { normalizeNote, type EndedCountWithKicks } from './count';
import { getDurationSec } from './count-transitions';

const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);

export const instantSchema = z.number().int().min(0).max(MAX_INSTANT_MS);
const idSchema = z.string().uuid();
/** The length is in code points, as in the database's check, so every stored note is accepted. */
const noteSchema = z
    .string()
    .refine((text) => text.length <= 2 * MAX_NOTE_LENGTH && [...text].length <= MAX_NOTE_LENGTH)
    .transform(normalizeNote);

function hasConsistentKicks({ kicks, kickCount, status }: EndedCountWithKicks): boolean {
    return (
        kicks.length === kickCount &&
        (kickCount === TARGET_KICK_COUNT) === (status === 'completed') &&
        kicks[0]?.atMs === 0 &&
        kicks.every(({ seq, atMs }, i) => seq === i + 1 && atMs >= (kicks[i - 1]?.atMs ?? 0))
    );
}

function hasConsistentDuration(count: EndedCountWithKicks): boolean {
    const elapsedMs = count.endedAt - count.startedAt;
    const lastKickMs = count.kicks.at(-1)?.atMs ?? 0;
    return (
        (count.status === 'completed' ? elapsedMs === lastKickMs : elapsedMs >= lastKickMs) &&
        elapsedMs <= AUTO_STOP_TIMEOUT_MS &&
        count.durationSec === getDurationSec(count.status, elapsedMs)
    );
}

/** Accepts only a count that the app could have recorded. */
export const backupCountSchema = z
    .object({
        id: idSchema,
        startedAt: instantSchema,
        tzOffsetMin: z.number().int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
        status: z.enum(['completed', 'stopped']),
        endedAt: instantSchema,
        durationSec: z.number().int(),
        kickCount: z.number().int().min(1).max(TARGET_KICK_COUNT),
        note: noteSchema.nullable(),
        strength: z.enum(STRENGTHS).nullable(),
        kicks: z.array(z.object({ id: idSchema, seq: z.number(), atMs: z.number().int() })),
    })
    .refine(hasConsistentKicks)
    .refine(hasConsistentDuration);

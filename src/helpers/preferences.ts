import { z } from 'zod/v3';

import { APPEARANCES } from '@/constants/appearance';

import { isIsoDate } from './local-day';
import { isNormalizedPhoneNumber } from './phone-number';

/** The settings that a backup carries to another phone. */
export const preferencesSchema = z.object({
    dueDate: z.string().refine(isIsoDate).nullable(),
    careTeamPhone: z.string().refine(isNormalizedPhoneNumber).nullable(),
    hapticsOn: z.boolean(),
    appearance: z.enum(APPEARANCES),
});

export type Preferences = z.infer<typeof preferencesSchema>;

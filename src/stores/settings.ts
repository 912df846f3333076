import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { TARGET_KICK_COUNT } from '@/constants/count';
import { preferencesSchema, type Preferences } from '@/helpers/preferences';
import { LANGUAGE_CODES } from '@/locale/languages';
import type { KeyValueStorage } from '@/services/types';

const settingsSchema = preferencesSchema.extend({
    schemaVersion: z.number().int(),
    /** Null until the language picker is saved. */
    language: z.enum(LANGUAGE_CODES).nullable(),
    onboardingDone: z.boolean(),
    /** The kicks of an auto-stopped count whose notice has not been dismissed. */
    autoStopKickCount: z.number().int().min(1).max(TARGET_KICK_COUNT).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
    schemaVersion: 1,
    language: null,
    onboardingDone: false,
    dueDate: null,
    careTeamPhone: null,
    hapticsOn: true,
    appearance: 'automatic',
    autoStopKickCount: null,
};

export interface SettingsState extends Settings {
    /** True while a change exists only in memory. */
    hasUnsavedChanges: boolean;
    update: (changes: Partial<Settings>) => void;
    retrySave: () => void;
    /** Takes the preferences that the user has not set on this phone. */
    mergePreferences: (preferences: Preferences) => void;
    reset: () => void;
}

/** The valid stored values. Each key holds JSON and is validated alone. */
function readSettings(storage: KeyValueStorage): Partial<Settings> {
    const entries = Object.entries(settingsSchema.shape).flatMap(([key, schema]) => {
        const json = storage.getString(key);
        try {
            return json === undefined ? [] : [[key, schema.parse(JSON.parse(json))]];
        } catch {
            return [];
        }
    });
    return Object.fromEntries(entries);
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
    let unsavedChanges: Partial<Settings> = {};

    /** Returns false, and keeps the changes for a retry, if a write throws. */
    function saveChanges(): boolean {
        try {
            for (const [key, value] of Object.entries(unsavedChanges)) {
                storage.setString(key, JSON.stringify(value));
            }
            unsavedChanges = {};
            return true;
        } catch {
            return false;
        }
    }

    return createStore((set, get) => ({
        ...DEFAULT_SETTINGS,
        ...readSettings(storage),
        hasUnsavedChanges: false,

        update(changes) {
            unsavedChanges = { schemaVersion: get().schemaVersion, ...unsavedChanges, ...changes };
            set({ ...changes, hasUnsavedChanges: !saveChanges() });
        },

        retrySave: () => set({ hasUnsavedChanges: !saveChanges() }),

        mergePreferences(preferences) {
            const current = { ...readSettings(storage), ...unsavedChanges };
            get().update({
                dueDate: current.dueDate ?? preferences.dueDate,
                careTeamPhone: current.careTeamPhone ?? preferences.careTeamPhone,
                hapticsOn: current.hapticsOn ?? preferences.hapticsOn,
                appearance: current.appearance ?? preferences.appearance,
            });
        },

        reset() {
            storage.clear();
            unsavedChanges = {};
            set({ ...DEFAULT_SETTINGS, hasUnsavedChanges: false });
        },
    }));
}

import type { Database } from '@/db/database';
import { LANGUAGES } from '@/locale/languages';
import { createClock } from '@/services/device/clock';
import type { AppServices } from '@/services/types';

import { throwIfFaulty } from '../faults';
import { DateInput } from './date-picker';
import { files } from './files';
import { createScreenReader } from './screen-reader';

export function createPreviewServices(database: Database, fontScale: number): AppServices {
    return {
        openDatabase: () => database,
        storage: {
            getString: (key) => localStorage.getItem(key) ?? undefined,
            setString: (key, value) => localStorage.setItem(key, value),
            clear: () => localStorage.clear(),
        },
        clock: createClock(),
        createId: () => crypto.randomUUID(),
        playHaptic: () => undefined,
        // An exception in an effect is the shortest way to the error boundary.
        keepAwake: { activate: () => throwIfFaulty('crash'), deactivate: () => undefined },
        screenReader: createScreenReader(),
        system: {
            getLocale: () => ({
                languageTags: [...navigator.languages],
                regionCode: new Intl.Locale(navigator.language).region ?? null,
                uses24HourClock: null,
            }),
            getFontScale: () => fontScale,
            setLanguage(language) {
                document.documentElement.lang = language;
                document.documentElement.dir = LANGUAGES[language].direction;
            },
        },
        files,
        datePicker: { type: 'inline', Component: DateInput },
        async dialNumber(phoneNumber) {
            throwIfFaulty('call');
            window.alert(`A phone would now call ${phoneNumber}.`);
        },
    };
}

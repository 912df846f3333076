import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../types';
import { createClock } from './clock';
import { openDatabase } from './database';
import { createDatePicker } from './date-picker';
import { dialNumber } from './dialer';
import { files } from './files';
import { playHaptic } from './haptics';
import { keepAwake } from './keep-awake';
import { screenReader } from './screen-reader';
import { createStorage } from './storage';
import { system } from './system';

export function createDeviceServices(): AppServices {
    return {
        openDatabase,
        storage: createStorage(),
        clock: createClock(),
        createId: randomUUID,
        playHaptic,
        keepAwake,
        screenReader,
        system,
        files,
        datePicker: createDatePicker(),
        dialNumber,
    };
}

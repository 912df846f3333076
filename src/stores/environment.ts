import { createStore, type StoreApi } from 'zustand';

import { getLocalDay, type EpochDay } from '@/helpers/local-day';
import type { DeviceLocale } from '@/locale/device-locale';
import type { AppServices } from '@/services/types';

interface Environment {
    today: EpochDay;
    deviceLocale: DeviceLocale;
    fontScale: number;
}

/** Device state that changes outside the app. */
export interface EnvironmentState extends Environment {
    refresh: () => void;
}

function readEnvironment({ clock, system }: AppServices): Environment {
    const nowMs = clock.getNowMs();
    return {
        today: getLocalDay(nowMs, clock.getTzOffsetMin(nowMs)),
        deviceLocale: system.getLocale(),
        fontScale: system.getFontScale(),
    };
}

export function createEnvironmentStore(services: AppServices): StoreApi<EnvironmentState> {
    return createStore((set) => ({
        ...readEnvironment(services),
        refresh: () => set(readEnvironment(services)),
    }));
}

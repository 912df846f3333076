import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProvider } from '@/components/providers/app-provider';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/use-double-tap-guard';
import { createApp } from '@/stores/app';

import { NOW_MS } from './counts';
import { createTestDevice } from './device';

const TOUCHES_DOWN_EVENT_TYPE = 1;
const appStateListeners = new Set();

beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Runs timers and promises for `durationMs`. */
export async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries deliver their results, without moving the clock by a visible amount. */
export async function flushUpdates() {
    await advanceTime(1);
    await advanceTime(1);
}

/** Starts the real app, with its real routes, on `device`. */
export async function launchApp(device, initialUrl = '/') {
    const app = createApp(device.services);
    const wrapper = ({ children }) => <AppProvider app={app}>{children}</AppProvider>;
    renderRouter('./src/routes', { wrapper, initialUrl });
    await flushUpdates();
    return app;
}

export async function launchOnNewDevice({ url, ...options } = {}) {
    const device = await createTestDevice(options);
    await launchApp(device, url);
    return device;
}

/** Kills the app, and starts it again `downtimeMs` later. */
export async function relaunchApp(device, downtimeMs = 0, initialUrl = '/') {
    screen.unmount();
    jest.setSystemTime(Date.now() + downtimeMs);
    await launchApp(device, initialUrl);
}

/** Moves the clock without running timers, as in the background, then foregrounds the app. */
export async function resumeAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    act(() => [...appStateListeners].forEach((listener) => listener('active')));
    await flushUpdates();
}

/** Emits one native touch-down event that carries `fingerCount` new fingers. */
export function touchBump(fingerCount = 1) {
    const touches = Array.from({ length: fingerCount }, (_, id) => ({ id, x: 100, y: 100 }));
    act(() => {
        DeviceEventEmitter.emit('onGestureHandlerEvent', {
            handlerTag: getByGestureTestId('kick').handlerTag,
            eventType: TOUCHES_DOWN_EVENT_TYPE,
            numberOfTouches: fingerCount,
            changedTouches: touches,
            allTouches: touches,
        });
    });
}

/** Taps `tapCount` times, `intervalMs` apart. */
export async function tapBump(tapCount, intervalMs = 0) {
    for (let index = 0; index < tapCount; index++) {
        if (index > 0) await advanceTime(intervalMs);
        touchBump();
    }
    await flushUpdates();
}

/** Presses as a person would: after a new button has stopped ignoring double taps. */
export async function press(name, role = 'button') {
    if (screen.queryByRole(role, { name, disabled: true }))
        await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}

export async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushUpdates();
}

export function getBump(kickCount) {
    return screen.getByRole('button', { name: `Record kick, ${kickCount} so far` });
}

/** The accessible names of History's rows, top to bottom. */
export function getHistoryRows() {
    return screen
        .queryAllByRole('button', { name: /kicks?, (Completed|Stopped)/ })
        .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

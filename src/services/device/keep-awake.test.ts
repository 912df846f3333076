import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

/** Models Android: the tags outlive an activity, and the window flag does not. */
function createAndroidDevice() {
    const tags = new Set();
    const device = { activity: { isScreenKeptOn: false } };

    function getActivity() {
        if (!device.activity) throw new Error('The current activity is no longer available');
        return device.activity;
    }

    activateKeepAwakeAsync.mockImplementation(async (tag) => {
        const activity = getActivity();
        if (tags.size === 0) activity.isScreenKeptOn = true;
        tags.add(tag);
    });
    deactivateKeepAwake.mockImplementation(async (tag) => {
        const activity = getActivity();
        if (tags.delete(tag) && tags.size === 0) activity.isScreenKeptOn = false;
    });
    return device;
}

test('activate keeps the screen on', () => {
    const device = createAndroidDevice();

    keepAwake.activate();

    expect(device.activity.isScreenKeptOn).toBe(true);
});

test('deactivate directly after activate releases the screen', async () => {
    const device = createAndroidDevice();

    keepAwake.activate();
    keepAwake.deactivate();
    await new Promise(setImmediate);

    expect(device.activity.isScreenKeptOn).toBe(false);
});

test('activate keeps a new activity on after deactivate failed without an activity', () => {
    const device = createAndroidDevice();
    keepAwake.activate();
    device.activity = null;
    keepAwake.deactivate();
    device.activity = { isScreenKeptOn: false };

    keepAwake.activate();

    expect(device.activity.isScreenKeptOn).toBe(true);
});

test('activate without an activity does not throw', () => {
    createAndroidDevice().activity = null;

    expect(() => keepAwake.activate()).not.toThrow();
});

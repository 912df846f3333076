import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screen-reader';

test('announce posts the text once', () => {
    screenReader.announce('Record kick, 1 so far');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['Record kick, 1 so far'],
    ]);
});

test('moveFocus sends a focus event to the host instance', () => {
    const target = {};

    screenReader.moveFocus(target);

    expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([[target, 'focus']]);
});

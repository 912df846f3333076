import { impactAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
}));

test('playHaptic requests one light impact', () => {
    playHaptic();

    expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('playHaptic handles a rejected impact', () => {
    const rejection = Promise.reject(new Error('Haptic.impactAsync is not available'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    impactAsync.mockReturnValueOnce(rejection);

    playHaptic();

    expect(catchSpy).toHaveBeenCalledTimes(1);
});

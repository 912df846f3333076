import { Linking } from 'react-native';

import { dialNumber } from './dialer';

beforeEach(() => jest.clearAllMocks());

test('dialNumber opens a tel URL with the plus sign unescaped', async () => {
    await dialNumber('+442079460000');

    expect(Linking.openURL.mock.calls).toEqual([['tel:+442079460000']]);
});

test('dialNumber skips canOpenURL, which needs a declared query on Android', async () => {
    await dialNumber('5550100');

    expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('dialNumber rejects on a device that cannot place calls', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:5550100'));

    await expect(dialNumber('5550100')).rejects.toThrow('Unable to open URL: tel:5550100');
});

import { createMMKV } from 'react-native-mmkv';

import { createStorage } from './storage';

// Under Jest, createMMKV returns the library's own in-memory instance and needs no native module.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
    createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('the instance id is "settings" at the default path, which is excluded from backups', () => {
    createStorage();

    expect(createMMKV).toHaveBeenLastCalledWith({ id: 'settings' });
});

test('getString returns the stored value', () => {
    const storage = createStorage();

    storage.setString('language', '"ar"');

    expect(storage.getString('language')).toBe('"ar"');
});

test('getString returns undefined after clear', () => {
    const storage = createStorage();
    storage.setString('language', '"ar"');

    storage.clear();

    expect(storage.getString('language')).toBeUndefined();
});

test('setString throws when the native write fails', () => {
    createMMKV.mockReturnValueOnce({
        set: () => {
            throw new Error('Failed to set value');
        },
    });

    expect(() => createStorage().setString('language', '"ar"')).toThrow('Failed to set value');
});

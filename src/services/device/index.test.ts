import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';

import { createDeviceServices } from '.';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));

test('creating the services does not open the database, whose failure needs the error screen', () => {
    createDeviceServices();

    expect(openDatabaseSync).not.toHaveBeenCalled();
});

test('createId returns the UUID from expo-crypto', () => {
    randomUUID.mockReturnValueOnce('3b241101-e2bb-4255-8caf-4136c566a962');

    expect(createDeviceServices().createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

import { Linking } from 'react-native';

export async function dialNumber(phoneNumber: string): Promise<void> {
    await Linking.openURL(`tel:${phoneNumber}`);
}

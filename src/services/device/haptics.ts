import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic(): void {
    // There is no availability check: a device without a haptic engine rejects.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

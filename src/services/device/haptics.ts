import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic(): void {
    // There is no availability check, and a kick must not depend on the result.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { useApp, useCount } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { useFocusOnChange } from '@/hooks/use-screen-reader';
import { getKickCount } from '@/stores/count';

import { useCountPhase, type CountPhase } from '../hooks/use-count-phase';

const UNREACHABLE_DISTANCE = 100_000;

/** A screen reader's double-tap sends no touch-down, and each system delivers it differently. */
function getActivationProps(onActivate: () => void): ViewProps {
    return Platform.OS === 'android'
        ? { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate }
        : { onAccessibilityTap: onActivate };
}

function hasRemovedFocusedControl(previous: CountPhase, next: CountPhase): boolean {
    return next === 'idle' || (previous === 'confirmingStop' && next === 'active');
}

/** The bump as a screen reader finds it. Separate, so that a kick does not update the gesture. */
function KickButton({ onActivate }: { onActivate: () => void }): ReactElement {
    const { t, language } = useLocale();
    const kickCount = useCount(getKickCount);
    const phase = useCountPhase();
    const buttonRef = useFocusOnChange<View, CountPhase>(phase, hasRemovedFocusedControl);

    return (
        <View
            ref={buttonRef}
            accessible
            role="button"
            aria-label={t('count.recordKick', { kicks: kickCount })}
            aria-disabled={phase === 'result'}
            accessibilityLanguage={language}
            style={styles.fill}
            {...getActivationProps(onActivate)}
        />
    );
}

/** The invisible surface under the number and the illustration. Every touch-down is a kick. */
export function TapTarget({ onKick }: { onKick: (kickNumber: number) => void }): ReactElement {
    const { t } = useLocale();
    const { services, countStore, settingsStore } = useApp();

    function recordKick(): void {
        const kickNumber = countStore.getState().recordKick();
        if (kickNumber === null) return;
        if (settingsStore.getState().hapticsOn) services.playHaptic();
        services.screenReader.announce(t('count.recordKick', { kicks: kickNumber }));
        onKick(kickNumber);
    }

    // A pan that never activates reports every finger, which a tap gesture or a Pressable does not.
    // Unlike a manual gesture on iOS, it also ends when they lift. iOS batches fingers in one event.
    const gesture = Gesture.Pan()
        .minDistance(UNREACHABLE_DISTANCE)
        .runOnJS(true)
        .onTouchesDown((event) => event.changedTouches.forEach(recordKick))
        .withTestId('kick');

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.fill}>
                <KickButton onActivate={recordKick} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    fill: { position: 'absolute', inset: 0 },
});

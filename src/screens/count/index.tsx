import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { UrgentLink } from '@/components/buttons/urgent-link';

import { AnimatedBump } from './components/animated-bump';
import { AutoStopNotice } from './components/auto-stop-notice';
import { Controls } from './components/controls';
import { CountHeader } from './components/count-header';
import { CountSaveBanner } from './components/count-save-banner';
import { CountSheets } from './components/count-sheets';
import { IllustrationFrame } from './components/illustration-frame';
import { KeepAwake } from './components/keep-awake';
import { TapTarget } from './components/tap-target';
import { useKickAnimation } from './hooks/use-kick-animation';

/** Subscribes to no count state: each part reads its own, so a tap re-renders only those parts. */
export function CountScreen(): ReactElement {
    const animation = useKickAnimation();

    return (
        <View style={styles.screen}>
            <View style={styles.tapArea}>
                <View style={styles.tint} />
                <TapTarget onKick={animation.play} />
                <View pointerEvents="box-none" style={styles.content}>
                    <CountHeader />
                    <AutoStopNotice />
                    <CountSaveBanner />
                    <IllustrationFrame>
                        <AnimatedBump animation={animation} />
                    </IllustrationFrame>
                </View>
                <CountSheets />
            </View>
            <View style={styles.footer}>
                <Controls />
                <UrgentLink />
            </View>
            <KeepAwake />
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    tapArea: { flex: 1 },
    tint: {
        position: 'absolute',
        inset: 0,
        borderBottomStartRadius: theme.radius.card,
        borderBottomEndRadius: theme.radius.card,
        backgroundColor: theme.colors.tapSurface,
    },
    content: {
        flex: 1,
        gap: theme.space(2),
        paddingTop: runtime.insets.top + theme.space(4),
        paddingHorizontal: theme.space(4),
    },
    footer: {
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        paddingHorizontal: theme.space(4),
    },
}));

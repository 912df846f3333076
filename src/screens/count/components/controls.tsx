import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ButtonPair } from '@/components/buttons/button-pair';
import { Text } from '@/components/primitives/text';
import { useApp, useCount } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { getKickCount } from '@/stores/count';

import { useCountPhase, type CountPhase } from '../hooks/use-count-phase';

function PhaseButtons({ phase }: { phase: CountPhase }): ReactElement {
    const { t } = useLocale();
    const { countStore, services } = useApp();
    const hasPendingWrites = useCount((state) => state.pendingWrites.length > 0);
    const { requestStop, cancelStop, confirmStop, dismissResult } = countStore.getState();

    function undoKick(): void {
        countStore.getState().undoKick();
        const kicks = getKickCount(countStore.getState());
        services.screenReader.announce(t('count.undone', { kicks }));
    }

    function openNote(): void {
        const { result } = countStore.getState();
        if (result)
            router.push({ pathname: '/counts/[id]', params: { id: result.id, focus: 'note' } });
        dismissResult();
    }

    if (phase === 'result') {
        return (
            <ButtonPair
                key="result"
                start={{
                    guardsDoubleTap: true,
                    label: t('count.addNote'),
                    isDisabled: hasPendingWrites,
                    onPress: openNote,
                }}
                end={{ label: t('common.done'), onPress: dismissResult }}
            />
        );
    }
    if (phase === 'confirmingStop') {
        // Cancel takes the position of Stop, so a double tap on Stop cannot end the count.
        return (
            <ButtonPair
                start={{ label: t('count.confirmStop'), variant: 'primary', onPress: confirmStop }}
                end={{ label: t('common.cancel'), variant: 'secondary', onPress: cancelStop }}
            />
        );
    }
    const shared = { variant: 'secondary', isDisabled: phase === 'idle' } as const;
    return (
        <ButtonPair
            start={{ ...shared, label: t('count.undo'), icon: 'undo', onPress: undoKick }}
            end={{ ...shared, label: t('count.stop'), icon: 'stop', onPress: requestStop }}
        />
    );
}

/** The row under the tap area. Its height is the same idle and active. */
export function Controls(): ReactElement {
    const { t } = useLocale();
    const phase = useCountPhase();
    if (useIsLargeText()) return <PhaseButtons phase={phase} />;

    // The safety line keeps its space while it is invisible under the buttons.
    const isIdle = phase === 'idle';
    return (
        <View style={styles.row}>
            <View aria-hidden={!isIdle} style={styles.safetyLine(isIdle)}>
                <Text variant="secondary" color="textMuted" align="center">
                    {t('safety.doNotWaitToCount')}
                </Text>
            </View>
            {!isIdle && (
                <View style={styles.buttons}>
                    <PhaseButtons phase={phase} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { minHeight: theme.size.button + theme.space(1), justifyContent: 'center' },
    safetyLine: (isVisible: boolean) => ({ opacity: isVisible ? 1 : 0 }),
    buttons: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
}));

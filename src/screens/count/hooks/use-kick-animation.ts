import {
    Easing,
    ReduceMotion,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';

const DURATION_MS = 420;

export interface KickAnimation {
    /** Runs from 0 to 1 after each tap, and rests at 1. */
    progress: SharedValue<number>;
    kickNumber: SharedValue<number>;
    play: (kickNumber: number) => void;
}

export function useKickAnimation(): KickAnimation {
    const progress = useSharedValue(1);
    const kickNumber = useSharedValue(0);

    function play(nextKickNumber: number): void {
        kickNumber.set(nextKickNumber);
        progress.set(0);
        // Under reduced motion the timing still runs, and AnimatedBump changes only opacity.
        const timing = {
            duration: DURATION_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
        };
        progress.set(withTiming(1, timing));
    }

    return { progress, kickNumber, play };
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { BumpBody, BumpFootprint, BumpRipples } from '@/components/illustrations/bump';

import type { KickAnimation } from '../hooks/use-kick-animation';

/** The swell over the animation's progress: out fast, back past rest, then settled. */
const SWELL_PROGRESS = [0, 0.1, 0.24, 0.62, 0.82, 1];
const SWELL_AMOUNT = [0, 0.8, 1, -0.25, 0.1, 0];
/** Radians between successive footprint positions. The golden angle spreads them evenly. */
const FOOTPRINT_ANGLE_STEP = 2.4;
const FOOTPRINT_OFFSET = 12;

export function AnimatedBump({ animation }: { animation: KickAnimation }): ReactElement {
    const { progress, kickNumber } = animation;
    const motionScale = useReducedMotion() ? 0 : 1;

    const bodyStyle = useAnimatedStyle(() => {
        const swell = interpolate(progress.get(), SWELL_PROGRESS, SWELL_AMOUNT) * motionScale;
        return { transform: [{ translateX: swell * 4 }, { scaleX: 1 + swell * 0.035 }] };
    });

    const footprintStyle = useAnimatedStyle(() => {
        const press = interpolate(progress.get(), [0, 0.12, 0.5, 1], [0.5, 1, 1, 0]);
        const angle = kickNumber.get() * FOOTPRINT_ANGLE_STEP;
        const offset = press * motionScale * FOOTPRINT_OFFSET;
        return {
            opacity: 0.55 + press * 0.45,
            transform: [
                { translateX: Math.cos(angle) * offset },
                { translateY: Math.sin(angle) * offset },
                { scale: 1 + press * motionScale * 0.14 },
            ],
        };
    });

    const ripplesStyle = useAnimatedStyle(() => ({
        opacity: interpolate(progress.get(), [0, 0.25, 1], [0, 1, 0]) * motionScale,
        transform: [{ scale: 1 + progress.get() * (1 - progress.get() / 2) * 0.14 * motionScale }],
    }));

    return (
        <>
            <Animated.View style={[StyleSheet.absoluteFill, bodyStyle]}>
                <BumpBody />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, ripplesStyle]}>
                <BumpRipples />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, footprintStyle]}>
                <BumpFootprint />
            </Animated.View>
        </>
    );
}

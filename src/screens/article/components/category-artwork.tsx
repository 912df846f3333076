import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { Footprint } from '@/components/illustrations/bump';
import type { ArticleCategory } from '@/constants/articles';
import { TARGET_KICK_COUNT } from '@/constants/count';
import { FIXED_COLORS } from '@/theme/themes';

const FILL_COLOR = FIXED_COLORS.accent;
const SHADE_COLOR = '#E57A4B';

/** Ten dots around the footprint. */
const BASICS = (
    <G>
        <Circle r={42} fill={FILL_COLOR} />
        {Array.from({ length: TARGET_KICK_COUNT }, (_, index) => (
            <Circle
                key={index}
                cy={-59}
                r={5.5}
                fill={SHADE_COLOR}
                opacity={index < 7 ? 1 : 0.25}
                transform={`rotate(${(index * 360) / TARGET_KICK_COUNT})`}
            />
        ))}
        <Footprint transform="translate(-3 2) rotate(20)" />
    </G>
);

/** The womb, with a placenta on its front wall. */
const PLACENTA = (
    <G>
        <Circle r={66} fill={FILL_COLOR} opacity={0.35} />
        <Circle r={55} fill={FILL_COLOR} />
        <G fill="none" stroke={SHADE_COLOR} strokeLinecap="round">
            <Path d="M42.5-27.5A50.5 50.5 0 0 1 42.5 27.5" strokeWidth={17} />
            <Path d="M44 4C24 0 30 30 12 32c-12 1-14-13-4-13s6 20-14 20" strokeWidth={3} />
        </G>
        <Footprint transform="translate(-16 -6) rotate(22)" />
    </G>
);

/** Something heard, and the answer to it. */
const MYTHS = (
    <G>
        <G fill={SHADE_COLOR}>
            <Path
                d="M-68-56h52a22 22 0 0 1 22 22v14A22 22 0 0 1-16 2h-42l-18 14V.5A22 22 0 0 1-90-20v-14a22 22 0 0 1 22-22z"
                opacity={0.3}
            />
            {[-60, -42, -24].map((cx) => (
                <Circle key={cx} cx={cx} cy={-28} r={4.5} />
            ))}
        </G>
        <Path
            d="M12-28h52a26 26 0 0 1 26 26v24a26 26 0 0 1-16 24v16L54 48H12a26 26 0 0 1-26-26V-2a26 26 0 0 1 26-26z"
            fill={FILL_COLOR}
        />
        <Footprint transform="translate(35 12) rotate(20) scale(.95)" />
    </G>
);

const ARTWORK: Record<ArticleCategory, ReactElement> = {
    basics: BASICS,
    placenta: PLACENTA,
    myths: MYTHS,
};

export function CategoryArtwork({ category }: { category: ArticleCategory }): ReactElement {
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="-120 -80 240 160">
                {ARTWORK[category]}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    frame: {
        height: 168,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.tapSurface,
    },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

import { Row } from '../primitives/stack';

interface SegmentedProgressProps {
    filledCount: number;
    segmentCount: number;
    fillColor: ColorName;
    trackColor: ColorName;
}

function Segment({ color }: { color: ColorName }): ReactElement {
    return <View style={styles.segment(color)} />;
}

/** Decorative: the figure beside it gives the same value. */
export function SegmentedProgress(props: SegmentedProgressProps): ReactElement {
    const { filledCount, segmentCount, fillColor, trackColor } = props;
    return (
        <Row gap={1} aria-hidden>
            {Array.from({ length: segmentCount }, (_, index) => (
                <Segment key={index} color={index < filledCount ? fillColor : trackColor} />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    segment: (color: ColorName) => ({
        flex: 1,
        height: 8,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[color],
    }),
}));

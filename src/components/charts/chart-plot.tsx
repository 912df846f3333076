import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ChartFrame, ChartGeometry } from '@/helpers/chart-geometry';

interface ChartPlotProps {
    frame: ChartFrame;
    geometry: ChartGeometry;
    /** The center of the selected day's column. */
    selectedX: number;
}

export function ChartPlot({ frame, geometry, selectedX }: ChartPlotProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const { gridLines, bars, dots, rings } = geometry;

    return (
        <Svg width={frame.width} height={frame.height}>
            <Line
                x1={selectedX}
                x2={selectedX}
                y2={gridLines[0]?.y}
                stroke={colors.textMuted}
                strokeDasharray="2 3"
            />
            {gridLines.map(({ y }) => (
                <Line key={y} x2={frame.width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {bars.map((bar) => (
                <Rect key={bar.x} {...bar} fill={colors.chartMark} />
            ))}
            {dots.map((dot, index) => (
                <Circle key={index} {...dot} fill={colors.chartMark} stroke={colors.surface} />
            ))}
            {rings.map((ring) => (
                <Circle
                    key={ring.cx}
                    {...ring}
                    fill="none"
                    stroke={colors.text}
                    strokeWidth={1.5}
                />
            ))}
        </Svg>
    );
}

import { clamp } from './clamp';
import { getDayCount, type EpochDay, type Period } from './local-day';

/** The counts that started on one local day. */
export interface DaySummary {
    day: EpochDay;
    /** Durations of the completed counts, shortest first. */
    completedDurationsSec: number[];
    stoppedCount: number;
}

export interface ChartData {
    period: Period;
    /** Only the days that have a count, oldest first. */
    days: DaySummary[];
}

export interface ChartFrame {
    width: number;
    height: number;
    isMirrored: boolean;
}

interface Circle {
    cx: number;
    cy: number;
    r: number;
}

export interface ChartGeometry {
    gridLines: { minutes: number; y: number }[];
    /** Each day's shortest completed count. */
    bars: { x: number; y: number; width: number; height: number; rx: number }[];
    /** The other completed counts. */
    dots: Circle[];
    /** Days with a stopped count, below the axis. */
    rings: Circle[];
}

const GRID_INTERVAL_COUNT = 3;
const GRID_STEPS_MIN = [5, 10, 15, 20, 30];
const MAX_GRID_STEP_MIN = 40;
const TOP_PADDING = 10;
const RING_ROW_HEIGHT = 22;
const MAX_BAR_WIDTH = 18;
const MIN_BAR_HEIGHT = 4;

function getGridStepMin(days: DaySummary[]): number {
    const longestSec = Math.max(0, ...days.map((day) => day.completedDurationsSec.at(-1) ?? 0));
    const coversLongest = (stepMin: number): boolean =>
        stepMin * GRID_INTERVAL_COUNT * 60 >= longestSec;
    return GRID_STEPS_MIN.find(coversLongest) ?? MAX_GRID_STEP_MIN;
}

export function getDayCenterX(period: Period, frame: ChartFrame, day: EpochDay): number {
    const x = ((day - period.firstDay + 0.5) * frame.width) / getDayCount(period);
    return frame.isMirrored ? frame.width - x : x;
}

export function getDayAtX(period: Period, frame: ChartFrame, x: number): EpochDay {
    const fraction = (frame.isMirrored ? frame.width - x : x) / frame.width;
    const day = period.firstDay + Math.floor(fraction * getDayCount(period));
    return clamp(day, period.firstDay, period.lastDay);
}

/** The shapes of the chart, drawn by both the screen and the PDF. */
export function calculateChartGeometry(data: ChartData, frame: ChartFrame): ChartGeometry {
    const stepMin = getGridStepMin(data.days);
    const axisY = frame.height - RING_ROW_HEIGHT;
    const heightPerSec = (axisY - TOP_PADDING) / (stepMin * GRID_INTERVAL_COUNT * 60);
    const columnWidth = frame.width / getDayCount(data.period);
    const barWidth = Math.min(columnWidth * 0.64, MAX_BAR_WIDTH);
    const markRadius = Math.min(barWidth / 2, 4);

    const gridLines = Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, index) => ({
        minutes: index * stepMin,
        y: axisY - index * stepMin * 60 * heightPerSec,
    }));
    const geometry: ChartGeometry = { gridLines, bars: [], dots: [], rings: [] };

    for (const { day, completedDurationsSec, stoppedCount } of data.days) {
        const cx = getDayCenterX(data.period, frame, day);
        const [shortestSec, ...otherDurationsSec] = completedDurationsSec;
        if (shortestSec !== undefined) {
            const height = Math.max(shortestSec * heightPerSec, MIN_BAR_HEIGHT);
            const rx = Math.min(markRadius, height / 2);
            const x = cx - barWidth / 2;
            geometry.bars.push({ x, y: axisY - height, width: barWidth, height, rx });
        }
        for (const durationSec of otherDurationsSec) {
            geometry.dots.push({ cx, cy: axisY - durationSec * heightPerSec, r: markRadius });
        }
        if (stoppedCount > 0) {
            geometry.rings.push({ cx, cy: axisY + RING_ROW_HEIGHT / 2, r: markRadius });
        }
    }
    return geometry;
}

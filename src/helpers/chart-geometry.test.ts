import { calculateChartGeometry, getDayAtX, getDayCenterX } from './chart-geometry';

// Columns are 50 wide. The axis is at y = 130 and the top grid line at y = 10.
const PERIOD = { firstDay: 100, lastDay: 106 };
const FRAME = { width: 350, height: 152, isMirrored: false };
const MIRRORED_FRAME = { ...FRAME, isMirrored: true };

function calculateForFirstDay(durationsMin, stoppedCount = 0, frame = FRAME) {
    const completedDurationsSec = durationsMin.map((minutes) => minutes * 60);
    const days = [{ day: 100, completedDurationsSec, stoppedCount }];
    return calculateChartGeometry({ period: PERIOD, days }, frame);
}

test("the bar is the day's shortest completed count", () => {
    expect(calculateForFirstDay([12, 100]).bars).toEqual([
        { x: 16, y: 118, width: 18, height: 12, rx: 4 },
    ]);
});

test("the day's other completed counts are dots", () => {
    expect(calculateForFirstDay([12, 60, 100]).dots).toEqual([
        { cx: 25, cy: 70, r: 4 },
        { cx: 25, cy: 30, r: 4 },
    ]);
});

test('a count of 0 s still has a visible bar', () => {
    expect(calculateForFirstDay([0]).bars).toMatchObject([{ y: 126, height: 4 }]);
});

test('a day with only stopped counts has one ring below the axis and no bar', () => {
    expect(calculateForFirstDay([], 2)).toMatchObject({
        bars: [],
        dots: [],
        rings: [{ cx: 25, cy: 141, r: 4 }],
    });
});

test('a period without counts has only grid lines', () => {
    expect(calculateChartGeometry({ period: PERIOD, days: [] }, FRAME)).toEqual({
        gridLines: [
            { minutes: 0, y: 130 },
            { minutes: 5, y: 90 },
            { minutes: 10, y: 50 },
            { minutes: 15, y: 10 },
        ],
        bars: [],
        dots: [],
        rings: [],
    });
});

test.each([
    [15, 15],
    [16, 30],
    [31, 45],
    [46, 60],
    [90, 90],
    [91, 120],
    [120, 120],
])('a dot at %i min extends the axis to %i min', (dotMinutes, expectedMinutes) => {
    expect(calculateForFirstDay([1, dotMinutes]).gridLines.at(-1).minutes).toBe(expectedMinutes);
});

test('a mirrored chart has its first day on the right', () => {
    expect(calculateForFirstDay([12, 100], 1, MIRRORED_FRAME)).toMatchObject({
        bars: [{ x: 316 }],
        dots: [{ cx: 325 }],
        rings: [{ cx: 325 }],
    });
});

describe('getDayAtX', () => {
    test.each([
        [-20, 100],
        [49, 100],
        [50, 101],
        [350, 106],
        [900, 106],
    ])('maps x = %i to day %i', (x, expectedDay) => {
        expect(getDayAtX(PERIOD, FRAME, x)).toBe(expectedDay);
    });

    test.each([FRAME, MIRRORED_FRAME])('inverts getDayCenterX in the frame %j', (frame) => {
        const days = [100, 101, 102, 103, 104, 105, 106];
        const centers = days.map((day) => getDayCenterX(PERIOD, frame, day));
        expect(centers.map((x) => getDayAtX(PERIOD, frame, x))).toEqual(days);
    });
});

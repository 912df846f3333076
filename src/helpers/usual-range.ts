const MIN_SAMPLE_SIZE = 5;
export const MAX_SAMPLE_SIZE = 10;

export interface UsualRange {
    lowerMin: number;
    upperMin: number;
    sampleSize: number;
}

/** `durationsSec` holds the durations of completed counts, newest first. */
export function calculateUsualRange(durationsSec: readonly number[]): UsualRange | null {
    const sample = durationsSec.slice(0, MAX_SAMPLE_SIZE).sort((a, b) => a - b);
    if (sample.length < MIN_SAMPLE_SIZE) return null;

    const trimmedSample = sample.length === MAX_SAMPLE_SIZE ? sample.slice(1, -1) : sample;
    // No duration is displayed as less than 1 min, so neither is a bound.
    return {
        lowerMin: Math.max(1, Math.floor(Math.min(...trimmedSample) / 60)),
        upperMin: Math.max(1, Math.ceil(Math.max(...trimmedSample) / 60)),
        sampleSize: sample.length,
    };
}

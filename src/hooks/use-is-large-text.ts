import { useEnvironment } from './use-app';

const LARGE_FONT_SCALE = 1.3;

/** True when the system text size calls for stacked layouts. */
export function useIsLargeText(): boolean {
    return useEnvironment((state) => state.fontScale >= LARGE_FONT_SCALE);
}

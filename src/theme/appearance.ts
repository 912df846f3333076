import { UnistylesRuntime } from 'react-native-unistyles';

import type { Appearance } from '@/constants/appearance';

export function applyAppearance(appearance: Appearance): void {
    UnistylesRuntime.setAdaptiveThemes(appearance === 'automatic');
    if (appearance !== 'automatic') UnistylesRuntime.setTheme(appearance);
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';
import type { ColorName } from '@/theme/themes';

import { DIRECTIONAL_ICONS, ICON_PATHS, type IconName } from './paths';

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
    const { theme } = useUnistyles();
    const { direction } = useLocale();
    const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);

    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 24 24">
                <Path
                    d={ICON_PATHS[name]}
                    transform={isMirrored ? 'matrix(-1 0 0 1 24 0)' : undefined}
                    fill="none"
                    stroke={theme.colors[color]}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}

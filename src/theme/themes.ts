export const FIXED_COLORS = {
    accent: '#FFAE85',
    onAccent: '#0A0A0A',
    onAccentFaint: 'rgba(10, 10, 10, 0.14)',
    thumb: '#FFFFFF',
};

const lightColors = {
    ...FIXED_COLORS,
    background: '#FFFFFF',
    surface: '#F5F5F5',
    surfaceRaised: '#E5E5E5',
    tapSurface: '#FFF3EB',
    tapTrack: '#E3D6CE',
    tabBar: '#FAFAFA',
    text: '#0A0A0A',
    textMuted: '#5F5F5F',
    border: '#E0E0E0',
    controlOutline: '#858585',
    chartMark: '#D2602F',
    link: '#A3401A',
    linkOutline: '#D1A08D',
    danger: '#B91C1C',
    scrim: 'rgba(10, 10, 10, 0.4)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
    ...FIXED_COLORS,
    background: '#0A0A0A',
    surface: '#171717',
    surfaceRaised: '#262626',
    tapSurface: '#1A1412',
    tapTrack: '#383230',
    tabBar: '#101010',
    text: '#FFFFFF',
    textMuted: '#A3A3A3',
    border: '#2E2E2E',
    controlOutline: '#737373',
    chartMark: '#FFAE85',
    link: '#FFAE85',
    linkOutline: '#855C48',
    danger: '#F87171',
    scrim: 'rgba(48, 48, 48, 0.8)',
};

const metrics = {
    space: (steps: number): number => steps * 4,
    radius: { tile: 12, field: 20, card: 32, pill: 999 },
    size: { target: 48, button: 56 },
};

export const themes = {
    light: { ...metrics, colors: lightColors },
    dark: { ...metrics, colors: darkColors },
};

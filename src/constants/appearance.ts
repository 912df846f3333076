export const APPEARANCES = ['automatic', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

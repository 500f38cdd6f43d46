export const MODES = ['circle', 'walk', 'tap', 'distance'] as const;
export type Mode = (typeof MODES)[number];

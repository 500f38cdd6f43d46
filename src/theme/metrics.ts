export const RADIUS = { chip: 8, input: 10, button: 12, card: 14, hero: 18, sheet: 20 } as const;
export const SPACE = { xs: 4, s: 8, m: 12, page: 16, l: 24 } as const;
export const TYPE = { caption: 12, small: 13, body: 15, control: 16, title: 18, heading: 24, readout: 30 } as const;
export const TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Keeps content readable on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

const dark = {
  page: '#0D1527',
  surface: '#1A2744',
  panel: '#162035',
  border: '#2D3F63',
  /** The edge of an input, which has to be found in sunlight. */
  outline: '#6B7FA8',
  text: '#E2E8F0',
  muted: '#94A3B8',
  accent: '#D97706',
  onAccent: '#1C1917',
  accentText: '#F59E0B',
  accentTint: '#33291F',
  heroFrom: '#FCD34D',
  success: '#22C55E',
  error: '#F87171',
  errorTint: '#381B2A',
  mapGround: '#12261F',
  mapLine: '#24443A',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#F4F4F5',
  surface: '#FFFFFF',
  panel: '#FAFAFA',
  border: '#E5E7EB',
  outline: '#868C98',
  text: '#111827',
  muted: '#5B6270',
  accent: '#D97706',
  onAccent: '#1C1917',
  accentText: '#B45309',
  accentTint: '#FFF5E0',
  heroFrom: '#FCD34D',
  success: '#15763A',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  mapGround: '#E6EEDF',
  mapLine: '#C5D4BB',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Drawn over the map, the same in both themes: a bright line on a dark casing reads on any imagery. */
export const MAP_INK = {
  line: '#F59E0B',
  casing: '#1C1917',
  fill: 'rgba(245, 158, 11, 0.22)',
  light: '#FFFFFF',
  second: '#38BDF8',
  secondFill: 'rgba(56, 189, 248, 0.22)',
  alert: '#EF4444',
  alertFill: 'rgba(239, 68, 68, 0.22)',
  faint: '#8A94A3',
  none: 'rgba(0, 0, 0, 0)',
};

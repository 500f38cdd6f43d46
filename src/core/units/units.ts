const FOOT_M = 0.3048;
export const SQUARE_FOOT_M2 = FOOT_M * FOOT_M;

export const DISTANCE_UNITS = ['m', 'ft', 'km', 'mi', 'yd'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const DISTANCE_UNIT_M: Record<DistanceUnit, number> = { m: 1, ft: FOOT_M, km: 1000, mi: 1609.344, yd: 0.9144 };

export const AREA_UNITS = ['acre', 'ha', 'bigha', 'guntha', 'kanal', 'marla', 'm2', 'ft2', 'yd2', 'km2'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const BIGHA_STATES = ['gujarat', 'rajasthan', 'up', 'bihar', 'westBengal'] as const;
export type BighaState = (typeof BIGHA_STATES)[number];

export const DEFAULT_BIGHA_M2: Record<BighaState, number> = {
  gujarat: 1618.7,
  rajasthan: 2529.3,
  up: 2508.4,
  bihar: 2529.0,
  westBengal: 1337.8,
};
export const DEFAULT_MARLA_M2 = 272.25 * SQUARE_FOOT_M2;

/** The sizes that vary from place to place. */
export interface LocalSizes {
  bighaM2: number;
  marlaM2: number;
}

const FIXED_UNIT_M2 = {
  m2: 1,
  km2: 1e6,
  ha: 10_000,
  ft2: SQUARE_FOOT_M2,
  yd2: 9 * SQUARE_FOOT_M2,
  acre: 43_560 * SQUARE_FOOT_M2,
  guntha: 1089 * SQUARE_FOOT_M2,
};

export function areaUnitM2(unit: AreaUnit, sizes: LocalSizes): number {
  if (unit === 'bigha') return sizes.bighaM2;
  if (unit === 'marla') return sizes.marlaM2;
  if (unit === 'kanal') return 20 * sizes.marlaM2;
  return FIXED_UNIT_M2[unit];
}

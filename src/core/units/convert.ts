import { exactDecimals, readableDecimals } from './format';
import { areaUnitM2, DISTANCE_UNIT_M, type AreaUnit, type DistanceUnit, type LocalSizes } from './units';

export interface Converted {
  value: number;
  /** Enough to write it in full, or to six digits where it is `rounded`. */
  decimals: number;
  rounded: boolean;
}

function converted(value: number): Converted {
  const exact = exactDecimals(value);
  return { value, decimals: exact ?? readableDecimals(value / 1000, 2), rounded: exact === null };
}

export function convertArea(value: number, from: AreaUnit, to: AreaUnit, sizes: LocalSizes): Converted {
  return converted((value * areaUnitM2(from, sizes)) / areaUnitM2(to, sizes));
}

export function convertDistance(value: number, from: DistanceUnit, to: DistanceUnit): Converted {
  return converted((value * DISTANCE_UNIT_M[from]) / DISTANCE_UNIT_M[to]);
}

const SHORT_UNIT = { m: 'm', km: 'm', ft: 'ft', mi: 'ft', yd: 'yd' } as const;
const LONG_UNIT = { m: 'km', km: 'km', ft: 'mi', mi: 'mi', yd: 'mi' } as const;
const LONG_FROM_M = 10_000;

/** A distance as finely as GPS knows it: whole metres, feet or yards, and kilometres or miles when it is far. */
export function gpsDistance(
  metres: number,
  chosen: DistanceUnit,
): { value: number; decimals: number; unit: DistanceUnit } {
  const long = metres >= LONG_FROM_M;
  const unit = (long ? LONG_UNIT : SHORT_UNIT)[chosen];
  const value = metres / DISTANCE_UNIT_M[unit];
  // Adding zero keeps an altitude just under sea level from reading "-0".
  return long ? { value, decimals: 1, unit } : { value: Math.round(value) + 0, decimals: 0, unit };
}

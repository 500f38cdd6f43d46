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

import { failure, success, type Result } from '../result';
import { parsePositive, type DecimalMark, type NumberFault } from './parseNumber';

/** Wider than any bigha or marla in use. */
export const LOCAL_SIZE_M2 = { least: 1, most: 100_000 } as const;

/** Reads the size of a bigha or marla, typed in a unit of `unitM2`, as square metres. */
export function parseLocalSize(
  typed: string,
  unitM2: number,
  decimalMark: DecimalMark,
): Result<number, NumberFault | 'range'> {
  const parsed = parsePositive(typed, decimalMark);
  if (!parsed.ok) return parsed;
  const m2 = parsed.value * unitM2;
  return m2 >= LOCAL_SIZE_M2.least && m2 <= LOCAL_SIZE_M2.most ? success(m2) : failure('range');
}

import { wktToGeoJSON } from '@terraformer/wkt';
import { toLatinDigits } from '@/core/units/digits';
import { faultyPart, PartError, readPart } from '../faults';
import { readParts } from '../geojson/geometry';
import { gridNamed } from '../positions';
import type { Part } from '../types';

/** A spreadsheet would run such a cell as a formula. Apostrophes already there count, so the guard can be undone. */
const FORMULA = /^'*\s*[=+\-@\t\r]/;

export function guardText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Degrees have no thousands, so a comma in them is always the decimal mark. */
export function readDegrees(cell: string, hemispheres: 'NS' | 'EW'): number {
  const plain = Number(cell || NaN);
  if (cell.trim() && !Number.isNaN(plain)) return plain;
  const text = toLatinDigits(cell.normalize('NFKC'))
    .replace(/[\s°]|^'/g, '')
    .toUpperCase();
  const [, before, number, after] = /^([NSEW]?)([+-]?\d+(?:[.,]\d+)?(?:E[+-]?\d+)?)([NSEW]?)$/.exec(text) ?? [];
  if (!number || !hemispheres.includes(before + after)) throw new PartError('notNumber', cell.trim());
  const value = Number(number.replace(',', '.'));
  return before + after === hemispheres[1] ? -Math.abs(value) : value;
}

export function readWkt(cell: string): Part[] {
  const [, srid = '4326', wkt] =
    /^(?:SRID=(\d+) ?; ?)?(.*)$/.exec(cell.trim().replace(/\s+/g, ' ').toUpperCase()) ?? [];
  const grid = gridNamed(srid);
  if (!grid) return [faultyPart('unknownGrid', `EPSG:${srid}`)];
  if (!wkt) return [faultyPart('noGeometry')];
  const geometry = readPart(() => wktToGeoJSON(wkt));
  return geometry.type === 'fault' ? [faultyPart('damaged')] : readParts(geometry, grid);
}

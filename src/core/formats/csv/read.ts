import { checkFeatureCount, faultyPart } from '../faults';
import { toProperties } from '../properties';
import type { FeatureReader, Properties } from '../types';
import { readWkt, unguardText } from './cells';
import { CornerGroups } from './corners';
import { findHeader, type Header } from './header';
import { readRows, type Row } from './rows';

function filledWidth(cells: string[]): number {
  let width = cells.length;
  while (width > 0 && !cells[width - 1].trim()) width--;
  return width;
}

function* dataRows(text: string, { delimiter, row: header, columns }: Header): Generator<Row, void> {
  const width = filledWidth(header.cells);
  const position = Math.max(columns.wkt, columns.lat);
  for (const row of readRows(text, delimiter)) {
    const filled = filledWidth(row.cells);
    const repeatsHeader = row.cells[position]?.trim() === header.cells[position].trim();
    if (row.number <= header.number || filled === 0 || repeatsHeader) continue;
    // Extra cells mean that a separator was typed inside a value, which shifts the ones after it.
    row.damaged ||= filled > Math.max(width, header.cells.length);
    yield row;
  }
}

/** Reads a row to a shape from a WKT column, or else a row to a corner from latitude and longitude. */
export function* readCsv(text: string): FeatureReader {
  const header = findHeader(text);
  const { name, wkt, lat, lon } = header.columns;
  const propertiesOf = ({ cells }: Row): Properties =>
    toProperties(
      header.row.cells.flatMap((label, index): [string, string][] =>
        index === wkt ? [] : [[index === name ? 'name' : label, unguardText(cells[index]?.trim() ?? '')]],
      ),
    );

  const groups = new CornerGroups(header.columns, propertiesOf);
  const hasCorners = lat >= 0 && lon >= 0;
  let shapes = 0;
  for (const row of dataRows(text, header)) {
    yield row.progress / 2;
    const shape = row.cells[wkt] ?? '';
    if (hasCorners && !shape.includes('(')) {
      groups.add(row);
      continue;
    }
    checkFeatureCount(++shapes);
    const parts = row.damaged ? [faultyPart('badRow')] : readWkt(shape);
    yield { place: { unit: 'row', number: row.number }, properties: propertiesOf(row), parts };
  }

  const features = groups.features();
  for (const [index, feature] of features.entries()) {
    yield (1 + index / features.length) / 2;
    yield feature;
  }
}

import { closedPaths, formatDegrees, shapeProperties } from '../exported';
import { linkProperties } from '../parts';
import type { FileField } from '../types';

function feature({ name, notes, shape, ...links }: FileField): string {
  const paths = closedPaths(shape).map(
    (path) => `[${path.map(({ lat, lon }) => `[${formatDegrees(lon)},${formatDegrees(lat)}]`).join(',')}]`,
  );
  const geometry =
    shape.type === 'line'
      ? `{"type":"LineString","coordinates":${paths[0]}}`
      : `{"type":"Polygon","coordinates":[${paths.join(',')}]}`;
  const properties = JSON.stringify({
    name,
    notes,
    type: shape.type,
    ...shapeProperties(shape),
    ...linkProperties(links),
  });
  return `{"type":"Feature","properties":${properties},"geometry":${geometry}}`;
}

export function* writeGeoJson(fields: readonly FileField[]): Generator<string, void> {
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, field] of fields.entries()) yield `${index ? ',' : ''}\n${feature(field)}`;
  yield '\n]}\n';
}

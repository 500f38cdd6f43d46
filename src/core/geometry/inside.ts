import polylabel from 'polylabel';
import { pathLengthM, ringAreaM2, ringCentroid, ringPerimeterM } from './ring';
import { isBetween, pointAlong, sideOf } from './segment';
import { distanceM, METRES_PER_DEGREE, RADIANS, wrapDegrees } from './sphere';
import type { LatLon, Polygon, Shape } from './types';

export type Place = 'inside' | 'outside' | 'boundary';

/** The even-odd rule, with exact sides. */
export function placeInRing(ring: readonly LatLon[], point: LatLon): Place {
  let inside = false;
  for (let i = 0, from = ring[ring.length - 1]; i < ring.length; from = ring[i++]) {
    const to = ring[i];
    if ((from.lat < point.lat && to.lat < point.lat) || (from.lat > point.lat && to.lat > point.lat)) continue;
    const side = sideOf(from, to, point);
    if (side === 0 && isBetween(from, to, point)) return 'boundary';
    const rises = to.lat > point.lat;
    if (rises !== from.lat > point.lat && rises === side > 0) inside = !inside;
  }
  return inside ? 'inside' : 'outside';
}

function halfwayAlong(path: readonly LatLon[]): LatLon {
  let leftM = pathLengthM(path) / 2;
  for (let i = 1; i < path.length; i++) {
    const edgeM = distanceM(path[i - 1], path[i]);
    if (edgeM > leftM) return pointAlong(path[i - 1], path[i], leftM / edgeM);
    leftM -= edgeM;
  }
  return path[0];
}

/** The point farthest from any edge, found to a small share of the field's mean width. */
function deepestPoint({ vertices, holes }: Polygon): LatLon {
  const origin = vertices[0];
  const eastScale = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS);
  const rings = [vertices, ...holes];
  const areaM2 = holes.reduce((area, hole) => area - ringAreaM2(hole), ringAreaM2(vertices));
  const edgesM = rings.reduce((total, ring) => total + ringPerimeterM(ring), 0);
  const [x, y] = polylabel(
    rings.map((ring) =>
      ring.map(({ lat, lon }) => [wrapDegrees(lon - origin.lon) * eastScale, (lat - origin.lat) * METRES_PER_DEGREE]),
    ),
    Math.max(areaM2 / edgesM / 4, 1e-4),
  );
  return { lat: origin.lat + y / METRES_PER_DEGREE, lon: wrapDegrees(origin.lon + x / eastScale) };
}

/** Where to put a shape's label or lead someone to: its centroid if that is on the land, else a point well inside. */
export function insidePoint(shape: Shape): LatLon {
  if (shape.type === 'circle') return shape.centre;
  if (shape.type === 'line') return halfwayAlong(shape.vertices);
  const centroid = ringCentroid(shape.vertices);
  const onLand =
    placeInRing(shape.vertices, centroid) === 'inside' &&
    shape.holes.every((hole) => placeInRing(hole, centroid) === 'outside');
  return onLand ? centroid : deepestPoint(shape);
}

import { sumEdges } from '../geometry/ring';
import { measureShape, shapeOutline } from '../geometry/shape';
import type { LatLon, Shape } from '../geometry/types';
import { circleProperties } from './circle';

const COORDINATE_SCALE = 1e9;

/** Nine decimals, a tenth of a millimetre, with no exponent and no trailing zeros. */
export function formatDegrees(degrees: number): string {
  const rounded = Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
  return rounded !== 0 && Math.abs(rounded) < 1e-6 ? rounded.toFixed(9) : String(rounded);
}

/** A line's path, or the outer ring and then the holes, each left open. */
export function shapePaths(shape: Shape): LatLon[][] {
  return [shapeOutline(shape), ...(shape.type === 'polygon' ? shape.holes : [])];
}

/** As `shapePaths`, with rings closed and wound as RFC 7946 and KML ask: the outer anticlockwise, holes clockwise. */
export function closedPaths(shape: Shape): LatLon[][] {
  if (shape.type === 'line') return [shape.vertices];
  return shapePaths(shape).map((ring, index) => {
    const closed = [...ring, ring[0]];
    return sumEdges(closed, ring[0]).twiceArea > 0 === (index === 0) ? closed : closed.reverse();
  });
}

/** A shape's figures, for other apps to show. Only a circle's centre and radius are read back. */
export function shapeProperties(shape: Shape): Record<string, number> {
  const { areaM2, perimeterM, lengthM = 0 } = measureShape(shape);
  const round = (value: number): number => Number(value.toFixed(4));
  if (shape.type === 'line') return { length_m: round(lengthM) };
  const figures = { area_m2: round(areaM2), perimeter_m: round(perimeterM) };
  return shape.type === 'circle' ? { ...figures, ...circleProperties(shape) } : figures;
}

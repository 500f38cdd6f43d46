import { measureRing, pathLengthM, ringAreaM2 } from './ring';
import { destination } from './sphere';
import type { Circle, LatLon, Measurements, Shape } from './types';

const CIRCLE_SIDES = 360;
const SIDE_ANGLE = (2 * Math.PI) / CIRCLE_SIDES;
/** A regular polygon with its radius scaled by this encloses πr². */
const EQUAL_AREA_SCALE = Math.sqrt(SIDE_ANGLE / Math.sin(SIDE_ANGLE));

export function measureShape(shape: Shape): Measurements {
  switch (shape.type) {
    case 'circle':
      return { areaM2: Math.PI * shape.radiusM ** 2, perimeterM: 2 * Math.PI * shape.radiusM };
    case 'line':
      return { areaM2: 0, perimeterM: 0, lengthM: pathLengthM(shape.vertices) };
    case 'polygon': {
      const { areaM2, perimeterM } = measureRing(shape.vertices);
      return { areaM2: shape.holes.reduce((area, hole) => area - ringAreaM2(hole), areaM2), perimeterM };
    }
  }
}

function equalAreaRing({ centre, radiusM }: Circle): LatLon[] {
  return Array.from({ length: CIRCLE_SIDES }, (_, side) =>
    destination(centre, radiusM * EQUAL_AREA_SCALE, (-360 * side) / CIRCLE_SIDES),
  );
}

/** A line's path, a polygon's outer ring, or an anticlockwise ring that encloses a circle's πr². */
export function shapeOutline(shape: Shape): LatLon[] {
  return shape.type === 'circle' ? equalAreaRing(shape) : shape.vertices;
}

import { LIMITS } from '../limits';
import { failure, type Result, success } from '../result';
import { type Box, boxAround } from './box';
import { findCrossing } from './crossings';
import { holesFit } from './holes';
import { ringAreaM2 } from './ring';
import { openRing, withoutRepeats } from './segment';
import { measureShape } from './shape';
import { distanceM, METRES_PER_DEGREE } from './sphere';
import type { Circle, LatLon, Line, Polygon, Shape } from './types';

export type ShapeFault =
  | 'badCoordinate'
  | 'tooFewPoints'
  | 'tooManyPoints'
  | 'tooWide'
  | 'zeroArea'
  | 'crossing'
  | 'badHole'
  | 'radiusTooSmall'
  | 'radiusTooLarge';

/** Anything less would be shown as 0.00 m². */
const MIN_AREA_M2 = 0.005;

function isOnEarth({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function farthestFrom(from: LatLon, points: readonly LatLon[]): LatLon {
  let farthest = from;
  let farthestM = 0;
  for (const point of points) {
    const metres = distanceM(from, point);
    if (metres > farthestM) [farthest, farthestM] = [point, metres];
  }
  return farthest;
}

/** Whether a box is so small that nothing in it can pass the limit on width. */
export function isSurelyNarrow({ west, south, east, north }: Box): boolean {
  return Math.hypot(east - west, north - south) * METRES_PER_DEGREE <= LIMITS.maxSpanM;
}

export function isTooWide(points: readonly LatLon[]): boolean {
  const box = boxAround(points);
  if (isSurelyNarrow(box)) return false;
  // Half a turn of longitude means a ring round a pole, which the projection cannot hold.
  if (box.east - box.west >= 180) return true;
  const end = farthestFrom(farthestFrom(points[0], points), points);
  return distanceM(end, farthestFrom(end, points)) > LIMITS.maxSpanM;
}

function pointsFault(points: readonly LatLon[]): ShapeFault | null {
  if (points.length > LIMITS.maxPoints) return 'tooManyPoints';
  if (!points.every(isOnEarth)) return 'badCoordinate';
  return isTooWide(points) ? 'tooWide' : null;
}

/** Whether all the points are in one line. A ring's area cannot tell, since a figure of eight may sum to zero. */
function isFlat(ring: readonly LatLon[]): boolean {
  const end = farthestFrom(ring[0], ring);
  return ring.every((point) => ringAreaM2([ring[0], end, point]) < MIN_AREA_M2);
}

function ringFault(ring: readonly LatLon[]): ShapeFault | null {
  if (findCrossing(ring)) return isFlat(ring) ? 'zeroArea' : 'crossing';
  return ringAreaM2(ring) < MIN_AREA_M2 ? 'zeroArea' : null;
}

function checkPolygon(shape: Polygon): Result<Polygon, ShapeFault> {
  const polygon: Polygon = { type: 'polygon', vertices: openRing(shape.vertices), holes: shape.holes.map(openRing) };
  const { vertices, holes } = polygon;
  if (vertices.length < 3) return failure('tooFewPoints');
  const fault = pointsFault([vertices, ...holes].flat()) ?? ringFault(vertices);
  if (fault) return failure(fault);
  if (!holes.length) return success(polygon);
  if (holes.some((hole) => hole.length < 3 || findCrossing(hole)) || !holesFit(polygon)) return failure('badHole');
  return measureShape(polygon).areaM2 < MIN_AREA_M2 ? failure('zeroArea') : success(polygon);
}

function checkLine(shape: Line): Result<Line, ShapeFault> {
  const vertices = withoutRepeats(shape.vertices);
  const fault = vertices.length < 2 ? 'tooFewPoints' : pointsFault(vertices);
  return fault ? failure(fault) : success({ type: 'line', vertices });
}

function checkCircle(circle: Circle): Result<Circle, ShapeFault> {
  if (!isOnEarth(circle.centre)) return failure('badCoordinate');
  if (circle.radiusM > LIMITS.maxRadiusM) return failure('radiusTooLarge');
  return circle.radiusM >= LIMITS.minRadiusM ? success(circle) : failure('radiusTooSmall');
}

/** The shape without repeated points, if it can be measured and saved. A line may cross itself. */
export function checkShape<Kind extends Shape>(shape: Kind): Result<Kind, ShapeFault>;
export function checkShape(shape: Shape): Result<Shape, ShapeFault> {
  switch (shape.type) {
    case 'polygon':
      return checkPolygon(shape);
    case 'line':
      return checkLine(shape);
    case 'circle':
      return checkCircle(shape);
  }
}

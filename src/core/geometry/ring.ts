import { distanceM, METRES_PER_DEGREE, RADIANS, wrapDegrees } from './sphere';
import type { LatLon } from './types';

/**
 * The shoelace formula on an equirectangular projection around the ring's area centroid.
 * That projection only scales the two axes, so the sums are taken in degrees and scaled once.
 */
export function ringAreaM2(ring: readonly LatLon[]): number {
  if (ring.length < 3) return 0;
  const origin = ring[0];
  let twiceArea = 0;
  let moment = 0;
  let lastX = 0;
  let lastY = 0;
  for (const { lat, lon } of ring) {
    const x = wrapDegrees(lon - origin.lon);
    const y = lat - origin.lat;
    const cross = lastX * y - x * lastY;
    twiceArea += cross;
    moment += cross * (lastY + y);
    lastX = x;
    lastY = y;
  }
  if (twiceArea === 0) return 0;
  const centroidLat = origin.lat + moment / (3 * twiceArea);
  return Math.abs((twiceArea / 2) * METRES_PER_DEGREE ** 2 * Math.cos(centroidLat * RADIANS));
}

export function pathLengthM(path: readonly LatLon[]): number {
  let total = 0;
  for (let i = 1; i < path.length; i++) total += distanceM(path[i - 1], path[i]);
  return total;
}

export function ringPerimeterM(ring: readonly LatLon[]): number {
  return pathLengthM(ring) + (ring.length < 3 ? 0 : distanceM(ring[ring.length - 1], ring[0]));
}

import type { LatLon } from './types';

// Functions marked 'worklet' also run on the phone's UI thread, during a drag.
// A worklet may call only worklets that are defined above it.

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Brings a longitude, or a difference of two, into −180…180. */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return degrees >= -180 && degrees <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/** The haversine formula. */
export function distanceM(from: LatLon, to: LatLon): number {
  'worklet';
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The great circle's initial bearing, 0…360 clockwise from north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  'worklet';
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const turn = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(turn) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The point that a great circle reaches from `from`, by the spherical law of cosines. */
export function destination(from: LatLon, metres: number, bearing: number): LatLon {
  'worklet';
  const arc = metres / EARTH_RADIUS_M;
  const lat = from.lat * RADIANS;
  const heading = bearing * RADIANS;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
  const turn = Math.atan2(Math.sin(heading) * Math.sin(arc) * Math.cos(lat), Math.cos(arc) - Math.sin(lat) * sinLat);
  return { lat: Math.asin(sinLat) / RADIANS, lon: wrapDegrees(from.lon + turn / RADIANS) };
}

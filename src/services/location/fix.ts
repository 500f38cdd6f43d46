import type { LatLon } from '@/core/geometry/types';

export interface Fix extends LatLon {
  /** Null when the device gives no positive accuracy. */
  accuracyM: number | null;
  altitudeM: number | null;
  /** Milliseconds since 1970. */
  time: number;
}

interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null; altitude: number | null };
  timestamp: number;
}

export function toFix({ coords, timestamp }: DevicePosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    altitudeM: coords.altitude,
    time: timestamp,
  };
}

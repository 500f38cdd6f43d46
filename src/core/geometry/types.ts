/** Degrees on WGS84. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Rings are open: the first vertex is not repeated at the end. Either winding is accepted. */
export interface Polygon {
  type: 'polygon';
  vertices: LatLon[];
  holes: LatLon[][];
}

export interface Line {
  type: 'line';
  vertices: LatLon[];
}

export interface Circle {
  type: 'circle';
  centre: LatLon;
  radiusM: number;
}

export type Shape = Polygon | Line | Circle;

/** A line has a length, and zero area and perimeter. */
export interface Measurements {
  areaM2: number;
  perimeterM: number;
  lengthM?: number;
}

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export function distanceKm(a: Point, b: Point): number {
  const half =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(half));
}

export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A box that holds every point within `km` of the centre. */
export function boxAround({ lat, lng }: Point, km: number): Box {
  const height = km / KM_PER_DEGREE;
  const width = height / Math.cos(Math.min(Math.abs(lat) + height, 89.99) * RADIANS);
  return { south: lat - height, north: lat + height, west: lng - width, east: lng + width };
}

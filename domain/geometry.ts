import geographicLib from 'geographiclib-geodesic';

export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Coordinates keep 7 decimal places, which is about 1 cm. */
export const COORDINATE_SCALE = 1e7;
export const METRES_PER_DEGREE = 111_320;

const { WGS84 } = geographicLib.Geodesic;

export function isValidPoint({ lat, lng }: GeoPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export function roundPoint({ lat, lng }: GeoPoint): GeoPoint {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** `points` must not be empty. */
export function getBoundingBox(points: readonly GeoPoint[]): BoundingBox {
  const box = { minLat: Infinity, maxLat: -Infinity, minLng: Infinity, maxLng: -Infinity };
  for (const { lat, lng } of points) {
    box.minLat = Math.min(box.minLat, lat);
    box.maxLat = Math.max(box.maxLat, lat);
    box.minLng = Math.min(box.minLng, lng);
    box.maxLng = Math.max(box.maxLng, lng);
  }
  return box;
}

export function getBoxCenter(box: BoundingBox): GeoPoint {
  return { lat: (box.minLat + box.maxLat) / 2, lng: (box.minLng + box.maxLng) / 2 };
}

export function getBoxCorners({ minLat, maxLat, minLng, maxLng }: BoundingBox): GeoPoint[] {
  return [
    { lat: minLat, lng: minLng },
    { lat: minLat, lng: maxLng },
    { lat: maxLat, lng: maxLng },
    { lat: maxLat, lng: minLng },
  ];
}

export function doBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.minLat <= second.maxLat &&
    second.minLat <= first.maxLat &&
    first.minLng <= second.maxLng &&
    second.minLng <= first.maxLng
  );
}

export type Edge = [start: GeoPoint, end: GeoPoint];

/** Edge `i` joins point `i` to the next one, and the last edge closes the ring. */
export function getRingEdges(ring: readonly GeoPoint[]): Edge[] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

export function calculateDistanceM(start: GeoPoint, end: GeoPoint): number {
  return WGS84.Inverse(start.lat, start.lng, end.lat, end.lng).s12 ?? 0;
}

/** The area on the WGS84 ellipsoid, in either winding direction. Turf's spherical area is up to 0.4% larger. */
export function calculateAreaM2(ring: readonly GeoPoint[]): number {
  const polygon = WGS84.Polygon(false);
  for (const { lat, lng } of ring) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

/** Within 1% over a few kilometres, and much cheaper than `calculateDistanceM`. */
export function estimateDistanceM(start: GeoPoint, end: GeoPoint): number {
  const longitudeScale = Math.cos((start.lat * Math.PI) / 180);
  return Math.hypot(end.lat - start.lat, (end.lng - start.lng) * longitudeScale) * METRES_PER_DEGREE;
}

import { centroid } from '@turf/centroid';
import Big from 'big.js';

import { findEdgeCrossings } from './edgeCrossings';
import {
  calculateAreaM2,
  type GeoPoint,
  getRingEdges,
  isSamePoint,
  isValidPoint,
  roundPoint,
} from './geometry';

export { type BoundingBox, type GeoPoint, getBoundingBox } from './geometry';

export const MIN_BOUNDARY_POINT_COUNT = 3;
export const MAX_BOUNDARY_POINT_COUNT = 2000;
const MIN_AREA_HA = '0.01';
const MAX_AREA_HA = '500';
const SQUARE_METRES_PER_HECTARE = 10_000;
const HECTARES_PER_ACRE = '0.40468564224';

/** Each is a key under `validation` in the app's translations. */
export type BoundaryErrorCode =
  | 'boundary_too_few_points'
  | 'boundary_too_many_points'
  | 'boundary_invalid_coordinates'
  | 'boundary_self_intersecting'
  | 'boundary_area_too_small'
  | 'boundary_area_too_large';

export type BoundaryValidation =
  | { ok: true; points: GeoPoint[]; areaHa: string; centroid: GeoPoint }
  /** `areaHa` is present when the area is the cause. */
  | { ok: false; errorCode: BoundaryErrorCode; areaHa?: string };

/** Rounds the coordinates, and drops consecutive duplicates and a closing point that repeats the first. */
export function normalizeRing(points: readonly GeoPoint[]): GeoPoint[] {
  const ring = getRingEdges(points.map(roundPoint))
    .filter(([start, end]) => !isSamePoint(start, end))
    .map(([start]) => start);
  return ring.length > 0 ? ring : points.slice(0, 1).map(roundPoint);
}

/** Returns a decimal string with 3 decimal places. */
export function calculateAreaHa(ring: readonly GeoPoint[]): string {
  return new Big(calculateAreaM2(ring)).div(SQUARE_METRES_PER_HECTARE).toFixed(3, Big.roundHalfUp);
}

function calculateCentroid(ring: readonly GeoPoint[]): GeoPoint {
  const coordinates = ring.map(({ lat, lng }) => [lng, lat]);
  const [lng = 0, lat = 0] = centroid({ type: 'MultiPoint', coordinates }).geometry.coordinates;
  return roundPoint({ lat, lng });
}

/** On success, `points` is the open ring to store, and `areaHa` has 3 decimal places. */
export function validateBoundary(inputPoints: readonly GeoPoint[]): BoundaryValidation {
  if (!inputPoints.every(isValidPoint)) return { ok: false, errorCode: 'boundary_invalid_coordinates' };
  const points = normalizeRing(inputPoints);
  if (points.length < MIN_BOUNDARY_POINT_COUNT) return { ok: false, errorCode: 'boundary_too_few_points' };
  if (points.length > MAX_BOUNDARY_POINT_COUNT) return { ok: false, errorCode: 'boundary_too_many_points' };
  if (findEdgeCrossings(points, 1).length > 0) return { ok: false, errorCode: 'boundary_self_intersecting' };

  const areaHa = calculateAreaHa(points);
  const area = new Big(areaHa);
  if (area.lt(MIN_AREA_HA)) return { ok: false, errorCode: 'boundary_area_too_small', areaHa };
  if (area.gt(MAX_AREA_HA)) return { ok: false, errorCode: 'boundary_area_too_large', areaHa };
  return { ok: true, points, areaHa, centroid: calculateCentroid(points) };
}

/** Returns a decimal string with 2 decimal places. */
export function convertHectaresToAcres(areaHa: string): string {
  return new Big(areaHa).div(HECTARES_PER_ACRE).toFixed(2, Big.roundHalfUp);
}

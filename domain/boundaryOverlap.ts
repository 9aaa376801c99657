import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import {
  type BoundingBox,
  calculateAreaM2,
  doBoxesIntersect,
  type GeoPoint,
  getBoundingBox,
  getBoxCorners,
} from './geometry';

/** Neighbours share an edge, which no two drawings place identically. A smaller overlap is that error. */
const MIN_OVERLAP_RATIO = 0.02;
const SAMPLES_PER_AXIS = 24;

/** Returns a function that tells whether a point is inside `ring`, which needs at least 3 points. */
export function createContainmentTest(ring: readonly GeoPoint[]): (point: GeoPoint) => boolean {
  const coordinates = [[...ring, ...ring.slice(0, 1)].map(({ lat, lng }) => [lng, lat])];
  return ({ lat, lng }) =>
    booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates }, { ignoreBoundary: true });
}

function getSamplePoints(box: BoundingBox): GeoPoint[] {
  const fractions = Array.from({ length: SAMPLES_PER_AXIS }, (_, index) => (index + 0.5) / SAMPLES_PER_AXIS);
  return fractions.flatMap((row) =>
    fractions.map((column) => ({
      lat: box.minLat + row * (box.maxLat - box.minLat),
      lng: box.minLng + column * (box.maxLng - box.minLng),
    })),
  );
}

/** Whether two valid boundaries share more than 2% of the smaller one, estimated on a grid of samples. */
export function doBoundariesOverlap(first: readonly GeoPoint[], second: readonly GeoPoint[]): boolean {
  const firstBox = getBoundingBox(first);
  const secondBox = getBoundingBox(second);
  if (!doBoxesIntersect(firstBox, secondBox)) return false;
  const sharedBox = {
    minLat: Math.max(firstBox.minLat, secondBox.minLat),
    maxLat: Math.min(firstBox.maxLat, secondBox.maxLat),
    minLng: Math.max(firstBox.minLng, secondBox.minLng),
    maxLng: Math.min(firstBox.maxLng, secondBox.maxLng),
  };
  const samples = getSamplePoints(sharedBox);
  const sharedSamples = samples.filter(createContainmentTest(first)).filter(createContainmentTest(second));
  const sharedAreaM2 = (calculateAreaM2(getBoxCorners(sharedBox)) * sharedSamples.length) / samples.length;
  return sharedAreaM2 > MIN_OVERLAP_RATIO * Math.min(calculateAreaM2(first), calculateAreaM2(second));
}

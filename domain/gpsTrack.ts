import { simplify } from '@turf/simplify';

import { MAX_BOUNDARY_POINT_COUNT, MIN_BOUNDARY_POINT_COUNT, normalizeRing } from './boundary';
import { findEdgeCrossings } from './edgeCrossings';
import { calculateAreaM2, estimateDistanceM, type GeoPoint, METRES_PER_DEGREE, roundPoint } from './geometry';

export interface TrackFix extends GeoPoint {
  /** Null when the device does not report it. */
  accuracyM: number | null;
  /** Marks the first fix after a pause, which may be any distance from the previous one. */
  isAfterPause?: boolean;
}

const MAX_ACCURACY_M = 15;
export const MAX_TRACK_FIX_COUNT = 10_000;
/** A shorter step is the jitter of a device that stands still. */
const MIN_STEP_M = 3;
/** A step is a jump when it exceeds both MIN_JUMP_M and JUMP_FACTOR times the median step. */
const MIN_JUMP_M = 15;
const JUMP_FACTOR = 4;
const MAX_OUTLIER_RUN_LENGTH = 3;
/** A track has returned to its start when its last third passes within this distance. */
const CLOSING_DISTANCE_M = 6;
const SIMPLIFICATION_TOLERANCE_M = 1;
/** A loop is jitter or overshoot when its area is at most this fraction of the remaining area. */
const MAX_LOOP_AREA_RATIO = 0.1;

export function isAccurateFix({ accuracyM }: TrackFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}

/** Returns `track` itself when `fix` is inaccurate or too close to the last fix, or the track is full. */
export function appendFix(track: TrackFix[], fix: TrackFix): TrackFix[] {
  const lastFix = track.at(-1);
  const hasMoved = !lastFix || estimateDistanceM(lastFix, fix) >= MIN_STEP_M;
  if (!hasMoved || !isAccurateFix(fix) || track.length >= MAX_TRACK_FIX_COUNT) return track;
  return [...track, { ...fix, ...roundPoint(fix) }];
}

/** Element `i` is the distance from point `i - 1` to point `i`, and element 0 is 0. */
function getStepLengthsM(points: readonly GeoPoint[]): number[] {
  return points.map((point, index) => estimateDistanceM(points[index - 1] ?? point, point));
}

export function calculateTrackLengthM(points: readonly GeoPoint[]): number {
  return getStepLengthsM(points).reduce((total, stepM) => total + stepM, 0);
}

/** Drops inaccurate fixes, short runs that jump away and back, and a first or last fix that is a jump away. */
export function filterTrack(allFixes: readonly TrackFix[]): TrackFix[] {
  const fixes = allFixes.filter(isAccurateFix);
  const sortedStepsM = getStepLengthsM(fixes).sort((first, second) => first - second);
  const jumpM = Math.max(MIN_JUMP_M, JUMP_FACTOR * (sortedStepsM[Math.floor(fixes.length / 2)] ?? 0));
  const isJump = (from: TrackFix, to: TrackFix): boolean =>
    !to.isAfterPause && estimateDistanceM(from, to) > jumpM;

  const keptFixes: TrackFix[] = [];
  fixes.forEach((fix, index) => {
    const previousFix = keptFixes.at(-1);
    const nextFixes = fixes.slice(index + 1, index + 1 + MAX_OUTLIER_RUN_LENGTH);
    const [nextFix] = nextFixes;
    if (!previousFix) {
      if (index > 0 || !nextFix || !isJump(fix, nextFix)) keptFixes.push(fix);
      return;
    }
    const stepM = estimateDistanceM(previousFix, fix);
    const isFollowedByReturn = nextFixes.some(
      (other) => estimateDistanceM(previousFix, other) < stepM * 0.75,
    );
    const isOutlier = isJump(previousFix, fix) && (isFollowedByReturn || !nextFix);
    if (!isOutlier) keptFixes.push(fix);
  });
  return keptFixes;
}

/** Ends the track where it comes closest to its start, if it returns there. */
function trimOvershoot(points: GeoPoint[]): GeoPoint[] {
  const [start] = points;
  if (!start) return points;
  const stepsM = getStepLengthsM(points);
  const lastThirdStartM = (calculateTrackLengthM(points) * 2) / 3;
  let walkedM = 0;
  let closest = { pointCount: points.length, distanceM: CLOSING_DISTANCE_M };
  points.forEach((point, index) => {
    walkedM += stepsM[index] ?? 0;
    const distanceM = estimateDistanceM(start, point);
    if (walkedM > lastThirdStartM && distanceM < closest.distanceM)
      closest = { pointCount: index + 1, distanceM };
  });
  return points.slice(0, closest.pointCount);
}

/** Douglas-Peucker. The tolerance doubles until the result is within the limit of a boundary. */
function simplifyLine(points: GeoPoint[], toleranceM: number): GeoPoint[] {
  const { coordinates } = simplify(
    { type: 'LineString' as const, coordinates: points.map(({ lat, lng }) => [lng, lat]) },
    { tolerance: toleranceM / METRES_PER_DEGREE, highQuality: true },
  );
  if (coordinates.length > MAX_BOUNDARY_POINT_COUNT) return simplifyLine(points, toleranceM * 2);
  return coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}

/** Returns `ring` without the smaller side of its first crossing, or null if there is none or both sides are large. */
function cutFirstLoop(ring: GeoPoint[]): GeoPoint[] | null {
  const [crossing] = findEdgeCrossings(ring, 1);
  if (!crossing) return null;
  const [firstIndex, secondIndex] = crossing.edgeIndexes;
  const inner = [crossing.position, ...ring.slice(firstIndex + 1, secondIndex + 1)];
  const outer = [...ring.slice(0, firstIndex + 1), crossing.position, ...ring.slice(secondIndex + 1)];
  const innerAreaM2 = calculateAreaM2(inner);
  const outerAreaM2 = calculateAreaM2(outer);
  if (innerAreaM2 <= outerAreaM2 * MAX_LOOP_AREA_RATIO) return normalizeRing(outer);
  return outerAreaM2 <= innerAreaM2 * MAX_LOOP_AREA_RATIO ? normalizeRing(inner) : null;
}

/** Turns a walk around a field into an open ring. A figure of eight keeps its crossing, for the user to correct. */
export function simplifyGpsTrack(fixes: readonly TrackFix[]): GeoPoint[] {
  const points = normalizeRing(trimOvershoot(filterTrack(fixes)));
  if (points.length < MIN_BOUNDARY_POINT_COUNT) return points;
  let ring = normalizeRing(simplifyLine(points, SIMPLIFICATION_TOLERANCE_M));
  // Each cut removes at least one point, so the loop ends.
  for (let cutRing = cutFirstLoop(ring); cutRing; cutRing = cutFirstLoop(ring)) ring = cutRing;
  return ring;
}

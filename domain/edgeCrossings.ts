import { kinks } from '@turf/kinks';

import {
  COORDINATE_SCALE,
  doBoxesIntersect,
  type Edge,
  type GeoPoint,
  getBoundingBox,
  getRingEdges,
} from './geometry';

export interface EdgeCrossing {
  /** Indexes into `getRingEdges(ring)`, the lower one first. */
  edgeIndexes: [number, number];
  position: GeoPoint;
}

/** Integer coordinates make the test exact where an edge only touches another. */
function convertToIntegerLine(edge: Edge): number[][] {
  return edge.map(({ lat, lng }) => [Math.round(lng * COORDINATE_SCALE), Math.round(lat * COORDINATE_SCALE)]);
}

function findIntersection(first: number[][], second: number[][]): GeoPoint | undefined {
  const [kink] = kinks({ type: 'MultiLineString', coordinates: [first, second] }).features;
  if (!kink) return undefined;
  const [x = 0, y = 0] = kink.geometry.coordinates;
  return { lat: y / COORDINATE_SCALE, lng: x / COORDINATE_SCALE };
}

/**
 * Returns up to `maxCount` pairs of non-adjacent edges of `ring` that cross or touch.
 * `kinks` on a whole ring compares all pairs of edges, so a sweep from west to east selects the candidates.
 */
export function findEdgeCrossings(ring: readonly GeoPoint[], maxCount: number): EdgeCrossing[] {
  const sortedEdges = getRingEdges(ring)
    .map((edge, index) => ({ index, box: getBoundingBox(edge), line: convertToIntegerLine(edge) }))
    .sort((first, second) => first.box.minLng - second.box.minLng);
  const crossings: EdgeCrossing[] = [];
  let activeEdges: typeof sortedEdges = [];

  for (const edge of sortedEdges) {
    activeEdges = activeEdges.filter((other) => other.box.maxLng >= edge.box.minLng);
    for (const other of activeEdges) {
      const indexDistance = Math.abs(edge.index - other.index);
      const isAdjacent = indexDistance === 1 || indexDistance === ring.length - 1;
      if (isAdjacent || !doBoxesIntersect(edge.box, other.box)) continue;
      const position = findIntersection(edge.line, other.line);
      if (!position) continue;
      const lowerIndex = Math.min(edge.index, other.index);
      crossings.push({ edgeIndexes: [lowerIndex, lowerIndex + indexDistance], position });
      if (crossings.length >= maxCount) return crossings;
    }
    activeEdges.push(edge);
  }
  return crossings;
}

import { useMemo } from 'react';

import { doBoundariesOverlap } from '../../../../domain/boundaryOverlap';
import { type BoundingBox, type GeoPoint, getBoundingBox } from '../../../../domain/geometry';
import type { Db } from '../../../database/LocalDatabase';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';

export interface NearbyBoundary {
  id: string;
  name: string;
  points: GeoPoint[];
}

export type FindNearbyBoundaries = (db: Db, box: BoundingBox) => Promise<NearbyBoundary[]>;

/** About 220 m. */
const GRID_DEGREES = 0.002;

/** Extends `box` by at least one grid cell, to grid lines, so that small edits repeat the same query. */
function expandToGrid({ minLat, maxLat, minLng, maxLng }: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number => (Math.floor(degrees / GRID_DEGREES) - 1) * GRID_DEGREES;
  const roundUp = (degrees: number): number => (Math.ceil(degrees / GRID_DEGREES) + 1) * GRID_DEGREES;
  return {
    minLat: roundDown(minLat),
    maxLat: roundUp(maxLat),
    minLng: roundDown(minLng),
    maxLng: roundUp(maxLng),
  };
}

/** Loads the farms around `validRing`, or around `mapCenter` while there is none, and finds those that it overlaps. */
export function useNearbyBoundaries(
  findNearbyBoundaries: FindNearbyBoundaries,
  validRing: GeoPoint[] | null,
  mapCenter: GeoPoint,
): { nearby: NearbyBoundary[]; overlapped: NearbyBoundary[] } {
  const box = expandToGrid(getBoundingBox(validRing ?? [mapCenter]));
  const { data } = useLocalQuery(['nearbyBoundaries', box], (db) => findNearbyBoundaries(db, box), {
    keepsPreviousData: true,
  });
  return useMemo(() => {
    const nearby = data ?? [];
    return {
      nearby,
      overlapped: validRing ? nearby.filter(({ points }) => doBoundariesOverlap(validRing, points)) : [],
    };
  }, [data, validRing]);
}

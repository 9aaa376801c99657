import { createContainmentTest } from '../../../domain/boundaryOverlap';
import {
  type BoundingBox,
  doBoxesIntersect,
  estimateDistanceM,
  type GeoPoint,
  getBoundingBox,
  getBoxCenter,
} from '../../../domain/geometry';
import type { MapCamera, MapScene } from '../../device/mapAdapters';
import { shapeStyles } from './mapStyles';
import { findNearest, getMetresPerPoint, TOUCH_RADIUS, unprojectPoint, type Viewport } from './projection';

export interface MapPolygon {
  id: string;
  points: GeoPoint[];
  isMuted?: boolean;
}

export interface MeasuredPolygon extends MapPolygon {
  box: BoundingBox;
  center: GeoPoint;
  diagonalM: number;
}

/** A polygon whose diagonal is shorter than this on the screen is drawn as a dot. */
const MIN_POLYGON_SIZE = 16;
const DOT_RADIUS = 6;

export function measurePolygon(polygon: MapPolygon): MeasuredPolygon {
  const box = getBoundingBox(polygon.points);
  const diagonalM = estimateDistanceM(
    { lat: box.minLat, lng: box.minLng },
    { lat: box.maxLat, lng: box.maxLng },
  );
  return { ...polygon, box, center: getBoxCenter(box), diagonalM };
}

/** Includes one more screen on each side, which a pan can reach before the camera is reported. */
export function createPolygonShapes(
  polygons: MeasuredPolygon[],
  viewport: Viewport,
): Pick<MapScene, 'polygons' | 'circles'> {
  const { width, height, camera } = viewport;
  const metresPerPoint = getMetresPerPoint(camera);
  const reachableBox = getBoundingBox([
    unprojectPoint({ x: -width, y: -height }, viewport),
    unprojectPoint({ x: 2 * width, y: 2 * height }, viewport),
  ]);
  const reachablePolygons = polygons.filter(({ box }) => doBoxesIntersect(box, reachableBox));
  const isDot = ({ diagonalM }: MeasuredPolygon): boolean => diagonalM < MIN_POLYGON_SIZE * metresPerPoint;
  return {
    polygons: reachablePolygons
      .filter((polygon) => !isDot(polygon))
      .map(({ id, points, isMuted }) => ({
        id,
        points,
        style: isMuted ? shapeStyles.mutedFarm : shapeStyles.farm,
      })),
    circles: reachablePolygons.filter(isDot).map(({ id, center, isMuted }) => ({
      id,
      center,
      radiusM: DOT_RADIUS * metresPerPoint,
      style: isMuted ? shapeStyles.mutedFarmDot : shapeStyles.farmDot,
    })),
  };
}

/** The polygon that contains `position`, or else the one whose centre is within a finger's reach. */
export function findPressedPolygon(
  polygons: MeasuredPolygon[],
  position: GeoPoint,
  camera: MapCamera,
): MapPolygon | undefined {
  const positionBox = getBoundingBox([position]);
  const containingPolygons = polygons.filter(
    ({ box, points }) => doBoxesIntersect(box, positionBox) && createContainmentTest(points)(position),
  );
  const getDistanceM = ({ center }: MeasuredPolygon): number => estimateDistanceM(position, center);
  return (
    findNearest(containingPolygons, getDistanceM, Infinity) ??
    findNearest(polygons, getDistanceM, TOUCH_RADIUS * getMetresPerPoint(camera))
  );
}

import { type GeoPoint, getBoundingBox, METRES_PER_DEGREE } from '../../../domain/geometry';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../../device/mapAdapters';

/** In layout points from the top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  camera: MapCamera;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A touch within this many layout points of a target hits it. */
export const TOUCH_RADIUS = 24;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_MERCATOR_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Web Mercator, from the intersection of the equator and the prime meridian. */
function projectToWorld({ lat, lng }: GeoPoint, zoom: number): ScreenPoint {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const latitude = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: (lng / 360) * worldSize, y: (-Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldSize };
}

function unprojectFromWorld({ x, y }: ScreenPoint, zoom: number): GeoPoint {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const lat = Math.atan(Math.sinh((-y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE),
    lng: clamp((x / worldSize) * 360, -180, 180),
  };
}

/** The world position of the viewport's top left corner. */
export function getWorldOrigin({ camera, width, height }: Viewport): ScreenPoint {
  const center = projectToWorld(camera.center, camera.zoom);
  return { x: center.x - width / 2, y: center.y - height / 2 };
}

export type Projector = (point: GeoPoint) => ScreenPoint;

export function createProjector(viewport: Viewport): Projector {
  const origin = getWorldOrigin(viewport);
  return (point) => {
    const { x, y } = projectToWorld(point, viewport.camera.zoom);
    return { x: x - origin.x, y: y - origin.y };
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, viewport: Viewport): GeoPoint {
  const origin = getWorldOrigin(viewport);
  return unprojectFromWorld({ x: origin.x + x, y: origin.y + y }, viewport.camera.zoom);
}

export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  return (
    (360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom)
  );
}

export function getScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** A positive `margin` extends the viewport on each side, and a negative one shrinks it. */
export function isInViewport({ x, y }: ScreenPoint, { width, height }: Size, margin: number): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** Returns the item with the least distance, if that is at most `maxDistance`. */
export function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): Item | undefined {
  let nearest: { item?: Item; distance: number } = { distance: maxDistance };
  for (const item of items) {
    const distance = getDistance(item);
    if (distance <= nearest.distance) nearest = { item, distance };
  }
  return nearest.item;
}

/** Moves the map's content by `offset`. */
export function panCamera({ center, zoom }: MapCamera, offset: ScreenPoint): MapCamera {
  const { x, y } = projectToWorld(center, zoom);
  return { center: unprojectFromWorld({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

/** Changes the zoom level, keeping the content at `focus` in place. */
export function zoomCamera(
  viewport: Viewport,
  zoomChange: number,
  focus: ScreenPoint = { x: viewport.width / 2, y: viewport.height / 2 },
): MapCamera {
  const zoom = clamp(viewport.camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const offset = { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 };
  return panCamera({ center: unprojectPoint(focus, viewport), zoom }, offset);
}

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** The closest camera, up to `maxZoom`, that shows all `points` inside `insets`. `points` must not be empty. */
export function fitCamera(
  points: readonly GeoPoint[],
  size: Size,
  insets: Insets,
  maxZoom: number,
): MapCamera {
  const box = getBoundingBox(points);
  const topLeft = projectToWorld({ lat: box.maxLat, lng: box.minLng }, 0);
  const bottomRight = projectToWorld({ lat: box.minLat, lng: box.maxLng }, 0);
  const scale = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height - insets.top - insets.bottom) / (bottomRight.y - topLeft.y),
  );
  const center = unprojectFromWorld(
    { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    0,
  );
  const offset = { x: (insets.left - insets.right) / 2, y: (insets.top - insets.bottom) / 2 };
  return panCamera({ center, zoom: clamp(Math.log2(scale), MIN_ZOOM, maxZoom) }, offset);
}

/** The `d` attribute of an SVG path through `points`. */
export function createSvgPath(points: readonly ScreenPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

import type { ComponentType, ReactNode } from 'react';

import type { GeoPoint } from '../../domain/geometry';
import type { ColorName } from '../theme';

/** A north-up Web Mercator view. At zoom level `z` the world is 256 × 2^z layout points wide. */
export interface MapCamera {
  center: GeoPoint;
  zoom: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;

export interface ShapeStyle {
  strokeColor: ColorName;
  strokeWidth: number;
  /** A CSS colour, usually translucent. */
  fillColor: string;
}

export interface PolygonShape {
  id: string;
  points: GeoPoint[];
  style: ShapeStyle;
}

export interface PolylineShape {
  id: string;
  points: GeoPoint[];
  color: ColorName;
  width: number;
  isDashed?: boolean;
}

export interface CircleShape {
  id: string;
  center: GeoPoint;
  radiusM: number;
  style: ShapeStyle;
}

export interface MarkerShape {
  id: string;
  position: GeoPoint;
  /** Drawn centred on `position`. */
  content: ReactNode;
  /** Changes whenever `content` looks different, because a native map draws a snapshot of it. */
  contentKey: string;
  /** Makes the marker draggable. `position` should change only in `onEnd`. */
  drag?: { onMove?: (position: GeoPoint) => void; onEnd: (position: GeoPoint) => void };
}

/** What a map draws. Markers are on top. */
export interface MapScene {
  polygons: PolygonShape[];
  polylines: PolylineShape[];
  circles: CircleShape[];
  markers: MarkerShape[];
}

/** The props that the tile map and the plain map share, so that each feature works on both. */
export interface MapRendererProps {
  scene: MapScene;
  camera: MapCamera;
  isInteractive: boolean;
  /** Called when a pan or a pinch ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a tap anywhere, also on a shape or a marker. */
  onPress?: (position: GeoPoint) => void;
}

export interface TileMapProps extends MapRendererProps {
  isSatellite: boolean;
  onTilesLoaded: () => void;
}

export interface MapAdapters {
  /** Null when the build has no Maps key. Maps are then drawn by `PlainMap`. */
  TileMap: ComponentType<TileMapProps> | null;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}

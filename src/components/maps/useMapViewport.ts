import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { GeoPoint } from '../../../domain/geometry';
import type { MapCamera } from '../../device/mapAdapters';
import { fitCamera, type Insets, type Size, type Viewport } from './projection';

const INDIA_CAMERA: MapCamera = { center: { lat: 21, lng: 79 }, zoom: 4 };
/** Shows about 200 m across a phone. */
const FIELD_ZOOM = 18;
const MAX_FIT_ZOOM = 20;

export interface MapViewport extends Viewport {
  setCamera: (camera: MapCamera) => void;
  fitToPoints: (points: readonly GeoPoint[]) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface MapViewportOptions {
  /** Shown until the camera is first set. Without any, the map shows India. */
  defaultPoints: readonly GeoPoint[];
  insets: Insets;
  singlePointZoom?: number;
  /** A new value discards the camera that was set. */
  fitKey?: string;
}

/** Holds the camera and the measured size of one `MapCanvas`. */
export function useMapViewport({
  defaultPoints,
  insets,
  singlePointZoom = FIELD_ZOOM,
  fitKey,
}: MapViewportOptions): MapViewport {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [chosenCamera, setCamera] = useState<MapCamera | null>(null);
  const [previousFitKey, setPreviousFitKey] = useState(fitKey);
  const { width, height } = measuredSize ?? windowSize;

  if (fitKey !== previousFitKey) {
    setPreviousFitKey(fitKey);
    setCamera(null);
  }

  function getFittedCamera(points: readonly GeoPoint[]): MapCamera {
    if (points.length === 0) return INDIA_CAMERA;
    const camera = fitCamera(points, { width, height }, insets, Infinity);
    if (camera.zoom <= MAX_FIT_ZOOM) return camera;
    return fitCamera(
      points,
      { width, height },
      insets,
      camera.zoom === Infinity ? singlePointZoom : MAX_FIT_ZOOM,
    );
  }

  // The tile map moves whenever the camera's identity changes.
  const { center, zoom } = chosenCamera ?? getFittedCamera(defaultPoints);
  const { lat, lng } = center;
  const defaultCamera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  return {
    camera: chosenCamera ?? defaultCamera,
    width,
    height,
    setCamera,
    fitToPoints: (points) => setCamera(getFittedCamera(points)),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered in the stack may measure 0.
      if (layout.width > 0 && layout.height > 0)
        setMeasuredSize({ width: layout.width, height: layout.height });
    },
  };
}

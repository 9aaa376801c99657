import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { GeoPoint } from '../../../../domain/geometry';
import type { MapCamera, MapRendererProps, MarkerShape } from '../../../device/mapAdapters';
import {
  createProjector,
  findNearest,
  getScreenDistance,
  panCamera,
  type ScreenPoint,
  type Size,
  TOUCH_RADIUS,
  unprojectPoint,
  type Viewport,
  zoomCamera,
} from '../projection';

/** Below a scroll view's threshold, so that an interactive map receives the pan. */
const PAN_THRESHOLD = 6;

/** A pan or pinch in progress. The owner's camera and marker change only when it ends. */
type ActiveGesture =
  { kind: 'camera'; camera: MapCamera } | { kind: 'marker'; marker: MarkerShape; position: GeoPoint };

export function usePlainMapGestures({
  scene,
  camera,
  width,
  height,
  isInteractive,
  onCameraChange,
  onPress,
}: MapRendererProps & Size): {
  gesture: ComposedGesture;
  activeGesture: ActiveGesture | null;
} {
  const [activeGesture, setActiveGesture] = useState<ActiveGesture | null>(null);
  /** Several events can arrive between two renders. */
  const activeGestureRef = useRef<ActiveGesture | null>(null);
  const touchStartRef = useRef<ScreenPoint>({ x: 0, y: 0 });
  const viewport: Viewport = { camera, width, height };

  function updateGesture(gesture: ActiveGesture | null): void {
    activeGestureRef.current = gesture;
    setActiveGesture(gesture);
  }

  function moveCamera(getNextCamera: (current: MapCamera) => MapCamera): void {
    const current = activeGestureRef.current ?? { kind: 'camera', camera };
    if (current.kind === 'camera') updateGesture({ kind: 'camera', camera: getNextCamera(current.camera) });
  }

  function rememberTouchStart({ x, y }: ScreenPoint): void {
    touchStartRef.current = { x, y };
  }

  function startPan({ numberOfPointers }: { numberOfPointers: number }): void {
    if (numberOfPointers > 1 || activeGestureRef.current) return;
    const project = createProjector(viewport);
    const marker = findNearest(
      scene.markers.filter(({ drag }) => drag),
      ({ position }) => getScreenDistance(project(position), touchStartRef.current),
      TOUCH_RADIUS,
    );
    if (marker) updateGesture({ kind: 'marker', marker, position: marker.position });
  }

  function continuePan({ x, y, changeX, changeY }: ScreenPoint & { changeX: number; changeY: number }): void {
    const current = activeGestureRef.current;
    if (current?.kind !== 'marker') return moveCamera((from) => panCamera(from, { x: changeX, y: changeY }));
    // The marker keeps its offset from the finger.
    const start = createProjector(viewport)(current.marker.position);
    const touchStart = touchStartRef.current;
    const position = unprojectPoint(
      { x: start.x + x - touchStart.x, y: start.y + y - touchStart.y },
      viewport,
    );
    updateGesture({ ...current, position });
    current.marker.drag?.onMove?.(position);
  }

  function continuePinch({
    scaleChange,
    focalX,
    focalY,
  }: {
    scaleChange: number;
    focalX: number;
    focalY: number;
  }): void {
    moveCamera((from) =>
      zoomCamera({ camera: from, width, height }, Math.log2(scaleChange), { x: focalX, y: focalY }),
    );
  }

  function finishGesture(): void {
    const current = activeGestureRef.current;
    if (current?.kind === 'camera') onCameraChange(current.camera);
    if (current?.kind === 'marker') current.marker.drag?.onEnd(current.position);
    updateGesture(null);
  }

  function reportTap({ x, y }: ScreenPoint, isSuccessful: boolean): void {
    if (isSuccessful) onPress?.(unprojectPoint({ x, y }, viewport));
  }

  /* eslint-disable react-hooks/refs -- The builders store their callbacks and do not call them during render. */
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isInteractive)
    .runOnJS(true)
    .minDistance(PAN_THRESHOLD)
    .averageTouches(true)
    .onBegin(rememberTouchStart)
    .onStart(startPan)
    .onChange(continuePan)
    .onEnd(finishGesture);
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(continuePinch)
    .onEnd(finishGesture);
  const tap = Gesture.Tap().withTestId('map-tap').enabled(isInteractive).runOnJS(true).onEnd(reportTap);

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), activeGesture };
}

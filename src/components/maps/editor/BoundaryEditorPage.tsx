import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { validateBoundary } from '../../../../domain/boundary';
import { type GeoPoint, isSamePoint } from '../../../../domain/geometry';
import { filterTrack, simplifyGpsTrack } from '../../../../domain/gpsTrack';
import type { MapScene } from '../../../device/mapAdapters';
import { useConfirmation } from '../../common/ConfirmationProvider';
import { useAction } from '../../common/hooks/useAction';
import { useCurrentPosition } from '../../common/hooks/useCurrentPosition';
import { ScreenFrame } from '../../common/ScreenFrame';
import { CoordinatesDialog } from '../CoordinatesDialog';
import { MapCanvas } from '../MapCanvas';
import { shapeStyles } from '../mapStyles';
import { createLocationShapes, createLabeledMarker } from '../markers';
import { createProjector, fitCamera, type Insets, isInViewport } from '../projection';
import { useFirstFix } from '../useFirstFix';
import { useMapViewport } from '../useMapViewport';
import { type BoundaryDraft, useBoundaryDraft } from './boundaryDraft';
import { EditorControls } from './EditorControls';
import { createEdgeLabels, createHandles, createOutlineShapes, createTrackLines } from './editorShapes';
import { type EditorState, isRecording, reduceEditorState } from './editorState';
import { getTapAction } from './getTapAction';
import { type EditorMode, ModeSwitch } from './ModeSwitch';
import { TapFooter } from './TapFooter';
import { useEditedOutline } from './useEditedOutline';
import { type FindNearbyBoundaries, useNearbyBoundaries } from './useNearbyBoundaries';
import { useWalkRecorder } from './useWalkRecorder';
import { WalkFooter } from './WalkFooter';

export interface BoundaryEditorProps {
  initialPoints: GeoPoint[];
  /** Where an empty editor opens while the device has no position. */
  initialCenter?: GeoPoint;
  draftKey: string;
  /** Returns the other farms whose boundaries may intersect `box`. */
  findNearbyBoundaries: FindNearbyBoundaries;
  onDone: (points: GeoPoint[]) => void;
  onClose: () => void;
}

export interface BoundaryEditorHandle {
  /** Closes the editor, after a confirmation if there are unsaved changes. */
  requestClose: () => void;
}

interface BoundaryEditorPageProps extends BoundaryEditorProps {
  draft: BoundaryDraft | null;
  ref: Ref<BoundaryEditorHandle>;
}

/** Clears the mode switch and the map's buttons. */
const INSETS: Insets = { top: 88, right: 88, bottom: 80, left: 40 };
const MIN_DRAWING_ZOOM = 13;
/** During a walk, the map is fitted to the track when the device comes this close to an edge. */
const FOLLOW_MARGIN = 64;

/** A restored walk is paused, because the user may be elsewhere by now. */
function createInitialState(initialPoints: GeoPoint[], draft: BoundaryDraft | null): EditorState {
  const walk = draft?.fixes ? { status: 'paused' as const, fixes: draft.fixes } : null;
  return { points: draft?.points ?? initialPoints, history: [], selectedIndex: null, walk };
}

function arePointListsEqual(first: GeoPoint[], second: GeoPoint[]): boolean {
  return (
    first.length === second.length &&
    first.every((point, index) => second[index] && isSamePoint(point, second[index]))
  );
}

export function BoundaryEditorPage({
  initialPoints,
  initialCenter,
  draftKey,
  draft,
  findNearbyBoundaries,
  onDone,
  onClose,
  ref,
}: BoundaryEditorPageProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const position = useCurrentPosition(t('maps.editor.permissionExplanation'));
  const { fix } = position;
  const [state, dispatch] = useReducer(reduceEditorState, createInitialState(initialPoints, draft));
  const { points, selectedIndex, walk } = state;
  const [mode, setMode] = useState<EditorMode>(walk ? 'walk' : 'tap');
  const [isTyping, setIsTyping] = useState(false);

  const fixes = walk?.fixes ?? null;
  const track = useMemo(() => filterTrack(fixes ?? []), [fixes]);
  const isDirty = walk !== null || !arePointListsEqual(points, initialPoints);
  const deleteDraft = useBoundaryDraft(draftKey, { points, fixes }, isDirty);
  const isWalking = isRecording(walk);
  useWalkRecorder(isWalking, fix, dispatch);

  const [openingPoints] = useState(track.length > 0 ? track : points);
  const fallbackCenter = useFirstFix(fix) ?? initialCenter;
  const viewport = useMapViewport({
    defaultPoints: openingPoints.length === 0 && fallbackCenter ? [fallbackCenter] : openingPoints,
    insets: INSETS,
  });
  const { camera, setCamera, fitToPoints } = viewport;
  const keepWalkInView = useEffectEvent((walkerPosition: GeoPoint) => {
    if (isInViewport(createProjector(viewport)(walkerPosition), viewport, -FOLLOW_MARGIN)) return;
    setCamera(fitCamera([...track, walkerPosition], viewport, INSETS, camera.zoom));
  });
  useEffect(() => {
    if (isWalking && fix) keepWalkInView(fix);
  }, [isWalking, fix]);

  const outline = useEditedOutline(points);
  const validRing = outline.validation.ok && !outline.isDragging ? outline.validation.points : null;
  const { nearby, overlapped } = useNearbyBoundaries(findNearbyBoundaries, validRing, camera.center);

  const finishing = useAction(async () => {
    const validation = validateBoundary(points);
    if (!validation.ok) return;
    await deleteDraft();
    onDone(validation.points);
  });

  const closing = useAction(async () => {
    const isConfirmed =
      !isDirty ||
      (await requestConfirmation({
        title: t('maps.editor.discardTitle'),
        message: t('common.discardInput.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('maps.editor.keepEditing'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await deleteDraft();
    onClose();
  });
  useImperativeHandle(ref, () => ({ requestClose: closing.run }));

  function handleTap(tapPosition: GeoPoint): void {
    // A first fix that arrives later must not move the map away from the drawing.
    setCamera(camera);
    dispatch(getTapAction(state, tapPosition, viewport));
  }

  function changeMode(nextMode: EditorMode): void {
    setMode(nextMode);
    if (nextMode === 'tap') dispatch({ type: 'walkPaused' });
    else if (fix) fitToPoints([fix]);
  }

  function showPoints(type: 'pointsReplaced' | 'walkFinished', newPoints: GeoPoint[]): void {
    dispatch({ type, points: newPoints });
    changeMode('tap');
    setIsTyping(false);
    if (newPoints.length > 0) fitToPoints(newPoints);
  }

  function createScene(): MapScene {
    const location = createLocationShapes(fix);
    const neighbours = nearby.map((farm) => ({
      id: farm.id,
      points: farm.points,
      style: overlapped.includes(farm) ? shapeStyles.overlappedFarm : shapeStyles.mutedFarm,
    }));
    if (mode === 'walk' && walk) {
      const startMarkers = track
        .slice(0, 1)
        .map((start) =>
          createLabeledMarker({ id: 'start', position: start, label: t('maps.walk.startPoint') }),
        );
      return {
        polygons: neighbours,
        polylines: createTrackLines(track),
        circles: location.circles,
        markers: [...startMarkers, ...location.markers],
      };
    }
    const { polygons, polylines } = createOutlineShapes(outline.points, outline.crossingEdges);
    const handles = createHandles({
      points: mode === 'tap' ? points : [],
      selectedIndex,
      viewport,
      onMove: (index, target) => outline.setDrag({ index, position: target }),
      onMoveEnd: (index, target) => {
        outline.setDrag(null);
        dispatch({ type: 'pointMoved', index, position: target });
      },
    });
    // A label at an edge's midpoint could cover the crossing.
    const labels = outline.crossingEdges.length > 0 ? [] : createEdgeLabels(outline.points, viewport);
    const markers = [...location.markers, ...labels, ...handles];
    return { polygons: [...neighbours, ...polygons], polylines, circles: location.circles, markers };
  }

  return (
    <ScreenFrame
      title={t('maps.editor.title')}
      onBack={closing.run}
      action={{ icon: 'numeric', label: t('maps.coordinates.title'), onPress: () => setIsTyping(true) }}
    >
      <View className="flex-1">
        <MapCanvas
          scene={createScene()}
          viewport={viewport}
          startsAsSatellite
          fallbackNotice={t('maps.editor.notLoaded')}
          onPress={mode === 'tap' ? handleTap : undefined}
          onRendererChange={() => outline.setDrag(null)}
          controls={
            <EditorControls
              mode={mode}
              state={state}
              dispatch={dispatch}
              position={position}
              viewport={viewport}
            />
          }
        />
        <ModeSwitch value={mode} onChange={changeMode} />
      </View>
      {mode === 'tap' ? (
        <TapFooter
          state={state}
          dispatch={dispatch}
          validation={outline.validation}
          overlapped={overlapped}
          fix={fix}
          isZoomedOut={camera.zoom < MIN_DRAWING_ZOOM}
          onDone={finishing.run}
        />
      ) : (
        <WalkFooter
          walk={walk}
          track={track}
          position={position}
          dispatch={dispatch}
          onFinish={() => showPoints('walkFinished', simplifyGpsTrack(fixes ?? []))}
        />
      )}
      {isTyping && (
        <CoordinatesDialog
          kind="boundary"
          points={points}
          onSubmit={(typedPoints) => showPoints('pointsReplaced', typedPoints)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ScreenFrame>
  );
}

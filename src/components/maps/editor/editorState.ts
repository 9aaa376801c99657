import { MAX_BOUNDARY_POINT_COUNT } from '../../../../domain/boundary';
import { type GeoPoint, roundPoint } from '../../../../domain/geometry';
import { appendFix, type TrackFix } from '../../../../domain/gpsTrack';

export interface Walk {
  /** `resuming`: recording, with no fix stored since the pause. */
  status: 'recording' | 'resuming' | 'paused';
  fixes: TrackFix[];
}

export interface EditorState {
  points: GeoPoint[];
  /** Earlier values of `points`, the latest last. */
  history: GeoPoint[][];
  selectedIndex: number | null;
  walk: Walk | null;
}

export type EditorAction =
  | { type: 'pointInserted' | 'pointMoved'; index: number; position: GeoPoint }
  | { type: 'pointSelected'; index: number | null }
  | { type: 'pointsReplaced' | 'walkFinished'; points: GeoPoint[] }
  | { type: 'fixReceived'; fix: TrackFix }
  | { type: 'selectedPointDeleted' | 'undone' | 'walkResumed' | 'walkPaused' | 'walkDiscarded' };

const MAX_HISTORY_LENGTH = 100;

export function replacePoint(points: GeoPoint[], index: number, position: GeoPoint): GeoPoint[] {
  return points.map((point, otherIndex) => (otherIndex === index ? roundPoint(position) : point));
}

export function isRecording(walk: Walk | null): boolean {
  return walk !== null && walk.status !== 'paused';
}

function commitPoints(state: EditorState, points: GeoPoint[]): EditorState {
  const history = [...state.history, state.points].slice(-MAX_HISTORY_LENGTH);
  return { ...state, points, history, selectedIndex: null };
}

function recordFix(state: EditorState, fix: TrackFix): EditorState {
  const { walk } = state;
  if (!walk || !isRecording(walk)) return state;
  const fixes = appendFix(walk.fixes, walk.status === 'resuming' ? { ...fix, isAfterPause: true } : fix);
  return fixes === walk.fixes ? state : { ...state, walk: { status: 'recording', fixes } };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { points, history, selectedIndex, walk } = state;
  switch (action.type) {
    case 'pointInserted':
      if (points.length >= MAX_BOUNDARY_POINT_COUNT) return state;
      return commitPoints(state, [
        ...points.slice(0, action.index),
        roundPoint(action.position),
        ...points.slice(action.index),
      ]);
    case 'pointMoved':
      return commitPoints(state, replacePoint(points, action.index, action.position));
    case 'pointSelected':
      return { ...state, selectedIndex: action.index };
    case 'selectedPointDeleted':
      return commitPoints(
        state,
        points.filter((_, index) => index !== selectedIndex),
      );
    case 'pointsReplaced':
      return commitPoints(state, action.points);
    case 'undone':
      return {
        ...state,
        points: history.at(-1) ?? points,
        history: history.slice(0, -1),
        selectedIndex: null,
      };
    case 'walkResumed':
      return { ...state, selectedIndex: null, walk: { status: 'resuming', fixes: walk?.fixes ?? [] } };
    case 'walkPaused':
      return walk ? { ...state, walk: { ...walk, status: 'paused' } } : state;
    case 'fixReceived':
      return recordFix(state, action.fix);
    case 'walkFinished':
      return { ...commitPoints(state, action.points), walk: null };
    case 'walkDiscarded':
      return { ...state, walk: null };
  }
}

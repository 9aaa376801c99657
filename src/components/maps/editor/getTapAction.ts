import { MIN_BOUNDARY_POINT_COUNT } from '../../../../domain/boundary';
import type { GeoPoint } from '../../../../domain/geometry';
import {
  createProjector,
  findNearest,
  getScreenDistance,
  type ScreenPoint,
  TOUCH_RADIUS,
  type Viewport,
} from '../projection';
import type { EditorAction, EditorState } from './editorState';

const EDGE_TOUCH_RADIUS = 14;

function getDistanceToSegment(point: ScreenPoint, start: ScreenPoint, end: ScreenPoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return getScreenDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

/** A tap selects the point under it, ends a selection, splits the edge under it, or else appends a point. */
export function getTapAction(
  { points, selectedIndex }: EditorState,
  position: GeoPoint,
  viewport: Viewport,
): EditorAction {
  const project = createProjector(viewport);
  const tap = project(position);
  const vertices = points.map((point, index) => ({ index, ...project(point) }));

  const tappedVertex = findNearest(vertices, (vertex) => getScreenDistance(vertex, tap), TOUCH_RADIUS);
  if (tappedVertex && tappedVertex.index !== selectedIndex)
    return { type: 'pointSelected', index: tappedVertex.index };
  if (selectedIndex !== null) return { type: 'pointSelected', index: null };

  const edgeStart = findNearest(
    points.length >= MIN_BOUNDARY_POINT_COUNT ? vertices : [],
    (start) => getDistanceToSegment(tap, start, vertices[(start.index + 1) % vertices.length] ?? start),
    EDGE_TOUCH_RADIUS,
  );
  return { type: 'pointInserted', index: edgeStart ? edgeStart.index + 1 : points.length, position };
}

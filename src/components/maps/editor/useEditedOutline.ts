import { useDeferredValue, useMemo, useState } from 'react';

import { type BoundaryValidation, normalizeRing, validateBoundary } from '../../../../domain/boundary';
import { findEdgeCrossings } from '../../../../domain/edgeCrossings';
import { type Edge, type GeoPoint, getRingEdges } from '../../../../domain/geometry';
import { replacePoint } from './editorState';

const MAX_MARKED_CROSSING_COUNT = 20;

interface PointDrag {
  index: number;
  position: GeoPoint;
}

export interface EditedOutline {
  /** The points, with the dragged one at its current position. */
  points: GeoPoint[];
  validation: BoundaryValidation;
  crossingEdges: Edge[];
  isDragging: boolean;
  setDrag: (drag: PointDrag | null) => void;
}

function findCrossingEdges(points: GeoPoint[]): Edge[] {
  const ring = normalizeRing(points);
  const edgeIndexes = new Set(
    findEdgeCrossings(ring, MAX_MARKED_CROSSING_COUNT).flatMap((crossing) => crossing.edgeIndexes),
  );
  return getRingEdges(ring).filter((_, index) => edgeIndexes.has(index));
}

/** Validates the outline as it changes. The check is deferred, so that a large boundary does not slow a drag. */
export function useEditedOutline(committedPoints: GeoPoint[]): EditedOutline {
  const [drag, setDrag] = useState<PointDrag | null>(null);
  const points = useMemo(
    () => (drag ? replacePoint(committedPoints, drag.index, drag.position) : committedPoints),
    [committedPoints, drag],
  );
  const checkedPoints = useDeferredValue(points);
  const checkResult = useMemo(() => {
    const validation = validateBoundary(checkedPoints);
    const isCrossing = !validation.ok && validation.errorCode === 'boundary_self_intersecting';
    return { validation, crossingEdges: isCrossing ? findCrossingEdges(checkedPoints) : [] };
  }, [checkedPoints]);
  return { points, ...checkResult, isDragging: drag !== null, setDrag };
}

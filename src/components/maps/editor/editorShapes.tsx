import { View } from 'react-native';

import { MIN_BOUNDARY_POINT_COUNT } from '../../../../domain/boundary';
import {
  calculateDistanceM,
  type Edge,
  type GeoPoint,
  getBoundingBox,
  getBoxCenter,
  getRingEdges,
} from '../../../../domain/geometry';
import type { MapScene, MarkerShape, PolylineShape } from '../../../device/mapAdapters';
import { Text } from '../../common/Text';
import { formatDistance } from '../formatDistance';
import { shapeStyles } from '../mapStyles';
import {
  createProjector,
  getScreenDistance,
  isInViewport,
  type ScreenPoint,
  type Viewport,
} from '../projection';

/** Each marker is a native view. Zooming in reveals the handles and labels that these limits leave out. */
const MAX_HANDLE_COUNT = 80;
const MIN_HANDLE_SPACING = 22;
const MIN_LABELLED_EDGE_LENGTH = 72;
const MAX_LABEL_COUNT = 24;
const OFFSCREEN_MARGIN = 40;

/** The ring as a polygon, or as a line while it has 2 points. `crossingEdges` are drawn over it. */
export function createOutlineShapes(
  points: GeoPoint[],
  crossingEdges: Edge[],
): Pick<MapScene, 'polygons' | 'polylines'> {
  if (points.length < MIN_BOUNDARY_POINT_COUNT) {
    return {
      polygons: [],
      polylines: points.length > 1 ? [{ id: 'outline', points, color: 'accent', width: 3 }] : [],
    };
  }
  return {
    polygons: [{ id: 'outline', points, style: shapeStyles.farm }],
    polylines: crossingEdges.map((edge, index) => ({
      id: `crossing-${index}`,
      points: edge,
      color: 'danger',
      width: 5,
    })),
  };
}

/** The walked path, and the straight line that would close it. */
export function createTrackLines(track: GeoPoint[]): PolylineShape[] {
  if (track.length < 2) return [];
  return [
    {
      id: 'closing',
      points: [...track.slice(-1), ...track.slice(0, 1)],
      color: 'accent',
      width: 2.5,
      isDashed: true,
    },
    { id: 'track', points: track, color: 'accent', width: 4 },
  ];
}

export function createEdgeLabels(points: GeoPoint[], viewport: Viewport): MarkerShape[] {
  const project = createProjector(viewport);
  const edges = getRingEdges(points).slice(0, points.length < MIN_BOUNDARY_POINT_COUNT ? 1 : undefined);
  return edges
    .map((edge, index) => ({ edge, index }))
    .filter(
      ({ edge: [start, end] }) => getScreenDistance(project(start), project(end)) >= MIN_LABELLED_EDGE_LENGTH,
    )
    .map(({ edge, index }) => ({ edge, index, position: getBoxCenter(getBoundingBox(edge)) }))
    .filter(({ position }) => isInViewport(project(position), viewport, OFFSCREEN_MARGIN))
    .slice(0, MAX_LABEL_COUNT)
    .map(({ edge, index, position }) => {
      const label = formatDistance(calculateDistanceM(...edge));
      const content = (
        <View className="rounded-full bg-tab-bar-background px-2 py-px">
          <Text variant="caption" color="white" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      );
      return { id: `edge-${index}`, position, content, contentKey: label };
    });
}

interface HandleOptions {
  points: GeoPoint[];
  selectedIndex: number | null;
  viewport: Viewport;
  onMove: (index: number, position: GeoPoint) => void;
  onMoveEnd: (index: number, position: GeoPoint) => void;
}

/** Draggable markers for the selected point and for the visible points that have room for one. */
export function createHandles({
  points,
  selectedIndex,
  viewport,
  onMove,
  onMoveEnd,
}: HandleOptions): MarkerShape[] {
  const project = createProjector(viewport);
  const handles: MarkerShape[] = [];
  let previousCenter: ScreenPoint | undefined;
  points.forEach((position, index) => {
    const center = project(position);
    const isSelected = index === selectedIndex;
    const hasRoom = !previousCenter || getScreenDistance(previousCenter, center) >= MIN_HANDLE_SPACING;
    const isShown =
      hasRoom && handles.length < MAX_HANDLE_COUNT && isInViewport(center, viewport, OFFSCREEN_MARGIN);
    if (!isShown && !isSelected) return;
    previousCenter = center;
    handles.push({
      id: `point-${index}`,
      position,
      // The transparent box is the touch target on the tile map.
      content: (
        <View className="h-11 w-11 items-center justify-center">
          <View
            className={`rounded-full border-[3px] ${isSelected ? 'h-7 w-7 border-text bg-highlight' : 'h-5 w-5 border-accent bg-white'}`}
          />
        </View>
      ),
      contentKey: isSelected ? 'selected' : 'unselected',
      drag: { onMove: (target) => onMove(index, target), onEnd: (target) => onMoveEnd(index, target) },
    });
  });
  return handles;
}

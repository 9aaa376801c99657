import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type GeoPoint, getBoxCorners } from '../../../domain/geometry';
import type { MapScene } from '../../device/mapAdapters';
import { MapButton, MapButtonGroup } from './MapButton';
import { MapCanvas } from './MapCanvas';
import { createLabeledMarker, type MapMarker } from './markers';
import { createPolygonShapes, findPressedPolygon, type MapPolygon, measurePolygon } from './panelPolygons';
import { createUniformInsets, type Insets } from './projection';
import { useMapViewport } from './useMapViewport';

export type { MapMarker, MapPolygon };

export interface MapPolyline {
  id: string;
  points: GeoPoint[];
  isDashed?: boolean;
}

export interface MapPanelProps {
  polygons?: MapPolygon[];
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  /** Without it the map fills its parent. */
  height?: number;
  /** Allows pan, zoom and presses. Otherwise touches pass through to the page. */
  isInteractive?: boolean;
  /** A new value fits the map to its content again, also after the user moved it. */
  fitKey?: string;
  onPolygonPress?: (id: string) => void;
}

const SHAPE_INSETS = { ...createUniformInsets(16), bottom: 34 };
const MARKER_INSETS: Insets = { top: 50, right: 68, bottom: 50, left: 68 };
const CONTROL_INSETS: Insets = { top: 56, right: 76, bottom: 72, left: 40 };
/** Shows the village around a lone marker. */
const SINGLE_MARKER_ZOOM = 15;

/** A map that is fitted to its content until the user moves it. */
export function MapPanel({
  polygons,
  markers = [],
  polylines = [],
  height,
  isInteractive = false,
  fitKey,
  onPolygonPress,
}: MapPanelProps): ReactNode {
  const { t } = useTranslation();
  const measuredPolygons = useMemo(() => polygons?.map(measurePolygon) ?? [], [polygons]);
  const contentPoints = [
    ...measuredPolygons.flatMap(({ box }) => getBoxCorners(box)),
    ...markers.map(({ position }) => position),
    ...polylines.flatMap(({ points }) => points),
  ];
  const staticInsets = markers.length > 0 ? MARKER_INSETS : SHAPE_INSETS;
  const viewport = useMapViewport({
    defaultPoints: contentPoints,
    insets: isInteractive ? CONTROL_INSETS : staticInsets,
    singlePointZoom: SINGLE_MARKER_ZOOM,
    fitKey,
  });
  const scene: MapScene = {
    ...createPolygonShapes(measuredPolygons, viewport),
    polylines: polylines
      .filter(({ points }) => points.length > 1)
      .map((polyline) => ({ ...polyline, color: 'accent', width: 3.5 })),
    markers: markers.map(createLabeledMarker),
  };

  function reportPress(position: GeoPoint): void {
    const polygon = findPressedPolygon(measuredPolygons, position, viewport.camera);
    if (polygon) onPolygonPress?.(polygon.id);
  }

  return (
    <View style={height === undefined ? { flex: 1 } : { height }}>
      <MapCanvas
        scene={scene}
        viewport={viewport}
        isInteractive={isInteractive}
        startsAsSatellite={measuredPolygons.length > 0}
        fallbackNotice={t('maps.notLoaded')}
        onPress={reportPress}
        controls={
          <MapButtonGroup>
            <MapButton
              icon="fit-to-screen-outline"
              label={t('maps.showAll')}
              onPress={() => viewport.fitToPoints(contentPoints)}
            />
          </MapButtonGroup>
        }
      />
    </View>
  );
}

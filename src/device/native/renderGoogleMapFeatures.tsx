import type { ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { type ColorName, colors } from '../../theme';
import type { MapRendererProps, MapScene } from '../mapAdapters';
import { GoogleMapMarker } from './GoogleMapMarker';
import { convertToLatLng } from './mapCoordinates';

const DASH_PATTERN = [12, 12];

/** Dark strokes disappear on pictures of fields. */
const SATELLITE_COLORS: Partial<Record<ColorName, ColorName>> = {
  accent: 'highlight',
  'text-muted': 'white',
};

export function renderGoogleMapFeatures(
  scene: MapScene,
  isSatellite: boolean,
  onPress: MapRendererProps['onPress'],
): ReactElement[] {
  const getStrokeColor = (name: ColorName): string => colors[(isSatellite && SATELLITE_COLORS[name]) || name];
  return [
    ...scene.polygons.map(({ id, points, style }) => (
      <Polygon
        key={`polygon-${id}`}
        coordinates={points.map(convertToLatLng)}
        {...style}
        strokeColor={getStrokeColor(style.strokeColor)}
        tappable={false}
      />
    )),
    ...scene.polylines.map(({ id, points, color, width, isDashed }) => (
      <Polyline
        // Android does not clear a dash pattern, so a line that becomes solid is a new element.
        key={`${isDashed ? 'dashed' : 'solid'}-line-${id}`}
        coordinates={points.map(convertToLatLng)}
        strokeColor={getStrokeColor(color)}
        strokeWidth={width}
        lineDashPattern={isDashed ? DASH_PATTERN : undefined}
        tappable={false}
      />
    )),
    ...scene.circles.map(({ id, center, radiusM, style }) => (
      <Circle
        key={`circle-${id}`}
        center={convertToLatLng(center)}
        radius={radiusM}
        {...style}
        strokeColor={getStrokeColor(style.strokeColor)}
      />
    )),
    ...scene.markers.map((marker) => (
      <GoogleMapMarker key={`marker-${marker.id}`} marker={marker} onPress={onPress} />
    )),
  ];
}

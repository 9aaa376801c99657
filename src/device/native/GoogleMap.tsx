import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, Circle, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { type ColorName, colors } from '../../theme';
import type { MapCamera, TileMapProps } from '../mapAdapters';
import { GoogleMapMarker } from './GoogleMapMarker';
import { convertToGeoPoint, convertToLatLng } from './mapCoordinates';

const CAMERA_ANIMATION_MS = 250;
const DASH_PATTERN = [12, 12];
const LAYER_INDEXES = { polygons: 1, polylines: 2, circles: 3, markers: 4 };

/** Dark strokes disappear on pictures of fields. */
const SATELLITE_COLORS: Partial<Record<ColorName, ColorName>> = {
  accent: 'highlight',
  'text-muted': 'white',
};

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMap({
  scene,
  camera,
  isInteractive,
  isSatellite,
  onCameraChange,
  onPress,
  onTilesLoaded,
}: TileMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertToNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);
  /** The camera that the native map already shows. Moving to it again would interrupt the next gesture. */
  const nativeCameraRef = useRef(camera);

  useEffect(() => {
    if (!isReady || camera === nativeCameraRef.current) return;
    nativeCameraRef.current = camera;
    mapRef.current?.animateCamera(convertToNativeCamera(camera), { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady]);

  function reportCamera(): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = camera.zoom }) => {
        nativeCameraRef.current = { center: convertToGeoPoint(center), zoom };
        onCameraChange(nativeCameraRef.current);
      },
      (error: unknown) => console.warn('Reading the map camera failed', error),
    );
  }

  const getStrokeColor = (name: ColorName): string => colors[(isSatellite && SATELLITE_COLORS[name]) || name];

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      initialCamera={initialCamera}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && reportCamera()}
      onPress={({ nativeEvent }) => {
        // The marker reports its own press.
        if (nativeEvent.action !== 'marker-press') onPress?.(convertToGeoPoint(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(convertToGeoPoint(nativeEvent.coordinate))}
    >
      {scene.polygons.map(({ id, points, style }) => (
        <Polygon
          key={`polygon-${id}`}
          coordinates={points.map(convertToLatLng)}
          {...style}
          strokeColor={getStrokeColor(style.strokeColor)}
          tappable={false}
          zIndex={LAYER_INDEXES.polygons}
        />
      ))}
      {scene.polylines.map(({ id, points, color, width, isDashed }) => (
        <Polyline
          key={`polyline-${id}`}
          coordinates={points.map(convertToLatLng)}
          strokeColor={getStrokeColor(color)}
          strokeWidth={width}
          lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          tappable={false}
          zIndex={LAYER_INDEXES.polylines}
        />
      ))}
      {scene.circles.map(({ id, center, radiusM, style }) => (
        <Circle
          key={`circle-${id}`}
          center={convertToLatLng(center)}
          radius={radiusM}
          {...style}
          strokeColor={getStrokeColor(style.strokeColor)}
          zIndex={LAYER_INDEXES.circles}
        />
      ))}
      {scene.markers.map((marker) => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          zIndex={LAYER_INDEXES.markers + (marker.drag ? 1 : 0)}
          onPress={onPress}
        />
      ))}
    </MapView>
  );
}

import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapCamera, TileMapProps } from '../mapAdapters';
import { convertToGeoPoint, convertToLatLng } from './mapCoordinates';
import { renderGoogleMapFeatures } from './renderGoogleMapFeatures';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const CAMERA_ANIMATION_MS = 250;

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
  const features = useAppendOnlyOrder(renderGoogleMapFeatures(scene, isSatellite, onPress));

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
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && reportCamera()}
      onPress={({ nativeEvent }) => {
        // The marker reports its own press.
        if (nativeEvent.action !== 'marker-press') onPress?.(convertToGeoPoint(nativeEvent.coordinate));
      }}
      // poiClickEnabled applies only to Android.
      onPoiClick={({ nativeEvent }) => onPress?.(convertToGeoPoint(nativeEvent.coordinate))}
    >
      {features}
    </MapView>
  );
}

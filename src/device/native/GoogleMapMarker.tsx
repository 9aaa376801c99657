import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { GeoPoint } from '../../../domain/geometry';
import type { MarkerShape } from '../mapAdapters';
import { convertToGeoPoint, convertToLatLng } from './mapCoordinates';

/** Time for the content's layout and image to be ready. Tracking a view for longer redraws it without end. */
const SNAPSHOT_DELAY_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface GoogleMapMarkerProps {
  marker: MarkerShape;
  onPress?: (position: GeoPoint) => void;
}

export function GoogleMapMarker({ marker, onPress }: GoogleMapMarkerProps): ReactNode {
  const { id, position, content, contentKey, drag } = marker;
  const markerRef = useRef<MapMarker>(null);
  const [snapshotKey, setSnapshotKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks only layout changes, and so misses an image that loads later.
      markerRef.current?.redraw();
      setSnapshotKey(contentKey);
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={convertToLatLng(position)}
      anchor={CENTER_ANCHOR}
      tappable={drag !== undefined}
      tracksViewChanges={snapshotKey !== contentKey}
      draggable={drag !== undefined}
      onPress={() => onPress?.(position)}
      onDrag={(event) => drag?.onMove?.(convertToGeoPoint(event.nativeEvent.coordinate))}
      onDragEnd={(event) => drag?.onEnd(convertToGeoPoint(event.nativeEvent.coordinate))}
    >
      {/* Android sizes the snapshot from the first native child, so that view must not be flattened. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

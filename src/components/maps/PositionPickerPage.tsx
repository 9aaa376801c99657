import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCoordinateLines } from '../../../domain/coordinateText';
import { type GeoPoint, roundPoint } from '../../../domain/geometry';
import { Button } from '../common/Button';
import { useCurrentPosition } from '../common/hooks/useCurrentPosition';
import { ScreenFrame } from '../common/ScreenFrame';
import { Text } from '../common/Text';
import { CoordinatesDialog } from './CoordinatesDialog';
import { AccuracyBadge, LocationPermissionButton } from './LocationControls';
import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapModal';
import { createLocationShapes, createLabeledMarker } from './markers';
import { createUniformInsets } from './projection';
import { StatusLine } from './StatusLine';
import { useFirstFix } from './useFirstFix';
import { useMapViewport } from './useMapViewport';

const PICKER_ZOOM = 16;
const INSETS = createUniformInsets(0);

interface PositionPickerPageProps {
  title: string;
  initialPosition: GeoPoint | null;
  onDone: (position: GeoPoint) => void;
  onClose: () => void;
}

export function PositionPickerPage({
  title,
  initialPosition,
  onDone,
  onClose,
}: PositionPickerPageProps): ReactNode {
  const { t } = useTranslation();
  const currentPosition = useCurrentPosition(t('maps.position.permissionExplanation'));
  const { fix } = currentPosition;
  const [position, setPosition] = useState(initialPosition);
  const [isTyping, setIsTyping] = useState(false);
  const firstFix = useFirstFix(fix);
  const defaultCenter = initialPosition ?? firstFix;
  const viewport = useMapViewport({
    defaultPoints: defaultCenter ? [defaultCenter] : [],
    insets: INSETS,
    singlePointZoom: PICKER_ZOOM,
  });

  function placeMarker(point: GeoPoint): void {
    // A first fix that arrives later must not move the map away from the marker.
    viewport.setCamera(viewport.camera);
    setPosition(roundPoint(point));
  }

  function centerOnMarker(point: GeoPoint): void {
    viewport.fitToPoints([point]);
    setPosition(roundPoint(point));
  }

  const location = createLocationShapes(fix);
  const placedMarkers = position
    ? [{ ...createLabeledMarker({ id: 'position', position, art: 'pushpin' }), drag: { onEnd: placeMarker } }]
    : [];

  return (
    <ScreenFrame
      title={title}
      onBack={onClose}
      action={{ icon: 'numeric', label: t('maps.coordinates.title'), onPress: () => setIsTyping(true) }}
    >
      <MapCanvas
        scene={{
          polygons: [],
          polylines: [],
          circles: location.circles,
          markers: [...location.markers, ...placedMarkers],
        }}
        viewport={viewport}
        fallbackNotice={t('maps.notLoaded')}
        onPress={placeMarker}
      />
      <MapFooter>
        <Text variant="strong">{position ? formatCoordinateLines([position]) : t('maps.position.hint')}</Text>
        {currentPosition.status === 'found' ? (
          <View className="flex-row items-center justify-between gap-2">
            <Button
              variant="link"
              icon="crosshairs-gps"
              label={t('maps.position.useCurrent')}
              onPress={() => centerOnMarker(currentPosition.fix)}
              className="shrink"
            />
            <AccuracyBadge fix={fix} />
          </View>
        ) : (
          <StatusLine
            message={t(`maps.location.${currentPosition.status}`)}
            action={<LocationPermissionButton position={currentPosition} />}
          />
        )}
        <Button
          label={t('maps.position.done')}
          isDisabled={!position}
          onPress={() => position && onDone(position)}
        />
      </MapFooter>
      {isTyping && (
        <CoordinatesDialog
          kind="position"
          points={position ? [position] : []}
          onSubmit={([point]) => {
            if (point) centerOnMarker(point);
            setIsTyping(false);
          }}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GeoPoint } from '../../../domain/geometry';
import type { GpsFix } from '../../device/deviceAdapters';
import type { MapScene, MarkerShape } from '../../device/mapAdapters';
import { type ColorName, colors } from '../../theme';
import { Art, type ArtName } from '../common/Art';
import { Text } from '../common/Text';
import { mapColors, shapeStyles } from './mapStyles';

export interface MapMarker {
  id: string;
  position: GeoPoint;
  label?: string;
  art?: ArtName;
  color?: ColorName;
}

function renderDot(backgroundColor: string): ReactNode {
  return <View className="h-5 w-5 rounded-full border-[3px] border-white" style={{ backgroundColor }} />;
}

/** A dot or an illustration, under its label. */
export function createLabeledMarker({ id, position, label, art, color = 'accent' }: MapMarker): MarkerShape {
  const content = (
    // The bottom padding equals the label's height, which keeps the symbol on the position.
    <View className={`items-center ${label ? 'pb-6' : ''}`}>
      {label ? (
        <View className="mb-0.5 h-[22px] max-w-32 justify-center rounded-full bg-white px-2">
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </View>
      ) : null}
      {/* A dot takes the room of an illustration, so that one at the same position leaves its label visible. */}
      <View className={`h-10 w-10 items-center justify-center rounded-full ${art ? 'bg-white' : ''}`}>
        {art ? <Art name={art} size={26} /> : renderDot(colors[color])}
      </View>
    </View>
  );
  return { id, position, content, contentKey: [label, art, color].join() };
}

/** The device's position and its accuracy, or nothing while there is no fix. */
export function createLocationShapes(fix: GpsFix | null): Pick<MapScene, 'circles' | 'markers'> {
  if (!fix) return { circles: [], markers: [] };
  const position = { lat: fix.lat, lng: fix.lng };
  return {
    circles: fix.accuracyM
      ? [{ id: 'accuracy', center: position, radiusM: fix.accuracyM, style: shapeStyles.accuracy }]
      : [],
    markers: [{ id: 'location', position, content: renderDot(mapColors.location), contentKey: 'location' }],
  };
}

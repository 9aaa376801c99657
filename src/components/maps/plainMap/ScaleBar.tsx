import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapCamera } from '../../../device/mapAdapters';
import { Text } from '../../common/Text';
import { formatDistance } from '../formatDistance';
import { getMetresPerPoint } from '../projection';

const MAX_BAR_WIDTH = 72;

/** The longest distance of 1, 2 or 5 times a power of ten that fits the bar, and its width on the screen. */
function getMapScale(camera: MapCamera): { distanceM: number; width: number } {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxDistanceM = MAX_BAR_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metresPerPoint };
}

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { distanceM, width } = getMapScale(camera);
  return (
    <View className="absolute bottom-2 left-3 flex-row items-center gap-1.5">
      <View className="h-1.5 border-x-2 border-b-2 border-text-muted" style={{ width }} />
      <Text variant="caption" color="text-muted">
        {formatDistance(distanceM)}
      </Text>
    </View>
  );
}

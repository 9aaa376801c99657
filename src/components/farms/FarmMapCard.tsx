import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GeoPoint } from '../../../domain/boundary';
import { shadows } from '../../theme';
import { Text } from '../common/Text';
import { formatAcres, formatHectares } from '../maps/formatArea';
import { MapPanel } from '../maps/MapPanel';

const MAP_HEIGHT = 170;

interface FarmMapCardProps {
  boundary: GeoPoint[];
  areaHa: string;
  /** Shown beside the area. */
  children: ReactNode;
}

export function FarmMapCard({ boundary, areaHa, children }: FarmMapCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-white" style={shadows.card}>
      <MapPanel polygons={[{ id: 'farm', points: boundary }]} height={MAP_HEIGHT} isInteractive={false} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2">
        <View className="grow basis-[136px] items-start gap-1">{children}</View>
        <View accessible className="items-end">
          <Text variant="title">{formatHectares(areaHa)}</Text>
          <Text variant="secondary">{formatAcres(areaHa)}</Text>
        </View>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../i18n/format';
import { Icon } from './Icon';
import { Text } from './Text';

/** The position that was saved with a record, or "No location". */
export function LocationStamp({
  lat,
  lng,
  accuracyM,
}: {
  lat: number | null;
  lng: number | null;
  accuracyM?: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const hasLocation = lat !== null && lng !== null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        name={hasLocation ? 'map-marker-outline' : 'map-marker-off-outline'}
        size={18}
        color="text-muted"
      />
      <Text variant="secondary">
        {hasLocation
          ? joinDetails(
              `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
              accuracyM ? t('location.accuracy', { metres: Math.round(accuracyM) }) : null,
            )
          : t('location.none')}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFailureMessage } from '../../i18n/errorMessages';
import { formatShortDateTime, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { useToday } from '../common/hooks/useToday';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import type { DescribedItem } from './listDescribedItems';

export function UnsyncedItemRow({
  item,
  description,
  showsDetails = false,
}: DescribedItem & { showsDetails?: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isHeld = !showsDetails && item.state === 'held';
  const failure = item.state === 'failed' ? item.last_error : null;

  return (
    <View accessible className="flex-row gap-3 border-b border-border py-3">
      <ArtDisc name={description.art} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {description.title}
          </Text>
          {!showsDetails && <SyncBadge state={item.state} />}
        </View>
        <Text variant="secondary">
          {joinDetails(description.summary, formatShortDateTime(item.created_at, today))}
        </Text>
        {showsDetails && description.details ? <Text variant="secondary">{description.details}</Text> : null}
        {isHeld && (
          <Text variant="label" color="warning">
            {t('sync.heldMessage')}
          </Text>
        )}
        {failure && (
          <Text variant="label" color="danger">
            {getFailureMessage(failure)}
          </Text>
        )}
      </View>
    </View>
  );
}

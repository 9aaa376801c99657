import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateTime } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { useMemberSession } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { tones } from '../common/tones';

export function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { syncService } = useMemberSession();
  const { isOnline, isSyncing, pulledRowCount, failure, waitingCount, rejectedCount, lastSyncedAt } =
    useAppSelector((state) => state.sync);

  const isSynced = isOnline && !failure && waitingCount + rejectedCount === 0;
  const { color, backgroundClass } = tones[isSynced ? 'success' : 'warning'];

  function getProgressText(): string {
    if (isSyncing && pulledRowCount > 0)
      return t('sync.receivedRecords', { total: formatNumber(pulledRowCount) });
    return lastSyncedAt
      ? t('sync.lastSynced', { time: formatDateTime(lastSyncedAt, today) })
      : t('sync.neverSynced');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className={`h-touch w-touch items-center justify-center rounded-full ${backgroundClass}`}>
          <Icon name="sync" size={26} color={color} />
        </View>
        <View className="flex-1">
          <Text variant="title">{t('sync.waitingCount', { count: waitingCount })}</Text>
          <Text variant="secondary">{getProgressText()}</Text>
        </View>
      </View>
      {isOnline ? (
        <FailureBanner failure={failure} />
      ) : (
        <Banner tone="warning" icon="cloud-off-outline" message={t('sync.offlineMessage')} />
      )}
      <Button
        label={waitingCount > 0 || failure ? t('sync.retryNow') : t('sync.syncNow')}
        onPress={() => syncService.synchronize()}
        isBusy={isSyncing}
        isDisabled={!isOnline}
      />
    </Card>
  );
}

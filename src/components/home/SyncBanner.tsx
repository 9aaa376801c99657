import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { View } from 'react-native';

import { useMainNavigation } from '../../navigation/routeTypes';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';

/** The offline banner, the counter of waiting changes, and a warning of rejected ones. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { isOnline, waitingCount, rejectedCount, failure, initialPullPhase } = useAppSelector(
    (state) => state.sync,
  );
  const openSyncStatus = (): void => navigation.navigate('Tabs', { screen: 'Sync' });
  const waitingText = t('sync.waitingCount', { count: waitingCount });

  function renderConnectionBanner(): ReactNode {
    if (!isOnline)
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={`${t('sync.offline')} ${waitingText}`}
          onPress={openSyncStatus}
        />
      );
    if (failure)
      return (
        <Banner
          tone="warning"
          icon="sync-alert"
          message={`${t('sync.unreachable')} ${waitingText}`}
          onPress={openSyncStatus}
        />
      );
    if (waitingCount > 0)
      return <Banner tone="warning" icon="sync" message={waitingText} onPress={openSyncStatus} />;
    return (
      <Banner tone="success" icon="cloud-check-outline" message={waitingText} onPress={openSyncStatus} />
    );
  }

  // The counts are not read yet, and "0 changes" would be a false assurance.
  if (initialPullPhase === null) return <View className="h-touch rounded-2xl bg-input-background" />;
  return (
    <>
      {renderConnectionBanner()}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.rejectedCount', { count: rejectedCount })}
          onPress={openSyncStatus}
        />
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { getFailureMessage } from '../../../i18n/errorMessages';
import { colors } from '../../../theme';
import { showToast } from '../ToastHost';
import { useMemberSession } from './useSession';

/** Pull to refresh: runs a sync, and says so when it could not. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { syncService } = useMemberSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await syncService.synchronize();
    setIsRefreshing(false);
    const { isOnline, failure } = syncService.activity;
    if (!isOnline) showToast('danger', t('sync.offlineMessage'));
    else if (failure) showToast('danger', getFailureMessage(failure));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../store/store';
import type { ButtonProps } from '../Button';
import { useMemberSession } from './useSession';

/** Returns the "Sync now" button of a state that a sync may end. */
export function useSyncAction(): ButtonProps {
  const { t } = useTranslation();
  const { syncService } = useMemberSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  return {
    label: t('sync.syncNow'),
    onPress: () => syncService.synchronize(),
    isBusy: isSyncing,
    isDisabled: !isOnline,
  };
}

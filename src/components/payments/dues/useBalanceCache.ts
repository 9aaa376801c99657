import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { refreshBalanceCache } from '../../../database/repositories/balanceCache';
import { useAppSelector } from '../../../store/store';
import { useIsScreenFocused } from '../../common/hooks/useIsScreenFocused';
import { useMemberSession } from '../../common/hooks/useSession';

/** The first element of the key of each query that reads the cache. */
export const BALANCE_CACHE_KEY = 'balanceCache';

export interface BalanceCacheState {
  /** `pending` only until the first refresh ends. Later refreshes replace the balances in place. */
  status: 'pending' | 'success' | 'error';
  completedFraction: number;
  retry: () => void;
}

/** Refreshes the cached balances when the screen is shown and around each sync run, but not for each pulled page. */
export function useBalanceCache(): BalanceCacheState {
  const { database } = useMemberSession();
  const queryClient = useQueryClient();
  const isFocused = useIsScreenFocused();
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const [status, setStatus] = useState<BalanceCacheState['status']>('pending');
  const [completedFraction, setCompletedFraction] = useState(0);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    refreshBalanceCache(database, { signal, onProgress: setCompletedFraction }).then(
      () => {
        if (signal.aborted) return;
        setStatus('success');
        void queryClient.invalidateQueries({ queryKey: [BALANCE_CACHE_KEY] });
      },
      (error: unknown) => {
        if (signal.aborted) return;
        console.warn('The balance cache could not be refreshed', error);
        setStatus('error');
      },
    );
    return () => controller.abort();
  }, [database, queryClient, isFocused, isSyncing, lastSyncedAt, retryCount]);

  function retryRefresh(): void {
    setStatus('pending');
    setRetryCount(retryCount + 1);
  }

  return { status, completedFraction, retry: retryRefresh };
}

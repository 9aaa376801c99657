import { AppState } from 'react-native';

import type { NetworkMonitor } from '../../device/deviceAdapters';
import type { MemberSession } from '../session/MemberSession';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

/** Doubles with each failure up to the regular interval. The jitter spreads out devices that failed together. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(SYNC_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Syncs after a user's write, on reconnect, on return to the foreground, periodically, and with
 * backoff after a failure. Photos upload after each successful sync. Returns a function that stops the scheduler.
 */
export function startSyncScheduler(
  { syncService, photoUploader, database }: MemberSession,
  network: NetworkMonitor,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let wasSyncing = false;
  const requestSync = (): void => void syncService.synchronize();

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestSync();
  });
  const unsubscribers = [
    syncService.subscribe(({ isSyncing, failure }) => {
      if (wasSyncing && !isSyncing) {
        failureCount = failure ? failureCount + 1 : 0;
        clearTimeout(timer);
        timer = setTimeout(requestSync, failure ? getRetryDelayMs(failureCount) : SYNC_INTERVAL_MS);
        if (!failure)
          photoUploader
            .uploadPhotos()
            .catch((error: unknown) => console.warn('Uploading photos failed', error));
      }
      wasSyncing = isSyncing;
    }),
    database.subscribe((source) => {
      if (source === 'user') requestSync();
    }),
    // The monitor reports the current state at once, which starts the first sync.
    network.subscribe((isOnline) => {
      syncService.setOnline(isOnline);
      requestSync();
    }),
  ];

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

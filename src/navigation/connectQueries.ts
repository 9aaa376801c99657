import type { QueryClient } from '@tanstack/react-query';

import type { LocalDatabase } from '../database/LocalDatabase';

/** The least time between two refreshes while history arrives, so that reading and rendering do not slow the pull. */
const HISTORY_REFRESH_INTERVAL_MS = 5000;

/** Makes the screens read SQLite again after each write that could change them. Returns a function that disconnects. */
export function connectQueries(database: LocalDatabase, queryClient: QueryClient): () => void {
  let historyTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshQueries(): void {
    clearTimeout(historyTimer);
    historyTimer = undefined;
    void queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isServerQuery });
  }

  const unsubscribe = database.subscribe((source) => {
    if (source === 'history') historyTimer ??= setTimeout(refreshQueries, HISTORY_REFRESH_INTERVAL_MS);
    else if (source !== 'status') refreshQueries();
  });
  return () => {
    unsubscribe();
    clearTimeout(historyTimer);
  };
}

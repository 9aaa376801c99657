import { useQuery } from '@tanstack/react-query';

import {
  agentSyncStatus,
  findStaleAgents,
  type StaleAgents,
} from '../../database/repositories/reports/agentSync';
import type { Schemas } from '../../services/api/apiTypes';
import { useAppSelector } from '../../store/store';
import { useIsScreenFocused } from '../common/hooks/useIsScreenFocused';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { SERVER_QUERY_META } from '../common/hooks/useServerQuery';
import { useMemberSession } from '../common/hooks/useSession';

/**
 * Returns the agents who had not synced lately in the stored answer of the server, and asks again after each
 * completed pull. A failed request changes nothing, so no screen waits for the network.
 */
export function useStaleAgents(): StaleAgents | undefined {
  const { api, database } = useMemberSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const { data: checkedAt } = useQuery({
    queryKey: ['agentSyncStatus', lastSyncedAt],
    enabled: useIsScreenFocused() && isOnline && lastSyncedAt !== null,
    meta: SERVER_QUERY_META,
    async queryFn() {
      const status = await api.request<Schemas['AgentSyncStatus']>({ url: '/devices/agent-sync' });
      // The write is silent, because a notification would run every report query again.
      await database.write('silent', (db) => agentSyncStatus.set(db, status));
      return status.checked_at;
    },
  });
  return (
    useLocalQuery(['staleAgents', checkedAt], findStaleAgents, { keepsPreviousData: true }).data ?? undefined
  );
}

import type { Schemas } from '../../../services/api/apiTypes';
import type { Db } from '../../LocalDatabase';
import { defineStoredValue } from '../../storedValues';
import { listActiveMembers } from '../memberRepository';

const STALE_SYNC_AGE_MS = 24 * 60 * 60 * 1000;

export interface StaleAgent {
  memberId: string;
  name: string;
  lastSyncedAt: string;
}

export interface StaleAgents {
  /** When the server was last asked. */
  checkedAt: string;
  /** The longest without a sync first. */
  agents: StaleAgent[];
}

/** The server's latest answer, kept for offline use. */
export const agentSyncStatus = defineStoredValue<Schemas['AgentSyncStatus']>('agentSyncStatus');

export function isSyncStale(lastSyncedAt: string, currentTime: Date): boolean {
  return currentTime.getTime() - Date.parse(lastSyncedAt) > STALE_SYNC_AGE_MS;
}

/** Ages are measured at the time of the answer, so an old answer does not make every agent stale. */
export async function findStaleAgents(db: Db): Promise<StaleAgents | undefined> {
  const status = await agentSyncStatus.get(db);
  if (!status) return undefined;
  const collectors = await listActiveMembers(db, 'collector');
  const agents = status.agents.flatMap(({ member_id: memberId, last_synced_at: lastSyncedAt }) => {
    const name = collectors.find((member) => member.id === memberId)?.name;
    return name && isSyncStale(lastSyncedAt, new Date(status.checked_at))
      ? { memberId, name, lastSyncedAt }
      : [];
  });
  return { checkedAt: status.checked_at, agents };
}

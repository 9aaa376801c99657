import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueItemState } from '../../database/queue/queueStatus';
import type { SyncState } from '../../database/tables/columns';
import { Badge } from './Badge';

const appearances = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  held: { tone: 'warning', icon: 'pause-circle-outline' },
  failed: { tone: 'danger', icon: 'sync-alert' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** Shows the state of any unsynced row or queue item, and nothing for a synced one. */
export function SyncBadge({ state }: { state: SyncState | QueueItemState }): ReactNode {
  const { t } = useTranslation();
  if (state === 'synced') return null;
  return <Badge label={t(`sync.states.${state}`)} {...appearances[state]} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionStatus } from '../../../domain/collection';
import type { Collection } from '../../database/tables/collections';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../common/SyncBadge';
import type { Tone } from '../common/tones';

const statusTones: Record<CollectionStatus, Tone> = {
  recorded: 'neutral',
  in_warehouse: 'success',
  dispatched: 'info',
  void: 'danger',
};

/** The sync state while the collection is unsynced, and its status after that. */
export function CollectionBadge({ collection }: { collection: Collection }): ReactNode {
  const { t } = useTranslation();
  if (collection.sync_state !== 'synced') return <SyncBadge state={collection.sync_state} />;
  if (collection.status === 'recorded' && collection.trip_id)
    return <Badge tone="info" label={t('collections.onTrip')} />;
  return (
    <Badge tone={statusTones[collection.status]} label={t(`collections.statuses.${collection.status}`)} />
  );
}

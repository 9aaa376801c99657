import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '../../i18n/errorMessages';
import { formatShortDateTime, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { useToday } from '../common/hooks/useToday';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import type { DescribedItem } from './listDescribedItems';

export function UnsyncedItemRow({
  item,
  description,
  showsDetails = false,
}: DescribedItem & { showsDetails?: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lines = [
    joinDetails(description.summary, formatShortDateTime(item.created_at, today)),
    showsDetails && description.details,
    !showsDetails && item.state === 'held' && t('sync.heldMessage'),
    item.state === 'failed' && item.last_error && getFailureMessage(item.last_error),
  ];
  return (
    <ListRow
      leading={<ArtDisc name={description.art} />}
      title={description.title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={!showsDetails && <SyncBadge state={item.state} />}
    />
  );
}

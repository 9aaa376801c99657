import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryListItem } from '../../database/repositories/paymentQueries';
import { joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { EntryIcon } from './EntryIcon';
import { formatBalanceChange, formatEntryDetails } from './paymentFormat';

/** An entry in a list of several farmers. */
export function EntryRow({ entry, farmerName, isReversed }: EntryListItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isCounted = !isReversed && entry.sync_state !== 'rejected';
  return (
    <ListRow
      leading={<EntryIcon kind={entry.kind} />}
      title={farmerName ?? t('collections.unknownFarmer')}
      subtitle={joinDetails(t(`payments.kinds.${entry.kind}`), formatEntryDetails(entry))}
      trailing={
        <>
          <Text
            variant="strong"
            color={isCounted ? 'text' : 'text-muted'}
            className={isCounted ? '' : 'line-through'}
          >
            {entry.kind === 'correction'
              ? formatBalanceChange(entry.balance_change)
              : formatRupees(entry.amount)}
          </Text>
          {isReversed && <Badge tone="neutral" label={t('payments.reversed')} />}
          <SyncBadge state={entry.sync_state} />
        </>
      }
      onPress={() => navigation.push('LedgerEntry', { entryId: entry.id })}
    />
  );
}

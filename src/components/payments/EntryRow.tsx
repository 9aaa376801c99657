import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryListItem } from '../../database/repositories/paymentQueries';
import { joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Badge } from '../common/Badge';
import { FigureRow } from '../common/FigureRow';
import { SyncBadge } from '../common/SyncBadge';
import { EntryIcon } from './EntryIcon';
import { formatBalanceChange, formatEntryDetails } from './paymentFormat';

/** An entry in a list of several farmers. */
export function EntryRow({ entry, farmerName, isReversed }: EntryListItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return (
    <FigureRow
      icon={<EntryIcon kind={entry.kind} />}
      title={farmerName ?? t('collections.unknownFarmer')}
      figure={
        entry.kind === 'correction' ? formatBalanceChange(entry.balance_change) : formatRupees(entry.amount)
      }
      isFigureVoid={isReversed || entry.sync_state === 'rejected'}
      subtitle={joinDetails(t(`payments.kinds.${entry.kind}`), formatEntryDetails(entry))}
      badge={
        <>
          {isReversed && <Badge tone="neutral" label={t('payments.reversed')} />}
          <SyncBadge state={entry.sync_state} />
        </>
      }
      onPress={() => navigation.push('LedgerEntry', { entryId: entry.id })}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDetails } from '../../database/repositories/paymentQueries';
import { formatDate, formatDateTime } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { LedgerCard } from '../common/LedgerCard';
import { EntryIcon } from './EntryIcon';
import { formatBalanceChange } from './paymentFormat';

export function EntryCard({ details: { entry, farmer, authorName } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation();
  const rows = [
    { label: t('fields.entry_date'), value: formatDate(entry.entry_date) },
    { label: t('fields.mode'), value: entry.mode && t(`payments.modes.${entry.mode}`) },
    { label: t('fields.reference'), value: entry.reference },
    { label: t('fields.reason'), value: entry.reason },
    { label: t('fields.balance_change'), value: formatBalanceChange(entry.balance_change) },
    { label: t('payments.entry.author'), value: authorName },
    { label: t('payments.entry.createdAt'), value: formatDateTime(entry.created_at) },
  ];
  return (
    <LedgerCard
      icon={<EntryIcon kind={entry.kind} />}
      figure={formatRupees(entry.amount)}
      caption={farmer?.name ?? t('collections.unknownFarmer')}
      syncState={entry.sync_state}
      rows={rows}
    />
  );
}

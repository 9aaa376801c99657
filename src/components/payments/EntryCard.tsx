import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryDetails } from '../../database/repositories/paymentQueries';
import { formatDate, formatDateTime } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { EntryIcon } from './EntryIcon';
import { formatBalanceChange } from './paymentFormat';

export function EntryCard({ details: { entry, farmer, authorName } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation();
  const rows = [
    { label: t('fields.farmer_id'), value: farmer?.name ?? t('collections.unknownFarmer') },
    { label: t('fields.entry_date'), value: formatDate(entry.entry_date) },
    { label: t('fields.mode'), value: entry.mode && t(`payments.modes.${entry.mode}`) },
    { label: t('fields.reference'), value: entry.reference },
    { label: t('fields.reason'), value: entry.reason },
    { label: t('fields.balance_change'), value: formatBalanceChange(entry.balance_change) },
    { label: t('payments.entry.author'), value: authorName },
    { label: t('payments.entry.createdAt'), value: formatDateTime(entry.created_at) },
  ];
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 border-b border-border pb-3">
        <EntryIcon kind={entry.kind} />
        <View accessible className="grow">
          <Text variant="secondary">{t(`payments.kinds.${entry.kind}`)}</Text>
          <Text variant="figure">{formatRupees(entry.amount)}</Text>
        </View>
        <SyncBadge state={entry.sync_state} />
      </View>
      <View>
        {rows.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </View>
    </Card>
  );
}

import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { StatementLine } from '../../database/repositories/statementQueries';
import { formatRelativeDate } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { EntryIcon } from './EntryIcon';
import { describeStatementLine, formatBalance, formatBalanceChange } from './paymentFormat';

/** A receipt or an entry of one farmer, with the balance after it. The details take the full width. */
export function StatementLineRow({ line, today }: { line: StatementLine; today: string }): ReactNode {
  useTranslation();
  const navigation = useMainNavigation();
  const { title, details, statusLabel } = describeStatementLine(line);
  const syncState = line.source === 'entry' ? line.entry.sync_state : line.collection.sync_state;

  function openRecord(): void {
    if (line.source === 'entry') navigation.push('LedgerEntry', { entryId: line.id });
    else navigation.push('Receipt', { collectionId: line.id });
  }

  return (
    <Pressable
      role="button"
      onPress={openRecord}
      className="flex-row items-center gap-3 border-b border-border py-2.5 active:opacity-60"
    >
      <EntryIcon kind={line.source === 'entry' ? line.entry.kind : 'collection'} />
      <View className="flex-1">
        <View className="flex-row justify-between gap-x-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <Text variant="strong" color={new Big(line.balanceChange).gt(0) ? 'accent' : 'text'}>
            {formatBalanceChange(line.balanceChange)}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary">{formatRelativeDate(line.date, today)}</Text>
          <Text variant="secondary">{formatBalance(line.balance)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary" numberOfLines={2} className="shrink">
            {details}
          </Text>
          {statusLabel ? <Badge tone="neutral" label={statusLabel} /> : <SyncBadge state={syncState} />}
        </View>
      </View>
    </Pressable>
  );
}

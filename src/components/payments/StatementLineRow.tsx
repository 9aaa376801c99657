import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementLine } from '../../database/repositories/statementQueries';
import { formatRelativeDate } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Badge } from '../common/Badge';
import { FigureRow } from '../common/FigureRow';
import { SyncBadge } from '../common/SyncBadge';
import { EntryIcon } from './EntryIcon';
import { describeStatementLine, formatBalance, formatBalanceChange } from './paymentFormat';

/** A receipt or an entry of one farmer, with the balance after it. */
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
    <FigureRow
      icon={<EntryIcon kind={line.source === 'entry' ? line.entry.kind : 'collection'} />}
      title={title}
      figure={formatBalanceChange(line.balanceChange)}
      figureColor={new Big(line.balanceChange).gt(0) ? 'accent' : 'text'}
      subtitle={formatRelativeDate(line.date, today)}
      secondaryFigure={formatBalance(line.balance)}
      details={details}
      badge={statusLabel ? <Badge tone="neutral" label={statusLabel} /> : <SyncBadge state={syncState} />}
      onPress={openRecord}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementKind } from '../../../domain/stock/movement';
import type { StockLedgerEntry } from '../../database/repositories/ledgerQueries';
import { formatShortDateTime, formatTime, joinDetails } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { FigureRow } from '../common/FigureRow';
import { useToday } from '../common/hooks/useToday';
import { IconDisc, type IconDiscProps } from '../common/IconDisc';
import { SyncBadge } from '../common/SyncBadge';
import { describeMovement, formatSignedKg, formatStockName } from './stockFormat';

const appearances: Record<MovementKind, IconDiscProps> = {
  receipt: { icon: 'arrow-down', tone: 'success' },
  dispatch: { icon: 'arrow-up', tone: 'info' },
  adjustment: { icon: 'tune-variant', tone: 'warning' },
  transfer_in: { icon: 'truck-check-outline', tone: 'success' },
  transfer_out: { icon: 'truck-fast-outline', tone: 'info' },
};

export function MovementIcon({ kind }: { kind: MovementKind }): ReactNode {
  return <IconDisc {...appearances[kind]} />;
}

/** Under a date heading, the row shows only the time. */
export function MovementRow({
  entry,
  showsDate,
}: {
  entry: StockLedgerEntry;
  showsDate?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const { movement, authorName } = entry;
  const time = showsDate ? formatShortDateTime(movement.created_at, today) : formatTime(movement.created_at);
  return (
    <FigureRow
      icon={<MovementIcon kind={movement.kind} />}
      title={joinDetails(t(`stock.kinds.${movement.kind}`), formatStockName(movement))}
      figure={formatSignedKg(movement.qty_kg)}
      subtitle={time}
      secondaryFigure={t('stock.ledger.left', { quantity: formatNumber(movement.balance_kg) })}
      details={joinDetails(describeMovement(entry), authorName)}
      badge={<SyncBadge state={movement.sync_state} />}
      onPress={() => navigation.push('StockMovement', { movementId: movement.id })}
    />
  );
}

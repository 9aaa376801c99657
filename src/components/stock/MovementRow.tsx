import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MovementKind } from '../../../domain/stock/movement';
import type { StockLedgerEntry } from '../../database/repositories/ledgerQueries';
import { formatShortDateTime, formatTime, joinDetails } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { useToday } from '../common/hooks/useToday';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { type Tone, tones } from '../common/tones';
import { describeMovement, formatSignedKg, formatStockName } from './stockFormat';

const appearances: Record<MovementKind, { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'arrow-down', tone: 'success' },
  dispatch: { icon: 'arrow-up', tone: 'info' },
  adjustment: { icon: 'tune-variant', tone: 'warning' },
  transfer_in: { icon: 'truck-check-outline', tone: 'success' },
  transfer_out: { icon: 'truck-fast-outline', tone: 'info' },
};

export function MovementIcon({ kind }: { kind: MovementKind }): ReactNode {
  const { icon, tone } = appearances[kind];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${tones[tone].backgroundClass}`}>
      <Icon name={icon} size={20} color={tones[tone].color} />
    </View>
  );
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
    <ListRow
      leading={<MovementIcon kind={movement.kind} />}
      title={joinDetails(t(`stock.kinds.${movement.kind}`), formatStockName(movement))}
      subtitle={[describeMovement(entry), joinDetails(time, authorName)].filter(Boolean).join('\n')}
      trailing={
        <>
          <Text variant="strong">{formatSignedKg(movement.qty_kg)}</Text>
          <Text variant="secondary">
            {t('stock.ledger.left', { quantity: formatNumber(movement.balance_kg) })}
          </Text>
          <SyncBadge state={movement.sync_state} />
        </>
      }
      onPress={() => navigation.push('StockMovement', { movementId: movement.id })}
    />
  );
}

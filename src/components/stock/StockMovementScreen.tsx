import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateSaleValue, isOutgoing } from '../../../domain/stock/movement';
import { findLedgerEntry, type StockLedgerEntry } from '../../database/repositories/ledgerQueries';
import { listMovementSources } from '../../database/repositories/traceQueries';
import { formatDateTime, formatKg, formatRatePerKg } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { LedgerCard } from '../common/LedgerCard';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { QueryScreen } from '../common/QueryScreen';
import { SectionHeader } from '../common/SectionHeader';
import { formatRoute } from '../trips/tripFormat';
import { MovementIcon } from './MovementRow';
import { getSourceKey, SourceRow } from './SourceRow';
import { formatReason, formatSignedKg, formatStockName } from './stockFormat';

function MovementCard({ movement, warehouseName, authorName, buyerName }: StockLedgerEntry): ReactNode {
  const { t } = useTranslation();
  const saleRate = movement.sale_rate_per_kg;
  const details = [
    { label: t('fields.warehouse_id'), value: warehouseName },
    { label: t('stock.balanceAfter'), value: formatKg(movement.balance_kg) },
    { label: t('fields.buyer_id'), value: buyerName },
    { label: t('fields.sale_rate_per_kg'), value: saleRate && formatRatePerKg(saleRate) },
    {
      label: t('stock.dispatch.saleValue'),
      value: saleRate && formatRupees(calculateSaleValue(movement.qty_kg, saleRate)),
    },
    { label: t('fields.reason'), value: movement.reason && formatReason(movement.reason) },
    { label: t('stock.recordedBy'), value: authorName },
    { label: t('stock.recordedAt'), value: formatDateTime(movement.created_at) },
  ];
  return (
    <LedgerCard
      icon={<MovementIcon kind={movement.kind} />}
      figure={formatSignedKg(movement.qty_kg)}
      caption={formatStockName(movement)}
      syncState={movement.sync_state}
      rows={details}
    />
  );
}

function MovementPage({ entry }: { entry: StockLedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { movement, trip, receiptNumber } = entry;
  const collectionId = movement.collection_id;
  const hasSources = isOutgoing(movement) && trip?.status !== 'cancelled';
  const query = usePagedQuery(['movementSources', movement.id], (db, page) =>
    listMovementSources(db, movement.id, page),
  );

  return (
    <ListScreen title={t(`stock.kinds.${movement.kind}`)}>
      <PagedList
        query={query}
        getKey={getSourceKey}
        header={
          <>
            <MovementCard {...entry} />
            <View>
              {collectionId && (
                <ListRow
                  leading={<ArtDisc name="scale" />}
                  title={t('collections.receipt.title')}
                  subtitle={receiptNumber ?? undefined}
                  onPress={() => navigation.push('Receipt', { collectionId })}
                />
              )}
              {trip && (
                <ListRow
                  leading={<ArtDisc name="truck" />}
                  title={formatRoute(trip)}
                  subtitle={t(`trips.statuses.${trip.status}`)}
                  onPress={() => navigation.push('Trip', { tripId: trip.id })}
                />
              )}
              {hasSources && <SectionHeader title={t('stock.trace.sources')} />}
            </View>
          </>
        }
        renderRow={(source) => <SourceRow {...source} />}
        emptyState={
          hasSources && (
            <Banner tone="neutral" icon="cloud-sync-outline" message={t('stock.trace.afterSync')} />
          )
        }
      />
    </ListScreen>
  );
}

export function StockMovementScreen({ route }: ScreenProps<'StockMovement'>): ReactNode {
  const { t } = useTranslation();
  const { movementId } = route.params;
  const query = useLocalQuery(['ledgerEntry', movementId], (db) => findLedgerEntry(db, movementId));
  return (
    <QueryScreen title={t('stock.ledger.title')} skeleton="detail" query={query}>
      {(entry) => <MovementPage entry={entry} />}
    </QueryScreen>
  );
}

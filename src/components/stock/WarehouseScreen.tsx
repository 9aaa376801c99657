import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Db } from '../../database/LocalDatabase';
import {
  countAvailableCollections,
  type StockLedgerEntry,
  listLedgerEntries,
} from '../../database/repositories/ledgerQueries';
import { findWarehouseStock, type WarehouseStock } from '../../database/repositories/stockBalances';
import { formatKg, formatQuintals, joinDetails } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { ActionTile } from '../common/ActionTile';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { getCommodityArt } from '../common/commodityArt';
import { EmptyState } from '../common/EmptyState';
import { FigureRow } from '../common/FigureRow';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useSyncRefreshControl } from '../common/hooks/useSyncRefreshControl';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { CapacityMeter } from './CapacityMeter';
import { type CommodityStock, groupByCommodity } from './commodityStocks';
import { MovementRow } from './MovementRow';
import { formatGradeBalances } from './stockFormat';

const RECENT_ENTRIES = { offset: 0, limit: 5 };
const MAX_SHOWN_COUNT = 99;

interface WarehouseOverview extends WarehouseStock {
  recentEntries: StockLedgerEntry[];
  availableCount: number;
}

async function loadOverview(db: Db, warehouseId: string): Promise<WarehouseOverview | undefined> {
  const stock = await findWarehouseStock(db, warehouseId);
  if (!stock) return undefined;
  return {
    ...stock,
    recentEntries: await listLedgerEntries(db, { warehouseId }, RECENT_ENTRIES),
    availableCount: await countAvailableCollections(db, MAX_SHOWN_COUNT + 1),
  };
}

function CommodityRow({ stock, onPress }: { stock: CommodityStock; onPress: () => void }): ReactNode {
  return (
    <FigureRow
      icon={
        <View className="flex-row gap-1.5">
          <View className="my-1 w-1 rounded-full" style={{ backgroundColor: stock.color }} />
          <ArtDisc name={getCommodityArt(stock.icon)} size={44} />
        </View>
      }
      title={stock.name}
      figure={formatKg(stock.totalKg)}
      subtitle={formatGradeBalances(stock.balances)}
      secondaryFigure={formatQuintals(stock.totalKg)}
      onPress={onPress}
    />
  );
}

function WarehousePage({ recentEntries, availableCount, ...stock }: WarehouseOverview): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const refreshControl = useSyncRefreshControl();
  const { warehouse, balances, totalKg } = stock;
  const params = { warehouseId: warehouse.id };
  const openLedger = (commodityId?: string): void =>
    navigation.navigate('StockLedger', { ...params, commodityId });
  const countText = availableCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(availableCount);

  return (
    <Screen
      title={warehouse.name}
      action={{ icon: 'history', label: t('stock.ledger.title'), onPress: () => openLedger() }}
      refreshControl={refreshControl}
    >
      <IncompleteDataBanner />
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <ArtDisc name="warehouse" size={56} variant="tile" />
          <View accessible className="flex-1">
            <Text testID="warehouse-total" variant="figure">
              {formatKg(totalKg)}
            </Text>
            <Text variant="secondary">
              {t('stock.capacity.of', { capacity: formatKg(warehouse.capacity_kg) })}
            </Text>
          </View>
        </View>
        <CapacityMeter {...stock} />
      </Card>
      {warehouse.archived && (
        <Banner tone="neutral" icon="archive-outline" message={t('stock.archivedMessage')} />
      )}
      {warehouse.sync_state === 'rejected' ? (
        <Banner
          tone="danger"
          title={t('sync.states.rejected')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
        />
      ) : (
        <View className="flex-row gap-2">
          {!warehouse.archived && (
            <ActionTile
              variant="primary"
              icon="tray-arrow-down"
              label={joinDetails(t('stock.receive.action'), availableCount > 0 && countText)}
              onPress={() => navigation.navigate('ReceiveStock', params)}
            />
          )}
          <ActionTile
            icon="tray-arrow-up"
            label={t('stock.dispatch.action')}
            onPress={() => navigation.navigate('DispatchStock', params)}
          />
          <ActionTile
            icon="tune-variant"
            label={t('stock.adjust.action')}
            onPress={() => navigation.navigate('AdjustStock', params)}
          />
        </View>
      )}
      {recentEntries.length === 0 ? (
        <EmptyState art="sack" title={t('stock.empty.title')} message={t('stock.empty.message')} />
      ) : (
        <View>
          <SectionHeader
            title={t('stock.stock')}
            detail={balances.length === 0 ? t('stock.empty.title') : undefined}
          />
          {groupByCommodity(balances).map((commodityStock) => (
            <CommodityRow
              key={commodityStock.id}
              stock={commodityStock}
              onPress={() => openLedger(commodityStock.id)}
            />
          ))}
          <SectionHeader
            title={t('stock.ledger.title')}
            action={{ label: t('stock.seeAll'), onPress: () => openLedger() }}
          />
          {recentEntries.map((entry) => (
            <MovementRow key={entry.movement.id} entry={entry} showsDate />
          ))}
        </View>
      )}
    </Screen>
  );
}

export function WarehouseScreen({ route }: ScreenProps<'Warehouse'>): ReactNode {
  const { t } = useTranslation();
  const { warehouseId } = route.params;
  const query = useLocalQuery(['warehouseOverview', warehouseId], (db) => loadOverview(db, warehouseId));
  return (
    <QueryScreen title={t('stock.title')} skeleton="detail" query={query}>
      {(overview) => <WarehousePage {...overview} />}
    </QueryScreen>
  );
}

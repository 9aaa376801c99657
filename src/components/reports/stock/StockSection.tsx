import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../../domain/date';
import { getStockReport, type StockReport } from '../../../database/repositories/reports/stockReports';
import { warehouses } from '../../../database/tables/stockTables';
import { formatDateRange } from '../../../i18n/format';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { FilterChips } from '../../common/Chips';
import { EmptyState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { ChartCard } from '../charts/ChartCard';
import { QueryContent } from '../QueryContent';
import type { MovementsParams } from '../reportParams';
import { ClosingStockCard } from './ClosingStockCard';
import { LossFigure } from './LossFigure';
import { StockFlowChart } from './StockFlowChart';

function WarehouseChips(props: {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: options } = useLocalQuery(['warehouseOptions'], (db) =>
    db
      .select({ value: warehouses.id, label: warehouses.name })
      .from(warehouses)
      .orderBy(warehouses.archived, warehouses.name),
  );
  if (!options || options.length < 2) return null;
  return (
    <View className="-my-1">
      <FilterChips
        options={[{ value: undefined, label: t('reports.stock.allWarehouses') }, ...options]}
        {...props}
      />
    </View>
  );
}

export function StockSection({ dateRange }: { dateRange: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [warehouseId, setWarehouseId] = useState<string>();
  const filter = { dateRange, warehouseId };
  const query = useLocalQuery(['stockReport', filter], (db) => getStockReport(db, filter));
  const dates = formatDateRange(dateRange);

  function openMovements(params: Pick<MovementsParams, 'category' | 'commodityId' | 'grade'>): void {
    navigation.navigate('ReportMovements', { ...dateRange, warehouseId, ...params });
  }

  // Losses show without stock too, because a trip from a collection point to a buyer passes no warehouse.
  const renderReport = ({ total, lines }: StockReport): ReactNode => (
    <>
      {lines.length === 0 ? (
        <EmptyState
          art="warehouse"
          title={t('reports.empty.stock')}
          message={t('reports.empty.stockMessage', { dates })}
        />
      ) : (
        <ChartCard title={dates}>
          <StockFlowChart flow={total} onSelect={(category) => openMovements({ category })} />
        </ChartCard>
      )}
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <LossFigure
            stage="intake"
            filter={filter}
            onPress={() => openMovements({ category: 'intakeLoss' })}
          />
        </View>
        <View className="flex-1">
          <LossFigure
            stage="transit"
            filter={filter}
            onPress={() => navigation.navigate('TransitLosses', { ...dateRange, warehouseId })}
          />
        </View>
      </View>
      {lines.length > 0 && (
        <ClosingStockCard
          lines={lines}
          onSelect={({ commodity_id, grade }) =>
            openMovements({ category: 'closing', commodityId: commodity_id, grade })
          }
        />
      )}
    </>
  );

  return (
    <>
      <WarehouseChips value={warehouseId} onChange={setWarehouseId} />
      <QueryContent query={query} skeleton="detail">
        {renderReport}
      </QueryContent>
    </>
  );
}

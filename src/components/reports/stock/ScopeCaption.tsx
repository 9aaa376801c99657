import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockReportFilter } from '../../../database/repositories/reports/stockReports';
import { findRow } from '../../../database/rows';
import { commodities } from '../../../database/tables/referenceTables';
import { warehouses } from '../../../database/tables/stockTables';
import { formatDateRange, joinDetails } from '../../../i18n/format';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { Text } from '../../common/Text';

/** Names the commodity, warehouse and dates that a list is limited to. */
export function ScopeCaption({ filter }: { filter: StockReportFilter }): ReactNode {
  const { t } = useTranslation();
  const { dateRange, warehouseId, commodityId, grade } = filter;
  const { data: names } = useLocalQuery(['scopeNames', warehouseId, commodityId], async (db) => ({
    commodity: commodityId && (await findRow(db, commodities, commodityId))?.name,
    warehouse: warehouseId && (await findRow(db, warehouses, warehouseId))?.name,
  }));
  return (
    <Text variant="label" color="text-muted">
      {joinDetails(
        names?.commodity,
        grade && t('common.gradeName', { grade }),
        names?.warehouse,
        formatDateRange(dateRange),
      )}
    </Text>
  );
}

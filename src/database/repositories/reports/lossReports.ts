import { and, desc, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import {
  listTransitDifferences,
  summarizeWeighings,
  type WeighingLoss,
} from '../../../../domain/reports/weighingLoss';
import { type StockLine, sumQuantities } from '../../../../domain/stock/stockLine';
import type { Db } from '../../LocalDatabase';
import { isInDateRange, type Page, sumHundredths } from '../../sqlHelpers';
import { stockMovements } from '../../tables/stockTables';
import { type Trip, trips } from '../../tables/tripTables';
import { buildScopeCondition, hasKind, isIntakeDifference, type StockReportFilter } from './stockReports';

export type LossFilter = Pick<StockReportFilter, 'dateRange' | 'warehouseId'>;

export interface TransitLossItem {
  trip: Trip;
  deliveredAt: string;
  /** `qty_kg` is the weighed minus the loaded quantity. */
  differences: StockLine[];
}

/** Delivery is a trip's last status event. The index `trips_last_change` holds this expression. */
const deliveredAt = sql<string>`${trips.status_events} ->> '$[#-1].changed_at'`;

const hasWeighingDifference = sql`EXISTS (
  SELECT 1 FROM json_each(${trips.load}) AS loaded, json_each(${trips.weighed_load}) AS weighed
  WHERE loaded.value ->> 'commodity_id' = weighed.value ->> 'commodity_id'
    AND loaded.value ->> 'grade' = weighed.value ->> 'grade'
    AND CAST(loaded.value ->> 'qty_kg' AS REAL) <> CAST(weighed.value ->> 'qty_kg' AS REAL)
)`;

function buildDeliveryCondition({ dateRange, warehouseId }: LossFilter): SQL | undefined {
  return and(
    eq(trips.status, 'delivered'),
    ne(trips.sync_state, 'rejected'),
    isInDateRange(deliveredAt, dateRange),
    warehouseId
      ? or(eq(trips.origin_warehouse_id, warehouseId), eq(trips.dest_warehouse_id, warehouseId))
      : undefined,
  );
}

/** Compares the receipts' weights with what the warehouse weighed when it received them. */
export async function getIntakeLoss(db: Db, filter: LossFilter): Promise<WeighingLoss> {
  const isInScope = and(
    buildScopeCondition(filter),
    isInDateRange(stockMovements.created_at, filter.dateRange),
  );
  const received = await db
    .select({ qty_kg: sumHundredths(stockMovements.qty_kg) })
    .from(stockMovements)
    .where(and(isInScope, hasKind(['receipt'])));
  const differences = await db
    .select({ qty_kg: stockMovements.qty_kg })
    .from(stockMovements)
    .where(and(isInScope, isIntakeDifference));
  return summarizeWeighings(
    sumQuantities(received),
    differences.map((movement) => movement.qty_kg),
  );
}

/** Compares loaded with weighed quantities. It reads trips, because a delivery to a buyer posts no movement. */
export async function getTransitLoss(db: Db, filter: LossFilter): Promise<WeighingLoss> {
  const deliveries = await db
    .select({ load: trips.load, weighed_load: trips.weighed_load })
    .from(trips)
    .where(buildDeliveryCondition(filter));
  return summarizeWeighings(
    sumQuantities(deliveries.flatMap((trip) => trip.load)),
    deliveries.flatMap(listTransitDifferences).map((line) => line.qty_kg),
  );
}

/** Lists the deliveries that were weighed at another quantity, the latest first. */
export async function listTransitLosses(db: Db, filter: LossFilter, page: Page): Promise<TransitLossItem[]> {
  const rows = await db
    .select({ trip: trips, deliveredAt })
    .from(trips)
    .where(and(buildDeliveryCondition(filter), hasWeighingDifference))
    .orderBy(desc(deliveredAt), trips.id)
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => ({ ...row, differences: listTransitDifferences(row.trip) }));
}

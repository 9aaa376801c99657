import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { SyncOperation } from '../../../../domain/sync/operation';
import { findRejectedItem, type RejectedItem } from '../../../database/queue/rejectedItems';
import { listActiveReferenceRows } from '../../../database/repositories/referenceRepository';
import { getBalanceState, type StockBalance } from '../../../database/repositories/stockBalances';
import { findRow } from '../../../database/rows';
import { type Commodity, commodities } from '../../../database/tables/referenceTables';
import { type Warehouse, warehouses } from '../../../database/tables/stockTables';
import { type Buyer, buyers } from '../../../database/tables/tripTables';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useMemberSession } from '../../common/hooks/useSession';

export type StockFormParams = {
  warehouseId: string;
  /** The payload id of the rejected action that the form corrects. */
  rejectedId?: string;
};

export interface StockFormData<Payload> {
  /** The ids that every warehouse action carries. */
  ids: { id: string; warehouse_id: string };
  warehouse: Warehouse;
  /** Every commodity and grade, those at 0 included. */
  balances: StockBalance[];
  activeCommodities: Commodity[];
  activeBuyers: Buyer[];
  rejectedItem: RejectedItem<Payload> | undefined;
}

/** Loads what the form of a warehouse action needs, and keeps its balances current. */
export function useStockFormData<Payload extends { id: string }>(
  operation: SyncOperation<Payload>,
  { warehouseId, rejectedId }: StockFormParams,
): UseQueryResult<StockFormData<Payload> | null> {
  const { createUuid } = useMemberSession();
  const [id] = useState(() => rejectedId ?? createUuid());
  return useLocalQuery(['stockForm', operation.action, warehouseId, id], async (db) => {
    const warehouse = await findRow(db, warehouses, warehouseId);
    if (!warehouse) return undefined;
    return {
      ids: { id, warehouse_id: warehouseId },
      warehouse,
      balances: (await getBalanceState(db, warehouseId)).balances,
      activeCommodities: await listActiveReferenceRows(db, commodities),
      activeBuyers: await listActiveReferenceRows(db, buyers),
      rejectedItem: await findRejectedItem(db, operation, id),
    };
  });
}

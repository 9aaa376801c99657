import { t } from 'i18next';

import { getCollectionLoad } from '../../../domain/stock/stockLine';
import {
  adjustStockOperation,
  dispatchStockOperation,
  receiveCollectionsOperation,
} from '../../../domain/stock/stockOperations';
import type { Db } from '../../database/LocalDatabase';
import { findRow, listRowsByIds } from '../../database/rows';
import { collections } from '../../database/tables/collections';
import { warehouses } from '../../database/tables/stockTables';
import { buyers } from '../../database/tables/tripTables';
import { formatRatePerKg, joinDetails } from '../../i18n/format';
import { defineItemDescriber, type ItemDescriber, type ItemDescription } from '../sync/itemDescriber';
import { formatStockLine } from './stockFormat';

async function describeAction(
  db: Db,
  routeName: 'ReceiveStock' | 'DispatchStock' | 'AdjustStock',
  { id, warehouse_id }: { id: string; warehouse_id: string },
  details: (string | null | undefined)[],
): Promise<Omit<ItemDescription, 'title' | 'summary'>> {
  return {
    art: 'warehouse',
    details: joinDetails((await findRow(db, warehouses, warehouse_id))?.name, ...details),
    openEditor: (navigation) => navigation.navigate(routeName, { warehouseId: warehouse_id, rejectedId: id }),
  };
}

export const stockDescribers: ItemDescriber[] = [
  defineItemDescriber(receiveCollectionsOperation, async (db, payload) => {
    const load = getCollectionLoad(await listRowsByIds(db, collections, payload.collection_ids));
    return {
      title: t('stock.receive.title'),
      summary: joinDetails(
        t('collections.receiptCount', { count: payload.collection_ids.length }),
        ...load.map(formatStockLine),
      ),
      ...(await describeAction(
        db,
        'ReceiveStock',
        payload,
        payload.weighed_load.map((line) => `${t('stock.weighing.weighed')} ${formatStockLine(line)}`),
      )),
    };
  }),
  defineItemDescriber(dispatchStockOperation, async (db, payload) => ({
    title: t('stock.kinds.dispatch'),
    summary: formatStockLine(payload),
    ...(await describeAction(db, 'DispatchStock', payload, [
      payload.buyer_id && (await findRow(db, buyers, payload.buyer_id))?.name,
      payload.sale_rate_per_kg && formatRatePerKg(payload.sale_rate_per_kg),
    ])),
  })),
  defineItemDescriber(adjustStockOperation, async (db, payload) => ({
    title: joinDetails(t('stock.kinds.adjustment'), t(`stock.adjust.methods.${payload.method}`)),
    summary: formatStockLine(payload),
    ...(await describeAction(db, 'AdjustStock', payload, [payload.reason])),
  })),
];

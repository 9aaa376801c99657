import {
  getAdjustmentEffects,
  getDispatchEffects,
  getReceiveEffects,
} from '../../../domain/stock/stockEffects';
import {
  adjustStockOperation,
  dispatchStockOperation,
  receiveCollectionsOperation,
} from '../../../domain/stock/stockOperations';
import { archiveWarehouseOperation, saveWarehouseOperation } from '../../../domain/stock/warehouse';
import { coordinateColumns, referenceRowSchema } from '../referenceData/referenceTables';
import { createSaveHandler, createUpdateHandler } from '../sync/commonHandlers';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';
import { findLatestMovement, postEffects } from './postEffects';
import { assertNoneReceived, getCollections } from './stockCollections';
import { stockAllocationSchema, stockMovementSchema } from './stockSchemas';

export const warehousesTable: SyncTable = {
  name: 'warehouses',
  rowSchema: referenceRowSchema
    .extend({ capacity_kg: decimalSchema, ...coordinateColumns })
    .meta({ id: 'Warehouse' }),
  handlers: [createSaveHandler(saveWarehouseOperation), createUpdateHandler(archiveWarehouseOperation)],
  uniqueConstraintErrors: { warehouses_name_key: 'duplicate_name' },
};

const receiveHandler = defineHandler({
  operation: receiveCollectionsOperation,
  async apply(context, payload) {
    await assertNoneReceived(context.transaction, payload.collection_ids);
    const collections = await getCollections(context.transaction, payload.collection_ids);
    await postEffects(context, getReceiveEffects(payload, collections));
    return 'applied';
  },
});

const dispatchHandler = defineHandler({
  operation: dispatchStockOperation,
  async apply(context, payload) {
    await postEffects(context, getDispatchEffects(payload));
    return 'applied';
  },
});

const adjustHandler = defineHandler({
  operation: adjustStockOperation,
  async apply(context, payload) {
    const latest = await findLatestMovement(context.transaction, payload);
    await postEffects(context, getAdjustmentEffects(payload, latest?.balance_kg ?? '0.00'));
    return 'applied';
  },
});

export const stockMovementsTable: SyncTable = {
  name: 'stock_movements',
  rowSchema: stockMovementSchema,
  handlers: [receiveHandler, dispatchHandler, adjustHandler],
};

export const stockAllocationsTable: SyncTable = {
  name: 'stock_allocations',
  rowSchema: stockAllocationSchema,
  handlers: [],
};

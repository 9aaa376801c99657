import Big from 'big.js';

import { getBusinessDate } from '../../../domain/date';
import { getAvailabilityError } from '../../../domain/stock/stockEffects';
import { getCollectionLoad, type StockLine } from '../../../domain/stock/stockLine';
import {
  adjustmentMethods,
  adjustStockOperation,
  dispatchStockOperation,
  receiveCollectionsOperation,
} from '../../../domain/stock/stockOperations';
import type { SyncOperation } from '../../../domain/sync/operation';
import {
  changeTripStatusOperation,
  nextStatusesByStatus,
  saveTripOperation,
} from '../../../domain/trips/trip';
import { listUnsyncedItems } from '../../../src/database/queue/queueStatus';
import { listWarehouseStocks } from '../../../src/database/repositories/stockBalances';
import {
  adjustStock,
  dispatchStock,
  receiveCollections,
} from '../../../src/database/repositories/stockRepository';
import {
  changeTripStatus,
  saveTrip,
  type TripInput,
} from '../../../src/database/repositories/tripRepository';
import { ALL_ROWS } from '../../../src/database/sqlHelpers';
import { type Collection, collections } from '../../../src/database/tables/collections';
import { warehouses } from '../../../src/database/tables/stockTables';
import { buyers, trips, vehicles } from '../../../src/database/tables/tripTables';
import {
  type CommandContext,
  defineCommands,
  hasChance,
  listRows,
  pickCandidate,
  pickRow,
} from './writeCommand';

function scaleLine(
  { random }: CommandContext,
  line: StockLine,
  [minimum, maximum]: [number, number],
): StockLine {
  const { commodity_id, commodity, grade } = line;
  const qty_kg = new Big(line.qty_kg).times(random.nextInteger(minimum, maximum)).div(100).toFixed(2);
  return { commodity_id, commodity, grade, qty_kg };
}

function generateWeighedLoad(context: CommandContext, load: StockLine[]): StockLine[] {
  return hasChance(context, 40) ? load.map((line) => scaleLine(context, line, [90, 105])) : [];
}

/** Picks 40% to 100% of one balance, so that two devices often take more than there is. */
async function pickStock(context: CommandContext): Promise<{ warehouse_id: string; line: StockLine }> {
  const stocks = (await listWarehouseStocks(context.db)).filter(({ balances }) => balances.length > 0);
  const { warehouse, balances } = pickCandidate(context, stocks);
  return {
    warehouse_id: warehouse.id,
    line: scaleLine(context, pickCandidate(context, balances), [40, 100]),
  };
}

/** Picks one or two collections of one collection point. */
async function pickAvailableCollections(context: CommandContext): Promise<Collection[]> {
  const available = await listRows(
    context,
    collections,
    (row) => row.sync_state !== 'rejected' && !getAvailabilityError(row),
  );
  const first = pickCandidate(context, available);
  const atSamePoint = available.filter((row) => row.collection_point_id === first.collection_point_id);
  return [...new Set([first, pickCandidate(context, atSamePoint)])];
}

/** Returns the id of a rejected action, which the new one then corrects, or a new id. */
async function pickActionId(context: CommandContext, { action }: SyncOperation): Promise<string> {
  const items = await listUnsyncedItems(context.db, ALL_ROWS);
  const rejectedItem = items.find((item) => item.state === 'rejected' && item.action === action);
  return rejectedItem && hasChance(context, 60) ? rejectedItem.row_id : context.createUuid();
}

export async function receiveGeneratedIntake(context: CommandContext): Promise<void> {
  const received = await pickAvailableCollections(context);
  await receiveCollections(context, {
    id: await pickActionId(context, receiveCollectionsOperation),
    warehouse_id: (await pickRow(context, warehouses, ({ archived }) => !archived)).id,
    collection_ids: received.map((collection) => collection.id),
    weighed_load: generateWeighedLoad(context, getCollectionLoad(received)),
  });
}

async function pickTripOrigin(
  context: CommandContext,
): Promise<Pick<TripInput, 'origin_warehouse_id' | 'origin_point_id' | 'load' | 'collection_ids'>> {
  if (hasChance(context, 50)) {
    const { warehouse_id, line } = await pickStock(context);
    return { origin_warehouse_id: warehouse_id, origin_point_id: null, load: [line], collection_ids: [] };
  }
  const loaded = await pickAvailableCollections(context);
  return {
    origin_warehouse_id: null,
    origin_point_id: pickCandidate(context, loaded).collection_point_id,
    load: getCollectionLoad(loaded),
    collection_ids: loaded.map((collection) => collection.id),
  };
}

export async function saveGeneratedTrip(context: CommandContext, id: string): Promise<void> {
  const origin = await pickTripOrigin(context);
  const vehicle = await pickRow(context, vehicles);
  const destination = hasChance(context, 70)
    ? {
        dest_warehouse_id: (
          await pickRow(context, warehouses, (row) => row.id !== origin.origin_warehouse_id)
        ).id,
        buyer_id: null,
      }
    : { dest_warehouse_id: null, buyer_id: (await pickRow(context, buyers)).id };
  await saveTrip(context, {
    ...origin,
    ...destination,
    id,
    vehicle_id: vehicle.id,
    vehicle_no: vehicle.name,
    driver_name: 'Dilip Kadam',
    origin: 'Origin',
    destination: 'Destination',
    planned_date: getBusinessDate(context.now),
  });
}

export const stockCommands = defineCommands([
  {
    name: 'receive collections',
    operations: [receiveCollectionsOperation],
    weight: 8,
    run: receiveGeneratedIntake,
  },
  {
    name: 'dispatch stock',
    operations: [dispatchStockOperation],
    weight: 7,
    run: async (context) => {
      const { warehouse_id, line } = await pickStock(context);
      const id = await pickActionId(context, dispatchStockOperation);
      const buyer_id = (await pickRow(context, buyers)).id;
      await dispatchStock(context, { ...line, id, warehouse_id, buyer_id, sale_rate_per_kg: null });
    },
  },
  {
    name: 'adjust stock',
    operations: [adjustStockOperation],
    weight: 6,
    run: async (context) => {
      const { warehouse_id, line } = await pickStock(context);
      const id = await pickActionId(context, adjustStockOperation);
      const method = context.random.pickItem(adjustmentMethods);
      await adjustStock(context, { ...line, id, warehouse_id, method, reason: 'Stock count' });
    },
  },
  {
    name: 'save trip',
    operations: [saveTripOperation],
    weight: 8,
    run: async (context) => {
      const editedTrip =
        hasChance(context, 40) && (await pickRow(context, trips, ({ status }) => status === 'planned'));
      await saveGeneratedTrip(context, editedTrip ? editedTrip.id : context.createUuid());
    },
  },
  {
    name: 'change trip status',
    operations: [changeTripStatusOperation],
    weight: 20,
    run: async (context) => {
      const trip = await pickRow(context, trips, ({ status }) => nextStatusesByStatus[status].length > 0);
      const isCancelled = trip.status !== 'in_transit' && hasChance(context, 20);
      const statuses = nextStatusesByStatus[trip.status].filter(
        (status) => (status === 'cancelled') === isCancelled,
      );
      const status = pickCandidate(context, statuses);
      const weighed_load = status === 'delivered' ? generateWeighedLoad(context, trip.load) : [];
      await changeTripStatus(context, { id: trip.id, status, weighed_load });
    },
  },
]);

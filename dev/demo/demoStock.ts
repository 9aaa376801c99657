import Big from 'big.js';
import { eq } from 'drizzle-orm';

import { addBusinessDays, getBusinessDate, getBusinessDayStart } from '../../domain/date';
import { getCollectionLoad, type StockLine } from '../../domain/stock/stockLine';
import { MAX_COLLECTION_COUNT } from '../../domain/stock/stockOperations';
import type { Db } from '../../src/database/LocalDatabase';
import { listCollections } from '../../src/database/repositories/collectionQueries';
import {
  type ReferenceTable,
  saveBuyer,
  saveVehicle,
  saveWarehouse,
} from '../../src/database/repositories/referenceRepository';
import { getBalanceState } from '../../src/database/repositories/stockBalances';
import {
  adjustStock,
  dispatchStock,
  receiveCollections,
} from '../../src/database/repositories/stockRepository';
import type { Collection } from '../../src/database/tables/collections';
import { collectionPoints } from '../../src/database/tables/referenceTables';
import { warehouses } from '../../src/database/tables/stockTables';
import { buyers } from '../../src/database/tables/tripTables';
import type { WriteContext } from '../../src/database/writeContext';

const HOUR_MS = 60 * 60 * 1000;
/** Collections of the last days are left at their points, for the trips and the manager to take. */
const UNRECEIVED_DAY_COUNT = 2;

const WAREHOUSES = [
  { name: 'Shirur warehouse', capacity_kg: '100000.00', lat: 18.8412, lng: 74.3589 },
  { name: 'Narayangaon warehouse', capacity_kg: '150000.00', lat: 19.1172, lng: 73.9736 },
];
const VEHICLES = [
  { name: 'MH 12 AB 4321', driver_name: 'Dilip Kadam', capacity_kg: '9000.00' },
  { name: 'MH 14 GD 7788', driver_name: 'Sachin Gore', capacity_kg: '7500.00' },
  { name: 'MH 12 QW 1056', driver_name: 'Yusuf Pathan', capacity_kg: '12000.00' },
];
const BUYERS = [
  {
    name: 'Bhima Agro Foods',
    phone: '+919000200001',
    address: 'Plot 14, MIDC, Ahilyanagar',
    lat: 19.1502,
    lng: 74.6961,
  },
  {
    name: 'Sahyadri Traders',
    phone: '+919000200002',
    address: 'Gala 212, Market Yard, Pune',
    lat: 18.4874,
    lng: 73.8668,
  },
];
const SALE_RATES: Record<string, string> = {
  Wheat: '28.00',
  Soybean: '52.50',
  Onion: '19.75',
  Maize: '24.40',
};
const WAREHOUSE_NAMES_BY_POINT = {
  'Shirur yard': 'Shirur warehouse',
  Nighoj: 'Shirur warehouse',
  Pabal: 'Narayangaon warehouse',
};

export async function getByName<Table extends ReferenceTable>(
  db: Db,
  table: Table,
  name: string,
): Promise<Table['$inferSelect']> {
  const row = await db.select().from<ReferenceTable>(table).where(eq(table.name, name)).get();
  if (!row) throw new Error(`No demo entry has the name "${name}"`);
  return row;
}

export async function listDayCollections(
  db: Db,
  pointName: string,
  businessDate: string,
): Promise<Collection[]> {
  const filter = {
    pointId: (await getByName(db, collectionPoints, pointName)).id,
    businessDate,
    isAvailable: true,
  };
  return (await listCollections(db, filter, { offset: 0, limit: MAX_COLLECTION_COUNT })).map(
    (item) => item.collection,
  );
}

/** Returns `share` of the warehouse's largest balance, rounded down to 50 kg bags. */
export async function takeFromLargestBalance(db: Db, warehouseId: string, share: number): Promise<StockLine> {
  const { balances } = await getBalanceState(db, warehouseId);
  const [largest] = balances.sort((first, second) => new Big(second.qty_kg).cmp(first.qty_kg));
  if (!largest) throw new Error(`Warehouse ${warehouseId} has no balances`);
  const qty_kg = new Big(largest.qty_kg).times(share).div(50).round(0, Big.roundDown).times(50).toFixed(2);
  return { commodity_id: largest.commodity_id, commodity: largest.commodity, grade: largest.grade, qty_kg };
}

/** Adds warehouses, vehicles and buyers. Needs an admin. */
export async function addDemoStockReferenceData(context: WriteContext, loadFactor: number): Promise<void> {
  const scaleCapacity = <Fields extends { capacity_kg: string }>(fields: Fields): Fields => ({
    ...fields,
    capacity_kg: new Big(fields.capacity_kg).times(loadFactor).toFixed(2),
  });
  for (const fields of WAREHOUSES) await saveWarehouse(context, context.createUuid(), scaleCapacity(fields));
  for (const fields of VEHICLES) await saveVehicle(context, context.createUuid(), scaleCapacity(fields));
  for (const fields of BUYERS) await saveBuyer(context, context.createUuid(), fields);
}

async function receiveDayCollections(
  context: WriteContext,
  businessDate: string,
  isWeighed: boolean,
): Promise<void> {
  for (const [pointName, warehouseName] of Object.entries(WAREHOUSE_NAMES_BY_POINT)) {
    const collections = await listDayCollections(context.db, pointName, businessDate);
    if (collections.length === 0) continue;
    const weighedLines = isWeighed ? getCollectionLoad(collections).slice(0, 1) : [];
    await receiveCollections(context, {
      id: context.createUuid(),
      warehouse_id: (await getByName(context.db, warehouses, warehouseName)).id,
      collection_ids: collections.map((collection) => collection.id),
      weighed_load: weighedLines.map((line) => ({
        ...line,
        qty_kg: new Big(line.qty_kg).minus(3).toFixed(2),
      })),
    });
  }
}

/** Receives each day's collections on the next morning, with a sale every third day and an occasional loss. */
export async function addDemoStockHistory(context: WriteContext, dayCount: number): Promise<void> {
  const { db, createUuid } = context;
  const warehouse_id = (await getByName(db, warehouses, 'Shirur warehouse')).id;
  for (let daysAgo = dayCount - 1; daysAgo >= UNRECEIVED_DAY_COUNT; daysAgo -= 1) {
    const date = addBusinessDays(getBusinessDate(context.now), -daysAgo);
    const createContextAt = (hour: number): WriteContext => ({
      ...context,
      now: new Date(getBusinessDayStart(date).getTime() + hour * HOUR_MS),
    });
    await receiveDayCollections(createContextAt(9.25), addBusinessDays(date, -1), daysAgo % 5 === 0);

    if (daysAgo % 3 === 2 && daysAgo < dayCount - 3) {
      const line = await takeFromLargestBalance(db, warehouse_id, 0.35);
      const buyer = await getByName(db, buyers, daysAgo % 2 === 0 ? 'Bhima Agro Foods' : 'Sahyadri Traders');
      const sale = { buyer_id: buyer.id, sale_rate_per_kg: SALE_RATES[line.commodity] ?? null };
      await dispatchStock(createContextAt(14.5), { id: createUuid(), warehouse_id, ...line, ...sale });
    }
    if (daysAgo % 7 === 3 && daysAgo < dayCount - 7) {
      const line = { ...(await takeFromLargestBalance(db, warehouse_id, 0)), qty_kg: '42.00' };
      await adjustStock(createContextAt(17), {
        id: createUuid(),
        warehouse_id,
        ...line,
        method: 'decrease',
        reason: 'Moisture loss',
      });
    }
  }
}

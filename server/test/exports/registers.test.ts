import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';

import { voidCollectionOperation } from '../../../domain/collection';
import { deleteFarmerOperation } from '../../../domain/farmer';
import {
  getReversalId,
  recordCorrectionOperation,
  recordPaymentOperation,
  reverseEntryOperation,
} from '../../../domain/ledger/ledgerEntry';
import { formatChallanNumber } from '../../../domain/trips/trip';
import { downloadRegister, readRegister } from '../support/exports';
import { buildFarmerItem, buildItem } from '../support/items';
import { buildJourneyItems, buildStatusItem, createStockFixture } from '../support/stock';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };

let stock, admin, collector, farmerId;

beforeEach(async () => {
  stock = await createStockFixture();
  ({ admin, collector, farmerId } = stock);
});

async function addCollection(collectedAt, overrides = {}) {
  const item = stock.buildCollectionItem({ collected_at: collectedAt, ...overrides });
  await collector.push(item);
  return item.payload;
}

async function addEntry(operation, entryDate, fields) {
  const payload = {
    id: randomUUID(),
    entry_date: entryDate,
    created_at: new Date().toISOString(),
    ...fields,
  };
  expect(await admin.push(buildItem(operation, payload))).toMatchObject([{ status: 'applied' }]);
  return payload.id;
}

const addPayment = (kind, amount, entryDate) =>
  addEntry(recordPaymentOperation, entryDate, {
    farmer_id: farmerId,
    kind,
    amount,
    mode: 'upi',
    reference: '000123',
    known_balance: '0.00',
    known_paid: '0.00',
  });

const addReversal = (entryId, entryDate) =>
  addEntry(reverseEntryOperation, entryDate, {
    id: getReversalId(entryId),
    reversed_entry_id: entryId,
    reason: 'Entered twice',
  });

const voidCollection = ({ id }) =>
  collector.push(buildItem(voidCollectionOperation, { id, void_reason: 'Wrong farmer' }));

describe('collections', () => {
  it('writes weights and money as numbers', async () => {
    await addCollection('2026-04-10T06:30:00.000Z', { handling_per_bag: '5', handling_charge: '50' });
    expect(await readRegister(admin, 'collections')).toMatchObject([
      {
        Farmer: 'Ramesh Patil',
        Status: 'Recorded',
        Bags: 10,
        'Net weight (kg)': 515,
        'Rate (₹ per kg)': 25.5,
        'Amount (₹)': 13132.5,
        'Moisture (%)': null,
        'Handling charge (₹)': 50,
        'Net payable (₹)': 13082.5,
      },
    ]);
  });

  it('writes the time as a date cell in Asia/Kolkata', async () => {
    await addCollection('2026-04-09T21:30:00.000Z');
    const [row] = await readRegister(admin, 'collections');
    expect(row['Date and time']).toEqual(new Date('2026-04-10T03:00:00Z'));
  });

  it('includes the first and last instant of the range in Asia/Kolkata, and none beyond', async () => {
    await addCollection('2026-03-31T18:29:59.999Z');
    const first = await addCollection('2026-03-31T18:30:00.000Z');
    const last = await addCollection('2026-04-30T18:29:59.999Z');
    await addCollection('2026-04-30T18:30:00.000Z');
    const rows = await readRegister(admin, 'collections', APRIL);
    expect(rows.map((row) => row['Receipt number'])).toEqual([first.receipt_no, last.receipt_no]);
  });

  it('lists a void receipt outside the columns that are summed', async () => {
    await voidCollection(await addCollection('2026-04-10T06:30:00.000Z'));
    expect(await readRegister(admin, 'collections')).toMatchObject([
      {
        Status: 'Void',
        'Net weight (kg)': null,
        'Amount (₹)': null,
        'Net payable (₹)': null,
        'Voided amount (₹)': 13132.5,
        'Void reason': 'Wrong farmer',
      },
    ]);
  });

  it('writes headers and statuses in the requested language', async () => {
    await addCollection('2026-04-10T06:30:00.000Z');
    expect(await readRegister(admin, 'collections', { language: 'mr' })).toMatchObject([{ स्थिती: 'नोंदवले' }]);
  });
});

describe('farmers', () => {
  it.each(['=1+1', '+91', '@SUM(A1)', '<b>&"', '100%_', '007', '_x0041_', 'ज्ञानेश्वर कऱ्हाडे', 'A\uffffB'])(
    'keeps the name %j as text',
    async (name) => {
      await admin.push(buildFarmerItem({ name, member_code: 'X1' }));
      const rows = await readRegister(admin, 'farmers');
      expect(rows.find((row) => row['Member ID'] === 'X1').Name).toBe(name);
    },
  );

  it('writes no formula element', async () => {
    await admin.push(buildFarmerItem({ name: '=1+1' }));
    const entries = unzipSync(await downloadRegister(admin, 'farmers'));
    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
  });

  it('sums the non-void collections of the range', async () => {
    await addCollection('2026-03-10T06:30:00.000Z');
    await addCollection('2026-04-10T06:30:00.000Z');
    await voidCollection(await addCollection('2026-04-11T06:30:00.000Z'));
    expect(await readRegister(admin, 'farmers', APRIL)).toMatchObject([
      { Receipts: 1, 'Net weight (kg)': 515, 'Net payable (₹)': 13132.5 },
    ]);
  });

  it('omits a deleted farmer', async () => {
    await admin.push(buildItem(deleteFarmerOperation, { id: farmerId }));
    expect(await readRegister(admin, 'farmers')).toEqual([]);
  });
});

describe('ledger', () => {
  it('writes a payment with its date, mode and reference', async () => {
    await addPayment('payment', '5000', '2026-04-30');
    expect(await readRegister(admin, 'ledger', APRIL)).toMatchObject([
      {
        Date: new Date('2026-04-30'),
        Kind: 'Payment',
        'Amount (₹)': 5000,
        'Change in dues (₹)': -5000,
        Mode: 'UPI',
        Reference: '000123',
      },
    ]);
  });

  it('links an entry and its reversal', async () => {
    await addReversal(await addPayment('advance', '2000', '2026-04-10'), '2026-04-12');
    expect(await readRegister(admin, 'ledger')).toMatchObject([
      { Kind: 'Advance', 'Reversed on': new Date('2026-04-12') },
      { Reverses: 'Advance', 'Date of reversed entry': new Date('2026-04-10'), 'Change in dues (₹)': 2000 },
    ]);
  });
});

describe('dues', () => {
  it('leads from the opening balance to the amount due on the last date', async () => {
    await addCollection('2026-03-10T06:30:00.000Z');
    await addPayment('payment', '13000', '2026-03-31');
    await addCollection('2026-04-10T06:30:00.000Z');
    await addPayment('advance', '2000', '2026-04-01');
    await addPayment('payment', '5000', '2026-04-30');
    const correction = {
      farmer_id: farmerId,
      direction: 'decrease',
      amount: '32.50',
      reason: 'Short weight',
    };
    await addEntry(recordCorrectionOperation, '2026-04-15', correction);
    await addPayment('payment', '100', '2026-05-01');
    expect(await readRegister(admin, 'dues', APRIL)).toMatchObject([
      {
        'Opening balance (₹)': 132.5,
        'Supplied (₹)': 13132.5,
        'Corrections (₹)': -32.5,
        'Advances (₹)': 2000,
        'Payments (₹)': 5000,
        'Due (₹)': 6232.5,
      },
    ]);
  });

  it('counts a reversal under the kind of its original', async () => {
    await addReversal(await addPayment('advance', '2000', '2026-04-10'), '2026-04-12');
    expect(await readRegister(admin, 'dues')).toMatchObject([{ 'Advances (₹)': 0, 'Due (₹)': 0 }]);
  });

  it('omits a farmer who was settled before the range', async () => {
    await addCollection('2026-03-10T06:30:00.000Z');
    await addPayment('payment', '13132.50', '2026-03-11');
    expect(await readRegister(admin, 'dues', APRIL)).toEqual([]);
  });

  it('ignores a void receipt', async () => {
    await voidCollection(await addCollection('2026-04-10T06:30:00.000Z'));
    expect(await readRegister(admin, 'dues')).toEqual([]);
  });

  it('lists a deleted farmer who is still owed', async () => {
    await admin.push(buildItem(deleteFarmerOperation, { id: farmerId }));
    await addCollection('2026-03-10T06:30:00.000Z');
    expect(await readRegister(admin, 'dues', APRIL)).toMatchObject([{ 'Due (₹)': 13132.5 }]);
  });
});

describe('stock movements', () => {
  it('writes signed quantities with the balance after each', async () => {
    const collection = await stock.addCollection(815);
    await stock.manager.push(
      stock.buildReceiveItem([collection]),
      stock.buildDispatchItem('500', { buyer_id: stock.buyerId, sale_rate_per_kg: '28' }),
    );
    expect(await readRegister(admin, 'stock')).toMatchObject([
      { Kind: 'Receipt', 'Quantity (kg)': 815, 'Receipt number': collection.receipt_no },
      { Kind: 'Dispatch', 'Quantity (kg)': -500, 'Balance after (kg)': 315, Buyer: 'Godavari Mills' },
    ]);
  });

  it('translates the reason of a weighing difference', async () => {
    const weighed_load = [stock.buildLine('810')];
    await stock.manager.push(stock.buildReceiveItem([await stock.addCollection(815)], { weighed_load }));
    const rows = await readRegister(admin, 'stock', { language: 'mr' });
    expect(rows[1]).toMatchObject({ कारण: 'वजनातील फरक' });
  });
});

describe('trips', () => {
  it('writes one row for each line of the load', async () => {
    const trip = stock.buildTripItem('0', {
      load: [stock.buildLine('100.00'), stock.buildLine('20.00', 'B')],
    });
    await stock.coordinator.push(trip);
    const challanNumber = formatChallanNumber(admin.orgCode, trip.payload);
    expect(await readRegister(admin, 'trips')).toMatchObject([
      { 'Challan number': challanNumber, Status: 'Planned', Grade: 'A', 'Load (kg)': 100 },
      { 'Challan number': challanNumber, Status: 'Planned', Grade: 'B', 'Load (kg)': 20 },
    ]);
  });

  it('writes the weight on arrival and its difference', async () => {
    const trip = stock.buildPickupItem(await stock.addCollection(10_000));
    await stock.coordinator.push(
      ...buildJourneyItems(trip, ['loaded', 'in_transit']),
      buildStatusItem(trip, 'delivered', { weighed_load: [stock.buildLine('9940.00')] }),
    );
    expect(await readRegister(admin, 'trips')).toMatchObject([
      { 'Weighed on arrival (kg)': 9940, 'Difference (kg)': -60, 'Delivered at': expect.any(Date) },
    ]);
  });
});

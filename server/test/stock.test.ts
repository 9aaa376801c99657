import { beforeEach, describe, expect, it } from 'vitest';

import { voidCollectionOperation } from '../../domain/collection';
import { buildItem } from './support/items';
import { createClient, createMember, runAsMember } from './support/members';
import { createStockFixture, listOutcomes } from './support/stock';

let stock, manager, first, second;

beforeEach(async () => {
  stock = await createStockFixture();
  ({ manager } = stock);
  first = await stock.addCollection(515);
  second = await stock.addCollection(300);
});

const buildVoidItem = ({ id }) => buildItem(voidCollectionOperation, { id, void_reason: 'Wrong weight' });

/** Sends each item from its own device at the same time, and returns the sorted outcomes. */
async function pushConcurrently(...items) {
  const devices = await Promise.all(items.map(() => createClient(manager)));
  const results = await Promise.all(items.map((item, index) => devices[index].push(item)));
  return listOutcomes(results.flat()).sort();
}

describe('receiving', () => {
  it('posts each net weight with the running balance', async () => {
    await manager.push(stock.buildReceiveItem([second, first]));
    expect(
      await stock.query('SELECT kind, qty_kg, balance_kg FROM stock_movements ORDER BY sequence'),
    ).toEqual([
      { kind: 'receipt', qty_kg: '515.00', balance_kg: '515.00' },
      { kind: 'receipt', qty_kg: '300.00', balance_kg: '815.00' },
    ]);
  });

  it('adds a collection once when two devices receive it at the same time', async () => {
    const outcomes = await pushConcurrently(stock.buildReceiveItem([first]), stock.buildReceiveItem([first]));
    expect(outcomes).toEqual(['applied', 'collection_already_received']);
    expect(await stock.getBalance()).toBe('515.00');
  });

  it('receives none of the collections when one is void', async () => {
    await stock.collector.push(buildVoidItem(second));
    const results = await manager.push(stock.buildReceiveItem([first, second]));
    expect(results).toMatchObject([
      { error: { code: 'collection_not_available', params: { status: 'void' } } },
    ]);
    expect(await stock.getCollectionStatus(first)).toBe('recorded');
  });

  it('rejects a void that arrives after the receipt', async () => {
    await manager.push(stock.buildReceiveItem([first]));
    expect(listOutcomes(await stock.collector.push(buildVoidItem(first)))).toEqual([
      'collection_not_voidable',
    ]);
  });

  it('charges a short weighing to the collections that were weighed', async () => {
    await manager.push(
      stock.buildReceiveItem([first]),
      stock.buildReceiveItem([second], { weighed_load: [stock.buildLine('296')] }),
    );
    expect(await stock.query('SELECT collection_id, qty_kg FROM stock_allocations')).toEqual([
      { collection_id: second.id, qty_kg: '4.00' },
    ]);
  });

  it('accepts more than the capacity', async () => {
    await manager.push(stock.buildReceiveItem([first, second, await stock.addCollection(500)]));
    expect(await stock.getBalance()).toBe('1315.00');
  });

  it("rejects another organisation's warehouse", async () => {
    const { shirurId } = await createStockFixture();
    const results = await manager.push(stock.buildReceiveItem([first], { warehouse_id: shirurId }));
    expect(listOutcomes(results)).toEqual(['reference_not_found']);
  });
});

describe('with 815 kg in stock', () => {
  beforeEach(() => manager.push(stock.buildReceiveItem([first, second])));

  it('rejects a dispatch that exceeds the stock balance', async () => {
    expect(await manager.push(stock.buildDispatchItem('900'))).toMatchObject([
      {
        error: {
          code: 'insufficient_stock',
          params: { available_kg: '815.00', warehouse: 'Shirur warehouse' },
        },
      },
    ]);
  });

  it('keeps a balance for each grade', async () => {
    expect(listOutcomes(await manager.push(stock.buildDispatchItem('1', { grade: 'B' })))).toEqual([
      'insufficient_stock',
    ]);
  });

  it('rejects an adjustment that takes the balance below 0', async () => {
    expect(listOutcomes(await manager.push(stock.buildAdjustmentItem('decrease', '815.01')))).toEqual([
      'insufficient_stock',
    ]);
  });

  it('rejects an adjustment without a reason', async () => {
    const results = await manager.push(stock.buildAdjustmentItem('decrease', '5', { reason: ' ' }));
    expect(results).toMatchObject([{ error: { code: 'invalid_field', params: { field: 'reason' } } }]);
  });

  it('applies one of two concurrent dispatches of 500 kg', async () => {
    const outcomes = await pushConcurrently(stock.buildDispatchItem('500'), stock.buildDispatchItem('500'));
    expect(outcomes).toEqual(['applied', 'insufficient_stock']);
    expect(await stock.getBalance()).toBe('315.00');
  });

  it('applies one of two concurrent counts of 800 kg', async () => {
    const buildCount = () => stock.buildAdjustmentItem('count', '800', { expected_balance_kg: '815' });
    expect(await pushConcurrently(buildCount(), buildCount())).toEqual(['applied', 'stock_count_outdated']);
    expect(await stock.getBalance()).toBe('800.00');
  });

  it('allocates a dispatch to the oldest lots first', async () => {
    const dispatch = stock.buildDispatchItem('600');
    await manager.push(dispatch);
    expect(await stock.listAllocations(dispatch.payload.id)).toEqual([
      { collection_id: first.id, qty_kg: '515.00' },
      { collection_id: second.id, qty_kg: '85.00' },
    ]);
  });

  it('marks a collection dispatched only when all of it has left', async () => {
    await manager.push(stock.buildDispatchItem('600'));
    expect(await stock.getCollectionStatus(first)).toBe('dispatched');
    expect(await stock.getCollectionStatus(second)).toBe('in_warehouse');
  });

  it('allocates a dispatch that spans more lots than one batch reads', async () => {
    await manager.push(...Array.from({ length: 210 }, () => stock.buildAdjustmentItem('increase', '1')));
    const dispatch = stock.buildDispatchItem('1024');
    await manager.push(dispatch);
    expect(await stock.listAllocations(dispatch.payload.id)).toHaveLength(211);
  });
});

describe('policies', () => {
  beforeEach(() => manager.push(stock.buildReceiveItem([first]), stock.buildDispatchItem('15')));

  it.each(['stock_movements', 'stock_allocations'])('delivers no %s to a collector', async (table) => {
    expect(await stock.collector.listRows(table)).toEqual([]);
  });

  it('rejects a dispatch by a logistics coordinator', async () => {
    expect(listOutcomes(await stock.coordinator.push(stock.buildDispatchItem('1')))).toEqual([
      'permission_denied',
    ]);
  });

  it('refuses a movement without a trip from a logistics coordinator in SQL', async () => {
    const statement = `INSERT INTO stock_movements (id, warehouse_id, sequence, commodity_id, commodity, grade, kind, qty_kg, balance_kg, created_at)
      VALUES (gen_random_uuid(), $1, 9, $2, 'Wheat', 'A', 'dispatch', -1, 499, now())`;
    const insertion = runAsMember(stock.coordinator, statement, [stock.shirurId, stock.commodityId]);
    await expect(insertion).rejects.toThrow('row-level security');
  });

  it.each([
    'UPDATE stock_movements SET qty_kg = 1',
    'DELETE FROM stock_movements',
    'UPDATE stock_allocations SET qty_kg = 1',
  ])('refuses "%s" even for an admin', async (statement) => {
    await expect(runAsMember(stock.admin, statement)).rejects.toThrow('permission denied');
  });

  const voidStatement = `UPDATE collections SET status = 'void', void_reason = 'Wrong' WHERE id = $1`;

  it('refuses a void from a warehouse manager in SQL', async () => {
    await expect(runAsMember(manager, voidStatement, [second.id])).rejects.toThrow('row-level security');
  });

  it('refuses the void of a received collection from its agent who also manages stock in SQL', async () => {
    const agent = await createMember(stock.admin, ['collector', 'warehouse']);
    const collection = await stock.addCollection(100, agent);
    await agent.push(stock.buildReceiveItem([collection]));
    await expect(runAsMember(agent, voidStatement, [collection.id])).rejects.toThrow('permission denied');
  });

  it('refuses to return a received collection to recorded in SQL', async () => {
    const statement = `UPDATE collections SET status = 'recorded' WHERE id = $1`;
    await expect(runAsMember(manager, statement, [first.id])).rejects.toThrow('permission denied');
  });
});

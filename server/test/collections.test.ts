import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { voidCollectionOperation } from '../../domain/collection';
import { archiveCommodityOperation } from '../../domain/referenceData';
import { buildItem, buildRateItem, createCollectionFixture } from './support/items';
import { createMember, runAsOwner } from './support/members';

let admin, collector, commodityId, farmerId, buildCollectionItem;

beforeEach(async () => {
  ({ admin, collector, commodityId, farmerId, buildCollectionItem } = await createCollectionFixture());
});

const listFlagReasons = async () => (await admin.listRows('review_flags')).map((flag) => flag.reason);

describe('recording', () => {
  it('stores 100.35 kg at 25.50 as 2558.93', async () => {
    await collector.push(
      buildCollectionItem({ gross_kg: '100.35', tare_kg: '0', net_kg: '100.35', amount: '2558.93' }),
    );
    expect(await admin.listRows('collections')).toMatchObject([
      { amount: '2558.93', agent_id: collector.id },
    ]);
  });

  it('stores one row for an item that is sent twice at once', async () => {
    const item = buildCollectionItem();
    const results = await Promise.all([collector.push(item), collector.push(item)]);
    expect(results.flat()).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    expect(await admin.listRows('collections')).toHaveLength(1);
  });

  it.each([
    [{ amount: '13132.51' }, 'amount_mismatch'],
    [{ rate_per_kg: '30.00', amount: '15450.00' }, 'rate_mismatch'],
    [{ grade: 'B' }, 'rate_mismatch'],
    [{ receipt_no: 'XYZ-AB-270110-001' }, 'invalid_receipt_number'],
    [{ farmer_id: randomUUID() }, 'reference_not_found'],
    [{ bags: 1001 }, 'invalid_field'],
    [{ gross_kg: '20000.01' }, 'invalid_field'],
    [{ tare_kg: '520' }, 'invalid_field'],
  ])('rejects %o with %s', async (overrides, expectedCode) => {
    expect(await collector.push(buildCollectionItem(overrides))).toMatchObject([
      { error: { code: expectedCode } },
    ]);
  });

  it("rejects a receipt number with another member's short id", async () => {
    const results = await collector.push(buildCollectionItem({}, admin));
    expect(results).toMatchObject([{ error: { code: 'invalid_receipt_number' } }]);
  });

  it('rejects a second collection with the same receipt number', async () => {
    const item = buildCollectionItem();
    const results = await collector.push(item, buildCollectionItem({ receipt_no: item.payload.receipt_no }));
    expect(results[1].error.code).toBe('duplicate_receipt_number');
  });

  it('keeps a rejected collection for the admin, once', async () => {
    const item = buildCollectionItem();
    await runAsOwner(admin, `UPDATE members SET roles = '{field}' WHERE id = $1`, [collector.id]);
    await collector.push(item);
    await collector.push({ ...item, id: randomUUID() });
    const openRecords = (await admin.listRows('rejected_records')).filter(
      (record) => record.status === 'open',
    );
    expect(openRecords).toMatchObject([{ payload: item.payload, error: { code: 'permission_denied' } }]);
  });
});

describe('review flags', () => {
  it('accepts the new rate at 00:10 IST on its first day, unflagged', async () => {
    const rate = buildRateItem(commodityId, { rate_per_kg: '26.00', valid_from: '2026-04-01' });
    await admin.push(rate);
    const ratedFields = { grade_rate_id: rate.payload.id, rate_per_kg: '26.00', amount: '13390.00' };
    await collector.push(buildCollectionItem({ ...ratedFields, collected_at: '2026-03-31T18:40:00.000Z' }));
    expect((await admin.listRows('collections'))[0].receipt_no).toContain('-260401-');
    expect(await listFlagReasons()).toEqual([]);
  });

  it('accepts and flags a receipt at a superseded rate', async () => {
    const oldRate = buildRateItem(commodityId, { rate_per_kg: '48.00', valid_from: '2026-02-01' });
    await admin.push(oldRate, buildRateItem(commodityId, { rate_per_kg: '46.00', valid_from: '2026-03-01' }));
    const weights = { gross_kg: '1000', tare_kg: '0', net_kg: '1000' };
    await collector.push(
      buildCollectionItem({
        ...weights,
        grade_rate_id: oldRate.payload.id,
        rate_per_kg: '48',
        amount: '48000',
      }),
    );
    expect(await admin.listRows('collections')).toMatchObject([{ amount: '48000.00' }]);
    expect(await listFlagReasons()).toEqual(['rate_superseded']);
  });

  it('sees a rate that was added between two receipts of one request', async () => {
    const newRate = buildRateItem(commodityId, { rate_per_kg: '26.00', valid_from: '2026-04-01' });
    await admin.push(buildCollectionItem({}, admin), newRate, buildCollectionItem({}, admin));
    expect(await listFlagReasons()).toEqual(['rate_superseded']);
  });

  it('accepts and flags a receipt for a deleted farmer', async () => {
    await runAsOwner(admin, 'UPDATE farmers SET deleted = true WHERE id = $1', [farmerId]);
    await collector.push(buildCollectionItem());
    expect(await listFlagReasons()).toEqual(['farmer_deleted']);
  });

  it('accepts and flags a receipt for an archived commodity', async () => {
    await admin.push(buildItem(archiveCommodityOperation, { id: commodityId, archived: true }));
    await collector.push(buildCollectionItem());
    expect(await listFlagReasons()).toEqual(['commodity_archived']);
  });

  it('accepts and flags a receipt dated in the future', async () => {
    await collector.push(buildCollectionItem({ collected_at: '2099-01-01T00:00:00.000Z' }));
    expect(await listFlagReasons()).toEqual(['future_timestamp']);
  });
});

describe('rates', () => {
  it('keeps the order of two same-day rates from a fast clock', async () => {
    await admin.push(
      buildRateItem(commodityId, { grade: 'B', rate_per_kg: '255', created_at: '2099-01-01T00:00:00.000Z' }),
      buildRateItem(commodityId, {
        grade: 'B',
        rate_per_kg: '25.50',
        created_at: '2099-01-01T00:00:01.000Z',
      }),
    );
    const rates = (await admin.listRows('grade_rates')).filter((rate) => rate.grade === 'B');
    const createdAtByRate = Object.fromEntries(
      rates.map((rate) => [rate.rate_per_kg, Date.parse(rate.created_at)]),
    );
    expect(createdAtByRate['25.50']).toBeGreaterThan(createdAtByRate['255.00']);
  });
});

describe('voiding', () => {
  let buildVoidItem;

  beforeEach(async () => {
    const item = buildCollectionItem();
    await collector.push(item);
    buildVoidItem = (reason = 'Wrong farmer') =>
      buildItem(voidCollectionOperation, { id: item.payload.id, void_reason: reason });
  });

  it('keeps the record with its reason', async () => {
    await collector.push(buildVoidItem());
    expect(await admin.listRows('collections')).toMatchObject([
      { status: 'void', void_reason: 'Wrong farmer', amount: '13132.50' },
    ]);
  });

  it('requires a reason', async () => {
    expect(await collector.push(buildVoidItem(' '))).toMatchObject([
      { error: { params: { field: 'void_reason' } } },
    ]);
  });

  it("rejects a void of another agent's collection", async () => {
    const otherCollector = await createMember(admin, ['collector']);
    expect(await otherCollector.push(buildVoidItem())).toMatchObject([
      { error: { code: 'permission_denied' } },
    ]);
  });

  it("lets the admin void any agent's collection", async () => {
    expect(await admin.push(buildVoidItem())).toMatchObject([{ status: 'applied' }]);
  });

  it('rejects a void of a collection that is no longer recorded', async () => {
    await admin.push(buildVoidItem());
    expect(await collector.push(buildVoidItem())).toMatchObject([
      { error: { code: 'collection_not_voidable' } },
    ]);
  });
});

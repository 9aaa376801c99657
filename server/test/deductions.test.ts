import { beforeEach, describe, expect, it } from 'vitest';

import { NO_DEDUCTION_TERMS, setDeductionTermsOperation } from '../../domain/deductions';
import { saveCommodityOperation } from '../../domain/referenceData';
import { buildItem, buildSaveItem, createCollectionFixture } from './support/items';
import { runAsMember } from './support/members';

const TERMS = { handling_per_bag: '5', moisture_limit_percent: '12', deduction_percent_per_point: '1' };
const DEDUCTIONS = {
  ...TERMS,
  moisture_percent: '14.5',
  moisture_deduction: '328.31',
  handling_charge: '50',
};

let admin, collector, commodityId, buildCollectionItem;

function buildTermsItem(overrides = {}) {
  return buildItem(setDeductionTermsOperation, {
    ...NO_DEDUCTION_TERMS,
    ...TERMS,
    id: commodityId,
    deductions_updated_at: new Date().toISOString(),
    ...overrides,
  });
}

beforeEach(async () => {
  ({ admin, collector, commodityId, buildCollectionItem } = await createCollectionFixture());
});

const listFlagReasons = async () => (await admin.listRows('review_flags')).map((flag) => flag.reason);

describe('terms', () => {
  it('are off for a new commodity', async () => {
    expect(await admin.listRows('commodities')).toMatchObject([NO_DEDUCTION_TERMS]);
  });

  it('cannot be set by a collector', async () => {
    expect(await collector.push(buildTermsItem())).toMatchObject([{ error: { code: 'permission_denied' } }]);
  });

  it('reject a moisture limit without a percentage', async () => {
    expect(await admin.push(buildTermsItem({ deduction_percent_per_point: null }))).toMatchObject([
      { error: { params: { field: 'deduction_percent_per_point' } } },
    ]);
  });

  it('survive a later rename', async () => {
    await admin.push(
      buildTermsItem(),
      buildSaveItem(saveCommodityOperation, { id: commodityId, name: 'Gehu', icon: 'wheat' }),
    );
    expect(await admin.listRows('commodities')).toMatchObject([{ name: 'Gehu', handling_per_bag: '5.00' }]);
  });

  it('survive older terms that arrive later', async () => {
    const olderItem = buildTermsItem({
      handling_per_bag: '3',
      deductions_updated_at: '2026-01-01T00:00:00.000Z',
    });
    await admin.push(buildTermsItem(), olderItem);
    expect(await admin.listRows('commodities')).toMatchObject([{ handling_per_bag: '5.00' }]);
  });
});

describe('a receipt of a commodity without terms', () => {
  it('has its amount as the net payable', async () => {
    await collector.push(buildCollectionItem());
    expect(await admin.listRows('collections')).toMatchObject([{ net_payable: '13132.50' }]);
  });

  it('is flagged when it carries terms', async () => {
    await collector.push(buildCollectionItem(DEDUCTIONS));
    expect(await listFlagReasons()).toEqual(['deductions_superseded']);
  });
});

describe('a receipt of a commodity with terms', () => {
  beforeEach(() => admin.push(buildTermsItem()));

  it('keeps its amount and stores the net payable', async () => {
    await collector.push(buildCollectionItem(DEDUCTIONS));
    expect(await admin.listRows('collections')).toMatchObject([
      { amount: '13132.50', moisture_deduction: '328.31', handling_charge: '50.00', net_payable: '12754.19' },
    ]);
  });

  it('is not flagged when only the standard tare has changed', async () => {
    await admin.push(buildTermsItem({ tare_per_bag_kg: '1' }));
    await collector.push(buildCollectionItem(DEDUCTIONS));
    expect(await listFlagReasons()).toEqual([]);
  });

  it('is accepted as issued and flagged when the terms have changed', async () => {
    await admin.push(buildTermsItem({ handling_per_bag: '8' }));
    await collector.push(buildCollectionItem(DEDUCTIONS));
    expect(await admin.listRows('collections')).toMatchObject([{ net_payable: '12754.19' }]);
    expect(await listFlagReasons()).toEqual(['deductions_superseded']);
  });

  it('is flagged when it omits the terms', async () => {
    await collector.push(buildCollectionItem());
    expect(await listFlagReasons()).toEqual(['deductions_superseded']);
  });

  it('has a net payable of 0 when the deductions exceed the amount', async () => {
    const weights = { gross_kg: '1', tare_kg: '0', net_kg: '1', amount: '25.50' };
    await collector.push(
      buildCollectionItem({
        ...DEDUCTIONS,
        ...weights,
        moisture_deduction: '0.64',
        handling_charge: '24.86',
      }),
    );
    expect(await admin.listRows('collections')).toMatchObject([{ net_payable: '0.00' }]);
  });

  it.each([
    [{ moisture_deduction: '328.32' }, 'amount_mismatch'],
    [{ handling_charge: '0' }, 'amount_mismatch'],
    [{ moisture_percent: null, moisture_deduction: '0' }, 'invalid_field'],
    [{ moisture_percent: '100.01' }, 'invalid_field'],
    [{ handling_per_bag: '-5' }, 'invalid_field'],
  ])('is rejected for %o with %s', async (overrides, expectedCode) => {
    expect(await collector.push(buildCollectionItem({ ...DEDUCTIONS, ...overrides }))).toMatchObject([
      { error: { code: expectedCode } },
    ]);
  });

  it('cannot have its deductions changed, even by the admin', async () => {
    await collector.push(buildCollectionItem(DEDUCTIONS));
    const statement = 'UPDATE collections SET handling_per_bag = NULL, handling_charge = 0';
    await expect(runAsMember(admin, statement)).rejects.toThrow('permission denied');
  });
});

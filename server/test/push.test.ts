import { beforeEach, describe, expect, it } from 'vitest';

import { archiveCommodityOperation, saveCommodityOperation } from '../../domain/referenceData';
import { buildFarmerItem, buildItem, buildSaveItem } from './support/items';
import { createAdmin, createMember, runAsOwner } from './support/members';
import { advanceClock, getServerTime } from './support/server';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

const listOutcomes = (results) => results.map((result) => result.error?.code ?? result.status);
const listFarmerNames = async () => (await admin.listRows('farmers')).map((farmer) => farmer.name);

describe('a batch', () => {
  it.each([
    ['an unknown table', { table: 'constructor' }, 'unknown_operation'],
    ['a payload that is not an object', { payload: 7 }, 'invalid_field'],
    ['a malformed depends_on', { depends_on: 7 }, 'invalid_field'],
    ['a NUL character', { payload: buildFarmerItem({ name: 'a\u0000b' }).payload }, 'invalid_field'],
  ])('continues after an item with %s', async (_name, overrides, expectedCode) => {
    const results = await admin.push({ ...buildFarmerItem(), ...overrides }, buildFarmerItem());
    expect(listOutcomes(results)).toEqual([expectedCode, 'applied']);
  });

  it('continues after a constraint violation', async () => {
    const items = ['SFP-1', 'sfp-1', 'SFP-2'].map((memberCode) =>
      buildFarmerItem({ member_code: memberCode }),
    );
    expect(listOutcomes(await admin.push(...items))).toEqual(['applied', 'duplicate_member_code', 'applied']);
  });

  it('skips an item whose dependency was rejected, and applies it when it is resent alone', async () => {
    const invalidItem = buildFarmerItem({ name: '' });
    const dependentItem = buildFarmerItem();
    const firstResults = await admin.push(invalidItem, { ...dependentItem, depends_on: [invalidItem.id] });
    const secondResults = await admin.push(dependentItem);
    expect(listOutcomes([...firstResults, ...secondResults])).toEqual([
      'invalid_field',
      'dependency_rejected',
      'applied',
    ]);
  });
});

describe('a resent item', () => {
  it('does not undo a later edit', async () => {
    const item = buildFarmerItem({ name: 'First' });
    await admin.push(item, buildFarmerItem({ ...item.payload, name: 'Second' }));
    await admin.push(item);
    expect(await listFarmerNames()).toEqual(['Second']);
  });

  it('gets its first rejection although the cause is gone', async () => {
    const collector = await createMember(admin, ['collector']);
    const item = buildFarmerItem();
    await collector.push(item);
    await runAsOwner(admin, `UPDATE members SET roles = '{field}' WHERE id = $1`, [collector.id]);
    expect(listOutcomes(await collector.push(item))).toEqual(['permission_denied']);
  });
});

describe('last-write-wins', () => {
  it('supersedes an older edit', async () => {
    const item = buildFarmerItem({ name: 'Newer' });
    const olderItem = buildFarmerItem({
      ...item.payload,
      name: 'Older',
      updated_at: '2026-01-01T00:00:00.000Z',
    });
    expect(listOutcomes(await admin.push(item, olderItem))).toEqual(['applied', 'superseded']);
    expect(await listFarmerNames()).toEqual(['Newer']);
  });

  it('lets a later edit win over one dated next year', async () => {
    const nextYear = new Date(Date.now() + 365 * 24 * 60 * 60 * 1000).toISOString();
    const item = buildFarmerItem({ name: 'Fast clock', updated_at: nextYear });
    await admin.push(item);
    advanceClock(60);
    await admin.push(
      buildFarmerItem({ ...item.payload, name: 'Later', updated_at: getServerTime().toISOString() }),
    );
    expect(await listFarmerNames()).toEqual(['Later']);
  });

  it('does not let a rename change the archived state', async () => {
    const item = buildSaveItem(saveCommodityOperation, { name: 'Wheat', icon: 'wheat' });
    await admin.push(item, buildItem(archiveCommodityOperation, { id: item.payload.id, archived: true }));
    await admin.push(buildItem(saveCommodityOperation, { ...item.payload, name: 'Gehu', archived: false }));
    expect(await admin.listRows('commodities')).toMatchObject([{ name: 'Gehu', archived: true }]);
  });
});

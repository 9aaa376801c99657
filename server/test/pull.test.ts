import { expect, it } from 'vitest';

import { syncTables } from '../src/sync/syncTables';
import { buildFarmItem } from './support/farmItems';
import { buildFarmerItem, createCollectionFixture } from './support/items';
import { createAdmin, createMember, runAsOwner } from './support/members';

async function pullCycle(client, query = {}) {
  const pages = [await client.pull(query)];
  while (pages.at(-1).has_more) pages.push(await client.pull({ ...query, since: pages.at(-1).cursor }));
  return pages;
}

const listFarmerIds = (pages) =>
  pages.flatMap((page) => page.tables.farmers ?? []).map((farmer) => farmer.id);
const listPayloadIds = (items) => items.map((item) => item.payload.id);

it('delivers 3 rows of one version in pages of 2', async () => {
  const admin = await createAdmin();
  const { cursor } = await admin.pull();
  const items = [buildFarmerItem(), buildFarmerItem(), buildFarmerItem()];
  await admin.push(...items);
  expect(listFarmerIds(await pullCycle(admin, { since: cursor, limit: 2 }))).toEqual(
    listPayloadIds(items).sort(),
  );
});

it('delivers nothing when nothing changed', async () => {
  const admin = await createAdmin();
  const { cursor } = await admin.pull();
  expect((await admin.pull({ since: cursor })).tables).toEqual({});
});

it('delivers reference data and farmers before collections', async () => {
  const { collector, buildCollectionItem } = await createCollectionFixture();
  await collector.push(buildCollectionItem());
  const pages = await pullCycle(collector, { limit: 7 });
  expect(pages.map((page) => [page.has_more_required, Object.keys(page.tables).at(-1)])).toEqual([
    [true, 'farmers'],
    [false, 'collections'],
  ]);
});

it('delivers rows that match their OpenAPI schemas', async () => {
  const { admin, collector, buildCollectionItem } = await createCollectionFixture();
  await collector.push(buildCollectionItem());
  const { tables } = await admin.pull();
  for (const { name, rowSchema } of syncTables) {
    expect(rowSchema.strict().array().optional().safeParse(tables[name]).error).toBeUndefined();
  }
});

it('delivers a row that changes during the cycle in that cycle', async () => {
  const admin = await createAdmin();
  const item = buildFarmerItem();
  await admin.push(item);
  const { cursor } = await admin.pull({ limit: 1 });
  await admin.push(buildFarmerItem({ ...item.payload, name: 'Renamed' }));
  expect(listFarmerIds(await pullCycle(admin, { since: cursor }))).toEqual([item.payload.id]);
});

it('misses no row while 20 writers commit concurrently', async () => {
  const admin = await createAdmin();
  const items = Array.from({ length: 100 }, () => buildFarmerItem());
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 20 }, async (_, writerIndex) => {
      for (const item of items.slice(writerIndex * 5, writerIndex * 5 + 5)) await admin.push(item);
    }),
  ).finally(() => (isWriting = false));

  const pages = await pullCycle(admin);
  while (isWriting) pages.push(...(await pullCycle(admin, { since: pages.at(-1).cursor, limit: 7 })));
  await writers;
  pages.push(...(await pullCycle(admin, { since: pages.at(-1).cursor })));

  expect(new Set(listFarmerIds(pages))).toEqual(new Set(listPayloadIds(items)));
});

it('starts again after a role change', async () => {
  const { admin } = await createCollectionFixture();
  const member = await createMember(admin, ['field']);
  const { cursor } = await member.pull();
  await runAsOwner(admin, `UPDATE members SET roles = '{collector}' WHERE id = $1`, [member.id]);
  expect(await member.pull({ since: cursor })).toMatchObject({
    is_reset: true,
    tables: { grade_rates: [{ grade: 'A' }] },
  });
});

it('reports the delivered share of a cycle that has more', async () => {
  const admin = await createAdmin();
  const { cursor } = await admin.pull();
  await admin.push(...Array.from({ length: 5 }, () => buildFarmerItem()));
  const pages = await pullCycle(admin, { since: cursor, limit: 2 });
  expect(pages.map((page) => page.progress)).toEqual([0.4, 0.8, undefined]);
});

it('ends a page early when its rows are large', async () => {
  const admin = await createAdmin();
  const farmer = buildFarmerItem();
  await admin.push(farmer);
  const { cursor } = await admin.pull();
  const boundary = Array.from({ length: 400 }, (_, index) => ({
    lat: 18.52 + Math.sin((index * Math.PI) / 200) / 200,
    lng: 73.85 + Math.cos((index * Math.PI) / 200) / 200,
  }));
  await admin.push(...[1, 2, 3].map(() => buildFarmItem(farmer.payload.id, { boundary })));
  const pages = await pullCycle(admin, { since: cursor, limit: 10 });
  expect(pages.map((page) => page.tables.farms.length)).toEqual([2, 1]);
});

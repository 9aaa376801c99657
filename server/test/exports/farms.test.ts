import { beforeEach, expect, it } from 'vitest';

import { deleteFarmOperation } from '../../../domain/farm';
import { downloadFile } from '../support/exports';
import { buildFarmItem, createFarmFixture, SQUARE } from '../support/farmItems';
import { buildItem } from '../support/items';
import { createAdmin } from '../support/members';

const COUNTERCLOCKWISE_RING = [
  [73.85, 18.52],
  [73.8509471, 18.52],
  [73.8509471, 18.5209035],
  [73.85, 18.5209035],
  [73.85, 18.52],
];

let admin, farmerId, farmId;

beforeEach(async () => {
  ({ admin, farmerId, farmId } = await createFarmFixture());
});

const readFarms = async (member = admin) => JSON.parse(await downloadFile(member, '/exports/farms'));

it('writes a farm as a polygon feature', async () => {
  expect(await readFarms()).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        id: farmId,
        properties: { name: 'Canal plot', area_ha: 1, farmer_name: 'Ramesh Patil', village: 'Shirur' },
        geometry: { type: 'Polygon', coordinates: [COUNTERCLOCKWISE_RING] },
      },
    ],
  });
});

it('reverses a clockwise boundary', async () => {
  await admin.push(
    buildFarmItem(farmerId, { id: farmId, boundary: [0, 3, 2, 1].map((index) => SQUARE[index]) }),
  );
  expect((await readFarms()).features[0].geometry.coordinates).toEqual([COUNTERCLOCKWISE_RING]);
});

it('writes the farms of several batches', async () => {
  await admin.push(...Array.from({ length: 60 }, () => buildFarmItem(farmerId)));
  expect((await readFarms()).features).toHaveLength(61);
});

it('omits a deleted farm', async () => {
  await admin.push(buildItem(deleteFarmOperation, { id: farmId }));
  expect((await readFarms()).features).toEqual([]);
});

it("omits another organisation's farms", async () => {
  expect((await readFarms(await createAdmin())).features).toEqual([]);
});

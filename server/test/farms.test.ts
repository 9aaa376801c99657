import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { setSeasonStatusOperation } from '../../domain/cropSeason';
import { assignFarmOperation } from '../../domain/farm';
import { deleteFarmerOperation } from '../../domain/farmer';
import {
  buildFarmItem,
  buildObservationItem,
  buildSeasonItem,
  createFarmFixture,
  SQUARE,
} from './support/farmItems';
import { buildItem, createCollectionFixture } from './support/items';
import { createMember, runAsMember } from './support/members';

let admin, officer, farmerId, farmId;

beforeEach(async () => {
  ({ admin, officer, farmerId, farmId } = await createFarmFixture());
});
afterEach(() => vi.unstubAllEnvs());

describe('a farm', () => {
  it('gets its area from the server, whatever the payload claims', async () => {
    await officer.push(buildFarmItem(farmerId, { id: farmId, area_ha: '99' }));
    expect(await admin.listRows('farms')).toMatchObject([
      { area_ha: '1.000', boundary: SQUARE, assigned_to: officer.id },
    ]);
  });

  it('is rejected with a self-intersecting boundary', async () => {
    const results = await officer.push(
      buildFarmItem(farmerId, { boundary: [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]] }),
    );
    expect(results[0].error.params).toEqual({ field: 'boundary', reason: 'boundary_self_intersecting' });
  });

  it('is rejected with more than 2,000 points', async () => {
    const results = await officer.push(buildFarmItem(farmerId, { boundary: Array(2001).fill(SQUARE[0]) }));
    expect(results[0].error.params.reason).toBe('boundary_too_many_points');
  });
});

describe('access', () => {
  it.each([
    [['field'], [0, 0, 0]],
    [['collector'], [1, 1, 0]],
    [
      ['warehouse', 'logistics'],
      [0, 0, 0],
    ],
  ])(
    "delivers another officer's farm, season and observation to %j as %j rows",
    async (roles, expectedCounts) => {
      await officer.push(buildSeasonItem(farmId), buildObservationItem(farmId));
      const { tables } = await (await createMember(admin, roles)).pull();
      expect(['farms', 'crop_seasons', 'observations'].map((name) => tables[name]?.length ?? 0)).toEqual(
        expectedCounts,
      );
    },
  );

  it.each([[['field']], [['field', 'collector']]])(
    "rejects writes to another officer's farm by %j",
    async (roles) => {
      const other = await createMember(admin, roles);
      const results = await other.push(
        buildFarmItem(farmerId, { id: farmId }),
        buildSeasonItem(farmId),
        buildObservationItem(farmId),
      );
      expect(results.map((result) => result.error?.code)).toEqual(Array(3).fill('permission_denied'));
    },
  );

  it('lets only the admin assign a farm', async () => {
    const results = await officer.push(buildItem(assignFarmOperation, { id: farmId, assigned_to: null }));
    expect(results[0].error.code).toBe('permission_denied');
  });

  it("refuses an officer's assignment in SQL", async () => {
    await expect(runAsMember(officer, 'UPDATE farms SET assigned_to = NULL')).rejects.toThrow(
      'Only an admin',
    );
  });
});

describe('a season', () => {
  it('keeps its sowing date when the time zone of the server changes', async () => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    await officer.push(buildSeasonItem(farmId));
    const [seasonInKolkata] = await officer.listRows('crop_seasons');
    vi.stubEnv('TZ', 'UTC');
    const [seasonInUtc] = await officer.listRows('crop_seasons');
    expect([seasonInKolkata.sowing_date, seasonInUtc.sowing_date]).toEqual(['2026-04-01', '2026-04-01']);
  });

  it('is rejected with a sowing date in another century', async () => {
    const dates = { sowing_date: '2126-04-01', expected_harvest: '2126-08-01' };
    const results = await officer.push(buildSeasonItem(farmId, dates));
    expect(results[0].error.params).toEqual({ field: 'sowing_date', reason: 'sowing_date_out_of_range' });
  });

  it('needs a harvest date after sowing', async () => {
    const results = await officer.push(buildSeasonItem(farmId, { expected_harvest: '2026-04-01' }));
    expect(results[0].error.params.field).toBe('expected_harvest');
  });

  it.each([
    ['sown', 'growing', 'applied'],
    ['growing', 'abandoned', 'applied'],
    ['growing', 'growing', 'superseded'],
    ['growing', 'sown', 'rejected'],
    ['harvested', 'abandoned', 'rejected'],
    ['abandoned', 'harvested', 'rejected'],
  ])('moving from %s to %s is %s', async (firstStatus, secondStatus, expected) => {
    const season = buildSeasonItem(farmId);
    const statusItems = [firstStatus, secondStatus].map((status) =>
      buildItem(setSeasonStatusOperation, { id: season.payload.id, status }),
    );
    expect((await officer.push(season, ...statusItems))[2].status).toBe(expected);
  });
});

it("keeps a deleted farmer's receipts", async () => {
  const fixture = await createCollectionFixture();
  await fixture.collector.push(fixture.buildCollectionItem());
  await fixture.admin.push(buildItem(deleteFarmerOperation, { id: fixture.farmerId }));
  expect((await fixture.admin.pull()).tables).toMatchObject({
    farmers: [{ deleted: true }],
    collections: [{ status: 'recorded' }],
  });
});

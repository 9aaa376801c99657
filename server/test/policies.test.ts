import { beforeEach, describe, expect, it } from 'vitest';

import { buildFarmerItem, createCollectionFixture } from './support/items';
import { createAdmin, createMember, runAsMember } from './support/members';
import { pool } from './support/server';

let admin, collector, farmerId, buildCollectionItem;

beforeEach(async () => {
  ({ admin, collector, farmerId, buildCollectionItem } = await createCollectionFixture());
});

it('forces row-level security on every table with an org_id column', async () => {
  const { rows } = await pool.query(
    `SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relkind = 'r' AND attname = 'org_id' AND NOT (relrowsecurity AND relforcerowsecurity)`,
  );
  expect(rows).toEqual([]);
});

describe('across organisations', () => {
  it("delivers none of another organisation's farmers", async () => {
    expect(await (await createAdmin()).listRows('farmers')).toEqual([]);
  });

  it("does not change another organisation's row through its id", async () => {
    await (await createAdmin()).push(buildFarmerItem({ id: farmerId, name: 'Overwritten' }));
    expect(await admin.listRows('farmers')).toMatchObject([{ name: 'Ramesh Patil' }]);
  });

  it("rejects a collection for another organisation's farmer", async () => {
    const otherFixture = await createCollectionFixture();
    const results = await collector.push(buildCollectionItem({ farmer_id: otherFixture.farmerId }));
    expect(results).toMatchObject([{ error: { code: 'reference_not_found' } }]);
  });
});

describe('across roles', () => {
  it('delivers no grade rates to a field officer', async () => {
    expect(await (await createMember(admin, ['field'])).listRows('grade_rates')).toEqual([]);
  });

  it('updates no farmer for a collector in SQL', async () => {
    expect((await runAsMember(collector, `UPDATE farmers SET name = 'Changed'`)).rowCount).toBe(0);
  });

  it('refuses a commodity from a collector in SQL', async () => {
    const statement = `INSERT INTO commodities (id, name, icon, updated_at) VALUES (gen_random_uuid(), 'Rice', 'rice', now())`;
    await expect(runAsMember(collector, statement)).rejects.toThrow('row-level security');
  });

  it.each([
    'UPDATE collections SET amount = 1',
    'DELETE FROM collections',
    'UPDATE grade_rates SET rate_per_kg = 1',
  ])('refuses "%s" even for an admin', async (statement) => {
    await expect(runAsMember(admin, statement)).rejects.toThrow('permission denied');
  });
});

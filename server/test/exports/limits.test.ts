import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_EXPORT_ROW_COUNT, registerNames } from '../../../domain/exports';
import { runTransaction } from '../../src/database/transaction';
import { getRegisterQuery } from '../../src/exports/createRegisterFile';
import { collectFile } from '../../src/exports/exportLimits';
import { iterateRowBatches } from '../../src/exports/exportQuery';
import { ALL_DATES, downloadRegister, readRegister } from '../support/exports';
import { buildFarmerItem } from '../support/items';
import { createAdmin, createMember, runAsOwner } from '../support/members';
import { pool } from '../support/server';
import { createStockFixture } from '../support/stock';

let stock, admin;

beforeEach(async () => {
  stock = await createStockFixture();
  ({ admin } = stock);
});

/** A trip gives one row for each line of its load, which is the quickest way to a large register. */
async function addTripRows(rowCount) {
  await stock.coordinator.push(stock.buildTripItem('1.00'));
  await runAsOwner(
    admin,
    `UPDATE trips SET load = (SELECT jsonb_agg(jsonb_build_object('qty_kg', qty_kg)) FROM generate_series(1, $1) qty_kg)
     WHERE org_id = get_org_id()`,
    [rowCount],
  );
}

describe('access', () => {
  it.each(['/exports/row-counts', '/exports/registers/farmers', '/exports/farms'])(
    'refuses %s to a member with every role but admin',
    async (path) => {
      const member = await createMember(admin, ['field', 'collector', 'warehouse', 'logistics']);
      expect((await member.get(path).query(ALL_DATES)).body.code).toBe('permission_denied');
    },
  );

  it.each(registerNames)("omits another organisation's rows from %s", async (register) => {
    await stock.manager.push(stock.buildReceiveItem([await stock.addCollection(815)]));
    await stock.coordinator.push(stock.buildTripItem('100.00'));
    expect(await readRegister(await createAdmin(), register)).toEqual([]);
  });
});

describe('input', () => {
  it.each([
    ['farmers', { from: '2026-04-02', to: '2026-04-01' }, 'to'],
    ['farmers', { from: '2026-02-30', to: '2026-04-01' }, 'from'],
    ['farmers', { from: '2026-04-01' }, 'to'],
    ['farmers', { ...ALL_DATES, language: 'fr' }, 'language'],
    ['members', ALL_DATES, 'register'],
  ])('refuses %s with %j and names %s', async (register, query, expectedField) => {
    const response = await admin.get(`/exports/registers/${register}`).query(query);
    expect(response.body).toMatchObject({ code: 'invalid_field', params: { field: expectedField } });
  });
});

describe('size', () => {
  it('counts the rows of each export', async () => {
    await stock.addCollection(515);
    await stock.addCollection(300);
    expect((await admin.get('/exports/row-counts').query(ALL_DATES)).body).toEqual({
      farmers: 1,
      collections: 2,
      ledger: 0,
      dues: 1,
      stock: 0,
      trips: 0,
      farms: 0,
    });
  });

  it('writes every row of several batches once', async () => {
    await addTripRows(1200);
    const rows = await readRegister(admin, 'trips');
    expect([rows.length, new Set(rows.map((row) => row['Load (kg)'])).size]).toEqual([1200, 1200]);
  });

  it('refuses a register with one row more than the limit', async () => {
    await addTripRows(MAX_EXPORT_ROW_COUNT + 1);
    expect((await admin.get('/exports/registers/trips').query(ALL_DATES)).body).toMatchObject({
      code: 'export_too_large',
      params: { max_row_count: 100_000 },
    });
  });

  it('stops reading a file that exceeds the byte limit', async () => {
    const chunk = new Uint8Array(1024 * 1024);
    async function* repeatChunk() {
      for (;;) yield chunk;
    }
    await expect(collectFile(repeatChunk())).rejects.toMatchObject({ code: 'export_too_large' });
  });
});

describe('concurrency', () => {
  it('omits a row that is committed between two batches', async () => {
    await admin.push(buildFarmerItem({ name: 'Sunita Jadhav' }));
    const names = [];
    await runTransaction(pool, { org_id: admin.orgId, roles: 'admin' }, async (transaction) => {
      for await (const [row] of iterateRowBatches(transaction, getRegisterQuery('farmers', ALL_DATES), 1)) {
        names.push(row.name);
        await admin.push(buildFarmerItem({ name: 'Vilas More' }));
      }
    });
    expect(names).toEqual(['Ramesh Patil', 'Sunita Jadhav']);
  });

  it('occupies one pooled connection for simultaneous exports', async () => {
    await addTripRows(1200);
    const busyCounts = [];
    const recordBusyCount = () => busyCounts.push(pool.totalCount - pool.idleCount);
    pool.on('acquire', recordBusyCount);
    await Promise.all([1, 2, 3].map(() => downloadRegister(admin, 'trips')));
    pool.off('acquire', recordBusyCount);
    expect(busyCounts).toEqual([1, 1, 1]);
  });
});

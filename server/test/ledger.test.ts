import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { voidCollectionOperation } from '../../domain/collection';
import {
  getReversalId,
  recordCorrectionOperation,
  recordPaymentOperation,
  reverseEntryOperation,
} from '../../domain/ledger/ledgerEntry';
import { buildItem, createCollectionFixture } from './support/items';
import { createAdmin, createMember, runAsMember } from './support/members';

let admin, collector, farmerId, collectionItem, buildCollectionItem;

beforeEach(async () => {
  ({ admin, collector, farmerId, buildCollectionItem } = await createCollectionFixture());
  collectionItem = buildCollectionItem();
  await collector.push(collectionItem);
});

function buildEntryItem(operation, fields: object) {
  const payload = { id: randomUUID(), entry_date: '2027-01-10', created_at: new Date().toISOString() };
  return buildItem(operation, { ...payload, ...fields });
}

/** Builds a payment of 5,000 from a device that has seen the collection and no payment. */
function buildPaymentItem(overrides = {}) {
  return buildEntryItem(recordPaymentOperation, {
    farmer_id: farmerId,
    kind: 'payment',
    amount: '5000.00',
    mode: 'cash',
    reference: null,
    known_balance: '13132.50',
    known_paid: '0.00',
    ...overrides,
  });
}

function buildCorrectionItem(overrides = {}) {
  const fields = { farmer_id: farmerId, direction: 'decrease', amount: '132.50', reason: 'Wrong weight' };
  return buildEntryItem(recordCorrectionOperation, { ...fields, ...overrides });
}

function buildReversalItem({ payload }, overrides = {}) {
  const fields = { id: getReversalId(payload.id), reversed_entry_id: payload.id, reason: 'Entered twice' };
  return buildEntryItem(reverseEntryOperation, { ...fields, ...overrides });
}

function buildVoidItem() {
  return buildItem(voidCollectionOperation, { id: collectionItem.payload.id, void_reason: 'Wrong weight' });
}

async function getBalance(): Promise<string> {
  return (await runAsMember(admin, 'SELECT get_farmer_balance($1) AS balance', [farmerId])).rows[0].balance;
}

async function listFlags(): Promise<string[]> {
  return (await admin.listRows('review_flags')).map((flag) => `${flag.reason} ${flag.row_id}`).sort();
}

function formatFlags(reason: string, ...items): string[] {
  return items.map(({ payload }) => `${reason} ${payload.id}`).sort();
}

describe('entries', () => {
  it('leaves 6,132.50 after an advance of 2,000 and a payment of 5,000', async () => {
    await admin.push(buildPaymentItem({ kind: 'advance', amount: '2000.00' }), buildPaymentItem());
    expect(await getBalance()).toBe('6132.50');
  });

  it('applies a correction', async () => {
    await admin.push(buildCorrectionItem());
    expect(await getBalance()).toBe('13000.00');
  });

  it('stores one row for an item that is sent twice', async () => {
    const item = buildPaymentItem();
    await Promise.all([admin.push(item), admin.push(item)]);
    expect(await admin.listRows('ledger_entries')).toHaveLength(1);
  });

  it.each([
    [{ amount: '0' }, 'invalid_field'],
    [{ amount: '-5' }, 'invalid_field'],
    [{ kind: 'reversal' }, 'invalid_field'],
    [{ mode: null }, 'invalid_field'],
    [{ entry_date: '2027-02-30' }, 'invalid_field'],
    [{ known_paid: 'NaN' }, 'invalid_field'],
    [{ farmer_id: randomUUID() }, 'reference_not_found'],
  ])('rejects a payment with %o as %s', async (overrides, code) => {
    expect(await admin.push(buildPaymentItem(overrides))).toMatchObject([{ error: { code } }]);
  });

  it('rejects a correction without a reason', async () => {
    expect(await admin.push(buildCorrectionItem({ reason: ' ' }))).toMatchObject([
      { error: { code: 'invalid_field', params: { field: 'reason' } } },
    ]);
  });

  it('audits an entry with its author', async () => {
    await admin.push(buildPaymentItem());
    const { body } = await admin.get('/audit').query({ table: 'ledger_entries' });
    expect(body.entries).toMatchObject([{ member_id: admin.id, new_values: { amount: '5000.00' } }]);
  });
});

describe('reversals', () => {
  let paymentItem;

  beforeEach(async () => {
    paymentItem = buildPaymentItem();
    await admin.push(paymentItem, buildReversalItem(paymentItem));
  });

  it('restores the balance', async () => {
    expect(await getBalance()).toBe('13132.50');
  });

  it('rejects a second reversal under any id, and names the author of the first', async () => {
    expect(await admin.push(buildReversalItem(paymentItem, { id: randomUUID() }))).toMatchObject([
      { error: { code: 'entry_already_reversed', params: { name: 'Anita Deshmukh' } } },
    ]);
  });

  it('rejects the reversal of a reversal', async () => {
    expect(await admin.push(buildReversalItem(buildReversalItem(paymentItem)))).toMatchObject([
      { error: { code: 'entry_not_reversible' } },
    ]);
  });
});

describe('access', () => {
  let paymentItem;

  beforeEach(async () => {
    paymentItem = buildPaymentItem();
    await admin.push(paymentItem);
  });

  it('sends no entry to a member with every other role', async () => {
    const member = await createMember(admin, ['field', 'collector', 'warehouse', 'logistics']);
    expect(await member.listRows('ledger_entries')).toEqual([]);
  });

  it("rejects a collector's payment", async () => {
    expect(await collector.push(buildPaymentItem())).toMatchObject([
      { error: { code: 'permission_denied' } },
    ]);
  });

  it("refuses a collector's insert by policy", async () => {
    const statement = `INSERT INTO ledger_entries (id, farmer_id, kind, amount, balance_change, entry_date, mode, created_at)
      VALUES (gen_random_uuid(), $1, 'payment', 1, -1, now(), 'cash', now())`;
    await expect(runAsMember(collector, statement, [farmerId])).rejects.toThrow(/row-level security/);
  });

  it('applies the policy to the view of effective payments', async () => {
    expect((await runAsMember(collector, 'SELECT FROM effective_payments')).rowCount).toBe(0);
  });

  it.each(["UPDATE ledger_entries SET reference = 'x'", 'DELETE FROM ledger_entries'])(
    'denies the admin: %s',
    async (statement) => {
      await expect(runAsMember(admin, statement)).rejects.toThrow(/permission denied/);
    },
  );

  it("rejects the reversal of another organisation's entry", async () => {
    const otherAdmin = await createAdmin();
    expect(await otherAdmin.push(buildReversalItem(paymentItem))).toMatchObject([
      { error: { code: 'row_not_found' } },
    ]);
  });
});

describe('review flags', () => {
  it('flags both of two part payments that were made without seeing each other', async () => {
    const items = [buildPaymentItem(), buildPaymentItem()];
    for (const item of items) await admin.push(item);
    expect(await listFlags()).toEqual(formatFlags('concurrent_payment', ...items));
  });

  it('flags each of three such payments once', async () => {
    const items = [buildPaymentItem(), buildPaymentItem(), buildPaymentItem()];
    for (const item of items) await admin.push(item);
    expect(await listFlags()).toEqual(formatFlags('concurrent_payment', ...items));
  });

  it('does not flag an earlier payment that both devices had seen', async () => {
    await admin.push(buildPaymentItem());
    const items = [buildPaymentItem({ known_paid: '5000.00' }), buildPaymentItem({ known_paid: '5000.00' })];
    for (const item of items) await admin.push(item);
    expect(await listFlags()).toEqual(formatFlags('concurrent_payment', ...items));
  });

  it('ignores an unseen payment that was reversed', async () => {
    const reversedItem = buildPaymentItem();
    await admin.push(reversedItem, buildReversalItem(reversedItem), buildPaymentItem());
    expect(await listFlags()).toEqual([]);
  });

  it('does not flag an excess that the author saw', async () => {
    await admin.push(buildPaymentItem({ amount: '14000.00' }));
    expect(await listFlags()).toEqual([]);
  });

  it('flags a payment whose receipt was voided before it arrived', async () => {
    const item = buildPaymentItem();
    await collector.push(buildVoidItem());
    await admin.push(item);
    expect(await listFlags()).toEqual(formatFlags('payment_exceeds_dues', item));
  });

  it('does not flag a payment that reduced dues still cover', async () => {
    await admin.push(buildCorrectionItem(), buildPaymentItem());
    expect(await listFlags()).toEqual([]);
  });

  it('flags a receipt that its collector voids after it was paid', async () => {
    await admin.push(buildPaymentItem());
    await collector.push(buildVoidItem());
    expect(await listFlags()).toEqual(formatFlags('voided_after_payment', collectionItem));
  });

  it('does not flag a void when other receipts cover the payment', async () => {
    await admin.push(buildPaymentItem());
    await collector.push(buildCollectionItem(), buildVoidItem());
    expect(await listFlags()).toEqual([]);
  });

  it('does not flag a void that leaves only an advance outstanding', async () => {
    await admin.push(buildPaymentItem({ kind: 'advance' }));
    await collector.push(buildVoidItem());
    expect(await listFlags()).toEqual([]);
  });

  it('leaves the collector their own role after the check of a void', async () => {
    const [, { rows }] = await runAsMember(
      collector,
      `UPDATE collections SET status = 'void', void_reason = 'Wrong weight'; SELECT get_app_setting('roles') AS roles`,
    );
    expect(rows).toEqual([{ roles: 'collector' }]);
  });
});

import Big from 'big.js';

import { addBusinessDays, getBusinessDate } from '../../domain/date';
import { getBalanceStatus } from '../../domain/ledger/balance';
import type { PaymentKind } from '../../domain/ledger/ledgerEntry';
import {
  type PaymentInput,
  recordCorrection,
  recordPayment,
  recordPayments,
  reverseEntry,
} from '../../src/database/repositories/paymentRepository';
import { getStatement } from '../../src/database/repositories/statementQueries';
import type { WriteContext } from '../../src/database/writeContext';
import type { SeededRandom } from './SeededRandom';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAYOUT_DAYS_AGO = [14, 7, 0];
/** A payout covers the receipts that are at least this old. */
const PAYMENT_DELAY_DAY_COUNT = 3;
const ADVANCE_COUNT = 14;

function shiftContext(context: WriteContext, daysAgo: number): WriteContext {
  return { ...context, now: new Date(context.now.getTime() - daysAgo * DAY_MS) };
}

function buildInput(
  context: WriteContext,
  random: SeededRandom,
  { farmerId, kind, amount }: { farmerId: string; kind: PaymentKind; amount: string },
): PaymentInput {
  const mode = new Big(amount).gt(10_000) ? 'bank_transfer' : random.pickItem(['cash', 'upi'] as const);
  return {
    id: context.createUuid(),
    farmer_id: farmerId,
    kind,
    amount,
    mode,
    entry_date: getBusinessDate(context.now),
    reference: mode === 'cash' ? null : `UTR${random.nextInteger(100_000_000, 999_999_999)}`,
  };
}

async function addPayout(context: WriteContext, random: SeededRandom, farmerIds: string[]): Promise<void> {
  const cutoffDate = addBusinessDays(getBusinessDate(context.now), -PAYMENT_DELAY_DAY_COUNT);
  const inputs: PaymentInput[] = [];
  for (const farmerId of farmerIds) {
    const { closingBalance } = await getStatement(context.db, farmerId, { to: cutoffDate });
    const paidShare = random.pickItem([1, 1, 1, 1, 0.5, 0]);
    const amount = new Big(closingBalance).times(paidShare).toFixed(paidShare === 1 ? 2 : 0);
    if (getBalanceStatus(amount) === 'due')
      inputs.push(buildInput(context, random, { farmerId, kind: 'payment', amount }));
  }
  await recordPayments(context, inputs);
}

/** Adds an opening balance, advances of which one is reversed, and weekly payouts. Needs an admin. */
export async function addDemoPayments(
  context: WriteContext,
  random: SeededRandom,
  { farmerIds, historyDayCount }: { farmerIds: string[]; historyDayCount: number },
): Promise<void> {
  const firstDayContext = shiftContext(context, historyDayCount);
  await recordCorrection(firstDayContext, {
    id: context.createUuid(),
    farmer_id: random.pickItem(farmerIds),
    direction: 'increase',
    amount: '8400',
    entry_date: getBusinessDate(firstDayContext.now),
    reason: 'Opening balance',
  });

  for (let index = 0; index < ADVANCE_COUNT; index += 1) {
    const pastContext = shiftContext(context, random.nextInteger(1, historyDayCount));
    const input = buildInput(pastContext, random, {
      farmerId: random.pickItem(farmerIds),
      kind: 'advance',
      amount: String(random.nextInteger(2, 25) * 1000),
    });
    await recordPayment(pastContext, input);
    if (index === 0) await reverseEntry(context, input.id, 'Wrong farmer');
  }

  for (const daysAgo of PAYOUT_DAYS_AGO) await addPayout(shiftContext(context, daysAgo), random, farmerIds);
}

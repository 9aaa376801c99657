import Big from 'big.js';

import { calculateExcess } from '../../../domain/ledger/balance';
import {
  buildPaymentEntry,
  type PaymentPayload,
  recordPaymentOperation,
} from '../../../domain/ledger/ledgerEntry';
import { insertRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { flagForReview } from '../review/reviewFlagsTable';
import { defineHandler } from '../sync/syncTable';

interface UnseenPayment {
  id: string;
  is_flagged: boolean;
}

/** Lists the farmer's stored payments and advances beyond `known_paid`. A device pulls them in this order. */
async function listUnseenPayments(
  transaction: Transaction,
  payload: PaymentPayload,
): Promise<UnseenPayment[]> {
  const { rows } = await transaction.query<UnseenPayment>(
    `SELECT id, EXISTS (SELECT FROM review_flags WHERE row_id = payment.id AND reason = 'concurrent_payment') AS is_flagged
     FROM (
       SELECT id, sum(amount) OVER (ORDER BY change_version, created_at, id) AS cumulative_paid
       FROM effective_payments WHERE farmer_id = $1
     ) payment
     WHERE cumulative_paid > $2`,
    [payload.farmer_id, payload.known_paid],
  );
  return rows;
}

/** True when the dues fell after the author saw them, by a void for example, and no longer cover the payment. */
async function exceedsReducedDues(transaction: Transaction, payload: PaymentPayload): Promise<boolean> {
  if (payload.kind !== 'payment') return false;
  const { rows } = await transaction.query<{ balance: string }>('SELECT get_farmer_balance($1) AS balance', [
    payload.farmer_id,
  ]);
  const balance = rows[0]?.balance ?? '0';
  return new Big(balance).lt(payload.known_balance) && calculateExcess(payload.amount, balance) !== null;
}

/** The farmer holds the money, so outdated totals flag the entry and never reject it. */
export const recordPaymentHandler = defineHandler({
  operation: recordPaymentOperation,
  async apply({ transaction }, payload) {
    const unseenPayments = await listUnseenPayments(transaction, payload);
    if (unseenPayments.length > 0) {
      const unflaggedIds = unseenPayments.filter((payment) => !payment.is_flagged).map(({ id }) => id);
      for (const id of [...unflaggedIds, payload.id]) {
        await flagForReview(transaction, 'ledger_entries', id, ['concurrent_payment']);
      }
    } else if (await exceedsReducedDues(transaction, payload)) {
      await flagForReview(transaction, 'ledger_entries', payload.id, ['payment_exceeds_dues']);
    }
    await insertRow(transaction, 'ledger_entries', buildPaymentEntry(payload));
    return 'applied';
  },
});

import { z } from 'zod';

import { negateDecimal } from '../decimal';
import { DomainError } from '../errors';
import {
  createDecimalField,
  createOptionalField,
  createTextField,
  dateField,
  idField,
  REASON_MAX_LENGTH,
  timestampField,
} from '../fields';
import { deriveId } from '../stock/movement';
import { defineOperation, type PayloadOf } from '../sync/operation';

/** The kinds of entry that record money given to a farmer. */
export const paymentKinds = ['payment', 'advance'] as const;
export type PaymentKind = (typeof paymentKinds)[number];

export const ledgerEntryKinds = [...paymentKinds, 'correction', 'reversal'] as const;
export type LedgerEntryKind = (typeof ledgerEntryKinds)[number];

export const paymentModes = ['cash', 'bank_transfer', 'upi', 'cheque'] as const;
export type PaymentMode = (typeof paymentModes)[number];

/** Whether a correction raises or lowers what the organisation owes the farmer. */
export const correctionDirections = ['increase', 'decrease'] as const;
export type CorrectionDirection = (typeof correctionDirections)[number];

const REFERENCE_MAX_LENGTH = 60;

export interface LedgerEntryFields {
  id: string;
  farmer_id: string;
  kind: LedgerEntryKind;
  /** Always greater than 0. */
  amount: string;
  /** `amount` with the sign of its effect. A positive balance is owed to the farmer. */
  balance_change: string;
  entry_date: string;
  mode: PaymentMode | null;
  reference: string | null;
  reason: string | null;
  reversed_entry_id: string | null;
  created_at: string;
}

export const entryAmountField = createDecimalField({
  unit: 'rupees',
  minimum: '0.01',
  maximum: '9999999999.99',
  rangeMessage: 'amount_out_of_range',
});

const signedTotalField = z.string('required').regex(/^-?\d{1,16}\.\d{2}$/, 'invalid_number');

/** The fields that all payments of one batch share. */
export const paymentDetailsSchema = z.object({
  mode: z.enum(paymentModes, 'required'),
  entry_date: dateField,
  reference: createOptionalField(createTextField(REFERENCE_MAX_LENGTH)),
});

export const paymentFieldsSchema = paymentDetailsSchema.extend({ amount: entryAmountField });

export const recordPaymentOperation = defineOperation({
  table: 'ledger_entries',
  op: 'upsert',
  action: 'record',
  permission: 'managePayments',
  payloadSchema: paymentFieldsSchema.extend({
    id: idField,
    farmer_id: idField,
    kind: z.enum(paymentKinds, 'required'),
    /** The farmer's totals that the author saw, from which the server detects a payment made on outdated data. */
    known_balance: signedTotalField,
    known_paid: signedTotalField,
    created_at: timestampField,
  }),
});
export type PaymentPayload = PayloadOf<typeof recordPaymentOperation>;

export const correctionFieldsSchema = z.object({
  direction: z.enum(correctionDirections, 'required'),
  amount: entryAmountField,
  entry_date: dateField,
  reason: createTextField(REASON_MAX_LENGTH),
});

export const recordCorrectionOperation = defineOperation({
  table: 'ledger_entries',
  op: 'upsert',
  action: 'correct',
  permission: 'managePayments',
  payloadSchema: correctionFieldsSchema.extend({
    id: idField,
    farmer_id: idField,
    created_at: timestampField,
  }),
});
export type CorrectionPayload = PayloadOf<typeof recordCorrectionOperation>;

export const reversalFieldsSchema = z.object({ reason: createTextField(REASON_MAX_LENGTH) });

export const reverseEntryOperation = defineOperation({
  table: 'ledger_entries',
  op: 'upsert',
  action: 'reverse',
  permission: 'managePayments',
  payloadSchema: reversalFieldsSchema.extend({
    id: idField,
    reversed_entry_id: idField,
    entry_date: dateField,
    created_at: timestampField,
  }),
});
export type ReversalPayload = PayloadOf<typeof reverseEntryOperation>;

/** Every device derives the same id, so a pulled reversal replaces a pending one and never counts beside it. */
export function getReversalId(entryId: string): string {
  return deriveId(entryId, 'reversal');
}

export function getCorrectionChange(direction: CorrectionDirection, amount: string): string {
  return direction === 'increase' ? amount : negateDecimal(amount);
}

export function getPaymentChange(amount: string): string {
  return negateDecimal(amount);
}

export function buildPaymentEntry(payload: PaymentPayload): LedgerEntryFields {
  const { known_balance: _balance, known_paid: _paid, ...fields } = payload;
  return {
    ...fields,
    balance_change: getPaymentChange(fields.amount),
    reason: null,
    reversed_entry_id: null,
  };
}

export function buildCorrectionEntry({ direction, ...fields }: CorrectionPayload): LedgerEntryFields {
  return {
    ...fields,
    kind: 'correction',
    balance_change: getCorrectionChange(direction, fields.amount),
    mode: null,
    reference: null,
    reversed_entry_id: null,
  };
}

/** Throws `entry_not_reversible` when `original` is itself a reversal. */
export function buildReversalEntry(payload: ReversalPayload, original: LedgerEntryFields): LedgerEntryFields {
  if (original.kind === 'reversal') throw new DomainError('entry_not_reversible');
  return {
    ...payload,
    farmer_id: original.farmer_id,
    kind: 'reversal',
    amount: original.amount,
    balance_change: negateDecimal(original.balance_change),
    // A slow clock must not put the reversal before the original on a statement.
    entry_date: payload.entry_date < original.entry_date ? original.entry_date : payload.entry_date,
    mode: null,
    reference: null,
  };
}

import { z } from 'zod';

import { dateField } from '../../../../domain/fields';
import { getBalanceStatus } from '../../../../domain/ledger/balance';
import {
  correctionFieldsSchema,
  entryAmountField,
  paymentDetailsSchema,
  paymentFieldsSchema,
} from '../../../../domain/ledger/ledgerEntry';

type FormSchema<Schema extends z.ZodType> = z.ZodType<z.output<Schema>, z.input<Schema>>;

const batchFieldsSchema = paymentDetailsSchema.extend({
  /** The keys are farmer ids. */
  amounts: z.record(z.string(), entryAmountField),
});
export type PaymentDetailValues = z.input<typeof paymentDetailsSchema>;
export type BatchFormValues = z.input<typeof batchFieldsSchema>;

/** Only forms refuse a future date. The server does not, because a device's clock may be wrong. */
function createEntryDateField(today: string): typeof dateField {
  return dateField.refine((date) => date <= today, 'date_in_future');
}

export function createPaymentFormSchema(today: string): FormSchema<typeof paymentFieldsSchema> {
  return paymentFieldsSchema.extend({ entry_date: createEntryDateField(today) });
}

export function createBatchFormSchema(today: string): FormSchema<typeof batchFieldsSchema> {
  return batchFieldsSchema.extend({ entry_date: createEntryDateField(today) });
}

export function createCorrectionFormSchema(today: string): FormSchema<typeof correctionFieldsSchema> {
  return correctionFieldsSchema.extend({ entry_date: createEntryDateField(today) });
}

/** Returns the stored form of a typed amount, or undefined while it is invalid. */
export function parseAmount(text: string | undefined): string | undefined {
  return entryAmountField.safeParse(text).data;
}

/** The amount that a payment form starts with: all of the dues, or '' when nothing is due. */
export function formatDefaultAmount(balance: string): string {
  return getBalanceStatus(balance) === 'due' ? balance.replace(/\.00$/, '') : '';
}

import { getBusinessDate } from '../../domain/date';
import { recordCorrection, recordPayment } from '../../src/database/repositories/paymentRepository';
import type { WriteContext } from '../../src/database/writeContext';

type Overrides = Record<string, unknown>;

/** Records a cash payment dated today, and returns the entry's id. */
export async function addPayment(
  context: WriteContext,
  farmerId: string,
  amount: string,
  overrides: Overrides = {},
): Promise<string> {
  const id = context.createUuid();
  await recordPayment(context, {
    id,
    farmer_id: farmerId,
    kind: 'payment',
    amount,
    mode: 'cash',
    entry_date: getBusinessDate(context.now),
    reference: null,
    ...overrides,
  });
  return id;
}

export function addAdvance(
  context: WriteContext,
  farmerId: string,
  amount: string,
  overrides: Overrides = {},
): Promise<string> {
  return addPayment(context, farmerId, amount, { kind: 'advance', ...overrides });
}

/** Records a correction dated today that raises the dues, and returns the entry's id. */
export async function addCorrection(
  context: WriteContext,
  farmerId: string,
  amount: string,
  overrides: Overrides = {},
): Promise<string> {
  const id = context.createUuid();
  await recordCorrection(context, {
    id,
    farmer_id: farmerId,
    direction: 'increase',
    amount,
    entry_date: getBusinessDate(context.now),
    reason: 'Opening balance',
    ...overrides,
  });
  return id;
}

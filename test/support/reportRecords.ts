import { NO_DEDUCTION_TERMS } from '../../domain/deductions';
import { saveCommodity, setDeductionTerms } from '../../src/database/repositories/referenceRepository';
import { addRate } from './records';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns `context` with its clock at `time`, which is in Asia/Kolkata and has the form `yyyy-MM-ddTHH:mm`. */
export function setBusinessTime(context, time) {
  return { ...context, now: new Date(`${time}+05:30`) };
}

export function moveClockBack(context, dayCount) {
  return { ...context, now: new Date(context.now.getTime() - dayCount * DAY_MS) };
}

/** Adds onion at 10.00 for grade A, and returns its id. */
export async function addOnion(context) {
  const id = context.createUuid();
  await saveCommodity(context, id, { name: 'Onion', icon: 'onion' });
  await addRate(context, id, { rate_per_kg: '10.00' });
  return id;
}

/** Sets a 12% moisture limit, 1% a point and 5.00 a bag. */
export function addDeductionTerms(context, commodityId) {
  return setDeductionTerms(context, commodityId, {
    ...NO_DEDUCTION_TERMS,
    handling_per_bag: '5.00',
    moisture_limit_percent: '12.00',
    deduction_percent_per_point: '1.00',
  });
}

import { DomainError } from '../../../domain/errors';
import { applyChanges, type RowPlan, type StoredFarmer } from '../../../domain/farmerImport/planImport';
import type { Db } from '../LocalDatabase';
import { findRow } from '../rows';
import { farmers } from '../tables/farmers';
import type { WriteContext } from '../writeContext';
import { isRegisteredFarmer } from './farmerCardQueries';
import { saveFarmer } from './farmerRepository';

/** `skipped`: another device took the member ID or removed the farmer after the preview. */
export type RowOutcome = 'added' | 'updated' | 'skipped';

/** Includes farmers that still wait to sync, so that a repeated import adds nothing. */
export function listStoredFarmers(db: Db): Promise<StoredFarmer[]> {
  const { id, member_code, name, village, phone, bank_last4 } = farmers;
  return db
    .select({ id, member_code, name, village, phone, bank_last4 })
    .from(farmers)
    .where(isRegisteredFarmer);
}

export async function savePlannedRow(context: WriteContext, plan: RowPlan): Promise<RowOutcome> {
  if (plan.kind === 'update') {
    // The farmer is read again, so that an edit which arrived after the preview keeps its other fields.
    const farmer = await findRow(context.db, farmers, plan.farmer.id);
    if (!farmer || farmer.deleted) return 'skipped';
    await saveFarmer(context, farmer.id, applyChanges(farmer, plan.fields, plan.changedFields));
    return 'updated';
  }
  try {
    await saveFarmer(context, context.createUuid(), plan.fields);
    return 'added';
  } catch (error) {
    if (error instanceof DomainError && error.code === 'duplicate_member_code') return 'skipped';
    throw error;
  }
}

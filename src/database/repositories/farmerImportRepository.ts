import { applyChanges, type RowPlan, type StoredFarmer } from '../../../domain/farmerImport/planImport';
import type { Db } from '../LocalDatabase';
import { listRowsByIds } from '../rows';
import { farmers } from '../tables/farmers';
import type { WriteContext } from '../writeContext';
import { type FarmerSave, isRegisteredFarmer, saveFarmers } from './farmerRepository';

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

export async function savePlannedRows(context: WriteContext, plans: RowPlan[]): Promise<RowOutcome[]> {
  // The farmers are read again, so that an edit which arrived after the preview keeps its other fields.
  const updatedIds = plans.flatMap((plan) => (plan.kind === 'update' ? [plan.farmer.id] : []));
  const storedFarmers = await listRowsByIds(context.db, farmers, updatedIds);

  const writes = plans.map((plan): { outcome: RowOutcome; save?: FarmerSave } => {
    if (plan.kind !== 'update')
      return { outcome: 'added', save: { ...plan.fields, id: context.createUuid() } };
    const farmer = storedFarmers.find(({ id, deleted }) => id === plan.farmer.id && !deleted);
    return {
      outcome: 'updated',
      save: farmer && { ...applyChanges(farmer, plan.fields, plan.changedFields), id: farmer.id },
    };
  });
  const savedFarmers = new Set(
    await saveFarmers(
      context,
      writes.flatMap(({ save }) => save ?? []),
    ),
  );
  return writes.map(({ outcome, save }) => (save && savedFarmers.has(save) ? outcome : 'skipped'));
}

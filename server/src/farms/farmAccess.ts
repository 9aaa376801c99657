import { z } from 'zod';

import { hasPermission } from '../../../domain/permissions';
import type { MemberContext } from '../auth/authenticateMember';
import type { Transaction } from '../database/transaction';

export const farmAccessSchema = z
  .object({
    managed_farm_ids: z.array(z.uuid()).meta({ description: 'Drop the observations of every other farm' }),
    reads_all_farms: z
      .boolean()
      .meta({ description: 'When false, drop the other farms and their seasons too' }),
  })
  .meta({ id: 'FarmAccess', description: 'Ends a cycle that passed a reassignment of farms' });

/** Makes the next pull deliver a reassigned farm's history, and tell other officers which farms they keep. */
export async function publishFarmAssignment(transaction: Transaction, farmId: string): Promise<void> {
  // The trigger of each table supplies the new change_version.
  await transaction.query('UPDATE crop_seasons SET change_version = change_version WHERE farm_id = $1', [
    farmId,
  ]);
  await transaction.query('UPDATE observations SET change_version = change_version WHERE farm_id = $1', [
    farmId,
  ]);
  await transaction.query('UPDATE organisation_counters SET farm_assignment_version = change_version');
}

/** Returns the member's farms if a reassignment after `sinceVersion` may have taken one away. */
export async function findChangedFarmAccess(
  { transaction, member }: MemberContext,
  sinceVersion: number,
): Promise<z.output<typeof farmAccessSchema> | undefined> {
  if (!hasPermission(member, 'manageFarms') || hasPermission(member, 'assignFarms')) return undefined;
  const { rowCount } = await transaction.query(
    'SELECT FROM organisation_counters WHERE farm_assignment_version > $1',
    [sinceVersion],
  );
  if (rowCount === 0) return undefined;
  const { rows } = await transaction.query<{ id: string }>('SELECT id FROM managed_farms');
  return {
    managed_farm_ids: rows.map((row) => row.id),
    reads_all_farms: hasPermission(member, 'recordCollections'),
  };
}

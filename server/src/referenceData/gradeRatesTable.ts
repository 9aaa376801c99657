import { z } from 'zod';

import { addGradeRateOperation, type Grade, grades } from '../../../domain/gradeRate';
import { getTimestampAfter } from '../../../domain/sync/timestamps';
import { getRow, insertRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';
import type { ReferenceRow } from './referenceTables';

const gradeRateSchema = z
  .object({
    id: z.uuid(),
    commodity_id: z.uuid(),
    commodity: z.string(),
    grade: z.enum(grades),
    rate_per_kg: decimalSchema,
    valid_from: z.iso.date(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'GradeRate' });
export type GradeRate = z.output<typeof gradeRateSchema>;

/** Lists the rates with the latest `valid_from` up to `businessDate`: those that compete to apply on that date. */
export async function listCandidateRates(
  transaction: Transaction,
  { commodity_id, grade }: { commodity_id: string; grade: Grade },
  businessDate: string,
): Promise<GradeRate[]> {
  const { rows } = await transaction.query<GradeRate>(
    `SELECT * FROM grade_rates WHERE commodity_id = $1 AND grade = $2 AND valid_from <= $3
     ORDER BY valid_from DESC FETCH FIRST 1 ROW WITH TIES`,
    [commodity_id, grade, businessDate],
  );
  return rows;
}

const addGradeRateHandler = defineHandler({
  operation: addGradeRateOperation,
  async apply({ transaction, getCurrentTime }, payload) {
    const commodity = await getRow<ReferenceRow>(transaction, 'commodities', payload.commodity_id);
    const row = { ...payload, commodity: commodity.name };

    const now = getCurrentTime();
    if (new Date(payload.created_at) > now) {
      // Capping two future timestamps to the same instant would lose their order, which decides between them.
      const competingRates = await listCandidateRates(transaction, payload, payload.valid_from);
      row.created_at = getTimestampAfter(
        competingRates
          .map((rate) => rate.created_at)
          .sort()
          .at(-1),
        now,
      );
    }
    await insertRow(transaction, 'grade_rates', row);
    return 'applied';
  },
});

export const gradeRatesTable: SyncTable = {
  name: 'grade_rates',
  rowSchema: gradeRateSchema,
  handlers: [addGradeRateHandler],
};

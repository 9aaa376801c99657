import { setDeductionTermsOperation } from '../../../domain/deductions';
import { capTimestamp } from '../../../domain/sync/timestamps';
import { getRow, updateRow } from '../database/rows';
import { defineHandler } from '../sync/syncTable';
import type { Commodity } from './referenceTables';

/** Last-write-wins by `deductions_updated_at`. On a tie the payload wins. */
export const setDeductionTermsHandler = defineHandler({
  operation: setDeductionTermsOperation,
  async apply({ transaction, getCurrentTime }, payload) {
    const commodity = await getRow<Commodity>(transaction, 'commodities', payload.id);
    if (commodity.deductions_updated_at && commodity.deductions_updated_at > payload.deductions_updated_at) {
      await transaction.query(`SELECT write_audit_entry('commodities', 'superseded', $1, $2)`, [
        JSON.stringify(commodity),
        JSON.stringify({ ...commodity, ...payload }),
      ]);
      return 'superseded';
    }
    await updateRow(transaction, 'commodities', {
      ...payload,
      deductions_updated_at: capTimestamp(payload.deductions_updated_at, getCurrentTime()),
    });
    return 'applied';
  },
});

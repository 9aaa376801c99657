import { decideRejectedRecordOperation } from '../../../domain/review';
import type { Db } from '../../database/LocalDatabase';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import { findFarmerByCode } from '../../database/repositories/farmerRepository';
import {
  findUndecidedFarmerName,
  listOpenRejectedRecords,
} from '../../database/repositories/reviewRepository';
import { findRow } from '../../database/rows';
import { ALL_ROWS, type Page } from '../../database/sqlHelpers';
import { type Farmer, farmers } from '../../database/tables/farmers';
import { members } from '../../database/tables/organisationTables';
import type { RejectedRecord } from '../../database/tables/reviewTables';
import type { Failure } from '../../services/api/apiTypes';
import type { ItemDescription } from '../sync/itemDescriber';
import { describeItem } from '../sync/listDescribedItems';

/** A ledger entry and its reversal. Accepting only the entry would record money that its author took back. */
export interface ReversalPair {
  entry: RejectedRecord;
  reversal: RejectedRecord;
}

export interface DescribedRecord {
  record: RejectedRecord;
  description: ItemDescription;
  authorName: string | undefined;
  /** Why the server rejected the admin's last decision. */
  decisionFailure: Failure | null | undefined;
  /** The record's farmer, while that farmer is still to be accepted. */
  undecidedFarmerName: string | undefined;
  /** Whether the record references a farmer whom this device does not have. */
  isFarmerMissing: boolean;
  /** The registered farmer who has the member ID of a farmer's record. */
  memberCodeHolder: Farmer | undefined;
  /** The pair that the record is part of, while both are open. */
  reversalPair: ReversalPair | undefined;
}

function listReversalPairs(records: RejectedRecord[]): ReversalPair[] {
  const recordsByRowId = new Map(records.map((record) => [record.row_id, record]));
  return records.flatMap((reversal) => {
    const entry = recordsByRowId.get(String(reversal.payload.reversed_entry_id));
    return entry ? [{ entry, reversal }] : [];
  });
}

export async function listDescribedRecords(db: Db, page: Page): Promise<DescribedRecord[]> {
  // The two records of a pair may be on different pages.
  const reversalPairs = listReversalPairs(await listOpenRejectedRecords(db, ALL_ROWS));
  const items: DescribedRecord[] = [];
  for (const record of await listOpenRejectedRecords(db, page)) {
    const { farmer_id: farmerId, member_code: memberCode } = record.payload;
    const reversalPair = reversalPairs.find(({ entry, reversal }) =>
      [entry.id, reversal.id].includes(record.id),
    );
    items.push({
      record,
      description: await describeItem(db, { ...record, table: record.table_name }),
      authorName: (await findRow(db, members, record.member_id))?.name,
      decisionFailure: (await findRejectedItem(db, decideRejectedRecordOperation, record.id))?.last_error,
      // A reversal names no farmer, and its acceptance includes that of its entry.
      undecidedFarmerName: await findUndecidedFarmerName(db, reversalPair?.entry ?? record),
      isFarmerMissing: typeof farmerId === 'string' && !(await findRow(db, farmers, farmerId)),
      memberCodeHolder: typeof memberCode === 'string' ? await findFarmerByCode(db, memberCode) : undefined,
      reversalPair,
    });
  }
  return items;
}

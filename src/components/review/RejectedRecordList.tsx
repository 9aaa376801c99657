import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decideRejectedRecordOperation } from '../../../domain/review';
import type { Db } from '../../database/LocalDatabase';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import {
  decideRejectedRecord,
  findUndecidedFarmerName,
  listOpenRejectedRecords,
} from '../../database/repositories/reviewRepository';
import { findRow } from '../../database/rows';
import { ALL_ROWS, type Page } from '../../database/sqlHelpers';
import { members } from '../../database/tables/organisationTables';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { PagedList } from '../common/PagedList';
import { describeItem } from '../sync/listDescribedItems';
import { type DescribedRecord, RejectedRecordCard } from './RejectedRecordCard';

async function listDescribedRecords(db: Db, page: Page): Promise<DescribedRecord[]> {
  const items: DescribedRecord[] = [];
  for (const record of await listOpenRejectedRecords(db, page)) {
    items.push({
      record,
      description: await describeItem(db, { ...record, table: record.table_name }),
      authorName: (await findRow(db, members, record.member_id))?.name,
      decisionFailure: (await findRejectedItem(db, decideRejectedRecordOperation, record.id))?.last_error,
      undecidedFarmerName: await findUndecidedFarmerName(db, record),
    });
  }
  return items;
}

/** Records that the server rejected and kept, for the admin to accept or dismiss. */
export function RejectedRecordList({
  recordCount,
  emptyState,
}: {
  recordCount: number;
  emptyState: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const query = usePagedQuery(['rejectedRecords'], listDescribedRecords);

  const acceptance = useAction(async () => {
    // Read before asking, so that a record which arrives during the question is not accepted unseen.
    const records = await session.database.read((db) => listOpenRejectedRecords(db, ALL_ROWS));
    const label = t('review.acceptAll', { total: records.length });
    if (
      !(await requestConfirmation({
        title: `${label}?`,
        message: t('review.acceptAllMessage'),
        confirmLabel: label,
      }))
    )
      return;
    await session.write(async (context) => {
      for (const record of records) await decideRejectedRecord(context, record.id, 'accepted');
    });
  });

  return (
    <PagedList
      query={query}
      getKey={({ record }) => record.id}
      header={
        recordCount > 1 && (
          <Button
            variant="link"
            icon="check-all"
            label={t('review.acceptAll', { total: recordCount })}
            onPress={acceptance.run}
            isBusy={acceptance.isRunning}
            className="self-start"
          />
        )
      }
      renderRow={(item) => <RejectedRecordCard key={item.record.id} {...item} />}
      emptyState={emptyState}
    />
  );
}

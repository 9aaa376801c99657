import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decideRejectedRecord, listOpenRejectedRecords } from '../../database/repositories/reviewRepository';
import { ALL_ROWS } from '../../database/sqlHelpers';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';
import { PagedList } from '../common/PagedList';
import { listDescribedRecords } from './listDescribedRecords';
import { RejectedRecordCard } from './RejectedRecordCard';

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
  const showSaveFeedback = useSaveFeedback();
  const query = usePagedQuery(['rejectedRecords'], listDescribedRecords);

  const acceptance = useAction(async () => {
    // Read before asking, so that a record which arrives during the question is not accepted unseen.
    const records = await session.database.read((db) => listOpenRejectedRecords(db, ALL_ROWS));

    if (
      !(await requestConfirmation({
        title: t('review.acceptAllTitle', { total: records.length }),
        message: t('review.acceptAllMessage'),
        confirmLabel: t('review.acceptAll', { total: records.length }),
      }))
    )
      return;
    await session.write(async (context) => {
      for (const record of records) await decideRejectedRecord(context, record.id, 'accepted');
    });
    showSaveFeedback();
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Db } from '../../database/LocalDatabase';
import { decideRejectedRecord, listOpenRejectedRecords } from '../../database/repositories/reviewRepository';
import { findRow } from '../../database/rows';
import { ALL_ROWS, type Page } from '../../database/sqlHelpers';
import { members } from '../../database/tables/organisationTables';
import type { RejectedRecord } from '../../database/tables/reviewTables';
import { getFailureMessage } from '../../i18n/errorMessages';
import { formatDateTime, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import type { ItemDescription } from '../sync/itemDescriber';
import { describeItem } from '../sync/listDescribedItems';

interface DescribedRecord {
  record: RejectedRecord;
  description: ItemDescription;
  authorName: string | undefined;
}

async function listDescribedRecords(db: Db, page: Page): Promise<DescribedRecord[]> {
  const items: DescribedRecord[] = [];
  for (const record of await listOpenRejectedRecords(db, page)) {
    const description = await describeItem(db, { ...record, table: record.table_name });
    items.push({ record, description, authorName: (await findRow(db, members, record.member_id))?.name });
  }
  return items;
}

function RecordCard({ record, description, authorName }: DescribedRecord): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();

  const decision = useAction(async (status: 'accepted' | 'dismissed') => {
    const isConfirmed =
      status === 'accepted' ||
      (await requestConfirmation({
        title: t('review.dismissTitle'),
        message: t('review.dismissMessage'),
        confirmLabel: t('review.dismiss'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.write((context) => decideRejectedRecord(context, record.id, status));
  });

  return (
    <Card className="mb-3 gap-2">
      <View className="flex-row items-center gap-3">
        <ArtDisc name={description.art} />
        <View className="flex-1">
          <Text variant="strong">{joinDetails(description.title, description.summary)}</Text>
          <Text variant="secondary">{joinDetails(authorName, formatDateTime(record.created_at))}</Text>
        </View>
      </View>
      {description.details ? (
        <Text variant="secondary" color="text">
          {description.details}
        </Text>
      ) : null}
      <Text variant="label" color="danger">
        {record.error.code === 'permission_denied'
          ? t('review.permissionLost')
          : getFailureMessage(record.error)}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="flex-1"
          label={t('review.dismiss')}
          onPress={() => decision.run('dismissed')}
        />
        <Button className="flex-1" label={t('review.accept')} onPress={() => decision.run('accepted')} />
      </View>
    </Card>
  );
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
      renderRow={(item) => <RecordCard {...item} />}
      emptyState={emptyState}
    />
  );
}

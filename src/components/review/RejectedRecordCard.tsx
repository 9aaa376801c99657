import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { decideRejectedRecord } from '../../database/repositories/reviewRepository';
import type { RejectedRecord } from '../../database/tables/reviewTables';
import { getFailureMessage } from '../../i18n/errorMessages';
import { formatDateTime, joinDetails } from '../../i18n/format';
import type { Failure } from '../../services/api/apiTypes';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { FailureBanner } from '../common/FailureBanner';
import { FullScreenModal } from '../common/FullScreenModal';
import { useAction } from '../common/hooks/useAction';
import { useMemberSession } from '../common/hooks/useSession';
import { Text } from '../common/Text';
import type { ItemDescription } from '../sync/itemDescriber';
import { MemberCodeForm } from './MemberCodeForm';

export interface DescribedRecord {
  record: RejectedRecord;
  description: ItemDescription;
  authorName: string | undefined;
  /** Why the server rejected the admin's last decision. */
  decisionFailure: Failure | null | undefined;
  /** The record's farmer, while that farmer is still to be accepted. */
  undecidedFarmerName: string | undefined;
}

export function RejectedRecordCard({
  record,
  description,
  authorName,
  decisionFailure,
  undecidedFarmerName,
}: DescribedRecord): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);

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
      {undecidedFarmerName === undefined ? (
        <FailureBanner title={t('review.acceptFailed')} failure={decisionFailure} />
      ) : (
        <Banner tone="warning" message={t('review.acceptFarmerFirst', { name: undecidedFarmerName })} />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="shrink grow"
          label={t('review.dismiss')}
          onPress={() => decision.run('dismissed')}
        />
        {decisionFailure?.code === 'duplicate_member_code' ? (
          <Button
            className="shrink grow"
            label={t('review.changeMemberCode')}
            onPress={() => setIsFormOpen(true)}
          />
        ) : (
          <Button
            className="shrink grow"
            label={t('review.accept')}
            isDisabled={undecidedFarmerName !== undefined}
            onPress={() => decision.run('accepted')}
          />
        )}
      </View>
      {isFormOpen && (
        <FullScreenModal onClose={closeForm}>
          <MemberCodeForm recordId={record.id} farmerSummary={description.summary} onClose={closeForm} />
        </FullScreenModal>
      )}
    </Card>
  );
}

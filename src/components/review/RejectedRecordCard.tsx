import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { decideRejectedRecord } from '../../database/repositories/reviewRepository';
import { getFailureMessage } from '../../i18n/errorMessages';
import { formatDateTime, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';
import { Text } from '../common/Text';
import { DecisionAdvice } from './DecisionAdvice';
import type { DescribedRecord } from './listDescribedRecords';
import { MemberCodeForm } from './MemberCodeForm';

export function RejectedRecordCard(describedRecord: DescribedRecord): ReactNode {
  const { record, description, authorName, decisionFailure, undecidedFarmerName, reversalPair } =
    describedRecord;
  const { t } = useTranslation();
  const today = useToday();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const showSaveFeedback = useSaveFeedback();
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
    if (!isConfirmed) return;
    const decidedRecords = reversalPair ? [reversalPair.entry, reversalPair.reversal] : [record];
    await session.write(async (context) => {
      for (const { id } of decidedRecords) await decideRejectedRecord(context, id, status);
    });
    showSaveFeedback();
  });

  return (
    <Card className="mb-3 gap-2">
      <View className="flex-row items-center gap-3">
        <ArtDisc name={description.art} />
        <View className="flex-1">
          <Text variant="strong">{description.title}</Text>
          <Text variant="secondary">{joinDetails(authorName, formatDateTime(record.created_at, today))}</Text>
        </View>
      </View>
      <View>
        {description.summary ? <Text variant="strong">{description.summary}</Text> : null}
        {description.details ? <Text variant="secondary">{description.details}</Text> : null}
      </View>
      {!decisionFailure && undecidedFarmerName === undefined && (
        <Text variant="label" color="danger">
          {record.error.code === 'permission_denied'
            ? t('review.permissionLost')
            : getFailureMessage(record.error)}
        </Text>
      )}
      {reversalPair && (
        <Banner
          tone="info"
          icon="undo"
          message={t(`review.reversalPair.${reversalPair.entry.id === record.id ? 'entry' : 'reversal'}`)}
        />
      )}
      <DecisionAdvice {...describedRecord} />
      <ButtonRow>
        <Button
          variant="outline"
          className="grow"
          label={t('review.dismiss')}
          onPress={() => decision.run('dismissed')}
        />
        {decisionFailure?.code === 'duplicate_member_code' ? (
          <Button className="grow" label={t('review.changeMemberCode')} onPress={() => setIsFormOpen(true)} />
        ) : (
          <Button
            className="grow"
            label={t('review.accept')}
            isDisabled={undecidedFarmerName !== undefined}
            onPress={() => decision.run('accepted')}
          />
        )}
      </ButtonRow>
      {isFormOpen && (
        <MemberCodeForm recordId={record.id} farmerSummary={description.summary} onClose={closeForm} />
      )}
    </Card>
  );
}

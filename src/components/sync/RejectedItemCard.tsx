import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { discardRejectedItem, getDiscardImpact, retryRejectedItem } from '../../database/queue/rejectedItems';
import { findReviewStatus } from '../../database/repositories/reviewRepository';
import { getFailureMessage } from '../../i18n/errorMessages';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession, usePermission } from '../common/hooks/useSession';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { showToast } from '../common/ToastHost';
import { type DescribedItem, getItemDescriber } from './listDescribedItems';

/** Tells the author of a farmer with a taken member ID what to do about that farmer's receipts. */
function DuplicateFarmerAdvice({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: impact } = useLocalQuery(['discardImpact', itemId], (db) => getDiscardImpact(db, itemId));
  return impact?.dependentReceiptCount ? <Banner tone="info" message={t('sync.duplicateFarmer')} /> : null;
}

export function RejectedItemCard({ item, description }: DescribedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const showSaveFeedback = useSaveFeedback();
  const isPermissionDenied = item.last_error?.code === 'permission_denied';
  const isPermitted = usePermission(getItemDescriber(item).permission);
  // Without the permission the form would not open, and a retry passes the record to the admin.
  const openEditor = isPermitted && !isPermissionDenied ? description.openEditor : undefined;

  const { data: reviewStatus } = useLocalQuery(['reviewStatus', item.id], (db) =>
    findReviewStatus(db, item.id),
  );
  const retry = useAction(async () => {
    await session.write((context) => retryRejectedItem(context, item.id));
    showSaveFeedback(t('sync.retryQueued'));
  });
  const discard = useAction(async () => {
    const { dependentCount, dependentReceiptCount } = await session.database.read((db) =>
      getDiscardImpact(db, item.id),
    );
    if (dependentReceiptCount > 0) {
      showToast('danger', t('sync.discard.hasReceipts', { count: dependentReceiptCount }));
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message:
        dependentCount > 0
          ? t('sync.discard.messageWithDependents', { count: dependentCount })
          : t('sync.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.write((context) => discardRejectedItem(context, item.id));
    showSaveFeedback(t('sync.discard.done'));
  });

  return (
    <View className="mb-3 gap-1.5 rounded-2xl border border-danger-border p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {description.title}
        </Text>
        <SyncBadge state="rejected" />
      </View>
      {description.summary ? <Text>{description.summary}</Text> : null}
      {description.details ? <Text variant="secondary">{description.details}</Text> : null}
      {item.last_error && (
        <Text color="danger">
          {isPermissionDenied ? t('sync.permissionLost') : getFailureMessage(item.last_error)}
        </Text>
      )}
      {item.replay_until !== null && reviewStatus !== 'dismissed' && (
        <Banner tone="info" icon="backup-restore" message={t('sync.replayMessage')} />
      )}
      {reviewStatus && <Banner tone="info" message={t(`sync.review.${reviewStatus}`)} />}
      {item.last_error?.code === 'duplicate_member_code' && <DuplicateFarmerAdvice itemId={item.id} />}
      <ButtonRow>
        <Button variant="outline" className="grow" label={t('common.discard')} onPress={discard.run} />
        {openEditor ? (
          <Button className="grow" label={t('sync.editAndRetry')} onPress={() => openEditor(navigation)} />
        ) : (
          <Button className="grow" label={t('common.retry')} onPress={retry.run} />
        )}
      </ButtonRow>
    </View>
  );
}

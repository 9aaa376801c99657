import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { discardRejectedItem, getDiscardImpact, retryRejectedItem } from '../../database/queue/rejectedItems';
import { findReviewStatus } from '../../database/repositories/reviewRepository';
import { getFailureMessage } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useMemberSession, usePermission } from '../common/hooks/useSession';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { showToast } from '../common/ToastHost';
import { type DescribedItem, getItemDescriber } from './listDescribedItems';

export function RejectedItemCard({ item, description }: DescribedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const isPermissionDenied = item.last_error?.code === 'permission_denied';
  const isPermitted = usePermission(getItemDescriber(item).permission);
  // Without the permission the form would not open, and a retry passes the record to the admin.
  const openEditor = isPermitted && !isPermissionDenied ? description.openEditor : undefined;

  const { data: reviewStatus } = useLocalQuery(['reviewStatus', item.id], (db) =>
    findReviewStatus(db, item.id),
  );
  const retry = useAction(() => session.write((context) => retryRejectedItem(context, item.id)));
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
    if (isConfirmed) await session.write((context) => discardRejectedItem(context, item.id));
  });

  return (
    <View className="mb-3 gap-1 rounded-2xl border border-danger-border p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong">{description.title}</Text>
        <SyncBadge state="rejected" />
      </View>
      <Text variant="secondary">{joinDetails(description.summary, description.details)}</Text>
      {item.last_error && (
        <Text>{isPermissionDenied ? t('sync.permissionLost') : getFailureMessage(item.last_error)}</Text>
      )}
      {item.replay_until !== null && reviewStatus !== 'dismissed' && (
        <Text variant="label" color="info">
          {t('sync.replayMessage')}
        </Text>
      )}
      {reviewStatus && (
        <Text variant="label" color="info">
          {t(`sync.review.${reviewStatus}`)}
        </Text>
      )}
      <View className="mt-2 flex-row gap-2">
        <Button variant="outline" className="grow" label={t('common.discard')} onPress={discard.run} />
        {openEditor ? (
          <Button
            className="shrink grow"
            label={t('sync.editAndRetry')}
            onPress={() => openEditor(navigation)}
          />
        ) : (
          <Button className="shrink grow" label={t('common.retry')} onPress={retry.run} />
        )}
      </View>
    </View>
  );
}

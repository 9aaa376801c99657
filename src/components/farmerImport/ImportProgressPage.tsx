import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowPlan } from '../../../domain/farmerImport/planImport';
import { formatNumber } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { DetailRow } from '../common/DetailRow';
import { EmptyState } from '../common/EmptyState';
import { FailureBanner } from '../common/FailureBanner';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { SyncBanner } from '../home/SyncBanner';
import { useBackHandler } from './useBackHandler';
import { useImportRun } from './useImportRun';

function ProgressBar({ doneCount, totalCount }: { doneCount: number; totalCount: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('farmerImport.progress.count', {
    done: formatNumber(doneCount),
    total: formatNumber(totalCount),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      className="gap-2"
    >
      <View className="h-3 overflow-hidden rounded-full bg-border">
        <View
          className="h-3 rounded-full bg-accent"
          style={{ width: `${(100 * doneCount) / totalCount}%` }}
        />
      </View>
      <Text variant="strong" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function ImportProgressPage({
  writes,
  onRestart,
}: {
  writes: RowPlan[];
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const requestConfirmation = useConfirmation();
  const { counts, isRunning, failure, stop } = useImportRun(writes);
  const doneCount = counts.added + counts.updated + counts.skipped;
  const notSavedCount = writes.length - counts.added - counts.updated;
  const title = t('farmerImport.title');

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('farmerImport.progress.stopTitle'),
      message: t('farmerImport.result.resumeHint'),
      confirmLabel: t('farmerImport.progress.stop'),
      cancelLabel: t('common.continue'),
      isDestructive: true,
    });
    if (isConfirmed) stop();
  }
  useBackHandler(confirmStop, isRunning);

  if (isRunning) {
    return (
      <Screen
        title={title}
        footer={<Button variant="outline" label={t('farmerImport.progress.stop')} onPress={confirmStop} />}
      >
        <EmptyState
          art="farmer"
          title={t('farmerImport.progress.title')}
          message={t('farmerImport.progress.message')}
        >
          <ProgressBar doneCount={doneCount} totalCount={writes.length} />
        </EmptyState>
      </Screen>
    );
  }

  const isComplete = notSavedCount === 0;
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('farmerImport.result.viewFarmers')} onPress={() => navigation.popTo('FarmerList')} />
      }
    >
      <FailureBanner failure={failure} />
      <EmptyState
        art={isComplete ? 'checkMark' : 'warning'}
        title={isComplete ? t('farmerImport.result.complete') : t('farmerImport.result.incomplete')}
        message={isComplete ? t('farmerImport.result.completeMessage') : t('farmerImport.result.resumeHint')}
      >
        <Card className="py-3">
          <DetailRow label={t('farmerImport.result.added')} value={formatNumber(counts.added)} />
          <DetailRow label={t('farmerImport.result.updated')} value={formatNumber(counts.updated)} />
          {!isComplete && <DetailRow label={t('common.notSaved')} value={formatNumber(notSavedCount)} />}
        </Card>
        <SyncBanner />
        {isComplete ? (
          <Button
            variant="outline"
            icon="qrcode"
            label={t('farmerImport.result.printCards')}
            onPress={() => navigation.replace('FarmerCards')}
          />
        ) : (
          <Button variant="outline" label={t('farmerImport.result.chooseAgain')} onPress={onRestart} />
        )}
      </EmptyState>
    </Screen>
  );
}

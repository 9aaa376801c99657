import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDateRange } from '../../../domain/date';
import { getPeriodRange, type Period } from '../../../domain/reports/period';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { useToday } from '../common/hooks/useToday';
import { Screen } from '../common/Screen';
import { PeriodPicker } from '../reports/PeriodPicker';
import { ExportList } from './ExportList';
import { ExportTaskFooter } from './ExportTaskFooter';
import { useExportSharing } from './useExportSharing';

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { isOnline, waitingCount } = useAppSelector((state) => state.sync);
  const [period, setPeriod] = useState<Period | 'custom'>('month');
  const { control } = useForm({ defaultValues: getPeriodRange('month', today) });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const range = period === 'custom' ? createDateRange(from, to) : getPeriodRange(period, today);
  const { task, shareExport, cancelExport } = useExportSharing(range);

  if (!isOnline) {
    return (
      <Screen title={t('exports.title')}>
        <EmptyState art="antenna" title={t('common.needsNetwork')} message={t('exports.offline')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('exports.title')}
      footer={
        task && (
          <ExportTaskFooter task={task} onRetry={() => shareExport(task.name)} onCancel={cancelExport} />
        )
      }
    >
      <PeriodPicker value={period} onChange={setPeriod} control={control} />
      {waitingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('exports.unsynced', { count: waitingCount })}
          onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
        />
      )}
      <ExportList range={range} onShare={shareExport} />
    </Screen>
  );
}

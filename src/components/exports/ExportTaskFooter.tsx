import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../theme';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import type { ExportTask } from './useExportSharing';

interface ExportTaskFooterProps {
  task: ExportTask;
  onRetry: () => void;
  onCancel: () => void;
}

export function ExportTaskFooter({ task, onRetry, onCancel }: ExportTaskFooterProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`exports.files.${task.name}.title`);

  if (task.status === 'failed') {
    return (
      <>
        <FailureBanner title={t('exports.failed', { title })} failure={task.failure} />
        {task.failure.code !== 'export_too_large' && <Button label={t('common.retry')} onPress={onRetry} />}
      </>
    );
  }
  const fraction = task.status === 'downloading' ? task.fraction : 0;
  return (
    <View className="gap-2 py-1">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">
            {task.status === 'downloading'
              ? t('exports.downloading', { percent: Math.round(fraction * 100) })
              : t('exports.preparing')}
          </Text>
        </View>
        <IconButton icon="close" label={t('exports.cancel')} onPress={onCancel} />
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { useAction } from './hooks/useAction';

interface SharePrintButtonsProps {
  onShare: () => Promise<void>;
  onPrint: () => Promise<void>;
  /** Absent when the screen has another primary button. */
  primaryAction?: 'share' | 'print';
}

export function SharePrintButtons({ onShare, onPrint, primaryAction }: SharePrintButtonsProps): ReactNode {
  const { t } = useTranslation();
  const sharing = useAction(onShare);
  const printing = useAction(onPrint);
  return (
    <View className="flex-row gap-3">
      <Button
        variant={primaryAction === 'share' ? 'primary' : 'outline'}
        className="flex-1"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={sharing.run}
        isBusy={sharing.isRunning}
      />
      <Button
        variant={primaryAction === 'print' ? 'primary' : 'outline'}
        className="flex-1"
        icon="printer-outline"
        label={t('common.print')}
        onPress={printing.run}
        isBusy={printing.isRunning}
      />
    </View>
  );
}

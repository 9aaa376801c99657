import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GpsFix } from '../../device/deviceAdapters';
import { Button } from './Button';
import { useAdapters } from './hooks/useAdapters';
import { useCurrentPosition } from './hooks/useCurrentPosition';
import { Icon } from './Icon';
import { Text } from './Text';

interface LocationStatusProps {
  /** Why the app asks, shown before the system prompt. */
  explanation: string;
  /** Receives each fix, and null while there is none. Keep it in a ref: fixes arrive every second. */
  onFixChange: (fix: GpsFix | null) => void;
}

/** Follows the device's position for a form, which never waits for it. */
export function LocationStatus({ explanation, onFixChange }: LocationStatusProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const { status, fix, requestPermission } = useCurrentPosition(explanation);
  useEffect(() => onFixChange(fix), [fix, onFixChange]);

  const label = fix?.accuracyM
    ? t('location.foundWithAccuracy', { metres: Math.round(fix.accuracyM) })
    : t(`location.${status}`);
  return (
    <View className="min-h-touch flex-row items-center gap-2">
      <Icon
        name={fix ? 'crosshairs-gps' : 'map-marker-off-outline'}
        size={18}
        color={fix ? 'accent' : 'text-muted'}
      />
      <Text variant="secondary" className="flex-1">
        {label}
      </Text>
      {status === 'requestable' && (
        <Button variant="link" label={t('location.allow')} onPress={requestPermission} />
      )}
      {status === 'blocked' && (
        <Button variant="link" label={t('common.openSettings')} onPress={openSystemSettings} />
      )}
    </View>
  );
}

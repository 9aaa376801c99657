import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccurateFix } from '../../../domain/gpsTrack';
import type { GpsFix } from '../../device/deviceAdapters';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { useAdapters } from '../common/hooks/useAdapters';
import type { CurrentPosition } from '../common/hooks/useCurrentPosition';

export function AccuracyBadge({ fix }: { fix: GpsFix | null }): ReactNode {
  const { t } = useTranslation();
  if (!fix?.accuracyM) return null;
  return (
    <Badge
      icon="crosshairs-gps"
      tone={isAccurateFix(fix) ? 'success' : 'warning'}
      label={`±${t('units.metres', { value: Math.ceil(fix.accuracyM) })}`}
    />
  );
}

/** The way to grant the location permission, or nothing when it is granted. */
export function LocationPermissionButton({ position }: { position: CurrentPosition }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  if (position.status === 'requestable') {
    return <Button variant="link" label={t('location.allow')} onPress={position.requestPermission} />;
  }
  if (position.status === 'blocked') {
    return <Button variant="link" label={t('common.openSettings')} onPress={openSystemSettings} />;
  }
  return null;
}

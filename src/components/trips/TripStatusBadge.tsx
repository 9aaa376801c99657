import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripStatus } from '../../../domain/trips/trip';
import { Badge } from '../common/Badge';
import type { Tone } from '../common/tones';

const statusTones: Record<TripStatus, Tone> = {
  planned: 'neutral',
  loaded: 'warning',
  in_transit: 'info',
  delivered: 'success',
  cancelled: 'danger',
};

export function TripStatusBadge({ status }: { status: TripStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={statusTones[status]} label={t(`trips.statuses.${status}`)} />;
}

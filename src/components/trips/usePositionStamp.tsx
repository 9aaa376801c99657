import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { roundPoint } from '../../../domain/geometry';
import type { GpsFix } from '../../device/deviceAdapters';
import { type Coordinates, getCoordinates } from '../common/form/positionValue';
import { LocationStatus } from '../common/LocationStatus';

interface PositionStamp {
  /** Follows the device's position while it is rendered. */
  statusLine: ReactNode;
  getStamp: () => Coordinates;
}

/** The position that a status change is stamped with. A change never waits for it. */
export function usePositionStamp(): PositionStamp {
  const { t } = useTranslation();
  const fixRef = useRef<GpsFix | null>(null);
  const storeFix = useCallback((fix: GpsFix | null) => {
    fixRef.current = fix;
  }, []);
  return {
    statusLine: <LocationStatus explanation={t('trips.locationExplanation')} onFixChange={storeFix} />,
    getStamp: () => getCoordinates(fixRef.current && roundPoint(fixRef.current)),
  };
}

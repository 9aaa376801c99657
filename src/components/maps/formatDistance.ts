import { t } from 'i18next';

import { formatNumber } from '../../i18n/numberFormat';

const METRES_PER_KILOMETRE = 1000;

export function formatDistance(distanceM: number): string {
  const metres = Math.round(distanceM);
  return metres < METRES_PER_KILOMETRE
    ? t('units.metres', { value: metres })
    : t('units.kilometres', { value: formatNumber((metres / METRES_PER_KILOMETRE).toFixed(2)) });
}

import { t } from 'i18next';

import { convertHectaresToAcres } from '../../../domain/boundary';
import { formatNumber } from '../../i18n/numberFormat';

export function formatHectares(areaHa: string): string {
  return t('units.hectares', { value: formatNumber(areaHa, 3) });
}

export function formatAcres(areaHa: string): string {
  return t('units.acres', { value: formatNumber(convertHectaresToAcres(areaHa), 2) });
}

/** For a total, where thousandths say nothing. */
export function formatRoundedHectares(areaHa: string): string {
  return t('units.hectares', { value: formatNumber(Number(areaHa).toFixed(1)) });
}

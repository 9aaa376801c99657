import { t } from 'i18next';

import { getSeasonProgress } from '../../../domain/cropSeason';
import type { CropSeason } from '../../database/tables/farmTables';
import { formatDate, joinDetails } from '../../i18n/format';
import { suggestCommodityArt } from '../common/commodityArt';
import type { SelectOption } from '../common/form/SelectField';

export function formatSeasonName(season: Pick<CropSeason, 'crop' | 'variety'>): string {
  return joinDetails(season.crop, season.variety);
}

/** How far a season has come, as a fraction of its days and in words. */
export function describeSeasonProgress(
  season: CropSeason,
  today: string,
): { fraction: number; text: string } {
  const { elapsedDayCount, totalDayCount } = getSeasonProgress(season, today);
  const sowing = { date: formatDate(season.sowing_date) };
  if (season.status === 'harvested') return { fraction: 1, text: t('seasons.sownOn', sowing) };
  if (season.status === 'abandoned') return { fraction: 0, text: t('seasons.sownOn', sowing) };
  if (season.status === 'planned' || elapsedDayCount < 0)
    return { fraction: 0, text: t('seasons.sowingOn', sowing) };
  if (elapsedDayCount > totalDayCount)
    return { fraction: 1, text: t('seasons.harvestDue', { date: formatDate(season.expected_harvest) }) };
  return {
    fraction: elapsedDayCount / totalDayCount,
    text: t('seasons.day', { day: elapsedDayCount, total: totalDayCount }),
  };
}

/** The options of an optional season field. '' stands for no season. */
export function getSeasonOptions(seasons: (CropSeason & { farmName?: string })[]): SelectOption[] {
  return [
    ...seasons.map((season) => ({
      value: season.id,
      label: joinDetails(formatSeasonName(season), season.farmName),
      subtitle: t('seasons.sownOn', { date: formatDate(season.sowing_date) }),
      art: suggestCommodityArt(season.crop),
    })),
    { value: '', label: t('seasons.noSeason') },
  ];
}

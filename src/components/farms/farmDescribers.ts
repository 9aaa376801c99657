import { t } from 'i18next';

import { saveSeasonOperation, setSeasonStatusOperation } from '../../../domain/cropSeason';
import { assignFarmOperation, deleteFarmOperation, saveFarmOperation } from '../../../domain/farm';
import { recordObservationOperation, uploadPhotoOperation } from '../../../domain/observation';
import type { Db } from '../../database/LocalDatabase';
import { findRow } from '../../database/rows';
import { farmers } from '../../database/tables/farmers';
import { cropSeasons, farms, observations } from '../../database/tables/farmTables';
import { members } from '../../database/tables/organisationTables';
import { formatDate, formatKg, joinDetails } from '../../i18n/format';
import { suggestCommodityArt } from '../common/commodityArt';
import { observationArt } from '../observations/observationArt';
import { formatSeasonName } from '../seasons/seasonText';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';

async function getFarmName(db: Db, farmId: string): Promise<string> {
  return (await findRow(db, farms, farmId))?.name ?? t('farms.unknown');
}

export const farmDescribers: ItemDescriber[] = [
  defineItemDescriber(saveFarmOperation, async (db, farm) => ({
    art: 'seedling',
    title: t('farms.itemTitle'),
    summary: joinDetails(farm.name, (await findRow(db, farmers, farm.farmer_id))?.name),
    details: farm.survey_no ? t('farms.survey', { number: farm.survey_no }) : undefined,
    openEditor: (navigation) => navigation.navigate('FarmForm', { farmId: farm.id }),
  })),
  defineItemDescriber(assignFarmOperation, async (db, { id, assigned_to }) => ({
    art: 'seedling',
    title: t('farms.assign'),
    summary: joinDetails(
      await getFarmName(db, id),
      assigned_to ? (await findRow(db, members, assigned_to))?.name : t('farms.unassigned'),
    ),
  })),
  defineItemDescriber(deleteFarmOperation, async (db, { id }) => ({
    art: 'seedling',
    title: t('farms.delete'),
    summary: await getFarmName(db, id),
  })),
  defineItemDescriber(saveSeasonOperation, async (db, season) => ({
    art: suggestCommodityArt(season.crop),
    title: t('seasons.itemTitle'),
    summary: joinDetails(formatSeasonName(season), await getFarmName(db, season.farm_id)),
    details: joinDetails(
      t('seasons.sownOn', { date: formatDate(season.sowing_date) }),
      t('seasons.expected', { weight: formatKg(season.expected_yield_kg) }),
    ),
    openEditor: (navigation) =>
      navigation.navigate('SeasonForm', { farmId: season.farm_id, seasonId: season.id }),
  })),
  defineItemDescriber(setSeasonStatusOperation, async (db, { id, status }) => {
    const season = await findRow(db, cropSeasons, id);
    return {
      art: suggestCommodityArt(season?.crop ?? ''),
      title: t('seasons.itemTitle'),
      summary: joinDetails(season && formatSeasonName(season), t(`seasons.statuses.${status}`)),
    };
  }),
  defineItemDescriber(recordObservationOperation, async (db, observation) => ({
    art: observationArt[observation.type],
    title: t('observations.itemTitle'),
    summary: joinDetails(
      t(`observations.types.${observation.type}`),
      await getFarmName(db, observation.farm_id),
    ),
    details: joinDetails(t('observations.severity', { severity: observation.severity }), observation.note),
  })),
  defineItemDescriber(uploadPhotoOperation, async (db, { observation_id }) => {
    const observation = await findRow(db, observations, observation_id);
    return {
      art: 'camera',
      title: t('photos.itemTitle'),
      summary: observation
        ? joinDetails(t(`observations.types.${observation.type}`), await getFarmName(db, observation.farm_id))
        : t('farms.unknown'),
    };
  }),
];

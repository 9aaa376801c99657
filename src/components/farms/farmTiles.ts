import { t } from 'i18next';

import { getFarmTotals } from '../../database/repositories/farmRepository';
import { countRecentSevereObservations } from '../../database/repositories/observationRepository';
import { formatNumber } from '../../i18n/numberFormat';
import type { HomeTile } from '../home/homeTile';
import { formatRoundedHectares } from '../maps/formatArea';

export const farmsTile: HomeTile = {
  titleKey: 'farms.title',
  art: 'seedling',
  permission: 'manageFarms',
  open: (navigation) => navigation.navigate('FarmList'),
  loadCaption: async (db, _today, member) =>
    t('farms.mappedArea', { area: formatRoundedHectares((await getFarmTotals(db, { member })).areaHa) }),
};

export const observationsTile: HomeTile = {
  titleKey: 'observations.title',
  art: 'ladyBeetle',
  permission: 'manageFarms',
  open: (navigation) => navigation.navigate('ObservationList'),
  loadCaption: async (db, today) =>
    t('observations.severeThisWeek', { total: formatNumber(await countRecentSevereObservations(db, today)) }),
};

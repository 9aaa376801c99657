import { t } from 'i18next';

import { countFarmers } from '../../database/repositories/farmerRepository';
import { formatNumber } from '../../i18n/numberFormat';
import type { HomeTile } from '../home/homeTile';

export const farmersTile: HomeTile = {
  titleKey: 'farmers.title',
  art: 'farmer',
  permission: 'manageFarmers',
  open: (navigation) => navigation.navigate('FarmerList'),
  loadCaption: async (db) => t('farmers.registeredCount', { total: formatNumber(await countFarmers(db)) }),
};

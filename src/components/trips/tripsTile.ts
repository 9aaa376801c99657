import { t } from 'i18next';

import { countTrips } from '../../database/repositories/tripQueries';
import type { HomeTile } from '../home/homeTile';

export const tripsTile: HomeTile = {
  titleKey: 'trips.title',
  art: 'truck',
  permission: 'manageTrips',
  open: (navigation) => navigation.navigate('TripList'),
  async loadCaption(db) {
    const roadCount = await countTrips(db, 'in_transit');
    if (roadCount > 0) return t('trips.onTheRoadCount', { total: roadCount });
    return t('trips.upcomingCount', {
      total: (await countTrips(db, 'planned')) + (await countTrips(db, 'loaded')),
    });
  },
};

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { nextStatusesByStatus } from '../../../domain/trips/trip';
import { listTrips } from '../../database/repositories/tripQueries';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { TripCard } from './TripCard';

const FIRST_ROWS = { offset: 0, limit: 3 };

/** A coordinator's shortcut on Home: the next trip, and those that are under way. */
export function TripShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data: trips } = useLocalQuery(['firstTrips'], (db) => listTrips(db, undefined, FIRST_ROWS));
  return (
    <>
      <Button icon="plus" label={t('trips.form.add')} onPress={() => navigation.navigate('TripForm')} />
      {trips
        ?.filter((trip) => nextStatusesByStatus[trip.status].length > 0)
        .map((trip) => (
          <TripCard key={trip.id} trip={trip} />
        ))}
    </>
  );
}

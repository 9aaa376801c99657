import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TripStatus, tripStatuses } from '../../../domain/trips/trip';
import { listTrips } from '../../database/repositories/tripQueries';
import type { ScreenProps } from '../../navigation/routeTypes';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { usePermission } from '../common/hooks/useSession';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { TripCard } from './TripCard';

export function TripListScreen({ navigation }: ScreenProps<'TripList'>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TripStatus>();
  const query = usePagedQuery(['trips', status], (db, page) => listTrips(db, status, page));
  const addAction = usePermission('manageTrips')
    ? { label: t('trips.form.add'), icon: 'plus' as const, onPress: () => navigation.navigate('TripForm') }
    : undefined;
  const statusOptions = tripStatuses.map((value) => ({ value, label: t(`trips.statuses.${value}`) }));

  return (
    <ListScreen
      title={t('trips.title')}
      toolbar={
        <FilterChips
          options={[{ value: undefined, label: t('common.all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      }
      floatingAction={query.isEmpty ? undefined : addAction}
    >
      <PagedList
        query={query}
        getKey={(trip) => trip.id}
        header={<IncompleteDataBanner />}
        renderRow={(trip) => (
          <View className="py-1.5">
            <TripCard trip={trip} />
          </View>
        )}
        emptyState={
          <EmptyState
            art="truck"
            title={status ? t('trips.empty.filteredTitle') : t('trips.empty.title')}
            message={t('trips.empty.message')}
            action={addAction}
          />
        }
      />
    </ListScreen>
  );
}

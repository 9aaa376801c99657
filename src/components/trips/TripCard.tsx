import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Trip } from '../../database/tables/tripTables';
import { formatRelativeDate, joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Card } from '../common/Card';
import { useToday } from '../common/hooks/useToday';
import { Icon } from '../common/Icon';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { summarizeLoad } from './tripFormat';
import { TripStatusBadge } from './TripStatusBadge';

export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const navigation = useMainNavigation();
  const today = useToday();
  return (
    <Card className="gap-2" onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="label" className="grow">
          {formatRelativeDate(trip.planned_date, today)}
        </Text>
        <SyncBadge state={trip.sync_state} />
        <TripStatusBadge status={trip.status} />
      </View>
      <View className="flex-row gap-2.5">
        <View aria-hidden className="w-[22px] items-center py-2">
          <View className="h-2.5 w-2.5 rounded-full bg-accent" />
          <View className="w-0.5 grow bg-border-strong" />
          <View className="h-2.5 w-2.5 rounded-full bg-info" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text color="text-muted">{trip.origin}</Text>
          <Text variant="strong">{trip.destination}</Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2.5 border-t border-border pt-2">
        <Icon name="truck-outline" color="text-muted" />
        <View className="flex-1">
          <Text variant="label">{summarizeLoad(trip.load)}</Text>
          <Text variant="secondary">{joinDetails(trip.vehicle_no, trip.driver_name)}</Text>
        </View>
      </View>
    </Card>
  );
}

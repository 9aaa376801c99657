import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TargetStatus, TripStatus } from '../../../domain/trips/trip';
import type { TripDetails } from '../../database/repositories/tripQueries';
import { formatDate, formatDateTime, joinDetails } from '../../i18n/format';
import { Card } from '../common/Card';
import { useToday } from '../common/hooks/useToday';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { describeStockEffect } from './tripFormat';

const STATUS_SEQUENCE: TargetStatus[] = ['loaded', 'in_transit', 'delivered'];

type StepState = 'done' | 'current' | 'upcoming' | 'cancelled';

function StepMarker({ state }: { state: StepState }): ReactNode {
  const sizeClasses = 'h-7 w-7 items-center justify-center rounded-full';
  if (state === 'upcoming') return <View className={`${sizeClasses} border-2 border-border-strong`} />;
  if (state === 'current') return <View className={`${sizeClasses} border-8 border-accent`} />;
  return (
    <View className={`${sizeClasses} ${state === 'done' ? 'bg-accent' : 'bg-danger'}`}>
      <Icon name={state === 'done' ? 'check' : 'close'} size={18} color="white" />
    </View>
  );
}

export function TripTimeline({ trip, memberNamesById }: TripDetails): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const statuses: TripStatus[] = [
    'planned',
    ...(trip.status === 'cancelled' ? trip.status_events.map((event) => event.status) : STATUS_SEQUENCE),
  ];
  const currentIndex = statuses.indexOf(trip.status);

  function getStepState(index: number): StepState {
    if (index !== currentIndex) return index < currentIndex ? 'done' : 'upcoming';
    if (trip.status === 'cancelled') return 'cancelled';
    return trip.status === 'delivered' ? 'done' : 'current';
  }

  function listDetails(status: TripStatus): string[] {
    if (status === 'planned') return [t('trips.plannedFor', { date: formatDate(trip.planned_date) })];
    const event = trip.status_events.find((candidate) => candidate.status === status);
    const stamp = event
      ? joinDetails(
          formatDateTime(event.changed_at, today),
          memberNamesById[event.changed_by],
          event.lat === null && t('location.none'),
        )
      : '';
    return [stamp, describeStockEffect(trip, status)].filter(Boolean);
  }

  return (
    <Card className="pb-2">
      {statuses.map((status, index) => (
        <View key={status} accessible className="flex-row gap-3">
          <View className="items-center">
            <StepMarker state={getStepState(index)} />
            {index < statuses.length - 1 && (
              <View
                className={`w-0.5 grow ${index < currentIndex ? 'bg-accent-light' : 'bg-border-strong'}`}
              />
            )}
          </View>
          <View className="min-h-11 flex-1 pb-2">
            <Text variant="strong" color={index > currentIndex ? 'text-muted' : 'text'}>
              {t(`trips.statuses.${status}`)}
            </Text>
            {listDetails(status).map((detail) => (
              <Text key={detail} variant="secondary">
                {detail}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

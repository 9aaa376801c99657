import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlanFingerprint, nextStatusesByStatus, type TargetStatus } from '../../../domain/trips/trip';
import type { TripDetails } from '../../database/repositories/tripQueries';
import { changeTripStatus } from '../../database/repositories/tripRepository';
import { getFailureMessage } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { ActionTile } from '../common/ActionTile';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession, usePermission } from '../common/hooks/useSession';
import { useSyncRefreshControl } from '../common/hooks/useSyncRefreshControl';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { MapPanel } from '../maps/MapPanel';
import { buildTripMap } from './buildTripMap';
import { describeStockEffect, formatRoute } from './tripFormat';
import { LoadRows, TripSourcesSection } from './TripLoadSections';
import { TripQueryScreen } from './TripQueryScreen';
import { TripStatusBadge } from './TripStatusBadge';
import { TripTimeline } from './TripTimeline';
import { usePositionStamp } from './usePositionStamp';

const MAP_HEIGHT = 200;

function RouteCard(details: TripDetails): ReactNode {
  const { t } = useTranslation();
  const { trip } = details;
  const route = buildTripMap(details);
  return (
    <Card>
      {route.markers.length > 0 && (
        <View className="-mx-4 -mt-4 mb-3 overflow-hidden rounded-t-2xl">
          <MapPanel height={MAP_HEIGHT} {...route} />
        </View>
      )}
      <Text variant="strong">{formatRoute(trip)}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="secondary" className="max-w-full grow">
          {joinDetails(trip.vehicle_no, t('trips.driver', { name: trip.driver_name }))}
        </Text>
        <View className="shrink flex-row flex-wrap gap-x-2 gap-y-1">
          <TripStatusBadge status={trip.status} />
          <SyncBadge state={trip.sync_state} />
        </View>
      </View>
      {route.markers.length === 0 && <Text variant="secondary">{t('trips.noPositions')}</Text>}
    </Card>
  );
}

function TripPage(details: TripDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const showSaveFeedback = useSaveFeedback();
  const requestConfirmation = useConfirmation();
  const refreshControl = useSyncRefreshControl();
  const { statusLine, getStamp } = usePositionStamp();
  const { trip, blockedItem, iconsByCommodityId } = details;
  const params = { tripId: trip.id };

  const nextStatuses = usePermission('manageTrips') && !blockedItem ? nextStatusesByStatus[trip.status] : [];
  const canCancel = nextStatuses.includes('cancelled');
  const forwardStatus = nextStatuses.find((status) => status !== 'cancelled');

  const statusChange = useAction(async (status: TargetStatus) => {
    if (status === 'delivered') return navigation.navigate('TripDelivery', params);
    const stockEffect = describeStockEffect(trip, status);
    const isConfirmed = await requestConfirmation({
      title: t(`trips.confirm.${status}.title`),
      message: t(`trips.confirm.${status}.message`),
      details: stockEffect !== '' && <Banner tone="info" icon="warehouse" message={stockEffect} />,
      confirmLabel: t(`trips.actions.${status}`),
      cancelLabel: t('common.notNow'),
      isDestructive: status === 'cancelled',
    });
    if (!isConfirmed) return;
    await session.write((context) =>
      changeTripStatus(context, {
        id: trip.id,
        status,
        plan_fingerprint: getPlanFingerprint(trip),
        ...getStamp(),
      }),
    );
    showSaveFeedback();
  });

  return (
    <Screen
      title={t('trips.itemTitle')}
      action={{
        icon: 'file-document-outline',
        label: t('trips.challan.title'),
        onPress: () => navigation.navigate('TripChallan', params),
      }}
      refreshControl={refreshControl}
      footer={
        forwardStatus && (
          <Button
            label={t(`trips.actions.${forwardStatus}`)}
            onPress={() => statusChange.run(forwardStatus)}
          />
        )
      }
    >
      {blockedItem && (
        <Banner
          tone="danger"
          title={t('sync.states.rejected')}
          message={blockedItem.last_error ? getFailureMessage(blockedItem.last_error) : t('sync.heldMessage')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
        />
      )}
      <RouteCard {...details} />
      {canCancel && <View className="-my-3">{statusLine}</View>}
      <TripTimeline {...details} />

      <View>
        <SectionHeader title={t('fields.load')} />
        <LoadRows load={trip.load} weighedLoad={trip.weighed_load} iconsByCommodityId={iconsByCommodityId} />
      </View>
      {canCancel && (
        <View className="flex-row gap-2">
          {trip.status === 'planned' && (
            <ActionTile
              icon="pencil-outline"
              label={t('trips.form.edit')}
              onPress={() => navigation.navigate('TripForm', params)}
            />
          )}
          <ActionTile
            variant="danger"
            icon="close-circle-outline"
            label={t('trips.actions.cancelled')}
            onPress={() => statusChange.run('cancelled')}
          />
        </View>
      )}
      <TripSourcesSection trip={trip} />
    </Screen>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TripQueryScreen title={t('trips.itemTitle')} tripId={route.params.tripId}>
      {(details) => <TripPage {...details} />}
    </TripQueryScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMainNavigation } from '../../navigation/routeTypes';

import { RecentCollections } from '../collections/RecentCollections';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { usePermission, useProfile } from '../common/hooks/useSession';
import { useSyncRefreshControl } from '../common/hooks/useSyncRefreshControl';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { RoleBadges } from '../common/RoleBadges';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { AgentSummaryCard, OrganisationSummaryCard } from '../reports/SummaryCards';
import { ReviewBanner } from '../review/ReviewBanner';
import { WarehouseShortcuts } from '../stock/WarehouseShortcuts';
import { TripShortcuts } from '../trips/TripShortcuts';
import { SetupChecklist } from './SetupChecklist';
import { SyncBanner } from './SyncBanner';
import { TileGrid } from './TileGrid';
import { UnfinishedEntryBanners } from './UnfinishedEntryBanners';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { member, organisation } = useProfile();
  const refreshControl = useSyncRefreshControl();
  const canCollect = usePermission('recordCollections');
  const canManageFarms = usePermission('manageFarms');
  const canManageStock = usePermission('manageStock');
  const canManageTrips = usePermission('manageTrips');
  const isAdmin = member.roles.includes('admin');

  return (
    <Screen refreshControl={refreshControl}>
      <View className="mt-3 flex-row items-center gap-3">
        <Avatar name={member.name} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {organisation.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="secondary">{member.name}</Text>
            <RoleBadges roles={member.roles} />
          </View>
        </View>
      </View>
      <SyncBanner />
      <IncompleteDataBanner />
      <UnfinishedEntryBanners />
      {isAdmin && <ReviewBanner />}
      {isAdmin && <SetupChecklist />}
      {isAdmin && <OrganisationSummaryCard />}
      {canCollect && !isAdmin && <AgentSummaryCard agentId={member.id} />}
      {canCollect && !isAdmin && (
        <Button
          icon="plus"
          label={t('collections.new')}
          onPress={() => navigation.navigate('CollectionForm')}
        />
      )}
      <TileGrid />
      {canManageFarms && !canCollect && (
        <Button
          icon="camera-outline"
          label={t('observations.add')}
          onPress={() => navigation.navigate('ObservationForm')}
        />
      )}
      {canCollect && !isAdmin && <RecentCollections agentId={member.id} />}
      {canManageStock && !isAdmin && <WarehouseShortcuts />}
      {canManageTrips && !isAdmin && <TripShortcuts />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { saveFarmOperation, canManageFarm } from '../../../domain/farm';
import type { Db } from '../../database/LocalDatabase';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import { deleteFarm, type FarmListItem, findFarmListItem } from '../../database/repositories/farmRepository';
import {
  listObservations,
  type ObservationListItem,
} from '../../database/repositories/observationRepository';
import { listSeasons } from '../../database/repositories/seasonRepository';
import type { CropSeason } from '../../database/tables/farmTables';
import { joinDetails } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { type Failure } from '../../services/api/apiTypes';
import { HistoryButton } from '../audit/HistoryButton';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DeleteButton } from '../common/DeleteButton';
import { FailureBanner } from '../common/FailureBanner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { ObservationRow } from '../observations/ObservationRow';
import { SeasonCard } from '../seasons/SeasonCard';
import { WeatherCard } from '../weather/WeatherCard';
import { EmptySection } from './EmptySection';
import { FarmMapCard } from './FarmMapCard';
import { FarmOfficerRow } from './FarmOfficerRow';

const LATEST_OBSERVATIONS = { offset: 0, limit: 3 };

interface FarmDetails extends FarmListItem {
  seasons: CropSeason[];
  observations: ObservationListItem[];
  /** Why the server rejected the farm or an edit. */
  rejection: Failure | null | undefined;
}

async function loadFarmDetails(db: Db, farmId: string): Promise<FarmDetails | undefined> {
  const item = await findFarmListItem(db, farmId);
  return (
    item && {
      ...item,
      seasons: await listSeasons(db, farmId),
      observations: await listObservations(db, { farmId }, LATEST_OBSERVATIONS),
      rejection: (await findRejectedItem(db, saveFarmOperation, farmId))?.last_error,
    }
  );
}

function FarmDetail({ farm, farmerName, village, seasons, observations, rejection }: FarmDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canEdit = canManageFarm(farm, useProfile().member) && !farm.deleted;
  const farmId = farm.id;

  return (
    <Screen
      title={farm.name}
      action={
        canEdit
          ? {
              icon: 'pencil-outline',
              label: t('farms.edit'),
              onPress: () => navigation.navigate('FarmForm', { farmId }),
            }
          : undefined
      }
      footer={
        canEdit && (
          <Button
            icon="camera-outline"
            label={t('observations.add')}
            onPress={() => navigation.push('ObservationForm', { farmId })}
          />
        )
      }
    >
      {farm.deleted && <Banner tone="neutral" message={t('farms.deleted')} />}
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <FarmMapCard boundary={farm.boundary} areaHa={farm.area_ha}>
        <Pressable
          role="link"
          className="min-h-touch justify-center active:opacity-60"
          onPress={() => navigation.push('FarmerDetail', { farmerId: farm.farmer_id })}
        >
          <Text variant="strong">{farmerName ?? t('collections.unknownFarmer')}</Text>
          <Text variant="secondary">
            {joinDetails(village, farm.survey_no && t('farms.survey', { number: farm.survey_no }))}
          </Text>
        </Pressable>
        <SyncBadge state={farm.sync_state} />
      </FarmMapCard>
      <WeatherCard lat={farm.centroid_lat} lng={farm.centroid_lng} />

      <View>
        <SectionHeader
          title={t('seasons.title')}
          action={
            canEdit
              ? { label: t('seasons.add'), onPress: () => navigation.navigate('SeasonForm', { farmId }) }
              : undefined
          }
        />
        <View className="gap-2">
          {seasons.map((season) => (
            <SeasonCard
              key={season.id}
              season={season}
              onPress={() => navigation.navigate('SeasonDetail', { seasonId: season.id })}
            />
          ))}
        </View>
        {seasons.length === 0 && <EmptySection art="seedling" message={t('seasons.none')} />}
      </View>

      <View>
        <SectionHeader
          title={t('observations.latest')}
          action={
            observations.length > 0
              ? { label: t('common.seeAll'), onPress: () => navigation.push('ObservationList', { farmId }) }
              : undefined
          }
        />
        {observations.map(({ observation }) => (
          <ObservationRow key={observation.id} observation={observation} showsDate />
        ))}
        {observations.length === 0 && (
          <EmptySection art="ladyBeetle" message={t('observations.noneForFarm')} />
        )}
      </View>

      <FarmOfficerRow farm={farm} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <HistoryButton rowId={farmId} />
        {canEdit && (
          <DeleteButton
            label={t('farms.delete')}
            question={t('farms.deleteTitle', { name: farm.name })}
            consequence={t('farms.deleteMessage')}
            deleteRow={(context) => deleteFarm(context, farmId)}
            onDeleted={navigation.goBack}
          />
        )}
      </View>
    </Screen>
  );
}

export function FarmDetailScreen({ route }: ScreenProps<'FarmDetail'>): ReactNode {
  const { t } = useTranslation();
  const { farmId } = route.params;
  const query = useLocalQuery(['farmDetails', farmId], (db) => loadFarmDetails(db, farmId));
  return (
    <QueryScreen title={t('farms.itemTitle')} skeleton="detail" query={query}>
      {(details) => <FarmDetail {...details} />}
    </QueryScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { recordObservationOperation, getPhotoPath } from '../../../domain/observation';
import type { Db } from '../../database/LocalDatabase';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import { type FarmListItem, findFarmListItem } from '../../database/repositories/farmRepository';
import { findRow } from '../../database/rows';
import {
  type CropSeason,
  cropSeasons,
  type Observation,
  observations,
} from '../../database/tables/farmTables';
import { members } from '../../database/tables/organisationTables';
import { formatDateTime } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { type Failure } from '../../services/api/apiTypes';
import { ArtDisc } from '../common/Art';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { FailureBanner } from '../common/FailureBanner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { LocationStamp } from '../common/LocationStamp';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { FarmRow } from '../farms/FarmRow';
import { MapPanel } from '../maps/MapPanel';
import { formatSeasonName } from '../seasons/seasonText';
import { observationArt } from './observationArt';
import { PhotoGallery } from './PhotoGallery';
import { SeverityBadge } from './SeverityBadge';

const MAP_HEIGHT = 200;

interface ObservationDetails {
  observation: Observation;
  farmItem: FarmListItem | undefined;
  season: CropSeason | undefined;
  authorName: string | undefined;
  /** Why the server rejected the observation. */
  rejection: Failure | null | undefined;
}

async function loadObservationDetails(
  db: Db,
  observationId: string,
): Promise<ObservationDetails | undefined> {
  const observation = await findRow(db, observations, observationId);
  if (!observation) return undefined;
  return {
    observation,
    farmItem: await findFarmListItem(db, observation.farm_id),
    season: observation.season_id ? await findRow(db, cropSeasons, observation.season_id) : undefined,
    authorName: (await findRow(db, members, observation.author_id))?.name,
    rejection: (await findRejectedItem(db, recordObservationOperation, observationId))?.last_error,
  };
}

function ObservationDetail({
  observation,
  farmItem,
  season,
  authorName,
  rejection,
}: ObservationDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { id, type, note, lat, lng } = observation;
  const photos = observation.photo_ids.map((photoId) => ({
    photoId,
    uploadedObservationId: observation.photo_paths.includes(getPhotoPath(id, photoId)) ? id : undefined,
  }));

  return (
    <Screen title={t('observations.itemTitle')}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <ArtDisc name={observationArt[type]} size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="title">{t(`observations.types.${type}`)}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              <SeverityBadge severity={observation.severity} />
              <SyncBadge state={observation.sync_state} />
            </View>
          </View>
        </View>
        {note ? <Text selectable>{note}</Text> : null}
        <View className="border-t border-border pt-2">
          {season && <DetailRow label={t('fields.season_id')} value={formatSeasonName(season)} />}
          <DetailRow label={t('observations.observedAt')} value={formatDateTime(observation.observed_at)} />
          {authorName ? <DetailRow label={t('observations.observedBy')} value={authorName} /> : null}
        </View>
      </Card>
      {photos.length > 0 && <PhotoGallery photos={photos} />}
      {farmItem && (
        <FarmRow {...farmItem} onPress={() => navigation.push('FarmDetail', { farmId: farmItem.farm.id })} />
      )}
      {lat !== null && lng !== null && (
        <View className="overflow-hidden rounded-2xl border border-border">
          <MapPanel
            polygons={farmItem ? [{ id: farmItem.farm.id, points: farmItem.farm.boundary }] : []}
            markers={[{ id, position: { lat, lng }, art: observationArt[type] }]}
            height={MAP_HEIGHT}
            isInteractive={false}
          />
        </View>
      )}
      <LocationStamp lat={lat} lng={lng} accuracyM={observation.accuracy_m} />
    </Screen>
  );
}

export function ObservationDetailScreen({ route }: ScreenProps<'ObservationDetail'>): ReactNode {
  const { t } = useTranslation();
  const { observationId } = route.params;
  const query = useLocalQuery(['observationDetails', observationId], (db) =>
    loadObservationDetails(db, observationId),
  );
  return (
    <QueryScreen title={t('observations.itemTitle')} skeleton="detail" query={query}>
      {(details) => <ObservationDetail {...details} />}
    </QueryScreen>
  );
}

import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextSeasonStatuses, saveSeasonOperation } from '../../../domain/cropSeason';

import { canManageFarm } from '../../../domain/farm';
import type { Db } from '../../database/LocalDatabase';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import { getCollectionTotals } from '../../database/repositories/collectionQueries';
import { findRow } from '../../database/rows';
import { type CropSeason, cropSeasons, type Farm, farms } from '../../database/tables/farmTables';
import { formatQuintals, formatDate, formatKg } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { type Failure } from '../../services/api/apiTypes';
import { CollectionList, useCollectionListQuery } from '../collections/CollectionList';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { FailureBanner } from '../common/FailureBanner';
import { Figure } from '../common/Figure';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { ProgressBar } from '../common/ProgressBar';
import { QueryScreen } from '../common/QueryScreen';
import { Text } from '../common/Text';
import { EmptySection } from '../farms/EmptySection';
import { SeasonCard } from './SeasonCard';
import { useSeasonStatusChange } from './useSeasonStatusChange';

interface SeasonDetails {
  season: CropSeason;
  farm: Farm;
  collectedKg: string;
  /** Why the server rejected the season or an edit. */
  rejection: Failure | null | undefined;
}

async function loadSeasonDetails(db: Db, seasonId: string): Promise<SeasonDetails | undefined> {
  const season = await findRow(db, cropSeasons, seasonId);
  const farm = season && (await findRow(db, farms, season.farm_id));
  return (
    farm && {
      season,
      farm,
      collectedKg: (await getCollectionTotals(db, { seasonId })).netKg,
      rejection: (await findRejectedItem(db, saveSeasonOperation, seasonId))?.last_error,
    }
  );
}

function YieldCard({ season, collectedKg }: Pick<SeasonDetails, 'season' | 'collectedKg'>): ReactNode {
  const { t } = useTranslation();
  const fraction = new Big(collectedKg).div(season.expected_yield_kg).toNumber();
  return (
    <Card className="gap-1">
      <Figure label={t('seasons.collected')} value={formatKg(collectedKg)} color="accent" />
      <ProgressBar fraction={fraction} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{formatQuintals(collectedKg)}</Text>
        <Text variant="secondary">
          {t('seasons.collectedShare', { percent: Math.round(fraction * 100) })}
        </Text>
      </View>
    </Card>
  );
}

function SeasonDetail({ season, farm, collectedKg, rejection }: SeasonDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canEdit = canManageFarm(farm, useProfile().member) && !farm.deleted;
  const filter = { seasonId: season.id };
  const collectionQuery = useCollectionListQuery(filter);
  const changeStatus = useSeasonStatusChange(season.id);
  const [nextStatus] = canEdit ? nextSeasonStatuses[season.status] : [];
  const openForm = (): void => navigation.navigate('SeasonForm', { farmId: farm.id, seasonId: season.id });

  return (
    <ListScreen
      title={t('seasons.itemTitle')}
      action={canEdit ? { icon: 'pencil-outline', label: t('seasons.edit'), onPress: openForm } : undefined}
      footer={
        nextStatus && (
          <Button label={t(`seasons.actions.${nextStatus}`)} onPress={() => changeStatus(nextStatus)} />
        )
      }
    >
      <CollectionList
        query={collectionQuery}
        filter={filter}
        header={
          <>
            <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
            <SeasonCard season={season} />
            <Card>
              <DetailRow label={t('fields.farm_id')} value={farm.name} />
              <DetailRow label={t('fields.sowing_date')} value={formatDate(season.sowing_date)} />
              <DetailRow label={t('fields.expected_harvest')} value={formatDate(season.expected_harvest)} />
            </Card>
            <IncompleteDataBanner />
            <YieldCard season={season} collectedKg={collectedKg} />
            {nextStatus && (
              <View className="flex-row flex-wrap justify-between gap-x-4">
                {season.status === 'sown' && (
                  <Button
                    variant="link"
                    icon="check"
                    label={t('seasons.actions.harvested')}
                    onPress={() => changeStatus('harvested')}
                  />
                )}
                <Button
                  variant="dangerLink"
                  icon="cancel"
                  label={t('seasons.actions.abandoned')}
                  onPress={() => changeStatus('abandoned')}
                />
              </View>
            )}
          </>
        }
        emptyState={
          <View className="pt-3">
            <EmptySection art="scale" message={t('seasons.noCollections')} />
          </View>
        }
      />
    </ListScreen>
  );
}

export function SeasonDetailScreen({ route }: ScreenProps<'SeasonDetail'>): ReactNode {
  const { t } = useTranslation();
  const { seasonId } = route.params;
  const query = useLocalQuery(['seasonDetails', seasonId], (db) => loadSeasonDetails(db, seasonId));
  return (
    <QueryScreen title={t('seasons.itemTitle')} skeleton="detail" query={query}>
      {(details) => <SeasonDetail {...details} />}
    </QueryScreen>
  );
}

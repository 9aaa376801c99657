import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listFarms } from '../../database/repositories/farmRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { EmptyState, LoadErrorState, NoResultsState } from '../common/EmptyState';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { SearchField } from '../common/SearchField';
import { Skeleton } from '../common/Skeleton';
import { MapPanel } from '../maps/MapPanel';
import { FarmRow } from './FarmRow';

/** More polygons than this make the map stutter on a slow device. */
const MAX_MAPPED_FARM_COUNT = 300;

export function FarmMapScreen({ navigation }: ScreenProps<'FarmMap'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedFarmId, setSelectedFarmId] = useState<string>();
  const filter = { member: useProfile().member, searchText };
  const query = useLocalQuery(
    ['mappedFarms', filter],
    (db) => listFarms(db, filter, { offset: 0, limit: MAX_MAPPED_FARM_COUNT + 1 }),
    {
      keepsPreviousData: true,
    },
  );
  const items = query.data;
  const selectedItem = items?.find(({ farm }) => farm.id === selectedFarmId);
  const hasSelection = selectedItem !== undefined;
  const polygons = useMemo(
    () =>
      items?.slice(0, MAX_MAPPED_FARM_COUNT).map(({ farm }) => ({
        id: farm.id,
        points: farm.boundary,
        isMuted: hasSelection && farm.id !== selectedFarmId,
      })),
    [items, hasSelection, selectedFarmId],
  );

  function renderPlaceholder(): ReactNode {
    if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
    if (!items) return <Skeleton shape="chart" />;
    if (searchText !== '') return <NoResultsState />;
    const action = {
      label: t('farms.add'),
      icon: 'plus' as const,
      onPress: () => navigation.navigate('FarmForm'),
    };
    return (
      <EmptyState
        art="map"
        title={t('farms.empty.title')}
        message={t('farms.empty.message')}
        action={action}
      />
    );
  }

  return (
    <ListScreen
      title={t('farms.map.title')}
      toolbar={
        <View className="gap-2 pb-2">
          <SearchField
            placeholder={t('farms.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          {items && items.length > MAX_MAPPED_FARM_COUNT && (
            <Banner tone="info" message={t('farms.map.limited', { limit: MAX_MAPPED_FARM_COUNT })} />
          )}
        </View>
      }
    >
      {polygons?.length ? (
        <View className="flex-1">
          <MapPanel
            fitKey={searchText}
            polygons={polygons}
            isInteractive
            onPolygonPress={setSelectedFarmId}
          />
        </View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-5">
          {renderPlaceholder()}
        </ScrollView>
      )}
      {selectedItem && (
        <View className="px-5">
          <FarmRow
            {...selectedItem}
            onPress={() => navigation.navigate('FarmDetail', { farmId: selectedItem.farm.id })}
          />
        </View>
      )}
      {!selectedItem && items && items.length > 0 && (
        <View className="px-5">
          <ListRow
            leading={<ArtDisc name="map" />}
            title={t('farms.map.farmCount', { count: Math.min(items.length, MAX_MAPPED_FARM_COUNT) })}
            subtitle={t('farms.map.selectionHint')}
          />
        </View>
      )}
    </ListScreen>
  );
}

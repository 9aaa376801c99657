import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listVillages } from '../../../database/repositories/farmerCardQueries';
import { formatNumber } from '../../../i18n/numberFormat';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { ArtDisc } from '../../common/Art';
import { EmptyState, NoResultsState } from '../../common/EmptyState';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListRow } from '../../common/ListRow';
import { ListScreen } from '../../common/ListScreen';
import { PagedList } from '../../common/PagedList';
import { SearchField } from '../../common/SearchField';

export function VillageListPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['villages', searchText], (db, page) => listVillages(db, searchText, page));

  return (
    <ListScreen
      title={t('farmerCards.title')}
      toolbar={
        <SearchField
          placeholder={t('farmerCards.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <PagedList
        query={query}
        getKey={({ village }) => village}
        header={<IncompleteDataBanner />}
        renderRow={({ village, farmerCount }) => (
          <ListRow
            leading={<ArtDisc name="idCard" />}
            title={village}
            subtitle={t('farmerCards.farmerCount', { count: farmerCount, total: formatNumber(farmerCount) })}
            onPress={() => navigation.push('FarmerCards', { village })}
          />
        )}
        emptyState={
          searchText === '' ? (
            <EmptyState
              art="idCard"
              title={t('farmers.empty.title')}
              message={t('farmerCards.emptyMessage')}
              action={{
                label: t('farmers.add'),
                icon: 'plus',
                onPress: () => navigation.navigate('FarmerForm'),
              }}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
    </ListScreen>
  );
}

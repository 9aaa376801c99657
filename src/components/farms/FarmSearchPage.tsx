import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listFarms } from '../../database/repositories/farmRepository';
import { useMainNavigation } from '../../navigation/routeTypes';
import { EmptyState, NoResultsState } from '../common/EmptyState';
import type { HeaderProps } from '../common/Header';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useProfile } from '../common/hooks/useSession';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { FarmRow } from './FarmRow';

interface FarmSearchPageProps extends HeaderProps {
  onSelect: (farmId: string) => void;
  /** For a modal, under which the farm form would open. */
  hidesAddAction?: boolean;
}

/** The searchable list of the member's farms, as the Farms screen and as a form's picker. */
export function FarmSearchPage({ onSelect, hidesAddAction, ...headerProps }: FarmSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [searchText, setSearchText] = useState('');
  const filter = { member: useProfile().member, searchText };
  const query = usePagedQuery(['farms', filter], (db, page) => listFarms(db, filter, page));
  const hasNoFarms = query.isEmpty && searchText === '';
  const addAction = {
    label: t('farms.add'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('FarmForm'),
  };

  return (
    <ListScreen
      {...headerProps}
      toolbar={
        <SearchField placeholder={t('farms.searchPlaceholder')} value={searchText} onChange={setSearchText} />
      }
      floatingAction={hasNoFarms || hidesAddAction ? undefined : addAction}
    >
      <PagedList
        query={query}
        getKey={({ farm }) => farm.id}
        header={<IncompleteDataBanner />}
        renderRow={(item) => <FarmRow {...item} onPress={() => onSelect(item.farm.id)} />}
        emptyState={
          hasNoFarms ? (
            <EmptyState
              art="seedling"
              title={t('farms.empty.title')}
              message={t('farms.empty.message')}
              action={addAction}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
    </ListScreen>
  );
}

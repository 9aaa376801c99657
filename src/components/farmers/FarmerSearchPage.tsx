import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listFarmers } from '../../database/repositories/farmerRepository';
import { joinDetails } from '../../i18n/format';
import { Avatar } from '../common/Avatar';
import { EmptyState, NoResultsState } from '../common/EmptyState';
import type { HeaderProps } from '../common/Header';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { SyncBadge } from '../common/SyncBadge';

interface FarmerSearchPageProps extends HeaderProps {
  onSelect: (farmerId: string) => void;
  /** Absent when the member may not register farmers. */
  onAdd?: () => void;
  autoFocus?: boolean;
  /** Further actions: above the list, or in the empty state when there are no farmers. */
  renderActions?: (hasNoFarmers: boolean) => ReactNode;
}

/** The searchable list of farmers, as the Farmers screen and as a form's picker. */
export function FarmerSearchPage({
  onSelect,
  onAdd,
  autoFocus,
  renderActions,
  ...headerProps
}: FarmerSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['farmers', searchText], (db, page) => listFarmers(db, searchText, page));
  const hasNoFarmers = query.isEmpty && searchText === '';
  const addAction = onAdd && { label: t('farmers.add'), icon: 'plus' as const, onPress: onAdd };

  return (
    <ListScreen
      {...headerProps}
      toolbar={
        <SearchField
          placeholder={t('farmers.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
          autoFocus={autoFocus}
        />
      }
      floatingAction={hasNoFarmers ? undefined : addAction}
    >
      <PagedList
        query={query}
        getKey={(farmer) => farmer.id}
        header={
          <>
            <IncompleteDataBanner />
            {searchText === '' && query.items.length > 0 && renderActions?.(false)}
          </>
        }
        renderRow={(farmer) => (
          <ListRow
            leading={<Avatar name={farmer.name} />}
            title={farmer.name}
            subtitle={joinDetails(farmer.village, farmer.member_code)}
            trailing={farmer.sync_state !== 'synced' && <SyncBadge state={farmer.sync_state} />}
            onPress={() => onSelect(farmer.id)}
          />
        )}
        emptyState={
          hasNoFarmers ? (
            <EmptyState
              art="womanFarmer"
              title={t('farmers.empty.title')}
              message={onAdd ? t('farmers.empty.message') : t('farmers.empty.askOfficer')}
              action={addAction}
            >
              {renderActions?.(true)}
            </EmptyState>
          ) : (
            <NoResultsState />
          )
        }
      />
    </ListScreen>
  );
}

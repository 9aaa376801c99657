import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CollectionStatus, collectionStatuses } from '../../../domain/collection';
import type { ScreenProps } from '../../navigation/routeTypes';
import { FilterChips } from '../common/Chips';
import { EmptyState, NoResultsState } from '../common/EmptyState';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { SearchField } from '../common/SearchField';
import { CollectionList, useCollectionListQuery } from './CollectionList';
import { ReceiptScanner } from './ReceiptScanner';

export function CollectionListScreen({ navigation }: ScreenProps<'CollectionList'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<CollectionStatus>();
  const [isScanning, setIsScanning] = useState(false);
  const filter = { searchText, status };
  const query = useCollectionListQuery(filter);

  const hasNoCollections = query.isEmpty && searchText === '' && status === undefined;
  const addAction = {
    label: t('collections.new'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('CollectionForm'),
  };
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...collectionStatuses.map((value) => ({ value, label: t(`collections.statuses.${value}`) })),
  ];

  return (
    <ListScreen
      title={t('collections.title')}
      action={{ icon: 'qrcode-scan', label: t('collections.scan.title'), onPress: () => setIsScanning(true) }}
      toolbar={
        <>
          <SearchField
            placeholder={t('collections.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      floatingAction={hasNoCollections ? undefined : addAction}
    >
      <CollectionList
        query={query}
        filter={filter}
        header={<IncompleteDataBanner />}
        emptyState={
          hasNoCollections ? (
            <EmptyState
              art="scale"
              title={t('collections.empty.title')}
              message={t('collections.empty.message')}
              action={addAction}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
      {isScanning && (
        <ReceiptScanner
          onFound={({ collection }) => {
            setIsScanning(false);
            navigation.navigate('Receipt', { collectionId: collection.id });
            return undefined;
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </ListScreen>
  );
}

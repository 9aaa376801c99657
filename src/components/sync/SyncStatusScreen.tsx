import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../common/SectionHeader';
import { type DescribedItem, listDescribedItems } from './listDescribedItems';
import { RejectedItemCard } from './RejectedItemCard';
import { SyncSummaryCard } from './SyncSummaryCard';
import { UnsyncedItemRow } from './UnsyncedItemRow';

function getSection({ item }: DescribedItem): 'rejected' | 'waiting' {
  return item.state === 'rejected' ? 'rejected' : 'waiting';
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(['unsyncedItems'], listDescribedItems);

  return (
    <ListScreen title={t('sync.title')}>
      <PagedList
        query={query}
        getKey={({ item }) => item.id}
        header={
          <>
            <SyncSummaryCard />
            <IncompleteDataBanner />
          </>
        }
        renderRow={(describedItem, previousItem) => {
          const section = getSection(describedItem);
          return (
            <View className={previousItem ? '' : 'pt-3'}>
              {(!previousItem || getSection(previousItem) !== section) && (
                <SectionHeader title={t(`sync.sections.${section}`)} />
              )}
              {section === 'rejected' ? (
                <RejectedItemCard {...describedItem} />
              ) : (
                <UnsyncedItemRow {...describedItem} />
              )}
            </View>
          );
        }}
        emptyState={
          <EmptyState art="antenna" title={t('sync.empty.title')} message={t('sync.empty.message')} />
        }
      />
    </ListScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listEntries } from '../../../database/repositories/paymentQueries';
import { formatRelativeDate } from '../../../i18n/format';
import { EmptyState, NoResultsState } from '../../common/EmptyState';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { PagedList } from '../../common/PagedList';
import { SectionHeader } from '../../common/SectionHeader';
import { EntryRow } from '../EntryRow';

/** The entries of all farmers, newest first. */
export function EntryList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = usePagedQuery(['farmerLedgerEntries', searchText], (db, page) =>
    listEntries(db, searchText, page),
  );
  return (
    <PagedList
      query={query}
      getKey={({ entry }) => entry.id}
      header={<IncompleteDataBanner />}
      renderRow={(item, previousItem) => (
        <>
          {previousItem?.entry.entry_date !== item.entry.entry_date && (
            <View className="pt-2">
              <SectionHeader title={formatRelativeDate(item.entry.entry_date, today)} />
            </View>
          )}
          <EntryRow {...item} />
        </>
      )}
      emptyState={
        searchText === '' ? (
          <EmptyState
            art="scroll"
            title={t('payments.dues.empty.entries.title')}
            message={t('payments.dues.empty.entries.message')}
          />
        ) : (
          <NoResultsState />
        )
      }
    />
  );
}

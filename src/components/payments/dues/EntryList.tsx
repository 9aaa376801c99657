import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPaidOnDate, listEntries } from '../../../database/repositories/paymentQueries';
import { formatRelativeDate } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { EmptyState, NoResultsState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { PagedList } from '../../common/PagedList';
import { SectionHeader } from '../../common/SectionHeader';
import { EntryRow } from '../EntryRow';

/** A search hides the total, which covers all farmers. */
function DateHeading({ date, showsTotal }: { date: string; showsTotal: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: paid } = useLocalQuery(['paidOnDate', date], (db) => getPaidOnDate(db, date));
  return (
    <View className="pt-2">
      <SectionHeader
        title={formatRelativeDate(date, today)}
        detail={
          showsTotal && paid ? t('payments.dues.paidOnDate', { amount: formatRupees(paid) }) : undefined
        }
      />
    </View>
  );
}

/** The entries of all farmers, newest first. */
export function EntryList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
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
            <DateHeading date={item.entry.entry_date} showsTotal={searchText === ''} />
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

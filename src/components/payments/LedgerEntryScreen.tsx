import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type EntryDetails, findEntryDetails } from '../../database/repositories/paymentQueries';
import { formatDate } from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { HistoryButton } from '../audit/HistoryButton';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { EntryCard } from './EntryCard';
import { formatEntryName } from './paymentFormat';

function EntryPage({ details }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { entry, reversal, original, reviewReasons } = details;
  const isRejected = entry.sync_state === 'rejected';
  const isReversible = entry.kind !== 'reversal' && !reversal && !isRejected;

  return (
    <Screen
      title={t(`payments.kinds.${entry.kind}`)}
      footer={
        isReversible && (
          <Button
            variant="outline"
            icon="undo-variant"
            label={t('payments.reversal.title')}
            onPress={() => navigation.navigate('ReversalForm', { entryId: entry.id })}
          />
        )
      }
    >
      {isRejected && (
        <Banner
          tone="danger"
          title={t('sync.states.rejected')}
          message={t('collections.receipt.rejectedMessage')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
        />
      )}
      {reversal && (
        <Banner
          tone="neutral"
          icon="undo-variant"
          title={t('payments.entry.reversedOn', { date: formatDate(reversal.entry_date) })}
          message={reversal.reason ?? undefined}
          onPress={() => navigation.push('LedgerEntry', { entryId: reversal.id })}
        />
      )}
      {original && (
        <Banner
          tone="neutral"
          icon="undo-variant"
          message={t('payments.entry.reverses', { entry: formatEntryName(original) })}
          onPress={() => navigation.push('LedgerEntry', { entryId: original.id })}
        />
      )}
      {reviewReasons.map((reason) => (
        <Banner key={reason} tone="warning" icon="flag-outline" message={t(`reviewReasons.${reason}`)} />
      ))}
      <EntryCard details={details} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          icon="book-open-outline"
          label={t('payments.account.title')}
          onPress={() => navigation.push('FarmerAccount', { farmerId: entry.farmer_id })}
        />
        <HistoryButton rowId={entry.id} />
      </View>
    </Screen>
  );
}

export function LedgerEntryScreen({ route }: ScreenProps<'LedgerEntry'>): ReactNode {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const query = useLocalQuery(['farmerLedgerEntry', entryId], (db) => findEntryDetails(db, entryId));
  return (
    <QueryScreen title={t('payments.title')} skeleton="detail" query={query}>
      {(details) => <EntryPage details={details} />}
    </QueryScreen>
  );
}

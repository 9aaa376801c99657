import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { FilterChips } from '../../common/Chips';
import { LoadErrorState } from '../../common/EmptyState';
import { ListScreen } from '../../common/ListScreen';
import { ProgressBar } from '../../common/ProgressBar';
import { SearchField } from '../../common/SearchField';
import { Skeleton } from '../../common/Skeleton';
import { Text } from '../../common/Text';
import { BalanceList } from './BalanceList';
import { EntryList } from './EntryList';
import { NewEntryDialog } from './NewEntryDialog';
import { SelectionFooter } from './SelectionFooter';
import { type BalanceCacheState, useBalanceCache } from './useBalanceCache';
import { useDuesSelection } from './useDuesSelection';

const sections = ['due', 'owes', 'entries'] as const;

function CachePlaceholder({ status, completedFraction, retry }: BalanceCacheState): ReactNode {
  const { t } = useTranslation();
  if (status === 'error') {
    return (
      <ScrollView contentContainerClassName="px-5">
        <LoadErrorState onRetry={retry} />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 gap-2 overflow-hidden px-5 pt-1">
      {completedFraction > 0 && completedFraction < 1 && (
        <>
          <Text variant="secondary">{t('payments.dues.calculating')}</Text>
          <ProgressBar fraction={completedFraction} />
        </>
      )}
      <Skeleton shape="list" />
    </View>
  );
}

function DuesPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [section, setSection] = useState<(typeof sections)[number]>('due');
  const [searchText, setSearchText] = useState('');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const cache = useBalanceCache();
  const selection = useDuesSelection();
  const selectedIds = selection.farmerIds;
  usePreventRemove(selectedIds !== null, selection.stop);

  function renderList(): ReactNode {
    if (section === 'entries') return <EntryList searchText={searchText} />;
    if (cache.status !== 'success') return <CachePlaceholder {...cache} />;
    return <BalanceList key={section} filter={{ status: section, searchText }} selection={selection} />;
  }

  return (
    <ListScreen
      title={selectedIds ? t('payments.dues.chooseFarmers') : t('payments.title')}
      toolbar={
        <>
          <SearchField
            placeholder={t('farmers.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          {!selectedIds && (
            <FilterChips
              options={sections.map((value) => ({ value, label: t(`payments.dues.sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          )}
        </>
      }
      floatingAction={
        selectedIds || (section !== 'entries' && cache.status !== 'success')
          ? undefined
          : { label: t('payments.newEntry'), onPress: () => setIsChoosingKind(true) }
      }
      footer={
        selectedIds && (
          <SelectionFooter
            farmerIds={selectedIds}
            onContinue={() => navigation.navigate('BatchPayment', { farmerIds: selectedIds.join(',') })}
          />
        )
      }
    >
      {renderList()}
      {isChoosingKind && <NewEntryDialog onClose={() => setIsChoosingKind(false)} />}
    </ListScreen>
  );
}

export function DuesScreen({ route }: ScreenProps<'Dues'>): ReactNode {
  return <DuesPage key={route.params?.savedBatchId} />;
}

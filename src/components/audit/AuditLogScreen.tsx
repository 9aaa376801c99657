import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listAllMembers } from '../../database/repositories/memberRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { DateField } from '../common/form/DateField';
import { SelectField } from '../common/form/SelectField';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { auditedTables, describeTable } from './auditedTables';
import { AuditEntryRow } from './AuditEntryRow';
import { useAuditEntries } from './useAuditEntries';

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation();
  const { control, reset, setValue } = useForm({ defaultValues: { table: '', memberId: '', date: '' } });
  const { table = '', memberId, date } = useWatch({ control });
  const query = useAuditEntries({
    table: table || undefined,
    member_id: memberId || undefined,
    date: date || undefined,
  });
  const { data: allMembers } = useLocalQuery(['members'], listAllMembers);

  const tableOptions = [
    { value: '', label: t('common.all') },
    ...auditedTables.map((name) => ({ value: name, label: describeTable(name).label })),
  ];
  const memberOptions = [
    { value: '', label: t('audit.everyone') },
    ...(allMembers ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <ListScreen
      title={t('audit.title')}
      action={
        table || memberId || date
          ? { icon: 'filter-remove-outline', label: t('audit.clearFilters'), onPress: () => reset() }
          : undefined
      }
      toolbar={
        <>
          <View className="flex-row gap-3">
            <SelectField
              control={control}
              name="memberId"
              label={t('members.itemTitle')}
              options={memberOptions}
              className="flex-1"
            />
            <DateField control={control} name="date" label={t('audit.day')} className="flex-1" />
          </View>
          <FilterChips options={tableOptions} value={table} onChange={(name) => setValue('table', name)} />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={({ entry }) => String(entry.id)}
        renderRow={(item) => (
          <AuditEntryRow
            {...item}
            onPress={() => navigation.navigate('RecordHistory', { rowId: item.entry.row_id })}
          />
        )}
        emptyState={
          <EmptyState
            art="magnifier"
            title={t('common.noResults.title')}
            message={t('audit.noMatch')}
            action={{ variant: 'outline', label: t('audit.clearFilters'), onPress: () => reset() }}
          />
        }
      />
    </ListScreen>
  );
}

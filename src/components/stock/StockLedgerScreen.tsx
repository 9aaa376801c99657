import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addBusinessDays, createDateRange, getBusinessDate } from '../../../domain/date';
import { type MovementKind, movementKinds } from '../../../domain/stock/movement';
import { type StockLedgerEntry, listLedgerEntries } from '../../database/repositories/ledgerQueries';
import { commodities } from '../../database/tables/referenceTables';
import { formatRelativeDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTypes';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { DateRangeFields } from '../common/form/DateRangeFields';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useToday } from '../common/hooks/useToday';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../common/SectionHeader';
import { MovementRow } from './MovementRow';

const DEFAULT_RANGE_DAY_COUNT = 7;

function getEntryDate({ movement }: StockLedgerEntry): string {
  return getBusinessDate(new Date(movement.created_at));
}

export function StockLedgerScreen({ route }: ScreenProps<'StockLedger'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [commodityId, setCommodityId] = useState(route.params.commodityId);
  const [kind, setKind] = useState<MovementKind>();
  const [isDateFiltered, setIsDateFiltered] = useState(false);
  const { control } = useForm({
    defaultValues: { from: addBusinessDays(today, 1 - DEFAULT_RANGE_DAY_COUNT), to: today },
  });
  const dates = useWatch({ control, name: ['from', 'to'] });

  const filter = {
    warehouseId: route.params.warehouseId,
    commodityId,
    kind,
    dateRange: isDateFiltered ? createDateRange(...dates) : undefined,
  };
  const query = usePagedQuery(['ledger', filter], (db, page) => listLedgerEntries(db, filter, page));
  const commodityQuery = useLocalQuery(['commodityOptions'], (db) =>
    db
      .select({ value: commodities.id, label: commodities.name })
      .from(commodities)
      .orderBy(commodities.archived, commodities.name),
  );
  const kindOptions = movementKinds.map((value) => ({ value, label: t(`stock.kinds.${value}`) }));
  const emptyKey = commodityId || kind || isDateFiltered ? 'stock.ledger.noMatch' : 'stock.ledger.empty';

  return (
    <ListScreen
      title={t('stock.ledger.title')}
      action={{
        icon: isDateFiltered ? 'calendar-remove-outline' : 'calendar-range-outline',
        label: isDateFiltered ? t('stock.ledger.allDates') : t('stock.ledger.filterByDate'),
        onPress: () => setIsDateFiltered(!isDateFiltered),
      }}
      toolbar={
        <View className="gap-0.5">
          <FilterChips
            options={[
              { value: undefined, label: t('stock.ledger.allCommodities') },
              ...(commodityQuery.data ?? []),
            ]}
            value={commodityId}
            onChange={setCommodityId}
          />
          <FilterChips
            options={[{ value: undefined, label: t('stock.ledger.allKinds') }, ...kindOptions]}
            value={kind}
            onChange={setKind}
          />
        </View>
      }
    >
      <PagedList
        query={query}
        getKey={({ movement }) => movement.id}
        header={
          <>
            {isDateFiltered && <DateRangeFields control={control} />}
            <IncompleteDataBanner />
          </>
        }
        renderRow={(entry, previousEntry) => (
          <>
            {(!previousEntry || getEntryDate(previousEntry) !== getEntryDate(entry)) && (
              <View className="pt-2">
                <SectionHeader title={formatRelativeDate(getEntryDate(entry), today)} />
              </View>
            )}
            <MovementRow entry={entry} />
          </>
        )}
        emptyState={
          <EmptyState art="scroll" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
        }
      />
    </ListScreen>
  );
}

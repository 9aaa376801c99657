import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumDecimals } from '../../../../domain/decimal';
import { getAvailabilityError } from '../../../../domain/stock/stockEffects';
import { MAX_COLLECTION_COUNT } from '../../../../domain/stock/stockOperations';
import { type CollectionListItem, listCollections } from '../../../database/repositories/collectionQueries';
import { listActiveReferenceRows } from '../../../database/repositories/referenceRepository';
import { collectionPoints } from '../../../database/tables/referenceTables';
import { getFailureMessage } from '../../../i18n/errorMessages';
import { formatKg, formatRelativeDate, joinDetails } from '../../../i18n/format';
import { ReceiptScanner } from '../../collections/ReceiptScanner';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { FilterChips } from '../../common/Chips';
import { getCommodityArt } from '../../common/commodityArt';
import { EmptyState, LoadErrorState, NoResultsState } from '../../common/EmptyState';
import { Figure } from '../../common/Figure';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useSyncRefreshControl } from '../../common/hooks/useSyncRefreshControl';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import type { ScanResult } from '../../common/QrScannerPage';
import { SearchField } from '../../common/SearchField';
import { SectionHeader } from '../../common/SectionHeader';
import { Skeleton } from '../../common/Skeleton';
import { formatStockName } from '../stockFormat';
import { buildPickerRows, CheckRow, type CheckState, type PickerRow } from './CollectionPickerRows';
import type { CollectionSelection } from './useCollectionSelection';

interface CollectionPickerPageProps {
  title: string;
  /** Limits the choice to one collection point. */
  fixedPointId?: string;
  chosenIds: string[];
  selection: CollectionSelection;
  onChange: (ids: string[]) => void;
  banner?: ReactNode;
  doneLabel: string;
  onDone: () => void;
  onBack?: () => void;
}

/** Chooses among the available collections: one by one, by point and day, all at once, or by scanning receipts. */
export function CollectionPickerPage({
  fixedPointId,
  chosenIds,
  selection,
  onChange,
  ...props
}: CollectionPickerPageProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const [searchText, setSearchText] = useState('');
  const [pointId, setPointId] = useState(fixedPointId);
  const [isScanning, setIsScanning] = useState(false);
  const filter = { searchText, pointId, isAvailable: true };
  const query = useLocalQuery(
    ['availableCollections', filter],
    (db) => listCollections(db, filter, { offset: 0, limit: MAX_COLLECTION_COUNT }),
    { keepsPreviousData: true },
  );
  const { data: points } = useLocalQuery(['activePoints'], (db) =>
    listActiveReferenceRows(db, collectionPoints),
  );
  const items = query.data ?? [];
  const chosenIdSet = new Set(chosenIds);
  const isFull = chosenIds.length >= MAX_COLLECTION_COUNT;

  function getCheckState(targets: CollectionListItem[]): CheckState {
    const chosenCount = targets.filter(({ collection }) => chosenIdSet.has(collection.id)).length;
    return chosenCount > 0 && (chosenCount === targets.length || 'mixed');
  }

  function toggleItems(targets: CollectionListItem[]): void {
    const targetIds = new Set(targets.map(({ collection }) => collection.id));
    const otherIds = chosenIds.filter((id) => !targetIds.has(id));
    onChange(
      getCheckState(targets) === true ? otherIds : [...otherIds, ...targetIds].slice(0, MAX_COLLECTION_COUNT),
    );
  }

  function addScannedItem(item: CollectionListItem): ScanResult {
    const { collection, farmerName } = item;
    const error = getAvailabilityError(collection);
    if (error) return { tone: 'danger', message: getFailureMessage(error) };
    if (fixedPointId && collection.collection_point_id !== fixedPointId) {
      return { tone: 'danger', message: t('stock.picker.otherPoint', { name: collection.point_name }) };
    }
    const summary = joinDetails(farmerName, formatStockName(collection), formatKg(collection.net_kg));
    if (chosenIdSet.has(collection.id))
      return { tone: 'warning', message: t('stock.picker.alreadyChosen', { summary }) };
    if (isFull) return { tone: 'danger', message: t('stock.picker.limit', { limit: MAX_COLLECTION_COUNT }) };
    toggleItems([item]);
    return { tone: 'success', message: t('stock.picker.added', { summary }) };
  }

  function renderRow(row: PickerRow): ReactElement {
    const targets = 'items' in row ? row.items : [row];
    const rowProps = {
      state: getCheckState(targets),
      onPress: () => toggleItems(targets),
      quantity: formatKg(sumDecimals(targets.map(({ collection }) => collection.net_kg))),
    };
    if ('items' in row) {
      const subtitle = joinDetails(
        formatRelativeDate(row.date, today),
        t('collections.receiptCount', { count: targets.length }),
      );
      return <CheckRow isHeading title={row.pointName} subtitle={subtitle} {...rowProps} />;
    }
    return (
      <CheckRow
        art={getCommodityArt(row.commodityIcon)}
        title={row.farmerName ?? t('collections.unknownFarmer')}
        subtitle={`${joinDetails(formatStockName(row.collection), t('collections.bagCount', { count: row.collection.bags }))}\n${row.collection.receipt_no}`}
        {...rowProps}
      />
    );
  }

  function renderFooter(button: ReactNode): ReactNode {
    return (
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Figure
          label={t('collections.receiptCount', { count: selection.ids.length })}
          value={formatKg(selection.totalKg)}
        />
        {button}
      </View>
    );
  }

  const isFiltered = searchText !== '' || pointId !== fixedPointId;
  const placeholders = {
    pending: <Skeleton shape="list" />,
    error: <LoadErrorState onRetry={query.refetch} />,
    success: isFiltered ? (
      <NoResultsState />
    ) : (
      <EmptyState art="scale" title={t('stock.picker.emptyTitle')} message={t('stock.picker.emptyMessage')} />
    ),
  };
  const pointOptions = (points ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <ListScreen
      title={props.title}
      onBack={props.onBack}
      action={{ icon: 'qrcode-scan', label: t('collections.scan.title'), onPress: () => setIsScanning(true) }}
      footer={renderFooter(
        <Button
          className="grow"
          label={props.doneLabel}
          isDisabled={selection.ids.length === 0}
          onPress={props.onDone}
        />,
      )}
    >
      <FlashList
        data={buildPickerRows(items)}
        extraData={chosenIds}
        keyExtractor={(row) => ('items' in row ? row.key : row.collection.id)}
        getItemType={(row) => ('items' in row ? 'group' : 'collection')}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View className="gap-1 pt-1">
            {props.banner}
            <IncompleteDataBanner />
            <SearchField
              placeholder={t('collections.searchPlaceholder')}
              value={searchText}
              onChange={setSearchText}
            />
            {!fixedPointId && pointOptions.length > 1 && (
              <FilterChips
                options={[{ value: undefined, label: t('common.all') }, ...pointOptions]}
                value={pointId}
                onChange={setPointId}
              />
            )}
            {(isFull || items.length === MAX_COLLECTION_COUNT) && (
              <Banner tone="info" message={t('stock.picker.limit', { limit: MAX_COLLECTION_COUNT })} />
            )}
            {items.length > 0 && (
              <SectionHeader
                title={t('stock.picker.waiting', { total: items.length })}
                action={{
                  label:
                    getCheckState(items) === true ? t('stock.picker.clear') : t('stock.picker.selectAll'),
                  onPress: () => toggleItems(items),
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={<View>{placeholders[query.status]}</View>}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 24 }}
      />
      {isScanning && (
        <ReceiptScanner
          onFound={addScannedItem}
          onClose={() => setIsScanning(false)}
          footer={renderFooter(
            <Button className="grow" label={t('common.done')} onPress={() => setIsScanning(false)} />,
          )}
        />
      )}
    </ListScreen>
  );
}

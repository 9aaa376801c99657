import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { z } from 'zod';

import { findByStockKey, sumQuantities } from '../../../../domain/stock/stockLine';
import { receiveCollectionsOperation, type ReceivePayload } from '../../../../domain/stock/stockOperations';
import { receiveCollections } from '../../../database/repositories/stockRepository';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { FailureBanner } from '../../common/FailureBanner';
import { SaveFooter } from '../../common/form/SaveFooter';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { CapacityStatus } from '../CapacityMeter';
import { formatStockLine } from '../stockFormat';
import { BalancePreview } from './BalancePreview';
import { CollectionPickerPage } from './CollectionPickerPage';
import { lineQuantitiesField, parseLineQuantities } from './lineQuantities';
import { UnavailableCollectionsBanner } from './UnavailableCollectionsBanner';
import { useCollectionSelection } from './useCollectionSelection';
import { type StockFormData, useStockFormData } from './useStockFormData';
import { useWeighingConfirmation, WeighingFields } from './WeighingFields';

const formSchema = z.object({ weighed: lineQuantitiesField });

/** Two steps: choose the collections, then check their weight and save. */
function ReceiveForm({ ids, warehouse, balances, rejectedItem }: StockFormData<ReceivePayload>): ReactNode {
  const { t } = useTranslation();
  const confirmWeighing = useWeighingConfirmation();
  const [chosenIds, setChosenIds] = useState(rejectedItem?.payload.collection_ids ?? []);
  const [hasChangedChoice, setHasChangedChoice] = useState(false);
  const [isWeighing, setIsWeighing] = useState(false);
  const selection = useCollectionSelection(chosenIds);
  const { load } = selection;

  const saveForm = useSaveForm({
    schema: formSchema,
    defaultValues: { weighed: {} },
    hasInput: () => hasChangedChoice && chosenIds.length > 0,
    confirmSave: ({ weighed }) => confirmWeighing(load, parseLineQuantities(load, weighed)),
    save: (context, { weighed }) =>
      receiveCollections(context, {
        ...ids,
        collection_ids: selection.ids,
        weighed_load: parseLineQuantities(load, weighed),
      }),
    onSaved: useCloseAfterSave(),
  });
  const { control, reset } = saveForm.form;
  const weighedLoad = parseLineQuantities(load, useWatch({ control, name: 'weighed' }));

  // A weighed quantity belongs to the collections that it was entered for, which a pull can change too.
  const selectionKey = selection.ids.join();
  useEffect(() => reset(), [selectionKey, reset]);

  useEffect(() => {
    if (!isWeighing) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsWeighing(false);
      return true;
    });
    return () => subscription.remove();
  }, [isWeighing]);

  if (!isWeighing) {
    return (
      <CollectionPickerPage
        title={t('stock.receive.title')}
        chosenIds={chosenIds}
        selection={selection}
        onChange={(nextIds) => {
          setChosenIds(nextIds);
          setHasChangedChoice(true);
        }}
        banner={<FailureBanner title={t('sync.states.rejected')} failure={rejectedItem?.last_error} />}
        doneLabel={t('common.continue')}
        onDone={() => setIsWeighing(true)}
      />
    );
  }

  // Not filled in: it may include a collection that caused the rejection, which would then be counted twice.
  const earlierWeighing = rejectedItem?.payload.weighed_load.map(formatStockLine).join(', ');
  const intakeLoad = load.map((line) => findByStockKey(weighedLoad, line) ?? line);
  return (
    <Screen
      title={t('stock.receive.title')}
      onBack={() => setIsWeighing(false)}
      footer={
        <>
          <BalancePreview balanceKg={sumQuantities(balances)} differenceKg={sumQuantities(intakeLoad)} />
          <SaveFooter saveForm={saveForm} label={t('stock.receive.save')} />
        </>
      }
    >
      <SectionHeader
        title={warehouse.name}
        detail={t('collections.receiptCount', { count: selection.ids.length })}
      />
      <UnavailableCollectionsBanner selection={selection} />
      <CapacityStatus
        stockKg={sumQuantities([...balances, ...intakeLoad])}
        capacityKg={warehouse.capacity_kg}
      />
      {earlierWeighing ? (
        <Banner tone="info" title={earlierWeighing} message={t('stock.weighing.earlier')} />
      ) : null}
      <WeighingFields
        control={control}
        name="weighed"
        load={load}
        iconsByCommodityId={selection.iconsByCommodityId}
      />
      <Text variant="secondary">{t('stock.weighing.explanation')}</Text>
    </Screen>
  );
}

export function ReceiveStockScreen({ route }: ScreenProps<'ReceiveStock'>): ReactNode {
  const { t } = useTranslation();
  const query = useStockFormData(receiveCollectionsOperation, route.params);
  return (
    <QueryScreen title={t('stock.receive.title')} skeleton="list" query={query}>
      {(data) => <ReceiveForm {...data} />}
    </QueryScreen>
  );
}

import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { recordCollection } from '../../../database/repositories/collectionRepository';
import { findRate } from '../../../database/repositories/gradeRateRepository';
import { findRow } from '../../../database/rows';
import { type Farmer, farmers } from '../../../database/tables/farmers';
import type { GpsFix } from '../../../device/deviceAdapters';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { getCommodityArt } from '../../common/commodityArt';
import { SaveFooter } from '../../common/form/SaveFooter';
import { SelectField } from '../../common/form/SelectField';
import { useSaveForm } from '../../common/form/useSaveForm';
import { FullScreenModal } from '../../common/FullScreenModal';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { usePermission } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { LocationStatus } from '../../common/LocationStatus';
import { Screen } from '../../common/Screen';
import { FarmerCard } from '../../farmers/FarmerCard';
import { FarmerSearchPage } from '../../farmers/FarmerSearchPage';
import { collectionDraft, collectionFormSchema } from './collectionFormSchema';
import { GradeFields } from './GradeFields';
import type { CollectionFormData } from './loadCollectionFormData';
import { RunningTotals } from './RunningTotals';
import { WeightFields } from './WeightFields';

interface CollectionEntryProps {
  data: CollectionFormData;
  /** Chosen when the form opens, so that saving twice records one collection. */
  collectionId: string;
  farmerId: string | undefined;
}

/** The collection form. It starts with the choice of a farmer, unless it already has one. */
export function CollectionEntry({ data, collectionId, farmerId }: CollectionEntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const canAddFarmer = usePermission('manageFarmers');
  const [isRestored, setIsRestored] = useState(data.draft !== undefined);
  const [isChangingFarmer, setIsChangingFarmer] = useState(false);
  const fixRef = useRef<GpsFix | null>(null);
  const storeFix = useCallback((fix: GpsFix | null) => void (fixRef.current = fix), []);

  const blankValues = {
    ...data.choices,
    farmer_id: farmerId ?? '',
    bags: '',
    gross_kg: '',
    tare_kg: '',
    bagWeights: [],
  };
  const saveForm = useSaveForm({
    // A draft's commodity or point may have been archived since it was chosen.
    schema: collectionFormSchema
      .refine((values) => data.commodities.some(({ id }) => id === values.commodity_id), {
        path: ['commodity_id'],
        error: 'required',
      })
      .refine((values) => data.points.some(({ id }) => id === values.collection_point_id), {
        path: ['collection_point_id'],
        error: 'required',
      }),
    defaultValues: { ...blankValues, ...data.draft },
    draft: collectionDraft,
    hasInput: (values) => Boolean(values.bags || values.gross_kg || values.tare_kg),
    save: (context, { bagWeights: _, ...input }) =>
      recordCollection(context, {
        ...input,
        id: collectionId,
        lat: fixRef.current?.lat ?? null,
        lng: fixRef.current?.lng ?? null,
      }),
    onSaved: () => navigation.replace('Receipt', { collectionId, isNewlyIssued: true }),
  });
  const { form } = saveForm;
  const { control } = form;

  const [selectedFarmerId, commodityId, grade] = useWatch({
    control,
    name: ['farmer_id', 'commodity_id', 'grade'],
  });
  const { data: farmer } = useLocalQuery(
    ['farmer', selectedFarmerId],
    (db) => findRow(db, farmers, selectedFarmerId),
    {
      keepsPreviousData: true,
    },
  );
  const { data: rate } = useLocalQuery(['rate', commodityId, grade, today], (db) =>
    findRate(db, commodityId, grade, today),
  );

  function selectFarmer({ id }: Farmer): void {
    form.setValue('farmer_id', id);
    setIsChangingFarmer(false);
  }

  function discardDraft(): void {
    form.reset(blankValues);
    setIsRestored(false);
  }

  if (selectedFarmerId === '' || farmer === null) {
    const openFarmerForm = (): void => navigation.navigate('FarmerForm');
    return (
      <FarmerSearchPage
        title={t('collections.chooseFarmer')}
        onSelect={selectFarmer}
        onAdd={canAddFarmer ? openFarmerForm : undefined}
        autoFocus
      />
    );
  }
  return (
    <Screen
      title={t('collections.new')}
      footer={
        <>
          <RunningTotals form={form} rate={rate} />
          <SaveFooter saveForm={saveForm} label={t('collections.save')} />
        </>
      }
    >
      {isRestored && (
        <Banner
          tone="info"
          icon="history"
          message={t('common.draftRestored')}
          trailing={<Button variant="link" label={t('common.discard')} onPress={discardDraft} />}
        />
      )}
      {farmer && (
        <FarmerCard
          farmer={farmer}
          trailing={
            <Button variant="link" label={t('common.change')} onPress={() => setIsChangingFarmer(true)} />
          }
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <SelectField
          control={control}
          name="commodity_id"
          label={t('fields.commodity_id')}
          options={data.commodities.map(({ id, name, icon }) => ({
            value: id,
            label: name,
            art: getCommodityArt(icon),
          }))}
          className="grow basis-[150px]"
        />
        <SelectField
          control={control}
          name="collection_point_id"
          label={t('fields.collection_point_id')}
          options={data.points.map(({ id, name }) => ({ value: id, label: name }))}
          className="grow basis-[150px]"
        />
      </View>
      <WeightFields form={form} />
      <GradeFields form={form} rate={rate} commodityId={commodityId} />
      <LocationStatus explanation={t('collections.locationExplanation')} onFixChange={storeFix} />
      {isChangingFarmer && (
        <FullScreenModal onClose={() => setIsChangingFarmer(false)}>
          <FarmerSearchPage
            title={t('collections.chooseFarmer')}
            onSelect={selectFarmer}
            onBack={() => setIsChangingFarmer(false)}
            autoFocus
          />
        </FullScreenModal>
      )}
    </Screen>
  );
}

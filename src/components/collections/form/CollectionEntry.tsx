import { type ReactNode, useCallback, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { recordCollection } from '../../../database/repositories/collectionRepository';
import { findRate } from '../../../database/repositories/gradeRateRepository';
import type { GpsFix } from '../../../device/deviceAdapters';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Column } from '../../common/Column';
import { getCommodityArt } from '../../common/commodityArt';
import { RestoredDraftBanner } from '../../common/form/RestoredDraftBanner';
import { SaveFooter } from '../../common/form/SaveFooter';
import { SelectField } from '../../common/form/SelectField';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useToday } from '../../common/hooks/useToday';
import { LocationStatus } from '../../common/LocationStatus';
import { Screen } from '../../common/Screen';
import { FarmerChoice } from '../../farmers/FarmerChoice';
import { collectionDraft, createCollectionFormSchema, getDeductionTerms } from './collectionFormSchema';
import { GradeFields } from './GradeFields';
import type { CollectionFormData } from './loadCollectionFormData';
import { MoistureField } from './MoistureField';
import { RunningTotals } from './RunningTotals';
import { SeasonField } from './SeasonField';
import { WeightFields } from './WeightFields';

interface CollectionEntryProps {
  data: CollectionFormData;
  /** Chosen when the form opens, so that saving twice records one collection. */
  collectionId: string;
  farmerId: string | undefined;
}

export function CollectionEntry({ data, collectionId, farmerId }: CollectionEntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const fixRef = useRef<GpsFix | null>(null);
  const storeFix = useCallback((fix: GpsFix | null) => void (fixRef.current = fix), []);

  const blankValues = {
    ...data.choices,
    farmer_id: farmerId ?? '',
    season_id: '',
    bags: '',
    gross_kg: '',
    tare_kg: '',
    moisture_percent: '',
    bagWeights: [],
  };
  const saveForm = useSaveForm({
    schema: createCollectionFormSchema(data),
    defaultValues: blankValues,
    // A draft from an earlier version of the app may lack a field.
    restoredValues: data.draft && { ...blankValues, ...data.draft },
    draft: collectionDraft,
    hasInput: (values) =>
      Boolean(values.bags || values.gross_kg || values.tare_kg || values.moisture_percent),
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
  const { data: rate } = useLocalQuery(['rate', commodityId, grade, today], (db) =>
    findRate(db, commodityId, grade, today),
  );
  const terms = getDeductionTerms(data.commodities, commodityId);

  return (
    <FarmerChoice
      farmerId={selectedFarmerId}
      onChange={(newFarmerId) => form.setValue('farmer_id', newFarmerId)}
    >
      {(farmerCard) => (
        <Screen
          title={t('collections.new')}
          footer={
            <>
              <RunningTotals form={form} rate={rate} terms={terms} />
              <SaveFooter saveForm={saveForm} label={t('collections.save')} />
            </>
          }
        >
          <RestoredDraftBanner
            onDiscard={saveForm.discardRestoredDraft}
            mismatch={farmerId !== undefined && farmerId !== selectedFarmerId && 'farmer'}
          />
          {farmerCard}
          <View className="flex-row flex-wrap gap-3">
            <Column minWidth={150}>
              <SelectField
                control={control}
                name="commodity_id"
                label={t('fields.commodity_id')}
                options={data.commodities.map(({ id, name, icon }) => ({
                  value: id,
                  label: name,
                  art: getCommodityArt(icon),
                }))}
              />
            </Column>
            <Column minWidth={150}>
              <SelectField
                control={control}
                name="collection_point_id"
                label={t('fields.collection_point_id')}
                options={data.points.map(({ id, name }) => ({ value: id, label: name }))}
              />
            </Column>
          </View>
          <SeasonField form={form} commodities={data.commodities} />
          <WeightFields form={form} terms={terms} />
          <MoistureField form={form} terms={terms} />
          <GradeFields form={form} rate={rate} commodityId={commodityId} />
          <LocationStatus explanation={t('collections.locationExplanation')} onFixChange={storeFix} />
        </Screen>
      )}
    </FarmerChoice>
  );
}

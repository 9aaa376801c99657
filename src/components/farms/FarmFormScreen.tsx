import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { GeoPoint } from '../../../domain/boundary';
import { farmFieldsSchema, saveFarmOperation } from '../../../domain/farm';
import type { Db } from '../../database/LocalDatabase';
import {
  findLatestFarmPosition,
  listNearbyBoundaries,
  saveFarm,
} from '../../database/repositories/farmRepository';
import { defineStoredValue, type StoredValue } from '../../database/storedValues';
import { type Farm, farms } from '../../database/tables/farmTables';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { FailureBanner } from '../common/FailureBanner';
import { RestoredDraftBanner } from '../common/form/RestoredDraftBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';
import { FarmerChoice } from '../farmers/FarmerChoice';
import { BoundaryEditor, hasBoundaryDraft } from '../maps/BoundaryEditor';
import { BoundaryField, type FarmFormValues } from './BoundaryField';
import { getFarmDraftKey } from './farmDraft';

/** What an earlier run of the app left unfinished, and where the map of a new farm starts. */
interface FormStart {
  draftValues: FarmFormValues | undefined;
  hasOpenBoundary: boolean;
  initialCenter: GeoPoint | undefined;
}

interface FarmFormProps extends EditedRow<Farm>, FormStart {
  title: string;
  farmerId: string | undefined;
  draft: StoredValue<FarmFormValues>;
}

function getBoundaryDraftKey(draft: StoredValue<FarmFormValues>): string {
  return `${draft.key}:boundary`;
}

async function loadFormStart(db: Db, draft: StoredValue<FarmFormValues>): Promise<FormStart> {
  return {
    draftValues: await draft.get(db),
    hasOpenBoundary: await hasBoundaryDraft(db, getBoundaryDraftKey(draft)),
    initialCenter: await findLatestFarmPosition(db),
  };
}

function FarmForm({
  title,
  id,
  row: farm,
  rejection,
  farmerId,
  draft,
  draftValues,
  hasOpenBoundary,
  initialCenter,
}: FarmFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [isEditorOpen, setIsEditorOpen] = useState(hasOpenBoundary);
  const [savedValues] = useState({
    farmer_id: farm?.farmer_id ?? farmerId ?? '',
    name: farm?.name ?? '',
    survey_no: farm?.survey_no ?? '',
    boundary: farm?.boundary ?? [],
  });

  const saveForm = useSaveForm({
    schema: farmFieldsSchema,
    defaultValues: savedValues,
    restoredValues: draftValues,
    draft,
    // Choosing the farmer of a new farm is not worth a question, until a boundary is being drawn for them.
    hasInput: (values) =>
      isEditorOpen ||
      JSON.stringify(values) !==
        JSON.stringify({ ...savedValues, farmer_id: farm?.farmer_id ?? values.farmer_id }),
    save: (context, fields) => saveFarm(context, id, fields),
    onSaved() {
      showToast('success', t('common.saved'));
      if (farm) navigation.goBack();
      else navigation.replace('FarmDetail', { farmId: id });
    },
  });
  const { control, getValues, setFocus, setValue } = saveForm.form;
  const selectedFarmerId = useWatch({ control, name: 'farmer_id' });

  function openEditor(): void {
    Keyboard.dismiss();
    setIsEditorOpen(true);
  }

  function applyBoundary(points: GeoPoint[]): void {
    setValue('boundary', points, { shouldValidate: true });
    setIsEditorOpen(false);
  }

  return (
    <FarmerChoice farmerId={selectedFarmerId} onChange={(newFarmerId) => setValue('farmer_id', newFarmerId)}>
      {(farmerCard) => (
        <Screen title={title} footer={<SaveFooter saveForm={saveForm} label={t('farms.save')} />}>
          <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
          <RestoredDraftBanner
            onDiscard={saveForm.discardRestoredDraft}
            mismatch={farmerId !== undefined && farmerId !== selectedFarmerId && 'farmer'}
          />
          {farmerCard}
          <TextField
            control={control}
            name="name"
            kind="name"
            label={t('fields.farm_name')}
            hint={t('farms.nameHint')}
            onNext={() => setFocus('survey_no')}
          />
          <TextField
            control={control}
            name="survey_no"
            kind="code"
            label={t('fields.survey_no')}
            isOptional
          />
          <BoundaryField control={control} onOpenEditor={openEditor} />
          {isEditorOpen && (
            <BoundaryEditor
              initialPoints={getValues('boundary')}
              initialCenter={initialCenter}
              draftKey={getBoundaryDraftKey(draft)}
              findNearbyBoundaries={(db, box) => listNearbyBoundaries(db, box, id)}
              onDone={applyBoundary}
              onClose={() => setIsEditorOpen(false)}
            />
          )}
        </Screen>
      )}
    </FarmerChoice>
  );
}

export function FarmFormScreen({ route }: ScreenProps<'FarmForm'>): ReactNode {
  const { t } = useTranslation();
  const { farmId, farmerId } = route.params ?? {};
  const draft = useMemo(() => defineStoredValue<FarmFormValues>(getFarmDraftKey(farmId)), [farmId]);
  const rowQuery = useEditedRow(farms, saveFarmOperation, farmId);
  const startQuery = useLocalQuery(['farmFormStart', route.key], (db) => loadFormStart(db, draft));
  const pageProps = { title: farmId ? t('farms.edit') : t('farms.new'), skeleton: 'form' } as const;

  return (
    <QueryScreen {...pageProps} query={rowQuery}>
      {(editedRow) => (
        <QueryScreen {...pageProps} query={startQuery}>
          {(start) => (
            <FarmForm
              key={editedRow.id}
              title={pageProps.title}
              farmerId={farmerId}
              draft={draft}
              {...editedRow}
              {...start}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

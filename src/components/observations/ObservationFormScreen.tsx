import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { observationTypes, severities } from '../../../domain/observation';
import { findFarmListItem } from '../../database/repositories/farmRepository';
import {
  observationDraft,
  observationFormSchema,
  type ObservationFormValues,
} from '../../database/repositories/observationDraft';
import { recordObservation } from '../../database/repositories/observationRepository';
import { listSeasons } from '../../database/repositories/seasonRepository';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/form/FieldFrame';
import { PickerField } from '../common/form/PickerField';
import { RestoredDraftBanner } from '../common/form/RestoredDraftBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { SelectField } from '../common/form/SelectField';
import { TextField } from '../common/form/TextField';
import { useSaveForm } from '../common/form/useSaveForm';
import { FullScreenModal } from '../common/FullScreenModal';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';
import { FarmSearchPage } from '../farms/FarmSearchPage';
import { BoundaryThumbnail } from '../maps/BoundaryThumbnail';
import { getSeasonOptions } from '../seasons/seasonText';
import { ObservationStamp } from './ObservationStamp';
import { PhotoField } from './PhotoField';
import { SeverityScale } from './SeverityScale';
import { usePhotoImport } from './usePhotoImport';

/** No severity is preselected, so that each one is a judgement. */
const NO_SEVERITY = 0;

function hasInput(values: ObservationFormValues): boolean {
  return values.severity !== NO_SEVERITY || Boolean(values.note) || values.photo_ids.length > 0;
}

function ObservationForm({
  farmId,
  draftValues,
}: {
  farmId: string | undefined;
  draftValues: ObservationFormValues | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { createUuid } = useMemberSession();
  const [observationId] = useState(createUuid);
  const [isChangingFarm, setIsChangingFarm] = useState(false);

  const blankValues: ObservationFormValues = {
    farm_id: farmId ?? '',
    season_id: '',
    type: 'pest',
    severity: NO_SEVERITY,
    note: '',
    photo_ids: [],
    observed_at: null,
    fix: null,
  };
  const saveForm = useSaveForm({
    schema: observationFormSchema,
    defaultValues: blankValues,
    restoredValues: draftValues,
    draft: observationDraft,
    hasInput,
    save: (context, { fix, observed_at, ...fields }) =>
      recordObservation(context, {
        ...fields,
        id: observationId,
        observed_at: observed_at ?? context.now.toISOString(),
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        accuracy_m: fix?.accuracyM ?? null,
      }),
    onSaved(fields) {
      showToast('success', t('common.saved'));
      // This returns to the farm's detail if the form was opened from it, and otherwise replaces the form with it.
      navigation.popTo('FarmDetail', { farmId: fields.farm_id });
    },
  });
  const { control, formState, getValues, setValue } = saveForm.form;
  const [selectedFarmId, severity, photoIds] = useWatch({
    control,
    name: ['farm_id', 'severity', 'photo_ids'],
  });
  const photoImport = usePhotoImport(
    () => getValues('photo_ids'),
    (ids) => setValue('photo_ids', ids),
  );
  const { data: farmItem } = useLocalQuery(['farmWithSeasons', selectedFarmId], async (db) => {
    const item = await findFarmListItem(db, selectedFarmId);
    return item && !item.farm.deleted
      ? { ...item, seasons: await listSeasons(db, selectedFarmId) }
      : undefined;
  });

  const closeFarmPicker = (): void => setIsChangingFarm(false);

  function selectFarm(newFarmId: string): void {
    setValue('farm_id', newFarmId);
    setValue('season_id', '');
    closeFarmPicker();
  }

  if (selectedFarmId === '' || farmItem === null)
    return <FarmSearchPage title={t('observations.chooseFarm')} onSelect={selectFarm} />;
  const severityLevel = severities.find((level) => level === severity);
  return (
    <Screen
      title={t('observations.new')}
      footer={
        <SaveFooter
          saveForm={{ ...saveForm, isSaving: saveForm.isSaving || photoImport.isImporting }}
          label={t('observations.save')}
        />
      }
    >
      <RestoredDraftBanner
        onDiscard={saveForm.discardRestoredDraft}
        mismatch={farmId !== undefined && farmId !== selectedFarmId && 'farm'}
      />
      {farmItem && (
        <ListRow
          leading={<BoundaryThumbnail points={farmItem.farm.boundary} size={48} />}
          title={farmItem.farm.name}
          subtitle={farmItem.farmerName ?? undefined}
          trailing={
            <Button variant="link" label={t('common.change')} onPress={() => setIsChangingFarm(true)} />
          }
        />
      )}
      <ObservationStamp form={saveForm.form} hasInput={hasInput(getValues())} />
      <PickerField
        control={control}
        name="type"
        label={t('fields.type')}
        options={observationTypes.map((value) => ({ value, label: t(`observations.types.${value}`) }))}
      />
      <FieldFrame
        label={t('fields.severity')}
        error={formState.errors.severity}
        hint={
          severityLevel ? t(`observations.severityLevels.${severityLevel}`) : t('observations.severityHint')
        }
      >
        <SeverityScale
          value={severity}
          onChange={(value) => setValue('severity', value, { shouldValidate: true })}
        />
      </FieldFrame>
      <PhotoField
        photoIds={photoIds}
        photoImport={photoImport}
        onRemove={(photoId) =>
          setValue(
            'photo_ids',
            photoIds.filter((id) => id !== photoId),
          )
        }
      />
      <TextField control={control} name="note" kind="sentence" label={t('fields.note')} isOptional />
      {farmItem && farmItem.seasons.length > 0 && (
        <SelectField
          control={control}
          name="season_id"
          label={t('fields.season_id')}
          isOptional
          options={getSeasonOptions(farmItem.seasons)}
        />
      )}
      {isChangingFarm && (
        <FullScreenModal onClose={closeFarmPicker}>
          <FarmSearchPage
            title={t('observations.chooseFarm')}
            onSelect={selectFarm}
            onBack={closeFarmPicker}
            hidesAddAction
          />
        </FullScreenModal>
      )}
    </Screen>
  );
}

export function ObservationFormScreen({ route }: ScreenProps<'ObservationForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['observationDraft', route.key], async (db) => ({
    draftValues: await observationDraft.get(db),
  }));
  return (
    <QueryScreen title={t('observations.new')} skeleton="form" query={query}>
      {({ draftValues }) => <ObservationForm farmId={route.params?.farmId} draftValues={draftValues} />}
    </QueryScreen>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { saveSeasonOperation, seasonFieldsSchema } from '../../../domain/cropSeason';
import { listActiveReferenceRows } from '../../database/repositories/referenceRepository';
import { saveSeason, setSeasonStatus } from '../../database/repositories/seasonRepository';
import { type CropSeason, cropSeasons } from '../../database/tables/farmTables';
import { commodities } from '../../database/tables/referenceTables';
import { formatQuintals } from '../../i18n/format';
import { type ScreenProps } from '../../navigation/routeTypes';
import { FailureBanner } from '../common/FailureBanner';
import { DateField } from '../common/form/DateField';
import { PickerField } from '../common/form/PickerField';
import { SaveFooter } from '../common/form/SaveFooter';
import { SuggestionChips } from '../common/form/SuggestionChips';
import { TextField } from '../common/form/TextField';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';

const CROP_SUGGESTION_COUNT = 6;
const initialStatuses = ['planned', 'sown', 'growing', 'harvested'] as const;
/** `initialStatus` applies to a new season. An existing one changes status on its own screen. */
const seasonFormSchema = seasonFieldsSchema.safeExtend({ initialStatus: z.enum(initialStatuses) });

function SeasonForm({
  title,
  farmId,
  id,
  row: season,
  rejection,
}: EditedRow<CropSeason> & { title: string; farmId: string }): ReactNode {
  const { t } = useTranslation();

  const saveForm = useSaveForm({
    schema: seasonFormSchema,
    defaultValues: {
      crop: season?.crop ?? '',
      variety: season?.variety ?? '',
      sowing_date: season?.sowing_date ?? '',
      expected_harvest: season?.expected_harvest ?? '',
      expected_yield_kg: season?.expected_yield_kg.replace(/\.00$/, '') ?? '',
      initialStatus: 'planned',
    },
    async save(context, { initialStatus, ...fields }) {
      await saveSeason(context, id, season?.farm_id ?? farmId, fields);
      if (initialStatus !== 'planned') await setSeasonStatus(context, id, initialStatus);
    },
    onSaved: useCloseAfterSave(),
  });
  const { control, setFocus, setValue } = saveForm.form;
  const [crop, typedYield] = useWatch({ control, name: ['crop', 'expected_yield_kg'] });
  const yieldKg = seasonFieldsSchema.shape.expected_yield_kg.safeParse(typedYield).data;
  const { data: activeCommodities } = useLocalQuery(['activeCommodities'], (db) =>
    listActiveReferenceRows(db, commodities),
  );
  const cropSuggestions = activeCommodities
    ?.map((commodity) => commodity.name)
    .filter((name) => name.toLowerCase().includes(crop.trim().toLowerCase()))
    .slice(0, CROP_SUGGESTION_COUNT);

  return (
    <Screen title={title} footer={<SaveFooter saveForm={saveForm} label={t('seasons.save')} />}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <TextField
        control={control}
        name="crop"
        kind="name"
        label={t('fields.crop')}
        onNext={() => setFocus('variety')}
      />
      <SuggestionChips
        suggestions={cropSuggestions}
        typedText={crop}
        onSelect={(name) => setValue('crop', name, { shouldDirty: true, shouldValidate: true })}
      />
      <TextField control={control} name="variety" kind="name" label={t('fields.variety')} isOptional />
      <View className="flex-row flex-wrap gap-3">
        <DateField
          control={control}
          name="sowing_date"
          label={t('fields.sowing_date')}
          className="grow basis-[160px]"
        />
        <DateField
          control={control}
          name="expected_harvest"
          label={t('fields.expected_harvest')}
          className="grow basis-[160px]"
        />
      </View>
      <TextField
        control={control}
        name="expected_yield_kg"
        kind="decimal"
        label={t('fields.expected_yield_kg')}
        suffix={t('units.kgSymbol')}
        hint={yieldKg && formatQuintals(yieldKg)}
      />
      {!season && (
        <PickerField
          control={control}
          name="initialStatus"
          label={t('fields.season_status')}
          options={initialStatuses.map((value) => ({ value, label: t(`seasons.statuses.${value}`) }))}
        />
      )}
    </Screen>
  );
}

export function SeasonFormScreen({ route }: ScreenProps<'SeasonForm'>): ReactNode {
  const { t } = useTranslation();
  const { farmId, seasonId } = route.params;
  const query = useEditedRow(cropSeasons, saveSeasonOperation, seasonId);
  const title = seasonId ? t('seasons.edit') : t('seasons.new');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(editedRow) => <SeasonForm key={editedRow.id} title={title} farmId={farmId} {...editedRow} />}
    </QueryScreen>
  );
}

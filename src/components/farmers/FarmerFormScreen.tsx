import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { farmerFieldsSchema, saveFarmerOperation } from '../../../domain/farmer';
import { getNationalNumber } from '../../../domain/phone';
import { listVillageSuggestions, saveFarmer } from '../../database/repositories/farmerRepository';
import { type Farmer, farmers } from '../../database/tables/farmers';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { FailureBanner } from '../common/FailureBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { SuggestionChips } from '../common/form/SuggestionChips';
import { TextField } from '../common/form/TextField';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';
import { DuplicateFarmerWarning } from './DuplicateFarmerWarning';

function FarmerForm({ title, id, row: farmer, rejection }: EditedRow<Farmer> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const saveForm = useSaveForm({
    schema: farmerFieldsSchema,
    defaultValues: {
      name: farmer?.name ?? '',
      village: farmer?.village ?? '',
      member_code: farmer?.member_code ?? '',
      phone: farmer?.phone ? getNationalNumber(farmer.phone) : '',
      bank_last4: farmer?.bank_last4 ?? '',
    },
    save: (context, fields) => saveFarmer(context, id, fields),
    onSaved() {
      showToast('success', t('common.saved'));
      if (farmer) navigation.goBack();
      else navigation.replace('FarmerDetail', { farmerId: id });
    },
  });
  const { control, setFocus, setValue } = saveForm.form;
  const [name, village, phone] = useWatch({ control, name: ['name', 'village', 'phone'] });
  const { data: villages } = useLocalQuery(
    ['villageSuggestions', village],
    (db) => listVillageSuggestions(db, village),
    { keepsPreviousData: true },
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <DuplicateFarmerWarning typedFarmer={{ id, name, village, phone }} />
          <SaveFooter saveForm={saveForm} label={t('farmers.save')} />
        </>
      }
    >
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        onNext={() => setFocus('village')}
        inputProps={{ autoFocus: !farmer }}
      />
      <TextField
        control={control}
        name="village"
        kind="name"
        label={t('fields.village')}
        onNext={() => setFocus('member_code')}
      />
      <SuggestionChips
        suggestions={villages}
        typedText={village}
        onSelect={(text) => setValue('village', text, { shouldDirty: true, shouldValidate: true })}
      />
      <TextField
        control={control}
        name="member_code"
        kind="code"
        label={t('fields.member_code')}
        hint={t('farmers.memberCodeHint')}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        prefix="+91"
        isOptional
        onNext={() => setFocus('bank_last4')}
      />
      <TextField
        control={control}
        name="bank_last4"
        kind="integer"
        label={t('fields.bank_last4')}
        isOptional
      />
    </Screen>
  );
}

export function FarmerFormScreen({ route }: ScreenProps<'FarmerForm'>): ReactNode {
  const { t } = useTranslation();
  const farmerId = route.params?.farmerId;
  const query = useEditedRow(farmers, saveFarmerOperation, farmerId);
  const title = farmerId ? t('farmers.edit') : t('farmers.new');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(editedRow) => <FarmerForm key={editedRow.id} title={title} {...editedRow} />}
    </QueryScreen>
  );
}

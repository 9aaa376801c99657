import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { correctionDirections, getCorrectionChange } from '../../../../domain/ledger/ledgerEntry';
import { recordCorrection } from '../../../database/repositories/paymentRepository';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { DateField } from '../../common/form/DateField';
import { SaveFooter } from '../../common/form/SaveFooter';
import { TextField } from '../../common/form/TextField';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useMemberSession } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { FarmerCard } from '../../farmers/FarmerCard';
import { FarmerPicker } from '../../farmers/FarmerChoice';
import { type FarmerAccount, useFarmerAccount } from '../farmerAccount';
import { OutdatedDuesBanner } from '../OutdatedDuesBanner';
import { BalancePreview } from './BalancePreview';
import { ChipField } from './ChipField';
import { createCorrectionFormSchema, parseAmount } from './entryFormSchemas';
import { ReasonField } from './ReasonField';
import { useLastFocusedValue } from './useLastFocusedValue';

function CorrectionForm({ farmer, totals }: FarmerAccount): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(useMemberSession().createUuid);
  const balance = useLastFocusedValue(totals.balance);
  const saveForm = useSaveForm({
    schema: createCorrectionFormSchema(today),
    defaultValues: { direction: 'increase', amount: '', entry_date: today, reason: '' },
    save: (context, fields) => recordCorrection(context, { ...fields, id, farmer_id: farmer.id }),
    onSaved: useCloseAfterSave(),
  });
  const { control } = saveForm.form;
  const direction = useWatch({ control, name: 'direction' });
  const amount = parseAmount(useWatch({ control, name: 'amount' }));

  return (
    <Screen
      title={t('payments.kinds.correction')}
      footer={
        <>
          <BalancePreview balance={balance} change={amount && getCorrectionChange(direction, amount)} />
          <SaveFooter saveForm={saveForm} label={t('payments.correction.save')} />
        </>
      }
    >
      <OutdatedDuesBanner />
      <FarmerCard farmer={farmer} />
      <ChipField
        control={control}
        name="direction"
        label={t('fields.balance_change')}
        options={correctionDirections.map((value) => ({
          value,
          label: t(`payments.correction.directions.${value}`),
        }))}
      />
      <TextField control={control} name="amount" kind="decimal" prefix="₹" label={t('fields.amount')} />
      <DateField control={control} name="entry_date" label={t('fields.entry_date')} />
      <ReasonField
        control={control}
        name="reason"
        label={t('fields.reason')}
        commonReasons={[
          t('payments.correction.openingBalance'),
          t('collections.void.reasons.wrongWeight'),
          t('collections.void.reasons.wrongGrade'),
          t('payments.correction.moneyReturned'),
        ]}
      />
    </Screen>
  );
}

function CorrectionFormLoader({ farmerId }: { farmerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useFarmerAccount(farmerId);
  return (
    <QueryScreen title={t('payments.kinds.correction')} skeleton="form" query={query}>
      {(account) => <CorrectionForm {...account} />}
    </QueryScreen>
  );
}

export function CorrectionFormScreen({ route, navigation }: ScreenProps<'CorrectionForm'>): ReactNode {
  const farmerId = route.params?.farmerId;
  if (!farmerId) return <FarmerPicker onSelect={(id) => navigation.setParams({ farmerId: id })} />;
  return <CorrectionFormLoader key={farmerId} farmerId={farmerId} />;
}

import { type ReactNode, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sumDecimals } from '../../../../domain/decimal';
import { deriveId } from '../../../../domain/stock/movement';
import { type PaymentInput, recordPayments } from '../../../database/repositories/paymentRepository';
import { formatRupees } from '../../../i18n/numberFormat';
import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { FigurePair } from '../../common/FigurePair';
import { SaveFooter } from '../../common/form/SaveFooter';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useMemberSession } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { showToast } from '../../common/ToastHost';
import { OutdatedDuesBanner } from '../OutdatedDuesBanner';
import { BatchAmountRow } from './BatchAmountRow';
import {
  type BatchFormValues,
  createBatchFormSchema,
  formatDefaultAmount,
  parseAmount,
} from './entryFormSchemas';
import { PaymentDetailFields } from './PaymentDetailFields';
import { useLastFocusedValue } from './useLastFocusedValue';
import { usePaymentConfirmation } from './usePaymentConfirmation';
import { type PaymentFormData, usePaymentFormData } from './usePaymentFormData';

type BatchFields = Pick<PaymentInput, 'mode' | 'entry_date' | 'reference'> & {
  amounts: Record<string, string>;
};

/** A component of its own, so that a keystroke does not render every row again. */
function BatchTotal({ control }: { control: Control<BatchFormValues, unknown, BatchFields> }): ReactNode {
  const { t } = useTranslation();
  const amounts = Object.values(useWatch({ control, name: 'amounts' }) ?? {});
  const { errors } = useFormState({ control, name: 'amounts' });
  const total = sumDecimals(amounts.map((text) => parseAmount(text) ?? '0'));
  return (
    <>
      <FigurePair
        start={{ label: t('farmers.title'), value: String(amounts.length) }}
        end={{ label: t('payments.batch.total'), value: formatRupees(total), color: 'accent' }}
      />
      {errors.amounts && (
        <Text variant="label" color="danger">
          {t('payments.batch.invalidAmount')}
        </Text>
      )}
    </>
  );
}

function BatchPaymentForm({ accounts, defaultMode }: PaymentFormData): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const [batchId] = useState(useMemberSession().createUuid);
  const [farmerIds, setFarmerIds] = useState(() => accounts.map(({ farmer }) => farmer.id));
  const includedAccounts = useLastFocusedValue(accounts).filter(({ farmer }) =>
    farmerIds.includes(farmer.id),
  );
  const confirmPayments = usePaymentConfirmation(accounts);

  function buildInputs({ amounts, ...details }: BatchFields): PaymentInput[] {
    return Object.entries(amounts).map(([farmerId, amount]) => ({
      ...details,
      id: deriveId(batchId, farmerId),
      farmer_id: farmerId,
      kind: 'payment',
      amount,
      knownTotals: accounts.find(({ farmer }) => farmer.id === farmerId)?.totals,
    }));
  }

  const saveForm = useSaveForm({
    schema: createBatchFormSchema(today),
    defaultValues: {
      mode: defaultMode,
      entry_date: today,
      reference: '',
      amounts: Object.fromEntries(
        accounts.map(({ farmer, totals: { balance } }) => [farmer.id, formatDefaultAmount(balance)]),
      ),
    },
    confirmSave: (fields) => confirmPayments(buildInputs(fields)),
    save: (context, fields) => recordPayments(context, buildInputs(fields)),
    onSaved() {
      showToast('success', t('common.saved'));
      navigation.popTo('Dues', { savedBatchId: batchId });
    },
  });
  const { control, unregister } = saveForm.form;

  function removeFarmer(farmerId: string): void {
    setFarmerIds(farmerIds.filter((id) => id !== farmerId));
    unregister(`amounts.${farmerId}`);
  }

  return (
    <Screen
      title={t('payments.batch.title')}
      footer={
        <>
          <BatchTotal control={control} />
          <SaveFooter saveForm={saveForm} label={t('payments.batch.save', { count: farmerIds.length })} />
        </>
      }
    >
      <OutdatedDuesBanner />
      <PaymentDetailFields control={control} />
      <SectionHeader title={t('payments.batch.amounts')} detail={t('payments.form.partPaymentHint')} />
      {includedAccounts.map((account) => (
        <BatchAmountRow
          key={account.farmer.id}
          control={control}
          account={account}
          onRemove={farmerIds.length > 1 ? () => removeFarmer(account.farmer.id) : undefined}
        />
      ))}
    </Screen>
  );
}

export function BatchPaymentScreen({ route }: ScreenProps<'BatchPayment'>): ReactNode {
  const { t } = useTranslation();
  const query = usePaymentFormData(route.params.farmerIds.split(','));
  return (
    <QueryScreen title={t('payments.batch.title')} skeleton="form" query={query}>
      {(data) => <BatchPaymentForm {...data} />}
    </QueryScreen>
  );
}

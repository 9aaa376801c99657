import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateExcess, getBalanceStatus } from '../../../../domain/ledger/balance';
import { getPaymentChange, type PaymentKind } from '../../../../domain/ledger/ledgerEntry';
import { type PaymentInput, recordPayment } from '../../../database/repositories/paymentRepository';
import { formatRupees } from '../../../i18n/numberFormat';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { SaveFooter } from '../../common/form/SaveFooter';
import { TextField } from '../../common/form/TextField';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useMemberSession } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';
import { FarmerCard } from '../../farmers/FarmerCard';
import { FarmerPicker } from '../../farmers/FarmerChoice';
import { OutdatedDuesBanner } from '../OutdatedDuesBanner';
import { BalancePreview } from './BalancePreview';
import { createPaymentFormSchema, formatDefaultAmount, parseAmount } from './entryFormSchemas';
import { PaymentDetailFields } from './PaymentDetailFields';
import { useLastFocusedValue } from './useLastFocusedValue';
import { usePaymentConfirmation } from './usePaymentConfirmation';
import { type PaymentFormData, usePaymentFormData } from './usePaymentFormData';

type TypedFields = Pick<PaymentInput, 'amount' | 'mode' | 'entry_date' | 'reference'>;

function PaymentForm({ kind, accounts, defaultMode }: PaymentFormData & { kind: PaymentKind }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(useMemberSession().createUuid);
  const confirmPayments = usePaymentConfirmation(accounts);
  const [{ farmer, totals }] = useLastFocusedValue(accounts);
  const paysDues = kind === 'payment' && getBalanceStatus(totals.balance) === 'due';
  const buildInput = (fields: TypedFields): PaymentInput => ({
    ...fields,
    id,
    kind,
    farmer_id: farmer.id,
    knownTotals: totals,
  });

  const saveForm = useSaveForm({
    schema: createPaymentFormSchema(today),
    defaultValues: {
      amount: kind === 'payment' ? formatDefaultAmount(totals.balance) : '',
      mode: defaultMode,
      entry_date: today,
      reference: '',
    },
    confirmSave: (fields) => confirmPayments([buildInput(fields)]),
    save: (context, fields) => recordPayment(context, buildInput(fields)),
    onSaved: useCloseAfterSave(),
  });
  const { control } = saveForm.form;
  const amount = parseAmount(useWatch({ control, name: 'amount' }));
  const excess = kind === 'payment' && amount && calculateExcess(amount, totals.balance);

  return (
    <Screen
      title={t(`payments.form.title.${kind}`)}
      footer={
        <>
          <BalancePreview balance={totals.balance} change={amount && getPaymentChange(amount)} />
          <SaveFooter saveForm={saveForm} label={t(`payments.form.save.${kind}`)} />
        </>
      }
    >
      <OutdatedDuesBanner />
      <FarmerCard
        farmer={farmer}
        trailing={farmer.bank_last4 && <Text variant="secondary">•••• {farmer.bank_last4}</Text>}
      />
      <TextField
        control={control}
        name="amount"
        kind="decimal"
        prefix="₹"
        label={t('fields.amount')}
        hint={paysDues ? t('payments.form.partPaymentHint') : t(`payments.kindHints.${kind}`)}
        inputProps={{ selectTextOnFocus: true, autoFocus: !paysDues }}
      />
      {excess ? (
        <Banner
          tone="warning"
          message={t('payments.warnings.excessShort', { amount: formatRupees(excess) })}
        />
      ) : null}
      <PaymentDetailFields control={control} />
      <Text variant="secondary">{t('payments.form.recordOnly')}</Text>
    </Screen>
  );
}

function PaymentFormLoader({ kind, farmerId }: { kind: PaymentKind; farmerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePaymentFormData([farmerId]);
  return (
    <QueryScreen title={t(`payments.form.title.${kind}`)} skeleton="form" query={query}>
      {(data) => <PaymentForm kind={kind} {...data} />}
    </QueryScreen>
  );
}

export function PaymentFormScreen({ route, navigation }: ScreenProps<'PaymentForm'>): ReactNode {
  const farmerId = route.params?.farmerId;
  // A deep link may carry any text as `kind`.
  const kind = route.params?.kind === 'advance' ? 'advance' : 'payment';
  if (!farmerId) return <FarmerPicker onSelect={(id) => navigation.setParams({ farmerId: id })} />;
  return <PaymentFormLoader key={`${kind} ${farmerId}`} kind={kind} farmerId={farmerId} />;
}

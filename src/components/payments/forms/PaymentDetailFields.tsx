import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { paymentModes } from '../../../../domain/ledger/ledgerEntry';
import { DateField } from '../../common/form/DateField';
import { TextField } from '../../common/form/TextField';
import { ChipField } from './ChipField';
import type { PaymentDetailValues } from './entryFormSchemas';

export function PaymentDetailFields<Values extends PaymentDetailValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const bindField = (name: keyof PaymentDetailValues) => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`fields.${name}`),
  });
  return (
    <>
      <ChipField
        {...bindField('mode')}
        options={paymentModes.map((value) => ({ value, label: t(`payments.modes.${value}`) }))}
      />
      <DateField {...bindField('entry_date')} />
      <TextField {...bindField('reference')} kind="code" isOptional hint={t('payments.form.referenceHint')} />
    </>
  );
}

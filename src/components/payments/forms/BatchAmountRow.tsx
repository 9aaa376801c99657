import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateExcess } from '../../../../domain/ledger/balance';
import { joinDetails } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { FieldErrorText } from '../../common/form/FieldFrame';
import { TextField } from '../../common/form/TextField';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import type { FarmerAccount } from '../farmerAccount';
import { formatBalance } from '../paymentFormat';
import { type BatchFormValues, parseAmount } from './entryFormSchemas';

interface BatchAmountRowProps<Output> {
  control: Control<BatchFormValues, unknown, Output>;
  account: FarmerAccount;
  /** Absent for the only remaining farmer. */
  onRemove?: () => void;
}

export function BatchAmountRow<Output>({
  control,
  account,
  onRemove,
}: BatchAmountRowProps<Output>): ReactNode {
  const { t } = useTranslation();
  const { farmer, totals } = account;
  const name = `amounts.${farmer.id}` as const;
  const { field, fieldState } = useController({ control, name });
  const amount = parseAmount(field.value);
  const excess = amount && calculateExcess(amount, totals.balance);
  return (
    <View className="gap-1 border-b border-border pb-3">
      <View className="flex-row items-end gap-2">
        <TextField
          control={control}
          name={name}
          kind="decimal"
          prefix="₹"
          className="flex-1"
          label={farmer.name}
          hidesErrorText
          inputProps={{ selectTextOnFocus: true, 'aria-label': joinDetails(farmer.name, farmer.member_code) }}
        />
        {onRemove && (
          <IconButton
            icon="close"
            label={t('payments.batch.remove', { name: farmer.name })}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldErrorText error={fieldState.error} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="text">
          {formatBalance(totals.balance)}
        </Text>
        <Text variant="secondary" className="shrink">
          {joinDetails(
            farmer.village,
            farmer.member_code,
            farmer.bank_last4 && `••••\u00a0${farmer.bank_last4}`,
          )}
        </Text>
      </View>
      {excess ? (
        <Text variant="label" color="warning">
          {t('payments.warnings.excessShort', { amount: formatRupees(excess) })}
        </Text>
      ) : null}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeductionTerms } from '../../../../domain/deductions';
import type { GradeRate } from '../../../database/tables/referenceTables';
import { formatKg } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { Figure } from '../../common/Figure';
import { Text } from '../../common/Text';
import { type AmountLine, listDeductionLines } from '../deductionText';
import type { CollectionForm, CollectionFormValues } from './collectionFormSchema';
import { getRunningTotals } from './getRunningTotals';

const NO_VALUE = '–';

function DeductionLines({ lines }: { lines: AmountLine[] }): ReactNode {
  return (
    <View className="border-b border-border pb-1">
      {lines.map(({ label, value }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text variant="secondary" className="shrink">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </View>
  );
}

interface RunningTotalsProps {
  form: CollectionForm;
  rate: GradeRate | null | undefined;
  terms: DeductionTerms;
}

/** The net weight and amount of what is typed so far. Once deductions can be worked out, they lead to the net payable. */
export function RunningTotals({ form, rate, terms }: RunningTotalsProps): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control }) as CollectionFormValues;
  const { netKg, amount, deductions } = getRunningTotals(values, terms, rate?.rate_per_kg);
  const total = deductions?.net_payable ?? amount;

  return (
    <View className="gap-1">
      {deductions && <DeductionLines lines={listDeductionLines(deductions)} />}
      <View className="flex-row flex-wrap gap-x-3">
        <Figure label={t('fields.net_kg')} value={netKg ? formatKg(netKg) : NO_VALUE} />
        <Figure
          label={deductions ? t('fields.net_payable') : t('fields.amount')}
          value={total ? formatRupees(total) : NO_VALUE}
          color="accent"
          align="end"
        />
      </View>
    </View>
  );
}

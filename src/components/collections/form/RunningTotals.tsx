import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type DeductionTerms, hasDeductionTerms } from '../../../../domain/deductions';
import type { GradeRate } from '../../../database/tables/referenceTables';
import { formatKg } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { Figure } from '../../common/Figure';
import { Text } from '../../common/Text';
import type { CollectionForm, CollectionFormValues } from './collectionFormSchema';
import { getRunningTotals } from './getRunningTotals';

const NO_VALUE = '–';
/** In a lower window, the keyboard and a footer with deduction lines leave no room for the focused field. */
const MIN_HEIGHT_FOR_LINES_WITH_KEYBOARD = 720;

function formatAmount(amount: string | undefined): string {
  return amount === undefined ? NO_VALUE : formatRupees(amount);
}

function SummaryLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

interface RunningTotalsProps {
  form: CollectionForm;
  rate: GradeRate | null | undefined;
  terms: DeductionTerms;
}

/**
 * The totals of what is typed so far. Deduction lines are shown before they have values, because a footer
 * that grows during typing would cover the focused field.
 */
export function RunningTotals({ form, rate, terms }: RunningTotalsProps): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control }) as CollectionFormValues;
  const { netKg, amount, deductions } = getRunningTotals(values, terms, rate?.rate_per_kg);
  const hasTerms = hasDeductionTerms(terms);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasRoomForLines = !isKeyboardVisible || height / fontScale >= MIN_HEIGHT_FOR_LINES_WITH_KEYBOARD;

  return (
    <View className="gap-1">
      {hasTerms && hasRoomForLines && (
        <View className="border-b border-border pb-1">
          <SummaryLine label={t('fields.amount')} value={formatAmount(amount)} />
          {terms.moisture_limit_percent !== null && (
            <SummaryLine
              label={t('fields.moisture_deduction')}
              value={formatAmount(deductions && `-${deductions.moisture_deduction}`)}
            />
          )}
          {terms.handling_per_bag !== null && (
            <SummaryLine
              label={t('fields.handling_charge')}
              value={formatAmount(deductions && `-${deductions.handling_charge}`)}
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        <Figure label={t('fields.net_kg')} value={netKg ? formatKg(netKg) : NO_VALUE} />
        <Figure
          label={hasTerms ? t('fields.net_payable') : t('fields.amount')}
          value={formatAmount(hasTerms ? deductions?.net_payable : amount)}
          color="accent"
          align="end"
        />
      </View>
    </View>
  );
}

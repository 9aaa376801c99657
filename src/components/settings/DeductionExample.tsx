import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateDeductions, type ReceiptTerms } from '../../../domain/deductions';
import { joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { AmountLineRow } from '../collections/AmountLineRow';
import { formatPercent, listDeductionLines } from '../collections/deductionText';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { SectionHeader } from '../common/SectionHeader';

const EXAMPLE_COLLECTION = { bags: 10, amount: '10000.00' };
const EXAMPLE_EXCESS_POINTS = 2;

/** Shows what `terms` would take from one receipt, so that a mistyped term is seen before it is saved. */
export function DeductionExample({ terms }: { terms: ReceiptTerms }): ReactNode {
  const { t } = useTranslation();
  const moisturePercent =
    terms.moisture_limit_percent &&
    new Big(terms.moisture_limit_percent).plus(EXAMPLE_EXCESS_POINTS).toFixed();
  const input = { ...terms, ...EXAMPLE_COLLECTION, moisture_percent: moisturePercent };
  const deductions = calculateDeductions(input);

  return (
    <Card>
      <SectionHeader
        title={t('deductions.example')}
        detail={joinDetails(
          t('collections.bagCount', { count: input.bags }),
          moisturePercent && t('deductions.exampleMoisture', { percent: formatPercent(moisturePercent) }),
        )}
      />
      {listDeductionLines({ ...input, ...deductions }).map((line) => (
        <AmountLineRow key={line.label} {...line} />
      ))}
      <View className="mt-1 border-t border-border-strong pt-1">
        <DetailRow label={t('fields.net_payable')} value={formatRupees(deductions.net_payable)} />
      </View>
    </Card>
  );
}

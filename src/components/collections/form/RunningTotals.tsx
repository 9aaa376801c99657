import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateCollectionAmount, calculateNetWeight } from '../../../../domain/collection';
import type { GradeRate } from '../../../database/tables/referenceTables';
import { formatKg } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import { Figure } from '../../common/Figure';
import { type CollectionForm, weightsSchema } from './collectionFormSchema';

const NO_VALUE = '–';

/** The net weight and amount of what is typed so far. */
export function RunningTotals({
  form,
  rate,
}: {
  form: CollectionForm;
  rate: GradeRate | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const [grossText, tareText] = useWatch({ control: form.control, name: ['gross_kg', 'tare_kg'] });
  const { data } = weightsSchema.safeParse({ gross_kg: grossText, tare_kg: tareText });
  const weights = data && { grossKg: data.gross_kg, tareKg: data.tare_kg };
  const amount =
    weights && rate && calculateCollectionAmount({ ...weights, ratePerKg: rate.rate_per_kg }).amount;

  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Figure label={t('fields.net_kg')} value={weights ? formatKg(calculateNetWeight(weights)) : NO_VALUE} />
      <Figure
        label={t('fields.amount')}
        value={amount ? formatRupees(amount) : NO_VALUE}
        color="accent"
        align="end"
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumDecimals } from '../../../../domain/decimal';
import { isOutgoing } from '../../../../domain/stock/movement';
import { formatKg } from '../../../i18n/format';
import { Figure } from '../../common/Figure';

const NO_VALUE = '–';

/** The balance before and after a change. A value is undefined until its field is valid. */
export function BalancePreview({
  balanceKg,
  differenceKg,
}: {
  balanceKg?: string;
  differenceKg?: string;
}): ReactNode {
  const { t } = useTranslation();
  const afterKg = balanceKg && differenceKg && sumDecimals([balanceKg, differenceKg]);
  return (
    <View aria-live="polite" className="flex-row flex-wrap gap-x-3">
      <Figure label={t('stock.balanceBefore')} value={balanceKg ? formatKg(balanceKg) : NO_VALUE} />
      <Figure
        align="end"
        label={t('stock.balanceAfter')}
        value={afterKg ? formatKg(afterKg) : NO_VALUE}
        color={afterKg && isOutgoing({ qty_kg: afterKg }) ? 'danger' : 'accent'}
      />
    </View>
  );
}

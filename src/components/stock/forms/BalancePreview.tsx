import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumDecimals } from '../../../../domain/decimal';
import { isOutgoing } from '../../../../domain/stock/movement';
import { formatKg } from '../../../i18n/format';
import { FigurePair } from '../../common/FigurePair';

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
    <FigurePair
      start={{ label: t('stock.balanceBefore'), value: balanceKg ? formatKg(balanceKg) : NO_VALUE }}
      end={{
        label: t('stock.balanceAfter'),
        ...(afterKg
          ? { value: formatKg(afterKg), color: isOutgoing({ qty_kg: afterKg }) ? 'danger' : 'accent' }
          : { value: NO_VALUE }),
      }}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumDecimals } from '../../../../domain/decimal';
import { getBalanceStatus } from '../../../../domain/ledger/balance';
import { FigurePair } from '../../common/FigurePair';
import { describeBalance } from '../paymentFormat';

/** A farmer's balance before and after an entry. `change` is undefined until the amount is valid. */
export function BalancePreview({
  balance,
  change,
}: {
  balance: string;
  change: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const balanceAfter = sumDecimals([balance, change ?? '0']);
  const getLabel = (value: string, time: 'before' | 'after'): string =>
    t(`payments.form.${time}.${getBalanceStatus(value) === 'owes' ? 'owes' : 'due'}`);
  return (
    <FigurePair
      start={{ label: getLabel(balance, 'before'), value: describeBalance(balance).value }}
      end={{
        ...(change ? describeBalance(balanceAfter) : { value: '–' }),
        label: getLabel(balanceAfter, 'after'),
      }}
    />
  );
}

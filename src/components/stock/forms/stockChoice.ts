/** A form holds the chosen commodity and grade as one `stock_key`. */
import { t } from 'i18next';
import { z } from 'zod';

import { formatStockKey, type StockKey, type StockLine } from '../../../../domain/stock/stockLine';
import type { StockBalance } from '../../../database/repositories/stockBalances';
import { formatKg } from '../../../i18n/format';
import { getCommodityArt } from '../../common/commodityArt';
import type { SelectOption } from '../../common/form/SelectField';
import { formatStockName } from '../stockFormat';

export function findBalance(balances: StockBalance[], stockKey: string): StockBalance | undefined {
  return balances.find((balance) => formatStockKey(balance) === stockKey);
}

/** Parses a `stock_key` into the fields that name it in a payload. */
export function createStockKeyField(balances: StockBalance[]): z.ZodType<Omit<StockLine, 'qty_kg'>, string> {
  return z.string().transform((stockKey, context) => {
    const balance = findBalance(balances, stockKey);
    if (balance)
      return { commodity_id: balance.commodity_id, commodity: balance.commodity, grade: balance.grade };
    context.addIssue({ code: 'custom', message: 'required' });
    return z.NEVER;
  });
}

/** Returns the key of the rejected action, or else of the only balance in stock. */
export function getDefaultStockKey(
  rejectedKey: StockKey | undefined,
  stockedBalances: StockBalance[],
): string {
  const key = rejectedKey ?? (stockedBalances.length === 1 ? stockedBalances[0] : undefined);
  return key ? formatStockKey(key) : '';
}

export function getStockOption(balance: StockBalance): SelectOption {
  return {
    value: formatStockKey(balance),
    label: formatStockName(balance),
    subtitle: t('stock.inStock', { quantity: formatKg(balance.qty_kg) }),
    art: getCommodityArt(balance.icon),
  };
}

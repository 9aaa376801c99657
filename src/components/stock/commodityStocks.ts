import Big from 'big.js';

import { sumQuantities } from '../../../domain/stock/stockLine';
import type { StockBalance } from '../../database/repositories/stockBalances';
import { colors } from '../../theme';

const SEGMENT_COLORS = [
  colors.highlight,
  colors['accent-light'],
  colors.info,
  colors.warning,
  colors['text-muted'],
];

export interface CommodityStock {
  id: string;
  name: string;
  icon: string;
  balances: StockBalance[];
  totalKg: string;
  /** Its segment of the capacity bar. */
  color: string | undefined;
}

/** Groups `balances` by commodity, the largest stock first. */
export function groupByCommodity(balances: StockBalance[]): CommodityStock[] {
  const balancesByCommodityId = new Map(balances.map((balance) => [balance.commodity_id, balance]));
  return [...balancesByCommodityId.values()]
    .map(({ commodity_id: id, commodity: name, icon }) => {
      const gradeBalances = balances.filter((balance) => balance.commodity_id === id);
      return { id, name, icon, balances: gradeBalances, totalKg: sumQuantities(gradeBalances) };
    })
    .sort((first, second) => new Big(second.totalKg).cmp(first.totalKg))
    .map((stock, index) => ({ ...stock, color: SEGMENT_COLORS[index % SEGMENT_COLORS.length] }));
}

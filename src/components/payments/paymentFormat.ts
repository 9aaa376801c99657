import Big from 'big.js';

import { formatRupees } from '../../i18n/numberFormat';

export function formatAbsoluteRupees(amount: string): string {
  return formatRupees(new Big(amount).abs());
}

/** Formats an amount with an explicit sign. */
export function formatBalanceChange(change: string): string {
  return `${new Big(change).lt(0) ? '−' : '+'}${formatAbsoluteRupees(change)}`;
}

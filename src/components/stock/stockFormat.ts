import { t } from 'i18next';

import { isOutgoing, WEIGHING_DIFFERENCE_REASON } from '../../../domain/stock/movement';
import type { StockLine } from '../../../domain/stock/stockLine';
import type { StockLedgerEntry } from '../../database/repositories/ledgerQueries';
import { formatKg, joinDetails } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';

export function formatStockName({ commodity, grade }: Pick<StockLine, 'commodity' | 'grade'>): string {
  return `${commodity} ${grade}`;
}

export function formatStockLine(line: StockLine): string {
  return joinDetails(formatStockName(line), formatKg(line.qty_kg));
}

/** Formats the balances of one commodity, as in A 31,200 · B 14,300. */
export function formatGradeBalances(lines: StockLine[]): string {
  return joinDetails(...lines.map(({ grade, qty_kg }) => `${grade}\u00a0${formatNumber(qty_kg)}`));
}

export function formatSignedKg(qtyKg: string): string {
  return `${isOutgoing({ qty_kg: qtyKg }) ? '' : '+'}${formatKg(qtyKg)}`;
}

export function formatReason(reason: string): string {
  return reason === WEIGHING_DIFFERENCE_REASON ? t('stock.weighing.difference') : reason;
}

/** Says where a movement's produce came from or went to, or why it was adjusted. */
export function describeMovement({ movement, trip, receiptNumber, buyerName }: StockLedgerEntry): string {
  if (movement.reason) return formatReason(movement.reason);
  if (!trip) return receiptNumber ?? buyerName ?? '';
  if (movement.kind === 'transfer_out') return t('stock.tripTo', { name: trip.destination });
  return trip.origin_warehouse_id === movement.warehouse_id
    ? t('stock.tripCancelled')
    : t('stock.tripFrom', { name: trip.origin });
}

import Big from 'big.js';
import { t } from 'i18next';

import { type BalanceStatus, getBalanceStatus } from '../../../domain/ledger/balance';
import type { StatementPeriod } from '../../../domain/ledger/statement';
import type { StatementLine } from '../../database/repositories/statementQueries';
import type { FarmerLedgerEntry } from '../../database/tables/ledgerTables';
import { formatDate, formatDateRange, formatKg, joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import type { ColorName } from '../../theme';

const balanceColors: Record<BalanceStatus, ColorName> = { due: 'accent', owes: 'danger', settled: 'text' };

export function formatAbsoluteRupees(amount: string): string {
  return formatRupees(new Big(amount).abs());
}

/** Formats an amount with an explicit sign. */
export function formatBalanceChange(change: string): string {
  return `${new Big(change).gt(0) ? '+' : ''}${formatRupees(change)}`;
}

/** The props of a `Figure` for `balance`. Its label, not a sign, says who owes. */
export function describeBalance(balance: string): { label: string; value: string; color: ColorName } {
  const status = getBalanceStatus(balance);
  return {
    label: t(`payments.balance.${status}`),
    value: formatAbsoluteRupees(balance),
    color: balanceColors[status],
  };
}

/** Formats a balance as a phrase, such as "₹500.00 due". */
export function formatBalance(balance: string): string {
  return t(`payments.balanceText.${getBalanceStatus(balance)}`, { amount: formatAbsoluteRupees(balance) });
}

export function formatEntryDetails(entry: FarmerLedgerEntry): string {
  return joinDetails(entry.mode && t(`payments.modes.${entry.mode}`), entry.reference, entry.reason);
}

/** Names an entry by its kind and date. */
export function formatEntryName(entry: FarmerLedgerEntry): string {
  return `${t(`payments.kinds.${entry.kind}`)}, ${formatDate(entry.entry_date)}`;
}

export interface LineDescription {
  title: string;
  details: string;
  /** Says that the line has no lasting effect. */
  statusLabel?: string;
}

export function describeStatementLine(line: StatementLine): LineDescription {
  if (line.source === 'entry') {
    const { entry, original, isReversed } = line;
    return {
      title: t(`payments.kinds.${entry.kind}`),
      details: joinDetails(original && formatEntryName(original), formatEntryDetails(entry)),
      statusLabel: isReversed ? t('payments.reversed') : undefined,
    };
  }
  const { commodity, grade, net_kg, receipt_no, amount, net_payable, status } = line.collection;
  const deductions = new Big(amount).minus(net_payable);
  return {
    title: joinDetails(`${commodity} ${grade}`, formatKg(net_kg).replace(' ', '\u00a0')),
    details: joinDetails(
      receipt_no,
      deductions.gt(0) && t('payments.statement.afterDeductions', { amount: formatRupees(deductions) }),
    ),
    statusLabel: status === 'void' ? t('collections.statuses.void') : undefined,
  };
}

export function formatPeriod({ from, to }: StatementPeriod): string {
  return from && to ? formatDateRange({ from, to }) : t('payments.statement.periods.all');
}

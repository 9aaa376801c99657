import Big from 'big.js';
import { t } from 'i18next';

import type { CollectionSummary } from '../../../database/repositories/reports/collectionReports';
import { formatKg } from '../../../i18n/format';
import { formatNumber, formatRupees } from '../../../i18n/numberFormat';

export interface SummaryLine {
  label: string;
  value: string;
}

export interface SummaryLines {
  lines: SummaryLine[];
  /** The net payable when something was deducted, and the amount otherwise. */
  total: SummaryLine;
}

export function hasDeductions({ amount, netPayable }: CollectionSummary): boolean {
  return amount !== netPayable;
}

export function getSummaryLines(summary: CollectionSummary): SummaryLines {
  const lines = [
    { label: t('reports.receipts'), value: formatNumber(summary.receiptCount) },
    { label: t('fields.bags'), value: formatNumber(summary.bagCount) },
    { label: t('fields.net_kg'), value: formatKg(summary.netKg) },
  ];
  const amountLine = { label: t('fields.amount'), value: formatRupees(summary.amount) };
  if (!hasDeductions(summary)) return { lines, total: amountLine };

  const deductionLines = [
    { label: t('fields.moisture_deduction'), amount: summary.moistureDeduction },
    { label: t('fields.handling_charge'), amount: summary.handlingCharge },
  ]
    .filter(({ amount }) => new Big(amount).gt(0))
    .map(({ label, amount }) => ({ label, value: formatRupees(new Big(amount).neg()) }));
  return {
    lines: [...lines, amountLine, ...deductionLines],
    total: { label: t('fields.net_payable'), value: formatRupees(summary.netPayable) },
  };
}

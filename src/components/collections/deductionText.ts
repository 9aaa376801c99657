import { t } from 'i18next';

import type { DeductionInput, Deductions, DeductionTerms } from '../../../domain/deductions';
import { formatKg, joinDetails } from '../../i18n/format';
import { formatNumber, formatRupees } from '../../i18n/numberFormat';

export interface AmountLine {
  label: string;
  value: string;
  /** How the value was worked out. */
  note?: string;
}

export function formatPercent(value: string): string {
  return `${formatNumber(value)}%`;
}

/** Returns null when moisture deducts nothing under `terms`. */
export function describeMoistureTerms(
  terms: Pick<DeductionTerms, 'moisture_limit_percent' | 'deduction_percent_per_point'>,
): string | null {
  if (terms.moisture_limit_percent === null || terms.deduction_percent_per_point === null) return null;
  return t('deductions.moistureTerms', {
    limit: formatPercent(terms.moisture_limit_percent),
    percent: formatPercent(terms.deduction_percent_per_point),
  });
}

export function describeDeductionTerms(terms: DeductionTerms): string {
  const description = joinDetails(
    terms.tare_per_bag_kg && t('deductions.tareTerms', { weight: formatKg(terms.tare_per_bag_kg) }),
    terms.handling_per_bag && t('deductions.handlingTerms', { charge: formatRupees(terms.handling_per_bag) }),
    describeMoistureTerms(terms),
  );
  return description || t('deductions.none');
}

/** Lists the lines above "Net payable": the amount, then one for each term that is set. */
export function listDeductionLines(priced: DeductionInput & Deductions): AmountLine[] {
  const lines: AmountLine[] = [{ label: t('fields.amount'), value: formatRupees(priced.amount) }];
  if (priced.moisture_limit_percent !== null) {
    lines.push({
      label: t('fields.moisture_deduction'),
      value: formatRupees(`-${priced.moisture_deduction}`),
      note: describeMoistureTerms(priced) ?? undefined,
    });
  }
  if (priced.handling_per_bag !== null) {
    lines.push({
      label: t('fields.handling_charge'),
      value: formatRupees(`-${priced.handling_charge}`),
      note: `${t('collections.bagCount', { count: priced.bags })} × ${formatRupees(priced.handling_per_bag)}`,
    });
  }
  return lines;
}

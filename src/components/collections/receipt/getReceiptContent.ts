import { t } from 'i18next';

import { hasDeductionTerms } from '../../../../domain/deductions';
import type { Receipt } from '../../../database/repositories/collectionQueries';
import type { Collection } from '../../../database/tables/collections';
import type { Organisation } from '../../../database/tables/organisationTables';
import { formatDateTime, formatKg, formatRatePerKg, joinDetails } from '../../../i18n/format';
import { formatNumber, formatRupees } from '../../../i18n/numberFormat';
import { type AmountLine, formatPercent, listDeductionLines } from '../deductionText';

export interface ReceiptParty {
  label: string;
  name: string;
  details: string;
}

/** The text of a receipt, for the screen, the shared image and the printout. It holds no phone number or bank digits. */
export interface ReceiptContent {
  organisationName: string;
  organisationAddress: string;
  receiptNumber: string;
  issuedAt: string;
  parties: ReceiptParty[];
  commodity: string;
  grade: string;
  lines: AmountLine[];
  /** The amount and what is deducted from it. Empty for a receipt without deduction terms. */
  deductionLines: AmountLine[];
  total: AmountLine;
  voidNotice: string | null;
}

function getTotal(collection: Collection): AmountLine {
  if (!hasDeductionTerms(collection))
    return { label: t('fields.amount'), value: formatRupees(collection.amount) };
  return {
    label: t('fields.net_payable'),
    value: formatRupees(collection.net_payable),
    note: collection.net_payable === '0.00' ? t('deductions.capped') : undefined,
  };
}

export function getReceiptContent(
  { collection, farmer, agentName }: Receipt,
  organisation: Organisation,
): ReceiptContent {
  return {
    organisationName: organisation.name,
    organisationAddress: `${organisation.district}, ${organisation.state}`,
    receiptNumber: collection.receipt_no,
    issuedAt: formatDateTime(collection.collected_at),
    parties: [
      {
        label: t('fields.farmer_id'),
        name: farmer?.name ?? t('collections.unknownFarmer'),
        details: joinDetails(farmer?.village, farmer?.member_code),
      },
      { label: t('collections.receipt.receivedBy'), name: agentName ?? '', details: collection.point_name },
    ],
    commodity: collection.commodity,
    grade: t('common.gradeName', { grade: collection.grade }),
    lines: [
      { label: t('fields.bags'), value: formatNumber(collection.bags) },
      { label: t('fields.gross_kg'), value: formatKg(collection.gross_kg, 2) },
      { label: t('fields.tare_kg'), value: formatKg(`-${collection.tare_kg}`, 2) },
      { label: t('fields.net_kg'), value: formatKg(collection.net_kg, 2) },
      ...(collection.moisture_percent === null
        ? []
        : [{ label: t('fields.moisture_percent'), value: formatPercent(collection.moisture_percent) }]),
      { label: t('fields.rate_per_kg'), value: formatRatePerKg(collection.rate_per_kg) },
    ],
    deductionLines: hasDeductionTerms(collection) ? listDeductionLines(collection) : [],
    total: getTotal(collection),
    voidNotice:
      collection.status === 'void'
        ? t('collections.receipt.voidNotice', { reason: collection.void_reason })
        : null,
  };
}

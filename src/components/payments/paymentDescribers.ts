import { t } from 'i18next';

import {
  getCorrectionChange,
  recordCorrectionOperation,
  recordPaymentOperation,
  reverseEntryOperation,
} from '../../../domain/ledger/ledgerEntry';
import type { Db } from '../../database/LocalDatabase';
import { findEntrySummary } from '../../database/repositories/paymentQueries';
import { findRow } from '../../database/rows';
import { farmers } from '../../database/tables/farmers';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';
import { formatBalanceChange } from './paymentFormat';

async function findFarmerName(db: Db, farmerId: string): Promise<string | undefined> {
  return (await findRow(db, farmers, farmerId))?.name;
}

export const paymentDescribers: ItemDescriber[] = [
  defineItemDescriber(recordPaymentOperation, async (db, payload) => ({
    art: 'moneyBag',
    title: t(`payments.kinds.${payload.kind}`),
    summary: joinDetails(await findFarmerName(db, payload.farmer_id), formatRupees(payload.amount)),
    details: joinDetails(
      t(`payments.modes.${payload.mode}`),
      payload.reference,
      formatDate(payload.entry_date),
    ),
  })),
  defineItemDescriber(recordCorrectionOperation, async (db, payload) => ({
    art: 'moneyBag',
    title: t('payments.kinds.correction'),
    summary: joinDetails(
      await findFarmerName(db, payload.farmer_id),
      formatBalanceChange(getCorrectionChange(payload.direction, payload.amount)),
    ),
    details: joinDetails(payload.reason, formatDate(payload.entry_date)),
  })),
  defineItemDescriber(reverseEntryOperation, async (db, payload) => {
    const original = await findEntrySummary(db, payload.reversed_entry_id);
    return {
      art: 'moneyBag',
      title: t('payments.kinds.reversal'),
      summary: original
        ? joinDetails(await findFarmerName(db, original.farmer_id), formatRupees(original.amount))
        : formatDate(payload.entry_date),
      details: payload.reason,
    };
  }),
];

import { t } from 'i18next';

import {
  recordCollectionOperation,
  type RecordCollectionPayload,
  voidCollectionOperation,
} from '../../../domain/collection';
import { calculateDeductions } from '../../../domain/deductions';
import { findRow } from '../../database/rows';
import { collections } from '../../database/tables/collections';
import { farmers } from '../../database/tables/farmers';
import { formatKg, formatRatePerKg, joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';

/** Returns null without deductions. A payload that an earlier version of the app queued has no term fields at all. */
function describeNetPayable(payload: RecordCollectionPayload): string | null {
  if (!payload.handling_per_bag && !payload.moisture_limit_percent) return null;
  return `${t('fields.net_payable')} ${formatRupees(calculateDeductions(payload).net_payable)}`;
}

export const collectionDescribers: ItemDescriber[] = [
  defineItemDescriber(recordCollectionOperation, async (db, collection) => {
    const farmer = await findRow(db, farmers, collection.farmer_id);
    return {
      art: 'scale',
      title: t('collections.itemTitle'),
      summary: joinDetails(farmer?.name, formatKg(collection.net_kg)),
      details: joinDetails(
        collection.receipt_no,
        farmer?.member_code,
        `${collection.commodity} ${collection.grade}`,
        t('collections.bagCount', { count: collection.bags }),
        formatRatePerKg(collection.rate_per_kg),
        formatRupees(collection.amount),
        describeNetPayable(collection),
        collection.point_name,
      ),
    };
  }),
  defineItemDescriber(voidCollectionOperation, async (db, { id, void_reason }) => ({
    art: 'scale',
    title: t('collections.void.title'),
    summary: (await findRow(db, collections, id))?.receipt_no ?? '',
    details: void_reason,
  })),
];

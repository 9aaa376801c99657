import type { CollectionStatus } from '../../../../domain/collection';
import { headers } from './headers';
import {
  type Label,
  RANGE_END,
  RANGE_START,
  type Register,
  type RegisterColumn,
  WIDE_COLUMN_WIDTH,
} from './register';

const statusLabels: Record<CollectionStatus, Label> = {
  recorded: { en: 'Recorded', hi: 'दर्ज', mr: 'नोंदवले' },
  in_warehouse: { en: 'In warehouse', hi: 'गोदाम में', mr: 'गोदामात' },
  dispatched: { en: 'Dispatched', hi: 'रवाना', mr: 'रवाना' },
  void: { en: 'Void', hi: 'रद्द', mr: 'रद्द' },
};

/** Leaves the cell of a void receipt empty, so that the sum of the column equals the app's total. */
function getUnlessVoid(columnName: string): RegisterColumn['source'] {
  return (row) => (row.status === 'void' ? null : (row[columnName] ?? null));
}

/** One row for each receipt, void ones included. */
export const collectionsRegister: Register = {
  sheetName: { en: 'Collections', hi: 'कलेक्शन', mr: 'संकलन' },
  query: `
    SELECT receipt_no, collected_at, status, member_code, farmers.name AS farmer_name, village, commodity, grade,
      bags, gross_kg, tare_kg, net_kg, rate_per_kg, amount, moisture_percent, moisture_deduction, handling_charge,
      net_payable, point_name, members.name AS agent_name, void_reason,
      CASE status WHEN 'void' THEN net_payable END AS voided_amount
    FROM collections
    LEFT JOIN farmers ON farmers.id = farmer_id
    LEFT JOIN members ON members.id = agent_id
    WHERE collected_at >= ${RANGE_START} AND collected_at < ${RANGE_END}`,
  orderBy: 'collected_at, receipt_no',
  columns: [
    { header: headers.receiptNumber, type: 'text', source: 'receipt_no', width: WIDE_COLUMN_WIDTH },
    { header: headers.dateAndTime, type: 'timestamp', source: 'collected_at' },
    { header: headers.status, type: 'text', source: 'status', valueLabels: statusLabels },
    { header: headers.memberCode, type: 'text', source: 'member_code' },
    { header: headers.farmer, type: 'text', source: 'farmer_name', width: WIDE_COLUMN_WIDTH },
    { header: headers.village, type: 'text', source: 'village' },
    { header: headers.commodity, type: 'text', source: 'commodity' },
    { header: headers.grade, type: 'text', source: 'grade' },
    { header: headers.bags, type: 'integer', source: getUnlessVoid('bags') },
    { header: headers.grossWeight, type: 'decimal', source: getUnlessVoid('gross_kg') },
    { header: headers.tare, type: 'decimal', source: getUnlessVoid('tare_kg') },
    { header: headers.netWeight, type: 'decimal', source: getUnlessVoid('net_kg') },
    { header: headers.rate, type: 'decimal', source: 'rate_per_kg' },
    { header: headers.amount, type: 'decimal', source: getUnlessVoid('amount') },
    { header: headers.moisture, type: 'decimal', source: 'moisture_percent' },
    { header: headers.moistureDeduction, type: 'decimal', source: getUnlessVoid('moisture_deduction') },
    { header: headers.handlingCharge, type: 'decimal', source: getUnlessVoid('handling_charge') },
    { header: headers.netPayable, type: 'decimal', source: getUnlessVoid('net_payable') },
    { header: headers.collectionPoint, type: 'text', source: 'point_name' },
    { header: headers.recordedBy, type: 'text', source: 'agent_name' },
    { header: headers.voidedAmount, type: 'decimal', source: 'voided_amount' },
    { header: headers.voidReason, type: 'text', source: 'void_reason', width: WIDE_COLUMN_WIDTH },
  ],
};

import { type MovementKind, WEIGHING_DIFFERENCE_REASON } from '../../../../domain/stock/movement';
import { headers } from './headers';
import { type Label, RANGE_END, RANGE_START, type Register, WIDE_COLUMN_WIDTH } from './register';

const kindLabels: Record<MovementKind, Label> = {
  receipt: { en: 'Receipt', hi: 'आवक', mr: 'आवक' },
  dispatch: { en: 'Dispatch', hi: 'जावक', mr: 'जावक' },
  adjustment: { en: 'Adjustment', hi: 'सुधार', mr: 'दुरुस्ती' },
  transfer_in: { en: 'Transfer in', hi: 'फेरे से आवक', mr: 'फेरीने आवक' },
  transfer_out: { en: 'Transfer out', hi: 'फेरे से जावक', mr: 'फेरीने जावक' },
};

/** Every other reason is a member's own text. */
const reasonLabels: Record<string, Label> = {
  [WEIGHING_DIFFERENCE_REASON]: { en: 'Weighing difference', hi: 'तौल का अंतर', mr: 'वजनातील फरक' },
};

/** One row for each movement, by warehouse and in the order of posting, which the balances follow. */
export const stockRegister: Register = {
  sheetName: { en: 'Stock movements', hi: 'स्टॉक की आवक-जावक', mr: 'साठ्याची आवक-जावक' },
  query: `
    SELECT warehouses.name AS warehouse_name, sequence, movement.created_at, kind, movement.commodity, movement.grade,
      qty_kg, balance_kg, receipt_no, vehicle_no, buyers.name AS buyer_name, sale_rate_per_kg, reason,
      members.name AS author_name
    FROM stock_movements movement
    LEFT JOIN warehouses ON warehouses.id = movement.warehouse_id
    LEFT JOIN collections ON collections.id = movement.collection_id
    LEFT JOIN trips ON trips.id = movement.trip_id
    LEFT JOIN buyers ON buyers.id = movement.buyer_id
    LEFT JOIN members ON members.id = movement.created_by
    WHERE movement.created_at >= ${RANGE_START} AND movement.created_at < ${RANGE_END}`,
  orderBy: 'warehouse_name, sequence',
  columns: [
    { header: headers.warehouse, type: 'text', source: 'warehouse_name', width: WIDE_COLUMN_WIDTH },
    { header: headers.dateAndTime, type: 'timestamp', source: 'created_at' },
    { header: headers.kind, type: 'text', source: 'kind', valueLabels: kindLabels },
    { header: headers.commodity, type: 'text', source: 'commodity' },
    { header: headers.grade, type: 'text', source: 'grade' },
    { header: headers.quantity, type: 'decimal', source: 'qty_kg' },
    { header: headers.stockBalance, type: 'decimal', source: 'balance_kg' },
    { header: headers.receiptNumber, type: 'text', source: 'receipt_no', width: WIDE_COLUMN_WIDTH },
    { header: headers.vehicleNumber, type: 'text', source: 'vehicle_no' },
    { header: headers.buyer, type: 'text', source: 'buyer_name', width: WIDE_COLUMN_WIDTH },
    { header: headers.saleRate, type: 'decimal', source: 'sale_rate_per_kg' },
    {
      header: headers.reason,
      type: 'text',
      source: 'reason',
      valueLabels: reasonLabels,
      width: WIDE_COLUMN_WIDTH,
    },
    { header: headers.recordedBy, type: 'text', source: 'author_name' },
  ],
};

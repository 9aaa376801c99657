import { headers } from './headers';
import { RANGE_END, RANGE_START, type Register, WIDE_COLUMN_WIDTH } from './register';

/** Every current farmer, with what they supplied in the range. The first five columns are those of the import. */
export const farmersRegister: Register = {
  sheetName: { en: 'Farmers', hi: 'किसान', mr: 'शेतकरी' },
  query: `
    SELECT member_code, name, village, phone, bank_last4, coalesce(receipt_count, 0) AS receipt_count,
      coalesce(net_kg, 0) AS net_kg, coalesce(net_payable, 0) AS net_payable
    FROM farmers
    LEFT JOIN (
      SELECT farmer_id, count(*) AS receipt_count, sum(net_kg) AS net_kg, sum(net_payable) AS net_payable
      FROM collections
      WHERE status <> 'void' AND collected_at >= ${RANGE_START} AND collected_at < ${RANGE_END}
      GROUP BY farmer_id
    ) supplies ON farmer_id = farmers.id
    WHERE NOT deleted`,
  orderBy: 'name, member_code',
  columns: [
    { header: headers.memberCode, type: 'text', source: 'member_code' },
    { header: headers.name, type: 'text', source: 'name', width: WIDE_COLUMN_WIDTH },
    { header: headers.village, type: 'text', source: 'village' },
    { header: headers.phoneNumber, type: 'text', source: 'phone' },
    { header: headers.bankDigits, type: 'text', source: 'bank_last4' },
    { header: headers.receiptCount, type: 'integer', source: 'receipt_count' },
    { header: headers.netWeight, type: 'decimal', source: 'net_kg' },
    { header: headers.netPayable, type: 'decimal', source: 'net_payable' },
  ],
};

import { headers } from './headers';
import { RANGE_END, RANGE_START, type Register, WIDE_COLUMN_WIDTH } from './register';

/**
 * One row for each farmer, deleted or not, with an opening balance or activity in the range:
 * due = opening balance + supplied + corrections − advances − payments. A reversal counts under the kind of its original.
 */
export const duesRegister: Register = {
  sheetName: { en: 'Dues', hi: 'बकाया', mr: 'देणे' },
  query: `
    WITH changes AS (
      SELECT farmer_id, net_payable AS balance_change,
        CASE WHEN collected_at < ${RANGE_START} THEN 'opening' ELSE 'collection' END AS category
      FROM collections
      WHERE status <> 'void' AND collected_at < ${RANGE_END}
      UNION ALL
      SELECT entry.farmer_id, entry.balance_change,
        CASE WHEN entry.entry_date < $1::date THEN 'opening' ELSE coalesce(original.kind, entry.kind) END
      FROM ledger_entries entry
      LEFT JOIN ledger_entries original ON original.id = entry.reversed_entry_id
      WHERE entry.entry_date <= $2::date
    ), balances AS (
      SELECT farmer_id, bool_or(category <> 'opening') AS has_activity,
        coalesce(sum(balance_change) FILTER (WHERE category = 'opening'), 0) AS opening_balance,
        coalesce(sum(balance_change) FILTER (WHERE category = 'collection'), 0) AS supplied,
        coalesce(sum(balance_change) FILTER (WHERE category = 'correction'), 0) AS corrections,
        coalesce(-sum(balance_change) FILTER (WHERE category = 'advance'), 0) AS advances,
        coalesce(-sum(balance_change) FILTER (WHERE category = 'payment'), 0) AS payments,
        sum(balance_change) AS closing_balance
      FROM changes
      GROUP BY farmer_id
    )
    SELECT balances.*, member_code, name AS farmer_name, village
    FROM balances
    LEFT JOIN farmers ON farmers.id = farmer_id
    WHERE has_activity OR opening_balance <> 0`,
  orderBy: 'farmer_name, member_code, farmer_id',
  columns: [
    { header: headers.memberCode, type: 'text', source: 'member_code' },
    { header: headers.farmer, type: 'text', source: 'farmer_name', width: WIDE_COLUMN_WIDTH },
    { header: headers.village, type: 'text', source: 'village' },
    { header: headers.openingBalance, type: 'decimal', source: 'opening_balance' },
    { header: headers.supplied, type: 'decimal', source: 'supplied' },
    { header: headers.corrections, type: 'decimal', source: 'corrections' },
    { header: headers.advances, type: 'decimal', source: 'advances' },
    { header: headers.payments, type: 'decimal', source: 'payments' },
    { header: headers.due, type: 'decimal', source: 'closing_balance' },
  ],
};

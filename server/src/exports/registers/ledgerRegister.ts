import type { LedgerEntryKind, PaymentMode } from '../../../../domain/ledger/ledgerEntry';
import { headers } from './headers';
import { type Label, type Register, WIDE_COLUMN_WIDTH } from './register';

const kindLabels: Record<LedgerEntryKind, Label> = {
  payment: { en: 'Payment', hi: 'भुगतान', mr: 'पेमेंट' },
  advance: { en: 'Advance', hi: 'एडवांस', mr: 'उचल' },
  correction: { en: 'Correction', hi: 'सुधार', mr: 'दुरुस्ती' },
  reversal: { en: 'Reversal', hi: 'उलटी एंट्री', mr: 'उलट नोंद' },
};

const modeLabels: Record<PaymentMode, Label> = {
  cash: { en: 'Cash', hi: 'नकद', mr: 'रोख' },
  bank_transfer: { en: 'Bank transfer', hi: 'बैंक ट्रांसफ़र', mr: 'बँक ट्रान्सफर' },
  upi: { en: 'UPI', hi: 'UPI', mr: 'UPI' },
  cheque: { en: 'Cheque', hi: 'चेक', mr: 'चेक' },
};

/** One row for each ledger entry. A reversed entry and its reversal are both listed, each on its own date. */
export const ledgerRegister: Register = {
  sheetName: { en: 'Ledger', hi: 'खाता-बही', mr: 'खातेवही' },
  query: `
    SELECT entry.id, entry.entry_date, member_code, farmers.name AS farmer_name, village, entry.kind, entry.amount,
      entry.balance_change, entry.mode, entry.reference, entry.reason, original.kind AS reversed_kind,
      original.entry_date AS reversed_date, reversal.entry_date AS reversal_date, members.name AS author_name,
      entry.created_at
    FROM ledger_entries entry
    LEFT JOIN ledger_entries original ON original.id = entry.reversed_entry_id
    LEFT JOIN ledger_entries reversal ON reversal.reversed_entry_id = entry.id
    LEFT JOIN farmers ON farmers.id = entry.farmer_id
    LEFT JOIN members ON members.id = entry.created_by
    WHERE entry.entry_date BETWEEN $1 AND $2`,
  orderBy: 'entry_date, created_at, id',
  columns: [
    { header: headers.date, type: 'date', source: 'entry_date' },
    { header: headers.memberCode, type: 'text', source: 'member_code' },
    { header: headers.farmer, type: 'text', source: 'farmer_name', width: WIDE_COLUMN_WIDTH },
    { header: headers.village, type: 'text', source: 'village' },
    { header: headers.kind, type: 'text', source: 'kind', valueLabels: kindLabels },
    { header: headers.amount, type: 'decimal', source: 'amount' },
    { header: headers.balanceChange, type: 'decimal', source: 'balance_change' },
    { header: headers.mode, type: 'text', source: 'mode', valueLabels: modeLabels },
    { header: headers.reference, type: 'text', source: 'reference' },
    { header: headers.reason, type: 'text', source: 'reason', width: WIDE_COLUMN_WIDTH },
    { header: headers.reversedOn, type: 'date', source: 'reversal_date' },
    { header: headers.reversedKind, type: 'text', source: 'reversed_kind', valueLabels: kindLabels },
    { header: headers.reversedDate, type: 'date', source: 'reversed_date' },
    { header: headers.recordedBy, type: 'text', source: 'author_name' },
    { header: headers.recordedAt, type: 'timestamp', source: 'created_at' },
  ],
};

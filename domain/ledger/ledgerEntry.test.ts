import {
  buildCorrectionEntry,
  buildReversalEntry,
  type CorrectionDirection,
  entryAmountField,
  type LedgerEntryFields,
} from './ledgerEntry';

function buildCorrection(direction: CorrectionDirection): LedgerEntryFields {
  return buildCorrectionEntry({
    id: 'correction',
    farmer_id: 'farmer',
    direction,
    amount: '250.50',
    entry_date: '2027-01-05',
    reason: 'Wrong weight',
    created_at: '2027-01-05T06:00:00.000Z',
  });
}

function buildReversal(original: LedgerEntryFields, entryDate = '2027-01-10'): LedgerEntryFields {
  const payload = {
    id: 'reversal',
    reversed_entry_id: original.id,
    reason: 'Entered twice',
    entry_date: entryDate,
    created_at: '2027-01-10T06:00:00.000Z',
  };
  return buildReversalEntry(payload, original);
}

it.each([
  ['increase', '250.50'],
  ['decrease', '-250.50'],
] as const)('changes the balance of a correction with direction %s by %s', (direction, expected) => {
  expect(buildCorrection(direction).balance_change).toBe(expected);
});

it('gives a reversal the amount of its original with the opposite effect', () => {
  expect(buildReversal(buildCorrection('decrease'))).toMatchObject({
    amount: '250.50',
    balance_change: '250.50',
  });
});

it('never dates a reversal before its original', () => {
  expect(buildReversal(buildCorrection('increase'), '2027-01-01').entry_date).toBe('2027-01-05');
});

it('refuses to reverse a reversal', () => {
  const reversal = buildReversal(buildCorrection('increase'));
  expect(() => buildReversal(reversal)).toThrow(expect.objectContaining({ code: 'entry_not_reversible' }));
});

it.each([
  ['₹1,23,456.5', '123456.50'],
  ['५०००', '5000.00'],
  ['0', undefined],
  ['-5', undefined],
  ['10.005', undefined],
  ['10000000000', undefined],
])('parses the amount %s as %s', (text, expected) => {
  expect(entryAmountField.safeParse(text).data).toBe(expected);
});

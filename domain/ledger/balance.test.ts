import { calculateExcess, hasSyncedRecently } from './balance';

it.each([
  ['100.00', '100.00', null],
  ['100.01', '100.00', '0.01'],
  ['100.00', '0.00', '100.00'],
  ['100.00', '-50.00', '100.00'],
])('calculates the excess of %s over a balance of %s as %s', (amount, balance, expected) => {
  expect(calculateExcess(amount, balance)).toBe(expected);
});

it.each([
  ['2027-01-10T05:45:00.000Z', true],
  ['2027-01-10T05:44:59.000Z', false],
])('at 06:00, reports a sync at %s as recent: %s', (lastSyncedAt, expected) => {
  expect(hasSyncedRecently(lastSyncedAt, new Date('2027-01-10T06:00:00Z'))).toBe(expected);
});

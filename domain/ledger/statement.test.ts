import { type BalanceEvent, buildStatement } from './statement';

function buildEvent(date: string, balanceChange: string, time = '06:00'): BalanceEvent {
  return { date, timestamp: `${date}T${time}:00.000Z`, balanceChange };
}

const events = [
  buildEvent('2027-01-09', '-5000.00'),
  buildEvent('2026-12-31', '-2000.00'),
  buildEvent('2027-01-10', '0.10'),
  buildEvent('2027-01-01', '13132.50'),
];

it('gives each line the balance after it, oldest first', () => {
  const { lines } = buildStatement(events, {});
  expect(lines.map((line) => line.balance)).toEqual(['-2000.00', '11132.50', '6132.50', '6132.60']);
});

it('includes both dates of the period and opens with what came before', () => {
  expect(buildStatement(events, { from: '2027-01-01', to: '2027-01-09' })).toMatchObject({
    openingBalance: '-2000.00',
    totalIncrease: '13132.50',
    totalDecrease: '5000.00',
    closingBalance: '6132.50',
  });
});

it('closes a period without lines at its opening balance', () => {
  expect(buildStatement(events, { from: '2027-01-02', to: '2027-01-08' })).toMatchObject({
    lines: [],
    openingBalance: '11132.50',
    closingBalance: '11132.50',
  });
});

it('orders the events of one date by their timestamps', () => {
  const sameDayEvents = [
    buildEvent('2027-01-01', '-1.00', '09:00'),
    buildEvent('2027-01-01', '3.00', '08:00'),
  ];
  expect(buildStatement(sameDayEvents, {}).lines.map((line) => line.balance)).toEqual(['3.00', '2.00']);
});

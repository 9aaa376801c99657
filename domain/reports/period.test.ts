import { chooseCalendarUnit, getPeriodRange, getWeekStart, splitDateRange } from './period';

it.each([
  ['today', '2027-01-10', '2027-01-10'],
  ['week', '2027-01-03', '2026-12-28'],
  ['month', '2027-01-10', '2027-01-01'],
  ['year', '2027-03-31', '2026-04-01'],
  ['year', '2027-04-01', '2027-04-01'],
])('starts the period %s that ends on %s at %s', (period, today, from) => {
  expect(getPeriodRange(period, today)).toEqual({ from, to: today });
});

it.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

it.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-12-31', 'month'],
  ['2035-12-31', 'year'],
])('charts 2027-01-01 to %s by %s', (to, expected) => {
  expect(chooseCalendarUnit({ from: '2027-01-01', to })).toBe(expected);
});

describe('splitDateRange', () => {
  it('cuts the first and last week to the range', () => {
    expect(splitDateRange({ from: '2027-01-08', to: '2027-01-19' }, 'week')).toEqual([
      { from: '2027-01-08', to: '2027-01-10' },
      { from: '2027-01-11', to: '2027-01-17' },
      { from: '2027-01-18', to: '2027-01-19' },
    ]);
  });

  it('keeps February of a leap year when the range starts on 31 January', () => {
    expect(splitDateRange({ from: '2028-01-31', to: '2028-03-01' }, 'month')).toEqual([
      { from: '2028-01-31', to: '2028-01-31' },
      { from: '2028-02-01', to: '2028-02-29' },
      { from: '2028-03-01', to: '2028-03-01' },
    ]);
  });

  it('divides years on 1 April', () => {
    expect(splitDateRange({ from: '2027-01-01', to: '2027-12-31' }, 'year')).toEqual([
      { from: '2027-01-01', to: '2027-03-31' },
      { from: '2027-04-01', to: '2027-12-31' },
    ]);
  });
});

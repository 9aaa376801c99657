import { formatNumber, formatRupees } from './numberFormat';

it.each([
  ['123456.5', '₹1,23,456.50'],
  ['12345678', '₹1,23,45,678.00'],
  ['999', '₹999.00'],
  ['-1250', '−₹1,250.00'],
])('formats %s as %s', (value, expected) => {
  expect(formatRupees(value)).toBe(expected);
});

it('drops trailing zeros when no decimal places are given', () => {
  expect(formatNumber('1240.50')).toBe('1,240.5');
});

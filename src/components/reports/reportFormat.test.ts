import '../../i18n/i18n';

import { formatDateRange } from '../../i18n/format';
import { chooseChartScale, formatHeadline, formatLossPercent, formatScaledValue } from './reportFormat';

it.each([
  ['netKg', ['515.00', '18460.00'], 'quintals', ['5.2', '185']],
  ['netKg', ['0.00', '2.00'], 'quintals', ['0', '<0.1']],
  ['netKg', ['1250000.00'], 'thousandQuintals', ['13']],
  ['amount', ['9999.00'], 'rupees', ['9,999']],
  ['amount', ['13132.50', '742310.00'], 'lakhRupees', ['0.1', '7.4']],
  ['amount', ['38642000.00'], 'croreRupees', ['3.9']],
])('labels bars of %s %j in %s', (measure, values, scaleName, expected) => {
  const scale = chooseChartScale(measure, values);
  expect([scale.name, values.map((value) => formatScaledValue(value, scale))]).toEqual([scaleName, expected]);
});

it.each([
  ['netKg', '515.00', '5.15 quintal'],
  ['netKg', '101249.00', '1,012 quintal'],
  ['amount', '13132.50', '₹13,132.50'],
  ['amount', '3864200.40', '₹38,64,200'],
])('formats a headline %s of %s', (measure, value, expected) => {
  expect(formatHeadline({ [measure]: value }, measure)).toBe(expected);
});

it.each([
  ['2027-01-10', '10 Jan 2027'],
  ['2027-01-04', '4–10 Jan 2027'],
  ['2026-01-04', '4 Jan 2026 – 10 Jan 2027'],
])('formats the range from %s to 2027-01-10', (from, expected) => {
  expect(formatDateRange({ from, to: '2027-01-10' })).toBe(expected);
});

it.each([
  ['0.00', '0'],
  ['3.00', '<0.01'],
  ['1500.00', '1.5'],
])('formats a shortage of %s kg in 100,000 kg', (shortageKg, expected) => {
  expect(formatLossPercent({ recordedKg: '100000.00', shortageKg })).toBe(expected);
});

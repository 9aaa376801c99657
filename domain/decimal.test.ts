import fc from 'fast-check';

import { convertFromIntegerHundredths, convertToIntegerHundredths, parseDecimalInput } from './decimal';

it.each([
  ['५२०.५', '520.5'],
  [' 520.5 ', '520.5'],
  ['1,250', '1250'],
  ['1,23,456.50', '123456.5'],
  ['.5', '0.5'],
  ['520.', '520'],
  ['₹ 25.50', '25.5'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDecimalInput(text, 'rupees')).toBe(expected);
});

it.each(['25,5', '25,50', '0,500', '1.250,5', '5 20', '1e3', '-5', '.', ''])('refuses "%s"', (text) => {
  expect(parseDecimalInput(text, 'rupees')).toBeNull();
});

it.each([
  ['Rs. 1,000/-', 'rupees', '1000'],
  ['Rs.500', 'rupees', '500'],
  ['₹ 1,000', 'rupees', '1000'],
  ['₹. 500 /-', 'rupees', '500'],
  ['INR 1,00,000.50', 'rupees', '100000.5'],
  ['रु. १,०००/-', 'rupees', '1000'],
  ['500 रुपये', 'rupees', '500'],
  ['₹25.50/kg', 'rupeesPerKg', '25.5'],
  ['Rs. 4,892/- per quintal', 'rupeesPerQuintal', '4892'],
  ['520.5 Kg', 'kg', '520.5'],
  ['५२० किलो', 'kg', '520'],
  ['12%', 'percent', '12'],
  ['12.5 %', 'percent', '12.5'],
])('parses "%s" in %s as %s', (text, unit, expected) => {
  expect(parseDecimalInput(text, unit)).toBe(expected);
});

it.each([
  ['₹ 520', 'kg'],
  ['5 quintal', 'kg'],
  ['500 g', 'kg'],
  ['12%', 'rupees'],
  ['500 kg', 'rupees'],
  ['5 lakh', 'rupees'],
  ['₹.50', 'rupees'],
  ['Rs. 25,50', 'rupees'],
  ['Rs. -500', 'rupees'],
  ['Rs. /-', 'rupees'],
  ['4,892/quintal', 'rupeesPerKg'],
  ['25.50/kg', 'rupeesPerQuintal'],
  ['Rs. 12', 'percent'],
  ['10 kg', 'count'],
])('refuses "%s" in %s', (text, unit) => {
  expect(parseDecimalInput(text, unit)).toBeNull();
});

it('converts any integer hundredths to a decimal string and back', () => {
  const property = fc.property(fc.integer({ min: -1e14, max: 1e14 }), (hundredths) => {
    expect(convertToIntegerHundredths(convertFromIntegerHundredths(hundredths))).toBe(hundredths);
  });
  fc.assert(property, { seed: 1 });
});

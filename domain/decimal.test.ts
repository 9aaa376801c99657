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
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each(['25,5', '25,50', '0,500', '1.250,5', '5 20', '1e3', '-5', '.', ''])('refuses "%s"', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

it('converts any integer hundredths to a decimal string and back', () => {
  const property = fc.property(fc.integer({ min: -1e14, max: 1e14 }), (hundredths) => {
    expect(convertToIntegerHundredths(convertFromIntegerHundredths(hundredths))).toBe(hundredths);
  });
  fc.assert(property, { seed: 1 });
});

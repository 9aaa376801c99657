import Big from 'big.js';
import fc from 'fast-check';

import { convertFromIntegerHundredths, sumDecimals } from './decimal';
import { calculateDeductions, deductionTermsSchema, NO_DEDUCTION_TERMS } from './deductions';

const COLLECTION = { amount: '13132.50', bags: 10, moisture_percent: '14.50' };
const TERMS = {
  handling_per_bag: '5.00',
  moisture_limit_percent: '12.00',
  deduction_percent_per_point: '1.00',
};

const calculateWith = (overrides) => calculateDeductions({ ...COLLECTION, ...TERMS, ...overrides });

describe('calculateDeductions', () => {
  it('deducts 2.5 points of moisture and the handling of 10 bags', () => {
    expect(calculateWith({})).toEqual({
      moisture_deduction: '328.31',
      handling_charge: '50.00',
      net_payable: '12754.19',
    });
  });

  it('pays the amount without terms', () => {
    expect(calculateWith(NO_DEDUCTION_TERMS).net_payable).toBe('13132.50');
  });

  it.each(['12.00', '9.00', '0.00'])('neither deducts nor adds at %s%% moisture', (moisture_percent) => {
    expect(calculateWith({ moisture_percent }).moisture_deduction).toBe('0.00');
  });

  it('rounds half a paisa up', () => {
    expect(calculateWith({ moisture_percent: '13.00' }).moisture_deduction).toBe('131.33');
  });

  it('caps the handling charge at what the moisture deduction leaves', () => {
    expect(calculateWith({ amount: '40.00' })).toEqual({
      moisture_deduction: '1.00',
      handling_charge: '39.00',
      net_payable: '0.00',
    });
  });

  it('splits any amount into parts that are not negative', () => {
    const generateDecimal = (max) => fc.integer({ min: 1, max }).map(convertFromIntegerHundredths);
    const inputs = fc.record({
      amount: generateDecimal(100_000_000),
      bags: fc.integer({ min: 1, max: 1000 }),
      moisture_percent: generateDecimal(10_000),
      handling_per_bag: generateDecimal(100_000),
      moisture_limit_percent: generateDecimal(10_000),
      deduction_percent_per_point: generateDecimal(1000),
    });
    const property = fc.property(inputs, (input) => {
      const parts = Object.values(calculateDeductions(input));
      expect(parts.filter((part) => new Big(part).lt(0))).toEqual([]);
      expect(sumDecimals(parts)).toBe(input.amount);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('deductionTermsSchema', () => {
  it('turns a blank term off', () => {
    expect(deductionTermsSchema.parse({ ...NO_DEDUCTION_TERMS, handling_per_bag: ' ' })).toEqual(
      NO_DEDUCTION_TERMS,
    );
  });

  it.each([
    [{ moisture_limit_percent: '12' }, 'deduction_percent_per_point'],
    [{ deduction_percent_per_point: '1' }, 'moisture_limit_percent'],
    [{ tare_per_bag_kg: '500' }, 'tare_per_bag_kg'],
    [{ handling_per_bag: '0' }, 'handling_per_bag'],
  ])('refuses %j at %s', (terms, expectedField) => {
    const { error } = deductionTermsSchema.safeParse({ ...NO_DEDUCTION_TERMS, ...terms });
    expect(error.issues.map((issue) => issue.path[0])).toEqual([expectedField]);
  });
});

import fc from 'fast-check';

import { calculateCollectionAmount, findUnusualBagWeight, getVoidError } from './collection';
import { convertFromIntegerHundredths } from './decimal';

describe('calculateCollectionAmount', () => {
  it('subtracts the tare and applies the rate', () => {
    expect(calculateCollectionAmount({ grossKg: '520', tareKg: '5', ratePerKg: '25.50' })).toEqual({
      netKg: '515.00',
      amount: '13132.50',
    });
  });

  it('rounds half a paisa up', () => {
    expect(calculateCollectionAmount({ grossKg: '100.35', tareKg: '0', ratePerKg: '25.50' }).amount).toBe(
      '2558.93',
    );
  });

  it('agrees with integer arithmetic for any weight and rate', () => {
    const property = fc.property(fc.bigInt(1n, 2_000_000n), fc.bigInt(1n, 40_000_000n), (weight, rate) => {
      const [grossKg, ratePerKg, expected] = [weight, rate, (weight * rate + 50n) / 100n].map((value) =>
        convertFromIntegerHundredths(Number(value)),
      );
      expect(calculateCollectionAmount({ grossKg, tareKg: '0', ratePerKg }).amount).toBe(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getVoidError', () => {
  it.each([
    ['recorded', 'agent', ['collector'], undefined],
    ['recorded', 'other', ['admin'], undefined],
    ['recorded', 'other', ['collector'], 'permission_denied'],
    ['recorded', 'agent', ['field'], 'permission_denied'],
    ['in_warehouse', 'agent', ['collector'], 'collection_not_voidable'],
  ])('for a %s collection of "agent" and member "%s" with %j gives %s', (status, id, roles, expectedCode) => {
    expect(getVoidError({ status, agent_id: 'agent' }, { id, roles })?.code).toBe(expectedCode);
  });
});

it.each([
  ['800', null],
  ['800.04', '200.01'],
])('judges whether %s kg in 4 bags is unusual', (grossKg, expectedBagKg) => {
  expect(findUnusualBagWeight(grossKg, 4)).toBe(expectedBagKg);
});

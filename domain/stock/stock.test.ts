import { deriveId } from './movement';
import { getAdjustmentDifference } from './stockEffects';
import { getCollectionLoad, isUnusualWeighing } from './stockLine';
import { getCapacityUsage } from './warehouse';

it.each([
  ['89999.99', { percent: 89, freeKg: '10000.01', isNearlyFull: false }],
  ['90000', { percent: 90, freeKg: '10000.00', isNearlyFull: true }],
  ['104000', { percent: 104, freeKg: '-4000.00', isNearlyFull: true }],
])('gives the usage of %s kg in a warehouse of 100,000 kg', (stockKg, expected) => {
  expect(getCapacityUsage(stockKg, '100000')).toEqual(expected);
});

it.each([
  ['count', '800.00', '-15.00'],
  ['decrease', '15.00', '-15.00'],
  ['increase', '15.00', '15.00'],
])('gives the difference that a %s of %s kg makes to 815 kg', (method, qtyKg, expected) => {
  expect(getAdjustmentDifference(method, qtyKg, '815.00')).toBe(expected);
});

it('totals collections by commodity and grade without rounding errors', () => {
  const buildCollection = (grade, net_kg) => ({ commodity_id: 'wheat', commodity: 'Wheat', grade, net_kg });
  expect(
    getCollectionLoad([
      buildCollection('B', '5'),
      buildCollection('A', '0.10'),
      buildCollection('A', '0.20'),
    ]),
  ).toMatchObject([
    { grade: 'A', qty_kg: '0.30' },
    { grade: 'B', qty_kg: '5' },
  ]);
});

it.each([
  ['9940', false],
  ['99.4', true],
  ['10600', true],
])('judges whether a weighing of %s kg is unusual for 10,000 kg', (weighedKg, expected) => {
  expect(isUnusualWeighing('10000', weighedKg)).toBe(expected);
});

it('derives an id from the start of its parent and the name-based id of RFC 9562', () => {
  expect(deriveId('6ba7b810-9dad-11d1-80b4-00c04fd430c8', 'www.example.com')).toBe(
    '6ba7b810-9dad-868b-95e1-2665a8aea6a2',
  );
});

import { findApplicableRate, isUnusualRate, rateFieldsByUnit } from './gradeRate';

const buildRate = (id, valid_from, created_at = '2026-01-01T00:00:00.000Z') => ({
  id,
  valid_from,
  created_at,
});

describe('findApplicableRate', () => {
  it('takes the latest rate that has started', () => {
    const rates = [
      buildRate('old', '2026-03-01'),
      buildRate('future', '2026-04-02'),
      buildRate('current', '2026-04-01'),
    ];
    expect(findApplicableRate(rates, '2026-04-01').id).toBe('current');
  });

  it('takes the later of two rates for one day', () => {
    const rates = [
      buildRate('typo', '2026-04-01'),
      buildRate('correction', '2026-04-01', '2026-01-01T00:00:00.001Z'),
    ];
    expect(findApplicableRate(rates, '2026-04-01').id).toBe('correction');
  });

  it('finds none before the first rate starts', () => {
    expect(findApplicableRate([buildRate('future', '2026-04-02')], '2026-04-01')).toBeUndefined();
  });
});

describe('a rate per quintal', () => {
  it('is stored per kg', () => {
    expect(rateFieldsByUnit.quintal.parse('4,892')).toBe('48.92');
  });

  it('is refused when it has no exact rate per kg', () => {
    expect(rateFieldsByUnit.quintal.safeParse('4892.50').error.issues[0].message).toBe(
      'whole_rupees_per_quintal',
    );
  });
});

it.each([
  ['4892', undefined, true],
  ['255', '25.50', true],
  ['0.26', '25.50', true],
  ['27', '25.50', false],
  ['48.92', undefined, false],
])('isUnusualRate(%s, %s) is %s', (rate, previousRate, expected) => {
  expect(isUnusualRate(rate, previousRate)).toBe(expected);
});

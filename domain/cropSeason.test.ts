import { seasonFieldsSchema } from './cropSeason';

it('reports no error on the harvest date while the sowing date is empty', () => {
  const { error } = seasonFieldsSchema.safeParse({
    crop: 'Wheat',
    variety: '',
    sowing_date: '',
    expected_harvest: '2027-05-01',
    expected_yield_kg: '500',
  });
  expect(new Set(error.issues.map((issue) => issue.path[0]))).toEqual(new Set(['sowing_date']));
});

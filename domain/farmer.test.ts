import { farmerFieldsSchema } from './farmer';

const typedFields = {
  name: 'Ramesh Patil',
  village: 'Shirur',
  member_code: '007',
  phone: '',
  bank_last4: ' ',
};

it('stores blank optional fields as null', () => {
  expect(farmerFieldsSchema.parse(typedFields)).toMatchObject({ phone: null, bank_last4: null });
});

it('removes stray spaces and invisible characters', () => {
  expect(farmerFieldsSchema.parse({ ...typedFields, name: '\ufeff Ramesh \u00a0 Patil\n' }).name).toBe(
    'Ramesh Patil',
  );
});

it('converts Devanagari digits and keeps leading zeros', () => {
  const fields = farmerFieldsSchema.parse({ ...typedFields, member_code: '००७', bank_last4: '००४२' });
  expect(fields).toMatchObject({ member_code: '007', bank_last4: '0042' });
});

it('refuses a full account number', () => {
  expect(
    farmerFieldsSchema.safeParse({ ...typedFields, bank_last4: '123456789012' }).error.issues,
  ).toMatchObject([{ path: ['bank_last4'], message: 'invalid_bank_digits' }]);
});

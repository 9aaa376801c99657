import fc from 'fast-check';

import { applyChanges, listWrites, planImport } from './planImport';

const ramesh = {
  member_code: '0042',
  name: 'Ramesh Patil',
  village: 'Shirur',
  phone: '+919822012345',
  bank_last4: '7391',
};
const sunita = {
  member_code: 'SFP-7',
  name: 'Sunita Jadhav',
  village: 'Pabal',
  phone: null,
  bank_last4: null,
};
const storedRamesh = { ...ramesh, id: 'ramesh' };

function planRows(fieldsList, farmers = [storedRamesh]) {
  return planImport(
    fieldsList.map((fields, index) => ({ row_number: index + 2, fields })),
    farmers,
  );
}

it('adds a farmer with an unknown member ID', () => {
  expect(planRows([sunita])).toMatchObject([{ kind: 'new' }]);
});

it('lists the fields that an update changes', () => {
  expect(planRows([{ ...ramesh, village: 'Pabal', bank_last4: '0001' }])).toMatchObject([
    { kind: 'update', changedFields: ['village', 'bank_last4'] },
  ]);
});

it('keeps the stored phone and bank digits when the cells are blank', () => {
  expect(planRows([{ ...ramesh, phone: null, bank_last4: null }])).toMatchObject([{ kind: 'unchanged' }]);
});

it('matches a member ID in another letter case', () => {
  expect(planRows([{ ...sunita, member_code: 'sfp-7' }], [{ ...sunita, id: 'sunita' }])).toMatchObject([
    { kind: 'unchanged' },
  ]);
});

it('matches a member ID that lost its leading zeros', () => {
  expect(planRows([{ ...ramesh, member_code: '42' }])).toMatchObject([{ kind: 'unchanged' }]);
});

it('adds another person whose member ID differs only in leading zeros', () => {
  expect(planRows([{ ...sunita, member_code: '42' }])).toMatchObject([{ kind: 'new' }]);
});

it.each([
  ['puts the surname first', { name: 'Patil Ramesh' }],
  ['changes its letter case', { name: 'RAMESH PATIL' }],
])('updates a name that %s', (_change, overrides) => {
  expect(planRows([{ ...ramesh, ...overrides }])).toMatchObject([
    { kind: 'update', changedFields: ['name'] },
  ]);
});

it.each(['Sunita Jadhav', 'Suresh Patil'])(
  'does not overwrite a farmer with %s under the same member ID',
  (name) => {
    expect(planRows([{ ...ramesh, name, phone: null }])).toMatchObject([
      { kind: 'duplicate', source: { farmer: storedRamesh } },
    ]);
  },
);

it.each(['Suresh Ramesh Patil', 'Patil Suresh Ramesh'])(
  'does not overwrite a farmer with his son %s, who shares his phone',
  (name) => {
    expect(planRows([{ ...ramesh, name }])).toMatchObject([{ kind: 'duplicate' }]);
  },
);

it('does not overwrite a farmer with a relative who shares the middle name and surname', () => {
  const farmer = { ...storedRamesh, name: 'Ramesh Anand Patil' };
  expect(planRows([{ ...ramesh, name: 'Suresh Anand Patil', phone: null }], [farmer])).toMatchObject([
    { kind: 'duplicate' },
  ]);
});

it('takes the first of two rows with one member ID', () => {
  expect(planRows([sunita, { ...sunita, name: 'Baban Kale' }])).toMatchObject([
    { kind: 'new' },
    { kind: 'duplicate', source: { rowNumber: 2 } },
  ]);
});

it.each([
  ['phone', { phone: ramesh.phone }],
  ['name_and_village', { name: 'RAMESH PATIL', village: 'shirur' }],
])('marks a row with the %s of a stored farmer as a possible duplicate', (reason, overrides) => {
  expect(planRows([{ ...sunita, ...overrides }])).toMatchObject([{ kind: 'possibleDuplicate', reason }]);
});

it('does not take two blank phones for the same phone', () => {
  expect(planRows([sunita, { ...sunita, member_code: '8', name: 'Baban Kale' }])).toMatchObject([
    { kind: 'new' },
    { kind: 'new' },
  ]);
});

it.each([
  [false, 1],
  [true, 2],
])('with includesPossibleDuplicates %s writes %i of two namesakes', (isIncluded, expectedCount) => {
  expect(listWrites(planRows([sunita, { ...sunita, member_code: '8' }]), isIncluded)).toHaveLength(
    expectedCount,
  );
});

it('plans no write for a file that was just imported', () => {
  const fieldsArbitrary = fc.record({
    member_code: fc.constantFrom('1', '01', '001', '2', '3', 'A', 'a'),
    name: fc.constantFrom('Ramesh Patil', 'Ramesh Anand Patil', 'Sunita Jadhav'),
    village: fc.constantFrom('Shirur', 'Pabal'),
    phone: fc.constantFrom(null, '+919822012345', '+919822012346'),
    bank_last4: fc.constantFrom(null, '7391'),
  });
  const fileArbitrary = fc.array(fieldsArbitrary, { maxLength: 6 });

  function applyImport(file, farmers, isIncluded) {
    const farmersById = new Map(farmers.map((farmer) => [farmer.id, farmer]));
    for (const { farmer, fields, changedFields } of listWrites(planRows(file, farmers), isIncluded)) {
      const id = farmer?.id ?? String(farmersById.size);
      farmersById.set(id, { ...(farmer ? applyChanges(farmer, fields, changedFields) : fields), id });
    }
    return [...farmersById.values()];
  }

  fc.assert(
    fc.property(fileArbitrary, fileArbitrary, fc.boolean(), (earlierFile, file, isIncluded) => {
      const farmers = applyImport(file, applyImport(earlierFile, [], true), isIncluded);
      expect(listWrites(planRows(file, farmers), isIncluded)).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

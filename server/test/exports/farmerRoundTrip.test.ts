import { expect, it } from 'vitest';

import { planImport } from '../../../domain/farmerImport/planImport';
import { downloadRegister } from '../support/exports';
import { buildFarmerItem } from '../support/items';
import { createAdmin } from '../support/members';

const ORDINARY_FARMERS = [
  { member_code: '0042', name: 'ज्ञानेश्वर कऱ्हाडे', village: 'शिरूर', phone: '+919822012345', bank_last4: '0007' },
  { member_code: '1-12', name: '=1+1', village: '<b>', phone: null, bank_last4: '0000' },
  {
    member_code: '12345678901234567890',
    name: "D'Souza & Sons",
    village: '100%_',
    phone: null,
    bank_last4: null,
  },
];

/** In a file from elsewhere, the import repairs or refuses each of these as spreadsheet damage. */
const SUSPECT_FARMERS = [
  { member_code: '12.0', name: 'Ramesh?', village: 'NA' },
  { member_code: '1,250', name: 'Sunita 9822012345', village: '-' },
  { member_code: '1E+5', name: '="Ganesh"', village: '#REF!' },
];

async function createAdminWithFarmers(farmers) {
  const admin = await createAdmin();
  await admin.push(...farmers.map((farmer) => buildFarmerItem(farmer)));
  return admin;
}

async function parseFile(admin, content) {
  return (
    await admin.post('/farmers/import/parse').type('application/octet-stream').send(content).expect(200)
  ).body;
}

it.each(['en', 'hi', 'mr'])('imports a register in %s again without a change', async (language) => {
  const admin = await createAdminWithFarmers([...ORDINARY_FARMERS, ...SUSPECT_FARMERS]);
  const { valid_rows } = await parseFile(admin, await downloadRegister(admin, 'farmers', { language }));
  const plans = planImport(valid_rows, await admin.listRows('farmers'));
  expect(plans.map((plan) => plan.kind)).toEqual(Array(6).fill('unchanged'));
});

it('imports a register into another organisation with the same values', async () => {
  const content = await downloadRegister(await createAdminWithFarmers(ORDINARY_FARMERS), 'farmers');
  const { valid_rows } = await parseFile(await createAdmin(), content);
  expect(new Set(valid_rows.map((row) => row.fields))).toEqual(new Set(ORDINARY_FARMERS));
});

import { SeededRandom } from '../../dev/demo/SeededRandom';
import { NO_DEDUCTION_TERMS } from '../../domain/deductions';
import { setDeductionTerms } from '../../src/database/repositories/referenceRepository';
import { collections } from '../../src/database/tables/collections';
import { listLocalRows } from '../support/devices';
import { addCollection } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const TERMS = {
  ...NO_DEDUCTION_TERMS,
  handling_per_bag: '5',
  moisture_limit_percent: '12',
  deduction_percent_per_point: '1',
};

const fixture = setUpBackend();
let organisation, ids;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
});

const setTerms = (terms) =>
  organisation.writeAsAdmin((context) => setDeductionTerms(context, ids.commodity_id, terms));

it('keeps and flags a receipt that was issued offline under terms that have since changed', async () => {
  await setTerms(TERMS);
  const device = await organisation.createDevice(await organisation.addMember(['collector']));
  await setTerms({ ...TERMS, handling_per_bag: '8' });

  await device.write((context) => addCollection(context, ids, { moisture_percent: '14.5' }));
  await device.synchronize();

  expect(await listLocalRows(device, collections)).toMatchObject([
    { sync_state: 'synced', net_payable: '12754.19' },
  ]);
  expect(await organisation.listServerRows('review_flags')).toMatchObject([
    { reason: 'deductions_superseded' },
  ]);
});

it("agrees with the server's own arithmetic for varied terms and readings", async () => {
  const random = new SeededRandom(1);
  const generateDecimal = (maximum) => (random.nextInteger(1, maximum * 100) / 100).toFixed(2);
  const device = await organisation.createDevice();
  await device.write(async (context) => {
    for (let index = 0; index < 50; index += 1) {
      await setDeductionTerms(context, ids.commodity_id, {
        tare_per_bag_kg: null,
        handling_per_bag: generateDecimal(300),
        moisture_limit_percent: generateDecimal(15),
        deduction_percent_per_point: generateDecimal(10),
      });
      const reading = { gross_kg: generateDecimal(600), tare_kg: '0', moisture_percent: generateDecimal(30) };
      await addCollection(context, ids, reading);
    }
  });
  const getNetPayables = (rows) => Object.fromEntries(rows.map((row) => [row.receipt_no, row.net_payable]));
  const issuedNetPayables = getNetPayables(await listLocalRows(device, collections));

  await device.synchronize();

  expect(getNetPayables(await organisation.listServerRows('collections'))).toEqual(issuedNetPayables);
});

import { screen, waitFor, within } from '@testing-library/react-native';

import { NO_DEDUCTION_TERMS } from '../../domain/deductions';
import { collectionDraft } from '../../src/components/collections/form/collectionFormSchema';
import { saveCommodity, setDeductionTerms } from '../../src/database/repositories/referenceRepository';
import { collections } from '../../src/database/tables/collections';
import { commodities } from '../../src/database/tables/referenceTables';
import { addCollection, addRate, addReferenceData } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

const TERMS = {
  tare_per_bag_kg: '0.50',
  handling_per_bag: '5.00',
  moisture_limit_percent: '12.00',
  deduction_percent_per_point: '1.00',
};
const TYPED_VALUES = { Bags: '10', 'Gross weight': '520', Moisture: '14.5' };
const EXPECTED_LINES =
  /Amount.*₹13,132\.50.*Moisture deduction.*−₹328\.31.*Handling charge.*−₹50\.00.*Net payable.*₹12,754\.19/s;

async function addDataWithTerms(context) {
  const ids = await addReferenceData(context);
  await setDeductionTerms(context, ids.commodity_id, TERMS);
  return ids;
}

describe('the settings', () => {
  const openTerms = (options) =>
    renderApp({ path: (ids) => `settings/deductions/${ids.commodity_id}`, ...options });

  it('list the saved terms', async () => {
    await renderApp({ path: 'settings/deductions' });
    await pressControl(/No deductions/);
    await fillFields({ 'Handling charge per bag': '५' });
    await pressControl('Save');
    await expectText('Handling ₹5.00 a bag');
  });

  it('show an example of the typed terms', async () => {
    await openTerms();
    await fillFields({ 'Moisture limit': '12', 'Deduction for each point above the limit': '1.5' });
    await expectText('₹9,700.00');
  });

  it('refuse a moisture limit without a deduction', async () => {
    await openTerms();
    await fillFields({ 'Moisture limit': '12' });
    await pressControl('Save');
    await expectText('Enter both the limit and the deduction, or neither');
  });

  it('turn a cleared term off', async () => {
    const { listRows } = await openTerms({ seed: addDataWithTerms });
    await fillFields({ 'Handling charge per bag': '' });
    await pressControl('Save');
    await waitFor(async () =>
      expect(await listRows(commodities)).toMatchObject([{ ...TERMS, handling_per_bag: null }]),
    );
  });
});

describe('the collection form', () => {
  async function openForm(seed = addDataWithTerms) {
    const app = await renderApp({ roles: ['collector'], path: 'collections/new', seed });
    await pressControl(/Ramesh Patil/);
    return app;
  }

  async function issueReceipt() {
    await pressControl('Save and issue receipt');
    await screen.findByTestId('receipt');
  }

  it('asks for nothing more without terms', async () => {
    await openForm(addReferenceData);
    await fillFields({ Bags: '10', 'Gross weight': '520', Tare: '5' });
    await expectText('₹13,132.50');
    expect(screen.queryByText(/Moisture|Handling|Net payable/)).toBeNull();
  });

  it('shows each deduction above the net payable', async () => {
    await openForm();
    await fillFields(TYPED_VALUES);
    await waitFor(() => expect(screen.root).toHaveTextContent(EXPECTED_LINES));
  });

  it('stores the standard tare when none is typed', async () => {
    const { listRows } = await openForm();
    await fillFields(TYPED_VALUES);
    await issueReceipt();
    expect(await listRows(collections)).toMatchObject([{ tare_kg: '5.00', net_payable: '12754.19' }]);
  });

  it('prefers a typed tare of 0 to the standard one', async () => {
    const { listRows } = await openForm();
    await fillFields({ ...TYPED_VALUES, Tare: '0' });
    await issueReceipt();
    expect(await listRows(collections)).toMatchObject([{ net_kg: '520.00' }]);
  });

  it.each([
    [{ Moisture: '' }, 'Required'],
    [{ Moisture: '145' }, 'Enter a percentage from 0 to 100'],
    [{ 'Gross weight': '5' }, 'Tare: Must be less than the gross weight'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await openForm();
    await fillFields({ ...TYPED_VALUES, ...overrides });
    await pressControl('Save and issue receipt');
    await expectText(expectedMessage);
  });

  it('drops the moisture reading after a change to a commodity without a limit', async () => {
    const { listRows } = await openForm(async (context) => {
      const onionId = context.createUuid();
      await saveCommodity(context, onionId, { name: 'Onion', icon: 'onion' });
      await addRate(context, onionId);
      return addDataWithTerms(context);
    });
    for (const name of ['Commodity: Choose', /Wheat/]) await pressControl(name);
    await fillFields({ ...TYPED_VALUES, Moisture: '145' });
    for (const name of ['Commodity: Wheat', /Onion/]) await pressControl(name);
    await issueReceipt();
    expect(await listRows(collections)).toMatchObject([{ moisture_percent: null, net_payable: '13260.00' }]);
  });

  it('restores a draft that has no moisture field', async () => {
    async function addDraft(context) {
      const ids = await addDataWithTerms(context);
      const weights = { bags: '10', gross_kg: '520', tare_kg: '5', bagWeights: [] };
      await collectionDraft.set(context.db, { ...ids, ...weights, season_id: '', grade: 'A' });
    }
    await renderApp({ path: 'collections/new', seed: addDraft });
    await pressControl('Save and issue receipt');
    await expectText('Required');
  });
});

describe('the receipt', () => {
  function openReceipt(overrides = {}) {
    return renderApp({
      async seed(context) {
        const ids = await addDataWithTerms(context);
        const collectionId = await addCollection(context, ids, { moisture_percent: '14.5', ...overrides });
        await setDeductionTerms(context, ids.commodity_id, NO_DEDUCTION_TERMS);
        return collectionId;
      },
      path: (collectionId) => `collections/${collectionId}`,
    });
  }

  it('keeps its deductions after the terms are turned off', async () => {
    await openReceipt();
    expect(await screen.findByTestId('receipt')).toHaveTextContent(EXPECTED_LINES);
  });

  it('prints its deductions', async () => {
    const { documents } = (await openReceipt()).adapters;
    await pressControl('Print');
    await waitFor(() =>
      expect(documents.printHtml).toHaveBeenCalledWith(expect.stringMatching(EXPECTED_LINES)),
    );
  });

  it('explains a net payable of 0', async () => {
    await openReceipt({ gross_kg: '6' });
    const receipt = within(await screen.findByTestId('receipt'));
    expect(receipt.getByText('Deductions are limited to the amount.')).toBeOnTheScreen();
  });
});

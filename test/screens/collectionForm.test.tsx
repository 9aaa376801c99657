import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { collectionDraft } from '../../src/components/collections/form/collectionFormSchema';
import { saveCollectionPoint, saveCommodity } from '../../src/database/repositories/referenceRepository';
import { collections } from '../../src/database/tables/collections';
import { addReferenceData } from '../support/records';
import { expectText, fillFields, mountApp, pressControl, renderApp } from '../support/renderApp';

const typedWeights = { Bags: '10', 'Gross weight': '520', Tare: '5' };

async function openForm(options) {
  const app = await renderApp({ roles: ['collector'], path: 'collections/new', ...options });
  await pressControl(/Ramesh Patil/);
  return app;
}

async function saveCollection() {
  await fillFields(typedWeights);
  await pressControl('Save and issue receipt');
  await screen.findByTestId('receipt');
}

it('shows the net weight and amount as they are typed', async () => {
  await openForm();
  await fillFields({ 'Gross weight': '५२०', Tare: '5' });
  await expectText('515 kg');
  await expectText('₹13,132.50');
});

it.each([
  [{ Bags: '1001' }, 'Bags: Enter a whole number of bags from 1 to 1,000'],
  [{ 'Gross weight': '20,001' }, 'Gross weight: Enter more than 0 and at most 20,000 kg'],
  [{ 'Gross weight': '25,5' }, 'Gross weight: Enter a number, with a dot for decimals, like 25.5'],
  [{ Tare: '520' }, 'Tare: Must be less than the gross weight'],
])('refuses %j', async (overrides, expectedMessage) => {
  await openForm();
  await fillFields({ ...typedWeights, ...overrides });
  await pressControl('Save and issue receipt');
  await expectText(expectedMessage);
});

it('warns of an unusual weight per bag', async () => {
  await openForm();
  await fillFields({ Bags: '4', 'Gross weight': '2020' });
  await expectText('That is 505 kg a bag. Check the bags and the weight.');
});

it('clears the missing-rate error when another grade is chosen', async () => {
  const selectGrade = (grade) =>
    act(async () => fireEvent(screen.getByLabelText('Grade'), 'valueChange', grade));
  await openForm();
  await fillFields(typedWeights);
  await selectGrade('C');
  await pressControl('Save and issue receipt');
  await expectText('No rate set for this grade');
  await selectGrade('A');
  expect(screen.queryByText('No rate set for this grade')).toBeNull();
});

it('records one collection for a double tap', async () => {
  const { listRows } = await openForm();
  await fillFields(typedWeights);
  const button = screen.getByRole('button', { name: 'Save and issue receipt' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await screen.findByTestId('receipt');
  expect(await listRows(collections)).toHaveLength(1);
});

it('sums bag weights, including one that was typed but not added', async () => {
  const { listRows } = await openForm();
  await pressControl('Weigh bag by bag');
  await fillFields({ 'Weight of bag 1': '50.25' });
  await pressControl('Add');
  await fillFields({ 'Weight of bag 2': '49.5' });
  await pressControl('Done');
  await pressControl('Save and issue receipt');
  await screen.findByTestId('receipt');
  expect(await listRows(collections)).toMatchObject([{ bags: 2, gross_kg: '99.75' }]);
});

it("clears a bag weight's error when the weight is corrected", async () => {
  await openForm();
  await pressControl('Weigh bag by bag');
  await fillFields({ 'Weight of bag 1': '0' });
  await pressControl('Add');
  await expectText('Enter more than 0 and at most 20,000 kg');
  await fillFields({ 'Weight of bag 1': '51' });
  expect(screen.queryByText('Enter more than 0 and at most 20,000 kg')).toBeNull();
});

it('asks before removing a weighed bag', async () => {
  await openForm();
  await pressControl('Weigh bag by bag');
  await fillFields({ 'Weight of bag 1': '51' });
  await pressControl('Add');
  await pressControl('Remove bag 1');
  await expectText('The gross weight goes down by 51 kg.');
});

it("keeps a typed bag weight on Android's back button", async () => {
  await openForm();
  await pressControl('Weigh bag by bag');
  await fillFields({ 'Weight of bag 1': '51' });
  await act(async () => fireEvent(screen.getByLabelText('Weight of bag 1'), 'requestClose'));
  expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('51.00');
});

it('takes 3 taps for a repeat collection, with the last commodity and point', async () => {
  async function seedSeveralChoices(context) {
    await saveCommodity(context, context.createUuid(), { name: 'Onion', icon: 'onion' });
    await saveCollectionPoint(context, context.createUuid(), { name: 'Pabal' });
    return addReferenceData(context);
  }
  const { listRows } = await openForm({ seed: seedSeveralChoices });
  for (const name of ['Commodity: Choose', /Wheat/, 'Collection point: Choose', /Shirur yard/])
    await pressControl(name);
  await saveCollection();

  await pressControl('Next farmer');
  await expectText('Choose farmer');
  await pressControl(/Ramesh Patil/);
  await saveCollection();

  const expectedChoices = { commodity: 'Wheat', point_name: 'Shirur yard' };
  await waitFor(async () =>
    expect(await listRows(collections)).toMatchObject([expectedChoices, expectedChoices]),
  );
});

it('restores typed weights after a restart', async () => {
  const { adapters, read } = await openForm();
  await fillFields(typedWeights);
  await waitFor(async () => expect(await read(collectionDraft.get)).toMatchObject({ tare_kg: '5' }));
  screen.unmount();
  mountApp(adapters, 'collections/new');
  expect(await screen.findByLabelText('Gross weight')).toHaveDisplayValue('520');
});

it('keeps the input and says so when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { adapters } = await openForm();
  const connection = await adapters.openDatabase();
  await connection.executeScript(
    `CREATE TRIGGER fail BEFORE INSERT ON sync_items BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );
  await fillFields(typedWeights);
  await pressControl('Save and issue receipt');
  await expectText('Not saved');
  expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('520');
});

describe('location', () => {
  const buildLocation = (permission, watchPosition = () => () => undefined) => ({
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    watchPosition,
  });

  it.each(['blocked', 'granted'])(
    'saves as "No location" without a fix when the permission is %s',
    async (permission) => {
      await openForm({ adapters: { location: buildLocation(permission) } });
      await saveCollection();
      await expectText('No location');
    },
  );

  it('stamps the latest fix', async () => {
    const location = buildLocation('granted', (onFix) => onFix({ lat: 18.52, lng: 73.85, accuracyM: 6 }));
    const { listRows } = await openForm({ adapters: { location } });
    await saveCollection();
    expect(await listRows(collections)).toMatchObject([{ lat: 18.52, lng: 73.85 }]);
  });

  it('explains itself before the system prompt', async () => {
    const location = buildLocation('requestable');
    await openForm({ adapters: { location } });
    await pressControl('Allow');
    await expectText("Use this phone's location?");
    expect(location.requestPermission).not.toHaveBeenCalled();
  });
});

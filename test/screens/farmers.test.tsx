import { screen } from '@testing-library/react-native';

import { farmers } from '../../src/database/tables/farmers';
import { addCollection } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

const typedFields = { Name: 'Sunita Jadhav', Village: 'Pabal', 'Member ID': 'SFP-0007' };

it('explains an empty list and offers to add a farmer', async () => {
  await renderApp({ seed: async () => undefined, path: 'farmers' });
  await expectText('No farmers yet');
  expect(screen.getByRole('button', { name: 'Add farmer' })).toBeOnTheScreen();
});

it('says when a search finds nothing', async () => {
  await renderApp({ path: 'farmers' });
  await fillFields({ 'Name, village, member ID or phone': 'zzz' });
  await expectText('Nothing found');
});

it('opens the detail of a saved farmer', async () => {
  await renderApp({ path: 'farmers/form' });
  await fillFields({ ...typedFields, 'Mobile number': '098220 54321' });
  await pressControl('Save farmer');
  await expectText('+91 98220 54321');
});

it("shows another farmer's member ID as an error of the field", async () => {
  await renderApp({ path: 'farmers/form' });
  await fillFields({ ...typedFields, 'Member ID': 'SFP-0412' });
  await pressControl('Save farmer');
  await expectText('Another farmer already has this member ID.');
});

it('edits a farmer in place', async () => {
  const { listRows } = await renderApp({ path: (ids) => `farmers/${ids.farmer_id}` });
  await pressControl('Edit farmer');
  await fillFields({ Village: 'Nighoj' });
  await pressControl('Save farmer');
  await expectText('Nighoj · SFP-0412');
  expect(await listRows(farmers)).toHaveLength(1);
});

it('does not offer to discard a farmer who is being saved', async () => {
  const { adapters } = await renderApp({ path: 'farmers/form' });
  await fillFields(typedFields);
  jest.spyOn(await adapters.openDatabase(), 'executeStatement').mockReturnValue(new Promise(() => undefined));
  await pressControl('Save farmer');
  await pressControl('Back');
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
});

it('keeps typed input when the user declines to discard it', async () => {
  await renderApp({ path: 'farmers/form' });
  await fillFields(typedFields);
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunita Jadhav');
});

it("lists a farmer's collections", async () => {
  await renderApp({ queue: addCollection, path: (ids) => `farmers/${ids.farmer_id}` });
  await expectText('Wheat A');
});

it('deletes a farmer after a confirmation', async () => {
  await renderApp({ path: 'farmers' });
  await pressControl(/Ramesh Patil/);
  await pressControl('Delete farmer');
  await expectText('Delete Ramesh Patil?');
  await pressControl('Delete farmer');
  await expectText('No farmers yet');
});

it('confirms a deletion with a toast', async () => {
  await renderApp({ path: (ids) => `farmers/${ids.farmer_id}` });
  await pressControl('Delete farmer');
  await expectText('Delete Ramesh Patil?');
  await pressControl('Delete farmer');
  await expectText('Deleted');
});

it.each([
  [{ 'Mobile number': '098220 12345' }, /^This mobile number already belongs to Ramesh Patil/],
  [{ Name: 'ramesh  patil ', Village: 'SHIRUR' }, /^This may be a farmer who is already registered/],
])('warns of a likely duplicate for %j', async (fields, expectedMessage) => {
  await renderApp({ path: 'farmers/form' });
  await fillFields(fields);
  await expectText(expectedMessage);
});

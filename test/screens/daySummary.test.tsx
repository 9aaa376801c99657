import { screen } from '@testing-library/react-native';

import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { addCollection, addCollections, addReferenceData } from '../support/records';
import { expectText, pressControl, renderApp } from '../support/renderApp';
import { addDeductionTerms, moveClockBack } from '../support/reportRecords';

async function addSyncedReceipt(context) {
  const ids = await addReferenceData(context);
  await addCollection(context, ids);
  return ids;
}

function renderDaySummary(options = {}) {
  return renderApp({ roles: ['collector'], seed: addSyncedReceipt, path: 'day-summary', ...options });
}

async function addVoidReceipt(context, ids, reason = 'Wrong weight') {
  await voidCollection(context, await addCollection(context, ids), reason);
}

it("opens from the collector's card on Home", async () => {
  await renderDaySummary({ path: undefined });
  await pressControl(/Day summary/);
  await expectText('1 receipt · 10 bags · 515 kg');
});

it('is not permitted for a field officer', async () => {
  await renderDaySummary({ roles: ['field'] });
  await expectText('Not permitted');
});

it('says that every receipt is synced', async () => {
  await renderDaySummary();
  await expectText(/^All receipts synced/);
});

it('counts the receipts that are not synced', async () => {
  await renderDaySummary({ queue: (context, ids) => addCollections(context, ids, 2) });
  await expectText('2 receipts are not synced yet');
  expect(screen.queryByText(/All receipts synced/)).toBeNull();
});

it('lists a void receipt without counting it', async () => {
  await renderDaySummary({ queue: addVoidReceipt });
  expect(await screen.findByTestId('day-summary')).toHaveTextContent(
    /Amount₹13,132\.50.*Void receipts, not counted: 1.*Wrong weight/,
  );
});

it('shows no net payable without deductions', async () => {
  await renderDaySummary();
  expect(await screen.findByTestId('day-summary')).not.toHaveTextContent(/Net payable/);
});

it('shows the deductions above the net payable', async () => {
  async function queue(context, ids) {
    await addDeductionTerms(context, ids.commodity_id);
    await addCollection(context, ids, { moisture_percent: '14.5' });
  }
  await renderDaySummary({ seed: addReferenceData, queue });
  expect(await screen.findByTestId('day-summary')).toHaveTextContent(
    /₹13,132\.50.*−₹328\.31.*−₹50\.00Net payable₹12,754\.19/,
  );
});

it('steps back to an earlier day', async () => {
  await renderDaySummary({
    queue: (context, ids) => addCollection(moveClockBack(context, 1), ids, { bags: 3 }),
  });
  await pressControl('Previous day');
  await expectText('1 receipt · 3 bags · 515 kg');
});

it('offers nothing to share on a day without receipts', async () => {
  await renderDaySummary({ seed: addReferenceData });
  await expectText('No receipts on this day');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('opens its receipts', async () => {
  await renderDaySummary();
  await pressControl('See the receipts');
  await expectText('Your receipts');
  await expectText('Ramesh Patil');
});

it('is shared as an image', async () => {
  const { adapters } = await renderDaySummary();
  await pressControl('Share');
  expect(adapters.documents.shareViewAsImage).toHaveBeenCalledWith(
    expect.anything(),
    expect.stringMatching(/^day-summary-\d{4}-\d\d-\d\d$/),
  );
});

it("prints the user's text as text", async () => {
  const { adapters } = await renderDaySummary({
    queue: (context, ids) => addVoidReceipt(context, ids, '<b>'),
  });
  await pressControl('Print');
  expect(adapters.documents.printHtml).toHaveBeenCalledWith(expect.stringContaining('&lt;b&gt;'));
});

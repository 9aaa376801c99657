import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storePulledPage } from '../../src/database/pulledRows';
import { deleteFarmer } from '../../src/database/repositories/farmerRepository';
import { reverseEntry } from '../../src/database/repositories/paymentRepository';
import { getProfile } from '../../src/database/repositories/profileRepository';
import { ledgerEntries } from '../../src/database/tables/ledgerTables';
import type { WriteContext } from '../../src/database/writeContext';
import { buildPullResponse } from '../support/FakeServer';
import { addAdvance, addCorrection, addPayment } from '../support/ledgerRecords';
import { addCollection, addFarmer, addReferenceData } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

/** Ramesh Patil has 13,132.50 due. */
async function addDues(context: WriteContext) {
  const ids = await addReferenceData(context);
  await addCollection(context, ids);
  return ids;
}

const renderWithDues = (options = {}) => renderApp({ seed: addDues, ...options });
const findFarmerRow = () => screen.findByRole('button', { name: 'Ramesh Patil' });
const getFormPath = (ids): string => `payments/form?farmerId=${ids.farmer_id}`;
const getAccountPath = (ids): string => `payments/farmers/${ids.farmer_id}`;

async function pullRows(app, overrides: object): Promise<void> {
  app.server.handlers['/changes'] = () => ({ data: buildPullResponse(overrides) });
  await app.setOnline(true);
}

function buildPulledPayment(app, overrides = {}) {
  return {
    id: '7c1f6c58-5f0e-4d53-9d0c-0a4f2f1f7a11',
    farmer_id: app.ids.farmer_id,
    kind: 'payment',
    amount: '3000.00',
    balance_change: '-3000.00',
    entry_date: '2027-01-05',
    mode: 'upi',
    reference: null,
    reason: null,
    reversed_entry_id: null,
    created_by: app.server.member.id,
    created_at: '2027-01-05T06:00:00.000Z',
    ...overrides,
  };
}

describe('access', () => {
  it('shows the admin supplied, paid and due on the farmer', async () => {
    await renderWithDues({
      queue: async (context, ids) => {
        await addAdvance(context, ids.farmer_id, '2000');
        await addPayment(context, ids.farmer_id, '5000');
      },
      path: (ids) => `farmers/${ids.farmer_id}`,
    });
    expect(await screen.findByTestId('balance-card')).toHaveTextContent(
      /Supplied₹13,132.50Paid₹7,000.00Due₹6,132.50/,
    );
  });

  it('names the dues before the admin deletes a farmer', async () => {
    await renderWithDues({ path: (ids) => `farmers/${ids.farmer_id}` });
    await screen.findByTestId('balance-card');
    await pressControl('Delete farmer');
    await expectText(/₹13,132.50 due. It stays under Payments/);
  });

  it('shows a field officer no balance', async () => {
    await renderWithDues({ roles: ['field'], path: (ids) => `farmers/${ids.farmer_id}` });
    await expectText('5.15 quintal');
    expect(screen.queryByTestId('balance-card')).toBeNull();
  });

  it('shows a collector "Not permitted" at the dues list', async () => {
    await renderWithDues({ roles: ['collector'], path: 'payments' });
    await expectText('Not permitted');
  });
});

describe('the dues list', () => {
  it('opens from the Payments tile', async () => {
    await renderWithDues();
    await pressControl(/^Payments/);
    expect(await findFarmerRow()).toHaveTextContent(/₹13,132.50/);
  });

  it('shows the remainder after a part payment', async () => {
    await renderWithDues({ path: 'payments' });
    await pressControl(/Ramesh Patil/);
    await pressControl('Pay');
    await fillFields({ Amount: '5000' });
    await pressControl('Save payment');
    await expectText("Farmer's account");
    await pressControl('Back');
    await expectText('Oldest first');
    await waitFor(async () => expect(await findFarmerRow()).toHaveTextContent(/₹8,132.50/));
  });

  it('follows a pulled payment', async () => {
    const app = await renderWithDues({ path: 'payments' });
    await expectText('₹13,132.50');
    await pullRows(app, { tables: { ledger_entries: [buildPulledPayment(app)] } });
    await expectText('₹10,132.50');
  });

  it('lists a deleted farmer with an outstanding advance', async () => {
    await renderApp({
      queue: async (context, ids) => {
        await addAdvance(context, ids.farmer_id, '2000');
        await deleteFarmer(context, ids.farmer_id);
      },
      path: 'payments',
    });
    await pressControl('To recover', 'radio');
    expect(await findFarmerRow()).toHaveTextContent(/Deleted₹2,000.00/);
  });

  it('says when a search finds nobody', async () => {
    await renderWithDues({ path: 'payments' });
    await fillFields({ 'Name, village, member ID or phone': '100%_' });
    await expectText('Nothing found');
  });

  it('starts an advance for a farmer without a balance', async () => {
    const { listRows } = await renderApp({ path: 'payments' });
    await pressControl('New entry');
    await pressControl(/^Advance/);
    await pressControl(/Ramesh Patil/);
    await fillFields({ Amount: '2,000', Reference: 'V-17' });
    await pressControl('Cheque', 'radio');
    await pressControl('Save advance');
    expect(await listRows(ledgerEntries)).toMatchObject([
      { kind: 'advance', amount: '2000.00', mode: 'cheque', reference: 'V-17' },
    ]);
  });
});

describe('the payment form', () => {
  it('saves the full dues once when Save is tapped twice', async () => {
    const { listRows } = await renderWithDues({ path: getFormPath });
    const button = await screen.findByRole('button', { name: 'Save payment' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await expectText('Saved on this phone');
    expect(await listRows(ledgerEntries)).toMatchObject([{ amount: '13132.50' }]);
  });

  it('saves an amount above the dues after a confirmation', async () => {
    const { listRows } = await renderWithDues({ path: getFormPath });
    await fillFields({ Amount: '14000' });
    await pressControl('Save payment');
    await expectText(/^Ramesh Patil gets ₹867.50 more than is due/);
    await pressControl('Save anyway');
    expect(await listRows(ledgerEntries)).toMatchObject([{ amount: '14000.00' }]);
  });

  it('asks before repeating an amount on the same date', async () => {
    await renderWithDues({
      queue: (context, ids) => addPayment(context, ids.farmer_id, '5000'),
      path: getFormPath,
    });
    await fillFields({ Amount: '5000' });
    await pressControl('Save payment');
    await expectText('Ramesh Patil has already been given ₹5,000.00 on this date.');
  });

  it('asks when a pull lowered the dues while it was open', async () => {
    const app = await renderWithDues({ path: getFormPath });
    await fillFields({ Amount: '5000' });
    await pullRows(app, { tables: { ledger_entries: [buildPulledPayment(app)] } });
    await expectText('₹10,132.50');
    await pressControl('Save payment');
    await expectText(/fell while this form was open. Now: ₹10,132.50 due/);
  });

  it('refuses a future date', async () => {
    const DatePicker = jest.fn(() => null);
    await renderWithDues({ path: getFormPath, adapters: { DatePicker } });
    await pressControl(/^Date:/);
    await act(async () => DatePicker.mock.lastCall[0].onSelect('2199-01-01'));
    await pressControl('Save payment');
    await expectText('Choose today or an earlier date');
  });

  it('warns when the last sync is not recent', async () => {
    await renderWithDues({
      queue: ({ db }) =>
        storePulledPage(db, buildPullResponse({ server_time: '2026-01-05T06:00:00.000Z' }), []),
      path: getFormPath,
    });
    await expectText(/^Last synced: 5 Jan 2026, 11:30/);
  });

  it('asks while the first pull is incomplete', async () => {
    await renderApp({
      queue: async (context) => {
        const { member, organisation } = await getProfile(context.db, context.memberId);
        const profileIds = [member.id, organisation.id];
        await storePulledPage(context.db, buildPullResponse({ is_reset: true, has_more: true }), profileIds);
        await addFarmer(context);
      },
      path: 'payments/form?kind=advance',
    });
    await pressControl(/Ramesh Patil/);
    await fillFields({ Amount: '100' });
    await pressControl('Save advance');
    await expectText('Save anyway');
    await expectText(/still receiving records/);
  });
});

describe('paying several farmers', () => {
  let listRows;

  beforeEach(async () => {
    ({ listRows } = await renderWithDues({
      queue: async (context) => {
        const farmerId = await addFarmer(context, { name: 'Vitthal More', member_code: 'SFP-7' });
        await addCorrection(context, farmerId, '900');
      },
      path: 'payments',
    }));
    await pressControl('Pay several');
    await pressControl('Select all');
    await expectText('2 farmers');
    await pressControl('Continue');
  });

  async function listPaidAmounts(): Promise<string[]> {
    const entries = await listRows(ledgerEntries);
    return entries
      .filter((entry) => entry.kind === 'payment')
      .map((entry) => entry.amount)
      .sort();
  }

  it('saves full and part payments together', async () => {
    await fillFields({ 'Vitthal More · SFP-7': '400' });
    await pressControl('Save 2 payments');
    await expectText('Record ₹13,532.50 (Cash) for 2 farmers?');
    await pressControl('Save');
    expect(await listPaidAmounts()).toEqual(['13132.50', '400.00']);
  });

  it('returns to the dues list without the selection', async () => {
    await pressControl('Save 2 payments');
    await pressControl('Save');
    await expectText('Nothing to pay');
    await expectText('New entry');
  });

  it('leaves out a removed farmer', async () => {
    await pressControl('Remove Ramesh Patil');
    await pressControl('Save 1 payment');
    expect(await listPaidAmounts()).toEqual(['900.00']);
  });

  it('saves nothing while one amount is invalid', async () => {
    await fillFields({ 'Vitthal More · SFP-7': '' });
    await pressControl('Save 2 payments');
    await expectText(/^Correct the amounts that show an error/);
    expect(await listPaidAmounts()).toEqual([]);
  });

  it('keeps the selection when the form is left', async () => {
    await expectText('Save 2 payments');
    await pressControl('Back');
    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('corrections and reversals', () => {
  it('requires the reason of a correction', async () => {
    await renderWithDues({ path: (ids) => `payments/correction?farmerId=${ids.farmer_id}` });
    await fillFields({ Amount: '100' });
    await pressControl('Save correction');
    await expectText('Required');
  });

  it('takes a correction off the dues', async () => {
    await renderWithDues({ path: getAccountPath });
    await pressControl('Add correction');
    await pressControl('Take off dues', 'radio');
    await fillFields({ Amount: '132.50' });
    await pressControl('Wrong weight');
    await pressControl('Save correction');
    await expectText('₹13,000.00 due');
  });

  it('offers no second reversal', async () => {
    await renderWithDues({
      queue: (context, ids) => addPayment(context, ids.farmer_id, '5000'),
      path: getAccountPath,
    });
    await pressControl('−₹5,000.00');
    await pressControl('Reverse entry');
    await pressControl('Wrong amount');
    await pressControl('Reverse this entry');
    await expectText(/^Reversed on/);
    expect(screen.queryByRole('button', { name: 'Reverse entry' })).toBeNull();
  });

  it('names each queued entry in Sync status', async () => {
    await renderWithDues({
      queue: async (context, ids) => {
        await reverseEntry(context, await addAdvance(context, ids.farmer_id, '2000'), 'Wrong farmer');
        await addCorrection(context, ids.farmer_id, '70');
      },
      path: 'sync',
    });
    for (const text of ['Advance', 'Reversal', /Ramesh Patil · \+₹70.00/]) await expectText(text);
  });
});

describe('the statement', () => {
  const getStatementPath = (ids): string => `${getAccountPath(ids)}/statement`;

  it('opens a chosen period with the earlier balance', async () => {
    const { adapters } = await renderWithDues({
      queue: (context, ids) => addAdvance(context, ids.farmer_id, '2000', { entry_date: '2025-06-01' }),
      path: getStatementPath,
    });
    await pressControl('This month', 'radio');
    await pressControl('Print');
    const [printedHtml] = adapters.documents.printHtml.mock.lastCall;
    expect(printedHtml.replace(/(<[^>]+>|\s)+/g, ' ')).toMatch(
      /Opening balance −₹2,000.00 .* ₹13,132.50 ₹11,132.50 .* Closing balance ₹11,132.50 due/,
    );
  });

  it("escapes users' text in the shared document", async () => {
    const { adapters } = await renderWithDues({
      queue: (context, ids) => addCorrection(context, ids.farmer_id, '70', { reason: '<b>100%_' }),
      path: getStatementPath,
    });
    await pressControl('Share');
    expect(adapters.documents.shareHtmlAsPdf.mock.lastCall[0]).toContain('&lt;b&gt;100%_');
  });
});

it('leads from a flag in the review list to its payment', async () => {
  const app = await renderWithDues({ path: 'review' });
  await expectText('Nothing to review');
  const payment = buildPulledPayment(app);
  const flag = {
    id: '0b0e7f0a-2d55-4c53-8a3e-6f1f3f6f9c22',
    table_name: 'ledger_entries',
    row_id: payment.id,
    reason: 'concurrent_payment',
    reviewed: false,
    created_at: payment.created_at,
  };
  await pullRows(app, { tables: { ledger_entries: [payment], review_flags: [flag] } });
  await pressControl('₹3,000.00');
  await expectText('Reverse entry');
});

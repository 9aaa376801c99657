import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp } from '../support/renderApp';

/** Opens an audit log whose only entry is a row that was created with `newValues`. */
async function openLog(tableName, newValues) {
  const { server } = await renderApp({ path: 'audit' });
  await expectText('This needs a network');
  const entry = {
    id: 1,
    member_id: server.member.id,
    table_name: tableName,
    row_id: server.member.id,
    action: 'created',
    previous_values: {},
    new_values: newValues,
    created_at: new Date().toISOString(),
  };
  server.handlers['/audit'] = () => ({ data: { entries: [entry], has_more: false } });
  await pressControl('Try again');
}

async function openHistory(tableName, newValues) {
  await openLog(tableName, newValues);
  await pressControl(/Sagar Bhosale/);
}

it('summarises a new row that has no label', async () => {
  await openLog('ledger_entries', { amount: '2000.00', kind: 'advance' });
  await expectText('₹2,000.00 · Advance');
});

it("shows a ledger entry in the user's words", async () => {
  await openHistory('ledger_entries', { kind: 'advance', mode: 'bank_transfer', balance_change: '-2000.00' });
  await expectText('Kind: Advance');
  await expectText('Paid by: Bank transfer');
  await expectText('Effect on dues: −₹2,000.00');
});

it("shows a receipt's deductions", async () => {
  await openHistory('collections', { amount: '13132.50', handling_charge: '50.00', net_payable: '13082.50' });
  await expectText('Handling charge: ₹50.00');
  await expectText('Net payable: ₹13,082.50');
});

it('shows only the amount of a receipt without deductions', async () => {
  await openHistory('collections', { amount: '13132.50', handling_charge: '0.00', net_payable: '13132.50' });
  await expectText('Amount: ₹13,132.50');
  expect(screen.queryByText(/Handling charge|Net payable/)).toBeNull();
});

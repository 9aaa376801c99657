import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storeServerRows } from '../../src/database/pulledRows';
import { decideRejectedRecord } from '../../src/database/repositories/reviewRepository';
import { syncItems } from '../../src/database/tables/queueTables';
import { rejectedRecords } from '../../src/database/tables/reviewTables';
import { addReferenceData, buildFarmerFields } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

/** Stores an open record of the signed-in member, as a pull would, and returns it. */
async function addRejectedRecord(context, { table_name, action, position = 1, fields }) {
  const payload = { id: context.createUuid(), ...fields };
  const record = {
    id: context.createUuid(),
    position,
    member_id: context.memberId,
    item_id: context.createUuid(),
    table_name,
    op: 'upsert',
    action,
    row_id: payload.id,
    payload,
    error: { code: 'permission_denied', params: {} },
    status: 'open',
    created_at: context.now.toISOString(),
  };
  await storeServerRows(context.db, 'rejected_records', [record]);
  return record;
}

function addRejectedPayment(context, farmerId) {
  return addRejectedRecord(context, {
    table_name: 'ledger_entries',
    action: 'record',
    fields: { farmer_id: farmerId, kind: 'payment', amount: '5000', mode: 'cash', entry_date: '2027-01-10' },
  });
}

function addRejectedReversal(context, payment) {
  return addRejectedRecord(context, {
    table_name: 'ledger_entries',
    action: 'reverse',
    position: 2,
    fields: { reversed_entry_id: payment.row_id, reason: 'Wrong farmer', entry_date: '2027-01-10' },
  });
}

/** Opens Review after the server rejected the acceptance of the record that `seed` returns. */
function openAfterFailedAcceptance(seed, errorCode) {
  return renderApp({
    seed,
    async queue(context, record) {
      await decideRejectedRecord(context, record.id, 'accepted');
      await context.db
        .update(syncItems)
        .set({ status: 'rejected', last_error: { code: errorCode, params: {} } });
      await context.db.update(rejectedRecords).set({ status: 'open' });
    },
    path: 'review',
  });
}

describe('a rejected payment with its reversal', () => {
  async function seedPair(context) {
    const payment = await addRejectedPayment(context, (await addReferenceData(context)).farmer_id);
    await addRejectedReversal(context, payment);
  }

  it('is marked as reversed', async () => {
    await renderApp({ seed: seedPair, path: 'review' });
    await expectText(/^This was reversed afterwards/);
  });

  it('is accepted as a pair', async () => {
    const { listRows } = await renderApp({ seed: seedPair, path: 'review' });
    await pressControl('Accept');
    await expectText('Nothing to review');
    expect(await listRows(rejectedRecords)).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  it('confirms the decision with a haptic', async () => {
    const { adapters } = await renderApp({ seed: seedPair, path: 'review' });
    await pressControl('Accept');
    await waitFor(() => expect(adapters.playSuccessHaptic).toHaveBeenCalledTimes(1));
  });
});

it('disables the acceptance of a reversal while the farmer of its entry is undecided', async () => {
  async function seed(context) {
    const fields = buildFarmerFields();
    const farmer = await addRejectedRecord(context, {
      table_name: 'farmers',
      action: 'save',
      position: 0,
      fields,
    });
    await addRejectedReversal(context, await addRejectedPayment(context, farmer.row_id));
  }
  await renderApp({ seed, path: 'review' });
  await expectText(/^This reverses another entry/);
  expect(screen.getAllByRole('button', { name: 'Accept' }).at(-1)).toBeDisabled();
});

describe('a rejected farmer whose member ID is taken', () => {
  async function seedDuplicate(context) {
    await addReferenceData(context);
    const fields = buildFarmerFields({ name: 'R. Patil' });
    return addRejectedRecord(context, { table_name: 'farmers', action: 'save', fields });
  }

  it('names the farmer who has the ID', async () => {
    await openAfterFailedAcceptance(seedDuplicate, 'duplicate_member_code');
    await expectText('Ramesh Patil · Shirur already has this member ID.');
  });

  it('says what to do if they are the same person', async () => {
    await openAfterFailedAcceptance(seedDuplicate, 'duplicate_member_code');
    await expectText(/Dismiss this farmer and their receipts/);
  });

  it("asks before Android's back button drops a typed ID", async () => {
    await openAfterFailedAcceptance(seedDuplicate, 'duplicate_member_code');
    await pressControl('Change member ID');
    await fillFields({ 'Member ID': 'FREE' });
    await act(async () => void fireEvent(screen.getByLabelText('Member ID'), 'requestClose'));
    await expectText('Discard what you entered?');
  });
});

it('says what to do with a record whose farmer is not registered', async () => {
  await openAfterFailedAcceptance(
    (context) => addRejectedPayment(context, context.createUuid()),
    'reference_not_found',
  );
  await expectText(/^Its farmer is not registered/);
});

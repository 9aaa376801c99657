import { gunzipSync } from 'node:zlib';

import { screen, waitFor } from '@testing-library/react-native';

import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { syncItems } from '../../src/database/tables/queueTables';
import { buildErrorResponse, buildPullResponse } from '../support/FakeServer';
import { addCollection, addFarmer, buildFarmerFields } from '../support/records';
import { expectText, pressControl, renderApp } from '../support/renderApp';

const queueFarmer = (context) => addFarmer(context, { name: 'Sunita Jadhav', member_code: 'TAKEN' });

async function renderRejectedFarmer(queue = queueFarmer) {
  const { server, setOnline } = await renderApp({ queue, path: 'sync' });
  await expectText('Pending');
  const error = { code: 'duplicate_member_code', params: {} };
  server.handlers['/changes'] = () => ({ data: buildPullResponse() });
  server.handlers['/sync'] = ({ data }) => ({
    data: {
      version: 1,
      sync_epoch: buildPullResponse().sync_epoch,
      results: JSON.parse(gunzipSync(data)).items.map(({ id, depends_on }) => ({
        id,
        status: 'rejected',
        error: depends_on ? { code: 'dependency_rejected', params: {} } : error,
      })),
    },
  });
  await setOnline(true);
}

it('lists a waiting collection', async () => {
  await renderApp({ queue: addCollection, path: 'sync' });
  await expectText(/^Ramesh Patil · 515 kg/);
});

it('offers a retry when the server is unreachable', async () => {
  const { setOnline } = await renderApp({ queue: addCollection, path: 'sync' });
  await expectText('Pending');
  await setOnline(true);
  await expectText('Could not reach the server. Check the network and try again.');
  expect(screen.getByRole('button', { name: 'Retry now' })).toBeEnabled();
});

it('explains a rejection', async () => {
  await renderRejectedFarmer();
  await expectText('Another farmer already has this member ID.');
});

it('says that a rejected replay is sent again automatically', async () => {
  await renderRejectedFarmer(async (context) => {
    await queueFarmer(context);
    await context.db.update(syncItems).set({ replay_until: '2199-01-01T00:00:00.000Z' });
  });
  await expectText(/^The server was restored from a backup/);
});

it('says what to do with the receipts of a farmer whose member ID is taken', async () => {
  await renderRejectedFarmer(async (context, ids) =>
    addCollection(context, { ...ids, farmer_id: await queueFarmer(context) }),
  );
  await expectText(/^Give this farmer an unused member ID/);
});

it('opens a rejected farmer for correction', async () => {
  await renderRejectedFarmer();
  await pressControl('Edit and retry');
  expect(await screen.findByLabelText('Member ID')).toHaveDisplayValue('TAKEN');
});

it('starts the correction of a rejected farmer from their latest edit', async () => {
  await renderRejectedFarmer(async (context) => {
    const id = await queueFarmer(context);
    await saveFarmer(context, id, buildFarmerFields({ member_code: 'TAKEN', bank_last4: '2468' }));
  });
  await pressControl('Edit and retry');
  expect(await screen.findByLabelText('Bank account, last 4 digits')).toHaveDisplayValue('2468');
});

it('discards a rejected change after a confirmation', async () => {
  await renderRejectedFarmer();
  await pressControl('Discard');
  await expectText('Discard this change?');
  await pressControl('Discard');
  await expectText('Nothing to send');
});

it('warns of unsynced changes before signing out', async () => {
  await renderApp({ queue: addCollection, path: 'profile' });
  await pressControl('Sign out');
  await expectText('1 change has not synced');
});

describe('a deactivated member', () => {
  async function renderDeactivatedApp() {
    const app = await renderApp({ queue: addCollection });
    await expectText('Offline. 1 change waiting to sync');
    app.server.handlers['/sync'] = () => buildErrorResponse(403, 'member_deactivated');
    await app.setOnline(true);
    await expectText('Records not synced');
    return app;
  }

  it('shares the unsynced receipts', async () => {
    const { adapters } = await renderDeactivatedApp();
    await pressControl('Share the list');
    await waitFor(() =>
      expect(adapters.documents.shareHtmlAsPdf.mock.lastCall[0]).toMatch(
        /Ramesh Patil.*SFP-K7-.*₹13,132\.50/,
      ),
    );
  });

  it('is told the reason after signing out', async () => {
    await renderDeactivatedApp();
    await pressControl('Sign out');
    await expectText('Your account was deactivated. Speak to your admin.');
  });
});

import { screen } from '@testing-library/react-native';

import { buildPullResponse } from '../support/FakeServer';
import { addCollections } from '../support/records';
import { expectText, pressControl, renderApp } from '../support/renderApp';

it('shows a collector one tile', async () => {
  await renderApp({ roles: ['collector'] });
  expect(await screen.findByTestId('home-tile')).toHaveTextContent(/^Collections/);
});

it('counts the waiting changes in the offline banner', async () => {
  await renderApp({ queue: (context, ids) => addCollections(context, ids, 3) });
  await expectText('Offline. 3 changes waiting to sync');
});

it("totals today's collections", async () => {
  await renderApp({ queue: (context, ids) => addCollections(context, ids, 2) });
  await expectText('₹26,265.00 · 2 receipts');
});

it.each(['trips', 'farmers', 'settings/rates'])(
  'shows a collector "Not permitted" at the link %s',
  async (path) => {
    await renderApp({ roles: ['collector'], path });
    await expectText('Not permitted');
  },
);

it('leads from an unknown link to Home', async () => {
  await renderApp({ path: 'unknown' });
  await pressControl('Go to Home');
  await expectText('Sahyog FPC');
});

it('guards an open screen once a pull removes its role', async () => {
  const { server, setOnline } = await renderApp({ roles: ['field'], path: 'farmers' });
  await expectText('Ramesh Patil');
  server.handlers['/changes'] = () => ({
    data: buildPullResponse({ tables: { members: [{ ...server.member, roles: ['collector'] }] } }),
  });
  await setOnline(true);
  await expectText('Not permitted');
});

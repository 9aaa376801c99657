import { screen } from '@testing-library/react-native';

import { installBaselineFiles } from '../support/baselineDevice';
import { createCoreAdapters } from '../support/createOfflineSession';
import { FakeServer } from '../support/FakeServer';
import { createFakeAdapters, expectText, mountApp, pressControl } from '../support/renderApp';

async function renderUpgradedApp(path) {
  const { adapters } = createFakeAdapters(createCoreAdapters(new FakeServer([])));
  await installBaselineFiles(adapters);
  mountApp(adapters, path);
}

it('lists the items that the first version queued', async () => {
  await renderUpgradedApp('sync');
  await expectText(/^Ramesh Patil · 100.35 kg/);
});

it('issues a receipt from a draft of the first version', async () => {
  await renderUpgradedApp('collections/new');
  await pressControl('Save and issue receipt');
  expect(await screen.findByTestId('receipt')).toHaveTextContent(/₹5,151.00/);
});

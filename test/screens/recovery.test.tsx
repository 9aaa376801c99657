import { screen, waitFor } from '@testing-library/react-native';

import { collections } from '../../src/database/tables/collections';
import { createFakePhotoSource } from '../support/createFakePhotoSource';
import { addFarm } from '../support/farms';
import { fillStorage } from '../support/fillStorage';
import { addCollection, addFarmer } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

const STORAGE_FULL_MESSAGE = "This phone's storage is full. Delete some videos or photos, then try again.";
const RECOVERY_TITLE = 'This screen stopped working';

afterEach(() => jest.restoreAllMocks());

describe('with full storage', () => {
  async function failCollectionSave() {
    const app = await renderApp({ roles: ['collector'], path: 'collections/new' });
    await pressControl(/Ramesh Patil/);
    await fillFields({ Bags: '10', 'Gross weight': '520', Tare: '5' });
    const freeStorage = await fillStorage(await app.adapters.openDatabase());
    await pressControl('Save and issue receipt');
    await expectText('Not saved');
    return { ...app, freeStorage };
  }

  it('says why a collection was not saved', async () => {
    await failCollectionSave();
    await expectText(STORAGE_FULL_MESSAGE);
  });

  it('keeps the typed weight', async () => {
    await failCollectionSave();
    expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('520');
  });

  it('stores no part of the collection', async () => {
    const { listRows } = await failCollectionSave();
    expect(await listRows(collections)).toEqual([]);
  });

  it('issues the first receipt number once there is space', async () => {
    const { freeStorage, listRows } = await failCollectionSave();
    await freeStorage();
    await pressControl('Save and issue receipt');
    await screen.findByTestId('receipt');
    expect(await listRows(collections)).toMatchObject([{ receipt_no: expect.stringMatching(/-0*1$/) }]);
  });

  it('says why a photo was not added', async () => {
    const photoSource = createFakePhotoSource({
      pickImages: async () => ['file:///gallery.jpg'],
      compressImage: () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)')),
    });
    await renderApp({
      seed: async (context) => addFarm(context, await addFarmer(context)),
      path: (farmId) => `observations/new?farmId=${farmId}`,
      adapters: { photoSource },
    });
    await pressControl('Gallery');
    await expectText(STORAGE_FULL_MESSAGE);
  });
});

it('explains the reply of a captive portal', async () => {
  const { server, setOnline } = await renderApp({ queue: addCollection, path: 'sync' });
  server.handlers['/sync'] = () => ({ headers: {}, data: '<html>Log in</html>' });
  await expectText('Pending');
  await setOnline(true);
  await expectText('The server did not answer properly. If this Wi-Fi needs a login, finish that first.');
});

describe('after a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  async function openFailingScreen(options) {
    const DatePicker = jest.fn(() => {
      throw new Error('Rendering failed');
    });
    const app = await renderApp({
      seed: async (context) => addFarm(context, await addFarmer(context)),
      path: (farmId) => `farms/${farmId}/season`,
      adapters: { DatePicker },
      ...options,
    });
    await pressControl(/Sowing date/);
    await expectText(RECOVERY_TITLE);
    return app;
  }

  it('shows the screen again on "Try again"', async () => {
    await openFailingScreen();
    await pressControl('Try again');
    expect(await screen.findByRole('button', { name: /Sowing date/ })).toBeOnTheScreen();
  });

  it('returns to the previous screen on "Go back"', async () => {
    await openFailingScreen();
    await pressControl('Go back');
    await waitFor(() => expect(screen.queryByText(RECOVERY_TITLE)).toBeNull());
    await expectText('Sahyog FPC');
  });

  it('keeps syncing the queue', async () => {
    const { server, setOnline } = await openFailingScreen({ queue: (context) => addFarmer(context) });
    await setOnline(true);
    await waitFor(() => expect(server.requests.map(({ url }) => url)).toContain('/sync'));
  });

  it('replaces the splash screen when the error is outside any screen', async () => {
    const subscribe = () => {
      throw new Error('Subscribing failed');
    };
    const { adapters } = await renderApp({ adapters: { network: { subscribe } } });
    await expectText(RECOVERY_TITLE);
    expect(adapters.hideSplashScreen).toHaveBeenCalled();
  });
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import { createFakeFileAdapters } from './createFakeFileAdapters';
import { createFakeMapAdapters } from './createFakeMapAdapters';
import { createFakePhotoSource } from './createFakePhotoSource';
import { createCoreAdapters, createOfflineSession } from './createOfflineSession';
import { FakeServer } from './FakeServer';
import { addReferenceData } from './records';

export function createFakeAdapters(coreAdapters, overrides) {
  const networkListeners = new Set();
  const adapters = {
    ...coreAdapters,
    ...createFakeFileAdapters(),
    ...createFakeMapAdapters(),
    getPreferredLanguages: () => ['en'],
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(false);
        return () => networkListeners.delete(listener);
      },
    },
    location: {
      getPermission: async () => 'blocked',
      requestPermission: async () => 'blocked',
      watchPosition: jest.fn(),
    },
    photoSource: createFakePhotoSource(),
    documents: { shareViewAsImage: jest.fn(), shareHtmlAsPdf: jest.fn(), printHtml: jest.fn() },
    qrScanner: { getPermission: async () => 'blocked', requestPermission: jest.fn(), Preview: () => null },
    DatePicker: () => null,
    openSystemSettings: jest.fn(),
    playSuccessHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
  const setOnline = (isOnline) => act(async () => networkListeners.forEach((listener) => listener(isOnline)));
  return { adapters, setOnline };
}

/** Mounts the whole app at the deep link `path`. Mounting again with the same adapters is a restart. */
export function mountApp(adapters, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `kothar://${path}` : null);
  render(<App adapters={adapters} />);
}

export function renderSignedOutApp({ adapters: overrides } = {}) {
  const server = new FakeServer(['collector']);
  const { adapters } = createFakeAdapters(createCoreAdapters(server), overrides);
  mountApp(adapters);
  return { server, adapters };
}

/**
 * Mounts the app offline and signed in. The rows of `seed` are synced, and those of `queue` wait to sync.
 * `queue` and a function as `path` receive what `seed` returned.
 */
export async function renderApp({
  roles = ['admin'],
  seed = addReferenceData,
  queue,
  path,
  adapters: overrides,
} = {}) {
  const offlineSession = await createOfflineSession(roles);
  const ids = await offlineSession.addSyncedRows(seed);
  if (queue) await offlineSession.write((context) => queue(context, ids));
  const { adapters, setOnline } = createFakeAdapters(offlineSession.adapters, overrides);
  mountApp(adapters, typeof path === 'function' ? path(ids) : path);

  const listRows = (table) => offlineSession.read((db) => db.select().from(table));
  return { ids, adapters, setOnline, listRows, server: offlineSession.server, read: offlineSession.read };
}

/** Presses the last match, which belongs to the topmost screen or dialog. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}

export async function expectText(text) {
  expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();
}

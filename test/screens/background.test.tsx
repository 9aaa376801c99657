import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { collectionDraft } from '../../src/components/collections/form/collectionFormSchema';
import { fillFields, pressControl, renderApp } from '../support/renderApp';

/** Returns a function that tells every current listener that the app is in the background. */
function mockAppState() {
  const listeners = new Set<(appState: 'background') => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return () => act(async () => listeners.forEach((listener) => listener('background')));
}

afterEach(() => jest.useRealTimers());

it('stores the last keystrokes of a form when timers stop in the background', async () => {
  const moveToBackground = mockAppState();
  const { read } = await renderApp({ roles: ['collector'], path: 'collections/new' });
  await pressControl(/Ramesh Patil/);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await fillFields({ 'Gross weight': '520' });
  await moveToBackground();
  expect(await read(collectionDraft.get)).toMatchObject({ gross_kg: '520' });
});

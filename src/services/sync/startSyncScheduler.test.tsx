import { AppState } from 'react-native';

import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { buildPullResponse } from '../../../test/support/FakeServer';
import { startSyncScheduler } from './startSyncScheduler';

let server, session, reportNetworkState, stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, session } = await createOfflineSession());
  server.handlers['/changes'] = () => ({ data: buildPullResponse() });
  const network = {
    subscribe(listener) {
      reportNetworkState = listener;
      listener(true);
      return () => undefined;
    },
  };
  stopScheduler = startSyncScheduler(session, network);
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

it.each([
  ['a write', () => session.write(async () => undefined)],
  ['a reconnect', () => reportNetworkState(true)],
  ['a return to the foreground', () => AppState.addEventListener.mock.lastCall[1]('active')],
  ['60 s', () => jest.advanceTimersByTimeAsync(60_000)],
])('syncs after %s', async (_name, trigger) => {
  await trigger();
  await jest.advanceTimersByTimeAsync(0);
  expect(server.requests).toHaveLength(1);
});

it('makes no request while offline', async () => {
  reportNetworkState(false);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(server.requests).toEqual([]);
});

it('retries after 2, 4 and 8 s at the longest', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  delete server.handlers['/changes'];
  reportNetworkState(true);
  await jest.advanceTimersByTimeAsync(14_000);
  expect(server.requests).toHaveLength(4);
});

it('limits each request to 15 s', async () => {
  await session.syncService.synchronize();
  expect(server.requests).toMatchObject([{ timeout: 15_000 }]);
});

import { AxiosError } from 'axios';

import { createHttpClient } from './createHttpClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function sendFailingRequest(durationMs) {
  const adapter = async (config) => {
    jest.advanceTimersByTime(durationMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  return createHttpClient({ adapter }).get('/changes');
}

it('takes a network error at the time limit for a timeout', async () => {
  await expect(sendFailingRequest(15_000)).rejects.toMatchObject({ code: 'timeout' });
});

it('reports an earlier network error as such', async () => {
  await expect(sendFailingRequest(3000)).rejects.toMatchObject({ code: 'network_error' });
});

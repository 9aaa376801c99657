import { screen } from '@testing-library/react-native';

import { createTimeoutError } from '../support/devices';
import { buildErrorResponse } from '../support/FakeServer';
import { expectText, fillFields, mountApp, pressControl, renderSignedOutApp } from '../support/renderApp';

async function requestCode(phoneNumber = '90000 00003') {
  await fillFields({ 'Registered mobile number': phoneNumber });
  await pressControl('Send code');
}

it('refuses a short number without a request', async () => {
  const { server } = renderSignedOutApp();
  await requestCode('90000');
  await expectText('Enter a 10-digit mobile number');
  expect(server.requests).toEqual([]);
});

it('signs in with a code from a pasted message', async () => {
  const { server } = renderSignedOutApp();
  await requestCode();
  await fillFields({ '6-digit code': 'Valid for 5 minutes: 482913' });
  await expectText('Sahyog FPC');
  expect(JSON.parse(server.requests[1].data)).toEqual({ phone: '+919000000003', code: '482913' });
});

it('shows the tries left after an incorrect code', async () => {
  const { server } = renderSignedOutApp();
  server.handlers['/auth/otp/verify'] = () => buildErrorResponse(400, 'otp_incorrect', { count: 4 });
  await requestCode();
  await fillFields({ '6-digit code': '111111' });
  await expectText('Wrong code. 4 tries left.');
});

it('keeps the code for a retry after a timeout', async () => {
  const { server } = renderSignedOutApp();
  server.handlers['/auth/otp/verify'] = () => Promise.reject(createTimeoutError());
  await requestCode();
  await fillFields({ '6-digit code': '482913' });
  await expectText('The network is too slow right now. Try again.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

it("offers a new code when the server's resend interval ends", async () => {
  const { server } = renderSignedOutApp();
  server.handlers['/auth/otp/request'] = () =>
    buildErrorResponse(429, 'otp_resend_too_soon', { retry_after_seconds: 2, channel: 'sms' });
  await requestCode();
  await expectText(/^You can ask for a new code in \d s$/);
  await expectText('Send a new code');
});

it("starts in the device's language", async () => {
  renderSignedOutApp({ adapters: { getPreferredLanguages: () => ['ta', 'mr'] } });
  await expectText('कोड पाठवा');
});

it('keeps the chosen language after a restart', async () => {
  const { adapters } = renderSignedOutApp();
  await pressControl('हिन्दी', 'radio');
  screen.unmount();
  mountApp(adapters);
  await expectText('कोड भेजें');
});

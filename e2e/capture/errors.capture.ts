import { randomUUID } from 'node:crypto';

import { demoLogins, test } from './support/fixtures';

/** Runs in the page. Only a receipt's coordinates are formatted to 5 decimals, so only that screen throws. */
function breakCoordinateFormatting() {
  const { toFixed } = Number.prototype;
  // eslint-disable-next-line no-extend-native -- the page is discarded after the scenario
  Number.prototype.toFixed = function (decimalPlaces) {
    if (decimalPlaces === 5) throw new Error('Simulated render error');
    return toFixed.call(this, decimalPlaces);
  };
}

test('error pages', async ({ app, page, t }) => {
  await app.signIn(demoLogins.collector);
  await app.openPath('/trips');
  await app.capture('trips-route-not-permitted');
  await app.openPath('/no-such-page');
  await app.capture('page-not-found');
  await app.openPath(`/collections/${randomUUID()}`);
  await app.capture('receipt-not-found');

  await app.openPath('/collections');
  await page.evaluate(breakCoordinateFormatting);
  await app.getButton('₹').first().click();
  await app.getText(t('recovery.title')).waitFor();
  await app.capture('recovery-failure');
});

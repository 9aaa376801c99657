import { findLatestObservation } from './steps/farms';
import { demoLogins, expect, test } from './support/fixtures';

const WEATHER_URL = '**/api/weather*';

test('weather card', async ({ app, page, demo, t }) => {
  const { farm_id: farmId } = await findLatestObservation(demo);
  const heldRoutes = [];
  await page.route(WEATHER_URL, (route) => heldRoutes.push(route));
  await app.signIn(demoLogins.field);
  await app.openPath(`/farms/${farmId}`);
  await app.capture('weather-loading');
  await heldRoutes[0].abort();
  await expect(app.getText(t('weather.unavailable.failed'))).toBeVisible();
  await app.capture('weather-failure');
  await page.unroute(WEATHER_URL);
  await app.pressButton(t('common.retry'));
  await expect(app.getText(t('weather.now'))).toBeVisible();
  await app.capture('weather-filled');
});

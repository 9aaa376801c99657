import { MAX_EXPORT_ROW_COUNT } from '../../domain/exports';
import { selectChip } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { demoLogins, test } from './support/fixtures';

const REGISTER_URL = '**/exports/registers/**';
const ROW_COUNTS_URL = '**/exports/row-counts*';

test('exports', async ({ app, page, t }) => {
  const exportCollections = () => app.pressButton(t('exports.files.collections.description'));
  await app.signIn(demoLogins.admin);
  await app.openPath('/exports');
  await app.capture('exports-filled');
  await page.route(REGISTER_URL, (route) => route.abort(), { times: 1 });
  await exportCollections();
  await app.capture('exports-download-failure');
  await page.route(REGISTER_URL, () => undefined);
  await exportCollections();
  await app.capture('exports-preparing');
  await app.pressButton(t('exports.cancel'));
  await page.route(ROW_COUNTS_URL, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), collections: MAX_EXPORT_ROW_COUNT + 1, trips: 0 };
    await route.fulfill({ response, json });
  });
  await selectChip(app, t('reports.periods.year'));
  await app.capture('exports-too-large');
  await page.route(ROW_COUNTS_URL, (route) => route.abort());
  await selectChip(app, t('reports.periods.today'));
  await app.capture('exports-failure');
  await setAirplaneMode(app, true);
  await app.capture('exports-offline');
});

test('exports of a new organisation', async ({ app, organisation }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/exports');
  await app.capture('exports-empty');
});

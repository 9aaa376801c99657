import { randomUUID } from 'node:crypto';

import { selectChip } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { demoLogins, test } from './support/fixtures';

test('audit log and record history', async ({ app, demo, t }) => {
  const [trip] = await demo.runSql(`SELECT id FROM trips WHERE status = 'delivered' LIMIT 1`);
  const [collection] = await demo.runSql(`SELECT id FROM collections WHERE status <> 'recorded' LIMIT 1`);
  await app.signIn(demoLogins.admin);
  await app.openPath('/audit');
  await app.capture('audit-filled');
  await selectChip(app, t('audit.tables.trips'));
  await app.capture('audit-filtered');
  await app.pressButton(t('audit.everyone'));
  await app.capture('audit-member-choice');
  await app.pressButton(app.getName('Prakash Jagtap'));
  await app.capture('audit-no-results');

  await app.openPath(`/audit/${trip.id}`);
  await app.capture('record-history-of-trip');
  await app.openPath(`/audit/${collection.id}`);
  await app.capture('record-history-of-receipt');
  await app.openPath(`/audit/${randomUUID()}`);
  await app.capture('record-history-empty');
  await setAirplaneMode(app, true);
  await app.openPath('/audit');
  await app.capture('audit-offline');
});

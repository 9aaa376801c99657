import { addCollection } from '../../test/support/records';
import { expect, test } from '../support/fixtures';

test("opens an agent's receipt from the report while offline", async ({ app, context, organisation }) => {
  const ids = await organisation.addReferenceData();
  const agentDevice = await organisation.createDevice(await organisation.addMember(['collector']));
  await agentDevice.write((writeContext) => addCollection(writeContext, ids));
  await agentDevice.synchronize();
  await app.signIn(organisation.admin);
  await context.setOffline(true);

  await app.openTab('Reports');
  await app.pressButton(/^Sagar Bhosale/);
  await app.pressButton(/^Ramesh Patil/);

  await expect(app.getText('Received by')).toBeVisible();
});

test('warns the admin of an agent who has not synced for two days', async ({ app, organisation }) => {
  await organisation.createDevice(await organisation.addMember(['collector']));
  await organisation.runSql(`UPDATE devices SET last_synced_at = now() - interval '2 days'`);

  await app.signIn(organisation.admin);

  await expect(app.getText('1 agent has not synced for over a day')).toBeVisible();
});

test("shares a collector's day summary as an image", async ({ app, page, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['collector']));
  await app.fillCollection();
  await app.pressButton('Save and issue receipt');
  await expect(app.getButton('Next farmer')).toBeVisible();
  await page.goto('/day-summary');
  await expect(app.getText('1 receipt · 10 bags · 515 kg')).toBeVisible();

  const download = page.waitForEvent('download');
  await app.pressButton('Share');

  expect((await download).suggestedFilename()).toMatch(/^day-summary-.*\.png$/);
});

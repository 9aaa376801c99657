import { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

test("shows a deactivated member's unsynced receipt, and syncs it after reactivation", async ({
  app,
  context,
  browser,
  backend,
  baseURL,
  organisation,
}) => {
  test.setTimeout(180_000);
  await organisation.addReferenceData();
  const collector = await organisation.addMember(['collector']);
  const isCollectorActive = async () =>
    (await organisation.listServerRows('members')).find(({ id }) => id === collector.id).active;
  await app.signIn(collector);
  await context.setOffline(true);
  await app.fillCollection();
  await app.pressButton('Save and issue receipt');
  await expect(app.getText('Saved on this phone')).toBeVisible();

  const adminApp = new AppPage(await browser.newPage({ baseURL }), backend);
  await adminApp.signIn(organisation.admin);
  await adminApp.pressButton(/^Members/);
  await adminApp.pressButton(collector.name);
  await adminApp.pressButton('Deactivate');
  await expect(adminApp.getText(/^Last synced: /).last()).toBeVisible();
  await adminApp.pressButton('Deactivate this member');
  await expect.poll(isCollectorActive).toBe(false);

  await context.setOffline(false);
  await expect(app.getText('Your account was deactivated')).toBeVisible();
  await expect(app.getText(/₹13,132\.50/)).toBeVisible();
  await app.pressButton('Sign out');
  await expect(app.getButton('Send code')).toBeVisible();
  expect(await organisation.listServerRows('collections')).toEqual([]);

  await adminApp.pressButton('Reactivate');
  await expect.poll(isCollectorActive).toBe(true);
  await app.signIn(collector);

  expect(await organisation.listServerRows('collections')).toMatchObject([{ amount: '13132.50' }]);
  await adminApp.page.close();
});

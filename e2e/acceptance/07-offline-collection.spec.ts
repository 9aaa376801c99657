import { expect, test } from '../support/fixtures';

test('queues a collection offline and syncs it on reconnect', async ({ app, context, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['collector']));

  await context.setOffline(true);
  await app.pressButton('Collections');
  await app.fillCollection();
  await app.pressButton('Save and issue receipt');
  await expect(app.getText('Receipt')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getButton('Ramesh Patil')).toContainText('Pending');
  await app.pressButton('Back');
  await expect(app.getText('Offline. 1 change waiting to sync')).toBeVisible();
  expect(await organisation.listServerRows('collections')).toEqual([]);

  await context.setOffline(false);

  await expect(app.getText('0 changes waiting to sync')).toBeVisible();
  expect(await organisation.listServerRows('collections')).toMatchObject([
    { net_kg: '515.00', amount: '13132.50' },
  ]);
});

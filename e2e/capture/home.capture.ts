import { demoLogins, test } from './support/fixtures';

for (const [role, login] of Object.entries(demoLogins)) {
  test(`home of the ${role} role`, async ({ app }) => {
    await app.signIn(login);
    await app.capture(`home-${role}`);
  });
}

test('a new organisation', async ({ app, organisation, t }) => {
  await app.signIn(organisation.admin);
  await app.capture('home-new-organisation');
  await app.openPath('/farmers');
  await app.capture('farmers-empty');
  await app.openPath('/collections');
  await app.capture('collections-empty');
  await app.pressButton(t('collections.new'));
  await app.capture('collection-form-no-commodity');
  await app.openPath('/review');
  await app.capture('review-empty');
});

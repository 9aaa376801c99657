import { expect, test } from '../support/fixtures';

test('starts the next member on their own Home', async ({ app, page, organisation }) => {
  await app.signIn(organisation.admin);
  await app.signOut();

  await app.submitSignIn(await organisation.addMember(['collector']));

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(app.getText('Collection agent')).toBeVisible();
});

import { addFarmer } from '../../test/support/records';
import { expect, test } from '../support/fixtures';

test('a search of a scrolled list shows its results from the top', async ({ app, page, organisation }) => {
  await organisation.writeAsAdmin(async (context) => {
    for (let index = 10; index < 90; index += 1)
      await addFarmer(context, { name: `${index < 50 ? 'Anil' : 'Baban'} ${index}`, phone: null });
  });
  await app.signIn(organisation.admin);
  await app.pressButton(/^Farmers/);
  await app.getText('Anil 10').hover();
  await page.mouse.wheel(0, 1500);
  await expect(app.getText('Anil 10')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('Baban');

  await expect(app.getText('Baban 50')).toBeInViewport();
});

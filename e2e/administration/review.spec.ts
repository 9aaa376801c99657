import { addCollection, addFarmer } from '../../test/support/records';
import { expect, test } from '../support/fixtures';

test('accepts a receipt after giving its new farmer a free member ID', async ({
  app,
  organisation,
  page,
}) => {
  const ids = await organisation.addReferenceData();
  const member = await organisation.addMember(['field', 'collector']);
  const device = await organisation.createDevice(member);
  await device.write(async (context) => {
    const farmerId = await addFarmer(context, { name: 'Sunita Jadhav', member_code: 'TAKEN' });
    await addCollection(context, { ...ids, farmer_id: farmerId });
  });
  await organisation.writeAsAdmin((context) => addFarmer(context, { member_code: 'TAKEN' }));
  await organisation.setMemberRoles(member, ['collector']);
  await device.synchronize();
  await app.signIn(organisation.admin);
  await app.pressButton('2 records to review');
  const acceptButtons = page.getByRole('button', { name: 'Accept', exact: true });

  await expect(app.getText('First accept the new farmer Sunita Jadhav.')).toBeVisible();
  await acceptButtons.first().click();
  await expect(app.getButton('Change member ID')).toBeVisible();
  await app.pressButton('Change member ID');
  await app.fillFields({ 'Member ID': 'FREE' });
  await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(acceptButtons).toHaveCount(1);
  await acceptButtons.click();

  await expect.poll(() => organisation.listServerRows('collections')).toHaveLength(1);
});

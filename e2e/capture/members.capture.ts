import { setAirplaneMode } from './steps/network';
import { findMemberId } from './steps/rows';
import { demoLogins, expect, test } from './support/fixtures';

test('member list and form', async ({ app, page, organisation, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath('/members');
  await app.capture('members-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('members-no-results');

  await app.pressButton(t('members.invite'));
  await app.capture('member-form-empty');
  await app.pressButton(t('members.saveInvitation'));
  await app.capture('member-form-validation-error');
  // The server rejects this number, because a member of another organisation has it.
  await app.fillFields({
    [t('fields.name')]: app.getName('Dilip Kadam'),
    [t('fields.phone')]: organisation.admin.phoneNumber,
    [t('fields.email')]: 'dilip.kadam.deshmukh@sahyog-producers.example.org',
  });
  for (const role of ['field', 'collector', 'warehouse'])
    await page.getByRole('checkbox', { name: t(`roles.${role}`) }).click();
  await setAirplaneMode(app, true);
  await app.pressButton(t('members.saveInvitation'));
  await app.capture('member-offline-pending');
  await setAirplaneMode(app, false);
  await expect(app.getText(t('errors.phone_unavailable'))).toBeVisible();
  await app.capture('member-rejected');
  await app.pressButton(t('members.edit'));
  await app.capture('member-form-rejected');
  await app.openPath('/members');
  await app.capture('members-rejected');
});

test('member with farms and devices', async ({ app, page, demo, t }) => {
  const officerId = await findMemberId(demo, demoLogins.field);

  await demo.addMember(['field'], app.getName('Dilip Kadam'));
  await demo.createDevice(demoLogins.field);
  await app.signIn(demoLogins.admin);
  await app.openPath(`/members/${officerId}`);
  await app.capture('member-filled');
  await app.pressButton(t('devices.revoke'));
  await app.capture('member-device-sign-out-confirmation');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('members.assignFarms'));
  await app.capture('assign-farms-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('assign-farms-no-results');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('members.deactivate'));
  await app.capture('deactivate-member-filled');
  await app.pressButton(t('members.deactivateConfirm'));
  await app.capture('member-deactivated');
  await app.pressButton(t('members.reassignFarms'));
  await app.capture('reassign-farms-filled');

  await app.openPath(`/members/form?memberId=${await findMemberId(demo, demoLogins.admin)}`);
  for (const role of ['admin', 'field'])
    await page.getByRole('checkbox', { name: t(`roles.${role}`) }).click();
  await app.pressButton(t('common.save'));
  await app.capture('member-form-admin-role-confirmation');
});

test('member of a new organisation', async ({ app, organisation, t }) => {
  const officer = await organisation.addMember(['field'], app.getName('Prakash Jagtap'));
  await app.signIn(organisation.admin);
  await app.openPath(`/members/${officer.id}`);
  await app.capture('member-never-signed-in');
  await app.pressButton(t('members.assignFarms'));
  await app.capture('assign-farms-empty');
});

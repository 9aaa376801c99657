import { getBusinessDate } from '../../domain/date';
import { reverseEntry } from '../../src/database/repositories/paymentRepository';
import { addPayment } from '../../test/support/ledgerRecords';
import { addCollection, addFarmer, addRate } from '../../test/support/records';
import { findRowId } from './steps/rows';
import { demoLogins, test } from './support/fixtures';

async function findDemoIds(app, demo) {
  return {
    farmer_id: await findRowId(demo, 'farmers', `member_code = 'SFP-0001'`),
    commodity_id: await findRowId(demo, 'commodities', `name = '${app.getName('Wheat')}'`),
    collection_point_id: await findRowId(demo, 'collection_points', `name = '${app.getName('Shirur yard')}'`),
  };
}

test('records to review', async ({ app, page, demo, t }) => {
  const ids = await findDemoIds(app, demo);
  const member = await demo.addMember(['admin'], app.getName('Dilip Kadam'));
  const device = await demo.createDevice(member);
  await device.write(async (context) => {
    await addCollection(context, ids);
    const name = `Sunita ${app.getName('Jadhav')}`;
    const farmerId = await addFarmer(context, { name, member_code: 'SFP-0500' });
    await addCollection(context, { ...ids, farmer_id: farmerId });
    await reverseEntry(context, await addPayment(context, ids.farmer_id, '125000'), 'Wrong farmer');
  });
  await demo.writeAsAdmin(async (context) => {
    await addFarmer(context, { member_code: 'SFP-0500' });
    await addRate(context, ids.commodity_id, { rate_per_kg: '27', valid_from: getBusinessDate(context.now) });
  });
  await demo.setMemberRoles(member, ['collector']);
  await device.synchronize();

  await app.signIn(demoLogins.admin);
  await app.capture('home-records-to-review');
  await app.openPath('/review');
  await app.capture('review-rejected');
  await app.pressButton(t('review.acceptAll', { total: 4 }));
  await app.capture('review-accept-all-dialog');
  await app.pressButton(t('common.cancel'));
  await app.getButton(t('review.dismiss')).first().click();
  await app.capture('review-dismiss-dialog');
  await app.pressButton(t('common.cancel'));

  await page
    .getByRole('button', { name: t('review.accept'), exact: true })
    .first()
    .click();
  await app.getButton(t('review.changeMemberCode')).waitFor();
  await app.capture('review-duplicate-farmer');
  await app.pressButton(t('review.changeMemberCode'));
  await app.capture('review-member-id-form');
  await app.pressButton(t('common.back'));

  await page.getByRole('radio').last().click();
  await app.capture('review-flagged');
});

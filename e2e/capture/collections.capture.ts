import { fillWeights, issueReceipt, openCollectionForm } from './steps/collections';
import { selectOption } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { capturePrintout } from './steps/printouts';
import { demoLogins, test } from './support/fixtures';

const THERMAL_PAPER_WIDTH_PX = 219;

test('collection list and scanner', async ({ app, page, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath('/collections');
  await app.capture('collections-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.getText(t('common.noResults.title')).waitFor();
  await app.capture('collections-no-results');

  await app.pressButton(t('collections.scan.title'));
  await app.capture('scanner-permission-request');
  await app.pressButton(t('scanner.allow'));
  await app.fillFields({ [t('collections.scan.codeLabel')]: 'SFP-00' });
  await app.pressButton(t('scanner.find'));
  await app.capture('scanner-not-found');
  await app.pressButton(t('common.back'));
  await app.setCameraPermission('blocked');
  await app.pressButton(t('collections.scan.title'));
  await app.capture('scanner-permission-denied');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('common.clearSearch'));
  await page.getByRole('radio', { name: t('collections.statuses.in_warehouse') }).click();
  await app.capture('collections-filtered');
  await app.getButton('₹').first().click();
  await app.capture('receipt-in-warehouse');
});

test('collection form', async ({ app, page, t }) => {
  await app.signIn(demoLogins.collector);
  await app.captureQueryStates('collection-form', '/collections/new');
  await app.openPath('/collections/new');
  await app.capture('collection-form-farmer-picker');
  await app.pressButton(t('farmers.scan.title'));
  await app.capture('farmer-scanner-permission-request');
  await app.pressButton(t('common.back'));
  await page.getByRole('searchbox').fill('SFP-0001');
  await app.pressButton('SFP-0001');
  await app.capture('collection-form-empty');
  await app.pressButton(t('collections.save'));
  await app.capture('collection-form-validation-error');
  await app.pressButton(`${t('fields.commodity_id')}:`);
  await app.capture('collection-form-commodity-picker');
  await app.pressButton(app.getName('Wheat'));
  await selectOption(app, t('fields.collection_point_id'), app.getName('Shirur yard'));

  await app.pressButton(t('collections.bagWeights.title'));
  await app.capture('bag-weights-empty');
  for (const [index, weight] of ['50.5', '49', '52.25', '0'].entries()) {
    await app.fillFields({ [t('collections.bagWeights.weightOfBag', { number: index + 1 })]: weight });
    await page.keyboard.press('Enter');
  }
  await app.capture('bag-weights-validation-error');
  await app.fillFields({ [t('collections.bagWeights.weightOfBag', { number: 4 })]: '51' });
  await app.pressButton(t('collections.bagWeights.remove', { number: 2 }));
  await app.capture('bag-weights-remove-dialog');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.done'));
  await app.capture('collection-form-filled');

  await app.selectPickerValue(t('fields.grade'), 'C');
  await app.pressButton(t('collections.save'));
  await app.capture('collection-form-missing-rate');
  await page.goto('/');
  await app.getButton(t('home.unfinished.collection')).waitFor();
  await app.capture('home-unfinished-entry');
  await app.pressButton(t('home.unfinished.collection'));
  await app.capture('collection-form-draft');
});

test('receipt with deductions', async ({ app, t }) => {
  await app.signIn(demoLogins.collector);
  await openCollectionForm(app, { commodity: 'Soybean' });
  await app.pressButton(t('location.allow'));
  await app.capture('location-permission-dialog');
  await app.pressButton(t('common.notNow'));
  await fillWeights(app);
  await app.fillFields({ [t('fields.moisture_percent')]: '14.5' });
  await app.capture('collection-form-deductions');
  await setAirplaneMode(app, true);
  await app.pressButton(t('collections.save'));
  await app.getButton(t('common.print')).waitFor();
  await app.capture('receipt-pending');
  await capturePrintout(app, 'receipt-document', t('common.print'), THERMAL_PAPER_WIDTH_PX);
  await app.openPath('/collections');
  await app.capture('collections-pending');
  await setAirplaneMode(app, false);

  await issueReceipt(app);
  await app.getText(t('collections.receipt.synced')).waitFor();
  await app.capture('receipt-filled');
  await app.pressButton(t('collections.void.title'));
  await app.pressButton(t('collections.void.confirm'));
  await app.capture('void-validation-error');
  await app.pressButton(t('collections.void.reasons.wrongWeight'));
  await app.pressButton(t('collections.void.confirm'));
  await app.getText(t('collections.void.done')).waitFor();
  await app.capture('receipt-void');
  await capturePrintout(app, 'receipt-void-document', t('common.print'), THERMAL_PAPER_WIDTH_PX);
  await app.captureQueryStates('receipt', '/collections/unread-id');
});

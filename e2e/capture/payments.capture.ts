import { randomUUID } from 'node:crypto';

import { selectChip } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { findMostPaidFarmerId, pauseDatabaseOnText, replaceInSyncRequests } from './steps/payments';
import { capturePrintout } from './steps/printouts';
import { findRowId } from './steps/rows';
import { demoLogins, expect, test } from './support/fixtures';

const A4_WIDTH_PX = 595;

test('dues and a batch payment', async ({ app, page, t }) => {
  await app.signIn(demoLogins.admin);
  await pauseDatabaseOnText(app, t('payments.dues.calculating'));
  await app.openPath('/payments');
  await expect(app.getText(t('payments.dues.calculating'))).toBeVisible();
  await app.capture('dues-loading', { isLoading: true });
  await app.setDatabaseFault('failing');
  await app.capture('dues-failure');
  await app.setDatabaseFault('none');
  await app.pressButton(t('common.retry'));
  await app.capture('dues-filled');
  await selectChip(app, t('payments.dues.sections.owes'));
  await app.capture('dues-to-recover');
  await selectChip(app, t('payments.dues.sections.entries'));
  await app.capture('dues-history');
  await selectChip(app, t('payments.dues.sections.due'));
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('dues-no-results');
  await page.getByRole('searchbox').fill('');
  await app.pressButton(t('payments.dues.paySeveral'));
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await app.capture('dues-selection');
  await app.pressButton(t('common.continue'));
  await app.capture('batch-payment-filled');
  await page.getByRole('textbox').last().fill('');
  await app.pressButton(t('payments.batch.save', { count: 3 }));
  await app.capture('batch-payment-validation-error');
  await page.getByRole('textbox').last().fill('9000000');
  await app.pressButton(t('payments.batch.save', { count: 3 }));
  await app.capture('batch-payment-confirmation');
});

test("a farmer's account and statement", async ({ app, demo, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath(`/payments/farmers/${await findMostPaidFarmerId(demo)}`);
  await app.capture('farmer-account-filled');
  await app.pressButton(t('payments.statement.title'));
  await app.capture('statement-filled');
  await capturePrintout(app, 'statement-printed', t('common.print'), A4_WIDTH_PX);
  await selectChip(app, t('payments.statement.periods.custom'));
  await app.capture('statement-dates');
  await app.openPath(`/payments/entries/${await findRowId(demo, 'ledger_entries', `kind = 'reversal'`)}`);
  await app.capture('ledger-entry-reversal');
  await app.pressButton(t('payments.kinds.advance'));
  await app.capture('ledger-entry-reversed');
  await app.openPath(`/payments/entries/${await findRowId(demo, 'ledger_entries', `kind = 'payment'`)}`);
  await app.capture('ledger-entry-filled');
  await app.pressButton(t('payments.reversal.title'));
  await app.capture('reversal-form-empty');
  await app.pressButton(t('payments.reversal.confirm'));
  await app.capture('reversal-form-validation-error');
});

test('a payment and a correction', async ({ app, page, t }) => {
  await app.signIn(demoLogins.admin);
  await setAirplaneMode(app, true);
  await app.openPath('/payments');
  await app.pressButton(t('payments.newEntry'));
  await app.capture('dues-new-entry');
  await app.pressButton(t('common.cancel'));
  await app.getButton('SFP-').first().click();
  await page.getByRole('button', { name: t('payments.pay'), exact: true }).click();
  await app.capture('payment-form-filled');
  await app.fillFields({ [t('fields.amount')]: '0' });
  await app.pressButton(t('payments.form.save.payment'));
  await app.capture('payment-form-validation-error');
  await app.fillFields({ [t('fields.amount')]: '1250000' });
  await app.capture('payment-form-excess');
  await app.pressButton(t('payments.form.save.payment'));
  await app.pressButton(t('payments.form.saveAnyway'));
  await expect(app.getButton(t('sync.states.pending'))).toBeVisible();
  await app.capture('farmer-account-pending');
  await app.pressButton(t('payments.correction.add'));
  await app.pressButton(t('payments.correction.save'));
  await app.capture('correction-form-validation-error');
  await app.fillFields({ [t('fields.amount')]: '8400' });
  await app.pressButton(t('payments.correction.openingBalance'));
  await app.capture('correction-form-filled');
});

test('payments of a new organisation', async ({ app, organisation, page, t }) => {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  await page.clock.install();
  await app.signIn(await organisation.addMember(['admin']));
  await app.openPath('/payments');
  await app.capture('dues-empty');
  await selectChip(app, t('payments.dues.sections.entries'));
  await app.capture('dues-history-empty');
  await app.openPath(`/payments/farmers/${farmerId}/statement`);
  await app.capture('statement-empty');
  await app.openPath(`/payments/farmers/${farmerId}`);
  await app.capture('farmer-account-empty');
  await setAirplaneMode(app, true);
  await page.clock.fastForward('02:00:00');
  await app.pressButton(t('payments.giveAdvance'));
  await app.capture('advance-form-offline');
});

test('rejected advance', async ({ app, organisation, t }) => {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['admin']));
  await setAirplaneMode(app, true);
  await app.openPath(`/payments/farmers/${farmerId}`);
  await app.pressButton(t('payments.giveAdvance'));
  await app.fillFields({ [t('fields.amount')]: '2000' });
  await app.pressButton(t('payments.form.save.advance'));
  await app.pressButton(t('sync.states.pending'));
  await app.capture('ledger-entry-pending');
  // The server rejects an entry for a farmer whom it does not know.
  await replaceInSyncRequests(app, farmerId, randomUUID());
  await setAirplaneMode(app, false);
  await expect(app.getButton(t('sync.states.rejected'))).toBeVisible();
  await app.capture('ledger-entry-rejected');
});

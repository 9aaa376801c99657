import { addFarmer } from '../../test/support/records';
import { generateFarmerCsv } from '../support/farmerImport';
import { setAirplaneMode } from './steps/network';
import { capturePrintout } from './steps/printouts';
import { demoLogins, expect, test } from './support/fixtures';

const A4_WIDTH_PX = 794;

async function chooseFile(app, content) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('farmerImport.start.chooseFile')),
  ]);
  const name = 'Member register 2026-27 (final).csv';
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('import of a file with mistakes', async ({ app, page, organisation, t }) => {
  await organisation.writeAsAdmin((writeContext) => addFarmer(writeContext, { member_code: 'SFP-0412' }));
  await app.signIn(organisation.admin);
  await app.openPath('/farmers/import');
  await app.capture('import-start');
  await setAirplaneMode(app, true);
  await app.capture('import-offline');
  await setAirplaneMode(app, false);
  await chooseFile(app, 'Member ID,Name,Village');
  await expect(app.getText(t('farmerImport.readFailed'))).toBeVisible();
  await app.capture('import-failure');

  await chooseFile(app, 'ગામ,નામ,સભ્ય નંબર\nShirur,Sunita Jadhav,007');
  await app.pressButton(t('farmerImport.mapping.submit'));
  await app.capture('import-mapping-validation-error');
  await app.pressButton(t('common.back'));

  const village = app.getName('Ranjangaon');
  await chooseFile(
    app,
    [
      'Member ID,Name,Village,Mobile number',
      `SFP-0501,Sunita ${app.getName('Jadhav')},${village},9822100001`,
      `SFP-0502,Vitthal ${app.getName('Chavan')},${village},9822100002`,
      `SFP-0412,Ramesh Patil,${village},9822100003`,
      `SFP-0503,Kavita ${app.getName('Shinde')},${village},9822100001`,
      `SFP-0504,,${village},98221`,
    ].join('\n'),
  );
  for (const group of ['new', 'update', 'duplicate', 'error']) {
    await page.getByRole('tab', { name: t(`farmerImport.preview.groups.${group}`) }).click();
    await app.capture(`import-preview-${group}`);
  }
  await app.pressButton(t('farmerImport.preview.columns'));
  await app.capture('import-mapping-filled');
  await app.pressButton(t('farmerImport.mapping.submit'));
  await app.pressButton(t('farmerImport.preview.confirm', { count: 3, total: 3 }));
  await expect(app.getText(t('farmerImport.result.complete'))).toBeVisible();
  await app.capture('import-complete');
});

test('import that is stopped', async ({ app, organisation, t }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/farmers/cards');
  await app.capture('farmer-cards-empty');
  await app.openPath('/farmers/import');
  await chooseFile(app, generateFarmerCsv(1200));
  await app.pressButton(t('farmerImport.preview.confirm', { count: 1200, total: '1,200' }));
  await app.setDatabaseFault('paused');
  await app.capture('import-running');
  await app.pressButton(t('farmerImport.progress.stop'));
  await app.capture('import-stop-confirmation');
  await app.pressButton(t('farmerImport.progress.stop'));
  await app.setDatabaseFault('none');
  await expect(app.getText(t('farmerImport.result.incomplete'))).toBeVisible();
  await app.capture('import-incomplete');
});

test('farmer cards', async ({ app, demo, t }) => {
  const [farmer] = await demo.runSql('SELECT id FROM farmers ORDER BY length(name) DESC LIMIT 1');
  await app.signIn(demoLogins.admin);
  await app.openPath(`/farmers/cards?farmerId=${farmer.id}`);
  await app.capture('farmer-card-filled');
  await app.openPath('/farmers/cards');
  await app.capture('farmer-cards-villages');
  await app.pressButton(app.getName('Ranjangaon'));
  await app.capture('farmer-cards-of-village');

  await capturePrintout(app, 'farmer-cards-printed', t('common.print'), A4_WIDTH_PX);
});

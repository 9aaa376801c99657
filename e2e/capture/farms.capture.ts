import { addFarm } from '../../test/support/farms';
import { createBoundary, findLatestObservation, typeCoordinates } from './steps/farms';
import { setAirplaneMode } from './steps/network';
import { demoLogins, expect, test } from './support/fixtures';

test('farm list, map and detail', async ({ app, page, demo, t }) => {
  const { farm_id: farmId } = await findLatestObservation(demo);
  await app.signIn(demoLogins.admin);
  await app.openPath('/farms');
  await app.capture('farms-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('farms-no-results');

  await app.captureQueryStates('farm-map', '/farms/map');
  await app.openPath('/farms/map');
  await app.capture('farm-map-filled');

  const [{ survey_no: surveyNumber }] = await demo.runSql('SELECT * FROM farms WHERE id = $1', [farmId]);
  await page.getByRole('searchbox').fill(surveyNumber);
  await page.waitForTimeout(1000);
  await page.getByRole('img', { name: t('maps.map') }).click();
  await app.capture('farm-map-selected');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('farm-map-no-results');

  await app.captureQueryStates('farm', `/farms/${farmId}`);
  await app.openPath(`/farms/${farmId}`);
  await app.capture('farm-filled');
  await app.pressButton(t('farms.assign'));
  await app.capture('farm-officer-choice');
  await setAirplaneMode(app, true);
  await app.pressButton(t('farms.unassigned'));
  await app.capture('farm-offline-pending');
  await app.pressButton(t('farms.delete'));
  await app.capture('farm-delete-confirmation');
  await app.pressButton(t('farms.delete'));
  await app.openPath(`/farms/${farmId}`);
  await app.capture('farm-deleted');
});

test('farm form', async ({ app, page, organisation, variant, t }) => {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['field']));
  await app.openPath('/farms');
  await app.capture('farms-empty');
  await app.openPath('/farms/map');
  await app.capture('farm-map-empty');
  await app.openPath(`/farms/${farmerId}`);
  await app.capture('farm-not-found');

  await app.openPath('/farms/form');
  await app.capture('farm-form-farmer-choice');
  await app.pressButton('Ramesh Patil');
  await app.capture('farm-form-empty');
  await app.pressButton(t('farms.save'));
  await app.capture('farm-form-validation-error');
  await app.fillFields({
    [t('fields.farm_name')]: app.getName('Canal plot'),
    [t('fields.survey_no')]: '118/2',
  });
  await app.pressButton(t('farms.drawBoundary'));
  await typeCoordinates(app, createBoundary(variant));
  await app.pressButton(t('maps.editor.done'));
  await app.capture('farm-form-filled');
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(app.getText(t('common.draftRestored'))).toBeVisible();
  await app.capture('farm-form-draft');

  await setAirplaneMode(app, true);
  await app.pressButton(t('farms.save'));
  await expect(app.getText(t('seasons.none'))).toBeVisible();
  await app.capture('farm-saved');
  await app.openPath('/farms');
  await app.capture('farms-pending');
});

test('rejected farm', async ({ app, organisation, variant, t }) => {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  const officer = await organisation.addMember(['field']);
  const farmId = await organisation.writeAsAdmin((writeContext) =>
    addFarm(writeContext, farmerId, { name: app.getName('Canal plot'), boundary: createBoundary(variant) }),
  );
  await organisation.runSql('UPDATE farms SET assigned_to = $1 WHERE id = $2', [officer.id, farmId]);
  await app.signIn(officer);
  await setAirplaneMode(app, true);
  await app.openPath(`/farms/form?farmId=${farmId}`);
  await app.fillFields({ [t('fields.survey_no')]: '119/4' });
  await app.pressButton(t('farms.save'));
  await expect(app.getText(t('common.saved'))).toBeVisible();
  await organisation.runSql('UPDATE farms SET assigned_to = NULL WHERE id = $1', [farmId]);
  await setAirplaneMode(app, false);
  await app.openPath(`/farms/${farmId}`);
  await expect(app.getText(t('sync.states.rejected')).first()).toBeVisible();
  await app.capture('farm-rejected');
  await app.openPath(`/farms/form?farmId=${farmId}`);
  await app.capture('farm-form-rejected');
  await app.openPath('/settings');
  await app.capture('settings-not-permitted');
});

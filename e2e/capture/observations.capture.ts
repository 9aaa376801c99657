import { addFarm, addObservation } from '../../test/support/farms';
import { denyLocation, findLatestObservation, moveDevice } from './steps/farms';
import { setAirplaneMode } from './steps/network';
import { demoLogins, expect, test } from './support/fixtures';

async function takePhoto(app) {
  await app.pressButton(app.t('photos.camera'));
  await app.pressButton(app.t('photos.take'));
  await expect(app.getButton(app.t('photos.take'))).toBeHidden();
}

test('observation list and detail', async ({ app, page, demo, t }) => {
  const { id } = await findLatestObservation(demo);
  await app.signIn(demoLogins.field);
  await app.openPath('/observations');
  await app.capture('observations-filled');
  await page.getByRole('radio', { name: t('observations.types.other') }).click();
  await app.capture('observations-no-results');
  await app.openPath(`/observations/${id}`);
  await app.capture('observation-filled');
});

test('observation form', async ({ app, page, context, demo, t }) => {
  const { farm_id: farmId, lat, lng } = await findLatestObservation(demo);
  await denyLocation(context);
  await app.signIn(demoLogins.field);
  await app.openPath('/observations/new');
  await app.capture('observation-form-farm-choice');
  await app.openPath(`/observations/new?farmId=${farmId}`);
  await app.pressButton(t('observations.save'));
  await app.capture('observation-form-validation-error-location-denied');

  await moveDevice(context, { lat, lng });
  await app.openPath(`/observations/new?farmId=${farmId}`);
  await app.capture('observation-form-empty');
  await app.setCameraPermission('blocked');
  await app.pressButton(t('photos.camera'));
  await app.capture('camera-permission-denied');
  await app.pressButton(t('common.back'));
  await app.setCameraPermission('requestable');
  await app.pressButton(t('photos.camera'));
  await app.capture('camera-permission-explanation');
  await app.pressButton(t('camera.allow'));
  await app.capture('camera-ready');
  await app.pressButton(t('common.back'));
  await takePhoto(app);
  await takePhoto(app);
  await page.getByRole('radio', { name: '4' }).click();
  await app.fillFields({
    [t('fields.note')]: 'Aphids along the canal side. Advised a neem spray this week.',
  });
  await app.capture('observation-form-filled');
  await app.pressButton(t('photos.position', { number: 1, total: 2 }));
  await app.capture('photo-viewer-removable');
  await app.pressButton(t('photos.remove'));
  await app.capture('photo-removal-confirmation');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));

  await setAirplaneMode(app, true);
  await app.pressButton(t('observations.save'));
  await expect(app.getText(t('observations.latest'))).toBeVisible();
  await app.openPath('/observations');
  await app.capture('observations-pending');
  await app.pressButton(t('sync.states.pending'));
  await app.capture('observation-pending');
  await app.pressButton(t('photos.position', { number: 2, total: 2 }));
  await app.capture('photo-viewer-filled');
});

test('observations of a new organisation', async ({ app, organisation }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/observations');
  await app.capture('observations-empty');
});

test('observation whose photos have not arrived', async ({ app, organisation }) => {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  const observationId = await organisation.writeAsAdmin(async (context) =>
    addObservation(context, await addFarm(context, farmerId), { photo_ids: [context.createUuid()] }),
  );
  await app.signIn(organisation.admin);
  await app.openPath(`/observations/${observationId}`);
  await app.capture('observation-without-photo-or-location');
});

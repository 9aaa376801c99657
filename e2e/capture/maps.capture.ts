import { addFarm } from '../../test/support/farms';
import { createPoint, createPoints, createSquare } from '../../test/support/geometry';
import { createBoundary, denyLocation, moveDevice, typeCoordinates } from './steps/farms';
import { expect, test } from './support/fixtures';

async function openBoundaryEditor(app, organisation) {
  const { farmer_id: farmerId } = await organisation.addReferenceData();
  await organisation.writeAsAdmin((context) =>
    addFarm(context, farmerId, { name: app.getName('Well field'), boundary: createSquare(100, -130) }),
  );
  await app.signIn(organisation.admin);
  await app.openPath(`/farms/form?farmerId=${farmerId}`);
  await app.pressButton(app.t('farms.drawBoundary'));
}

test('boundary by tapping', async ({ app, page, context, organisation, variant, t }) => {
  await moveDevice(context);
  await openBoundaryEditor(app, organisation);
  await app.capture('boundary-tap-empty');
  const map = page.getByRole('img', { name: t('maps.map') }).last();
  await map.click({ position: { x: 150, y: 130 } });
  await app.capture('boundary-tap-incomplete');
  await map.click({ position: { x: 150, y: 130 } });
  await app.capture('boundary-tap-point-selected');
  await typeCoordinates(app, createBoundary(variant));
  await app.capture('boundary-tap-filled');
  await typeCoordinates(app, createPoints([0, 0], [100, 100], [100, 0], [0, 100]));
  await app.capture('boundary-tap-validation-error');
  await typeCoordinates(app, createSquare(100, -70));
  await app.capture('boundary-tap-overlap');

  await app.pressButton(t('maps.coordinates.title'));
  await app.capture('coordinates-filled');
  await app.fillFields({ [t('maps.coordinates.label')]: '18.52' });
  await app.pressButton(t('maps.coordinates.submit'));
  await app.capture('coordinates-validation-error');
  await app.pressButton(t('common.discard'));
  await app.pressButton(t('common.back'));
  await app.capture('boundary-discard-confirmation');
});

test('boundary by walking', async ({ app, page, context, organisation, t }) => {
  await openBoundaryEditor(app, organisation);
  await page.getByRole('radio', { name: t('maps.editor.modes.walk') }).click();
  await app.capture('boundary-walk-permission-needed');
  await app.pressButton(t('location.allow'));
  await app.capture('boundary-walk-permission-explanation');
  await moveDevice(context, createPoint(0, 0), 60);
  await app.pressButton(t('common.continue'));
  await expect(app.getText(t('maps.walk.weakSignal'))).toBeVisible();
  await app.capture('boundary-walk-weak-signal');
  await moveDevice(context);
  await app.capture('boundary-walk-empty');

  await app.pressButton(t('maps.walk.start'));
  for (const corner of createSquare().slice(1, 3)) {
    await page.waitForTimeout(500);
    await moveDevice(context, corner);
  }
  await app.capture('boundary-walk-recording');
  await app.pressButton(t('maps.walk.pause'));
  await app.capture('boundary-walk-paused');
  await app.pressButton(t('maps.walk.discard'));
  await app.capture('boundary-walk-discard-confirmation');
  await app.pressButton(t('common.cancel'));
  await page.getByRole('radio', { name: t('maps.editor.modes.tap') }).click();
  await app.capture('boundary-tap-unfinished-walk');
});

test('boundary without location', async ({ app, page, context, organisation, t }) => {
  await denyLocation(context);
  await openBoundaryEditor(app, organisation);
  await page.getByRole('radio', { name: t('maps.editor.modes.walk') }).click();
  await app.capture('boundary-walk-permission-denied');
});

test('position picker', async ({ app, context, organisation, t }) => {
  await denyLocation(context);
  await app.signIn(organisation.admin);
  await app.openPath('/settings/points/form');
  await app.pressButton(t('fields.position'));
  await app.capture('position-permission-denied');
  await app.pressButton(t('common.back'));
  await moveDevice(context);
  await app.pressButton(t('fields.position'));
  await app.capture('position-empty');
  await app.pressButton(t('maps.position.useCurrent'));
  await app.capture('position-filled');
  await app.pressButton(t('maps.position.done'));
  await app.fillFields({ [t('fields.name')]: app.getName('Shirur yard') });
  await app.capture('collection-point-form-filled');
});

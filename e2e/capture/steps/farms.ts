import { createPoint, createPoints } from '../../../test/support/geometry';

/** An irregular field of about 1.3 ha, or of about 480 ha in the `extreme` dataset. */
export function createBoundary({ dataset }) {
  const scale = dataset === 'extreme' ? 19 : 1;
  const offsetsM = [
    [0, 25],
    [70, 0],
    [128, 42],
    [110, 140],
    [6, 125],
  ];
  return createPoints(...offsetsM.map((offsetM) => offsetM.map((distanceM) => distanceM * scale)));
}

export async function moveDevice(context, { lat, lng } = createPoint(0, 0), accuracy = 5) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Granting an empty list denies every permission. */
export function denyLocation(context) {
  return context.grantPermissions([]);
}

/** In the open boundary editor or position picker, replaces the points with typed coordinates. */
export async function typeCoordinates(app, points) {
  const { t } = app;
  await app.pressButton(t('maps.coordinates.title'));
  await app.fillFields({
    [t('maps.coordinates.label')]: points.map(({ lat, lng }) => `${lat}, ${lng}`).join('\n'),
  });
  await app.pressButton(t('maps.coordinates.submit'));
}

/** Returns the demo's latest observation, whose farm also has a season. */
export async function findLatestObservation(demo) {
  const [observation] = await demo.runSql('SELECT * FROM observations ORDER BY observed_at DESC LIMIT 1');
  return observation;
}

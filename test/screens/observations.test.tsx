import { screen, waitFor } from '@testing-library/react-native';

import { observationDraft } from '../../src/database/repositories/observationDraft';
import { observations } from '../../src/database/tables/farmTables';
import { createFakePhotoSource } from '../support/createFakePhotoSource';
import { addFarm, addObservation } from '../support/farms';
import { addFarmer } from '../support/records';
import { expectText, fillFields, mountApp, pressControl, renderApp } from '../support/renderApp';

const seedFarm = async (context) => addFarm(context, await addFarmer(context));
const listUris = (count) => Array.from({ length: count }, (_, index) => `file:///gallery-${index}.jpg`);

function openForm(photoSource = {}) {
  return renderApp({
    roles: ['field'],
    seed: seedFarm,
    path: (farmId) => `observations/new?farmId=${farmId}`,
    adapters: { photoSource: createFakePhotoSource(photoSource) },
  });
}

it('requires a severity', async () => {
  await openForm();
  await pressControl('Save observation');
  await expectText('Required');
});

it("saves a camera photo and opens the farm's detail", async () => {
  const { listRows } = await openForm();
  await pressControl('4', 'radio');
  await pressControl('Camera');
  await pressControl('Take photo');
  await screen.findByLabelText('Photo 1 of 1');
  await pressControl('Save observation');
  await expectText('Latest observations');
  expect(await listRows(observations)).toMatchObject([
    { type: 'pest', severity: 4, photo_ids: [expect.any(String)], lat: null },
  ]);
});

it('offers the gallery when the camera is denied', async () => {
  await openForm({ getCameraPermission: async () => 'blocked', pickImages: async () => listUris(2) });
  await pressControl('Camera');
  await pressControl('Choose from gallery');
  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

it.each([
  ['Cancel', 1],
  ['Remove photo', 0],
])('asks before removing a photo: "%s" leaves %i', async (answer, photoCount) => {
  await openForm({ pickImages: async () => listUris(1) });
  await pressControl('Gallery');
  await pressControl('Photo 1 of 1');
  await pressControl('Remove photo');
  await expectText('Remove this photo?');
  await pressControl(answer);
  expect(screen.queryAllByRole('button', { name: 'Photo 1 of 1', includeHiddenElements: true })).toHaveLength(
    photoCount,
  );
});

it('keeps 5 of 7 chosen photos and says so', async () => {
  await openForm({ pickImages: async () => listUris(7) });
  await pressControl('Gallery');
  await expectText('Keep at most 5 photos');
  expect(screen.getByLabelText('Photo 5 of 5')).toBeOnTheScreen();
});

it('restores the note and photo after the app is killed with the camera open', async () => {
  const { adapters, read } = await openForm({ pickImages: async () => listUris(1) });
  await fillFields({ Note: 'Aphids' });
  await pressControl('Gallery');
  await pressControl('Camera');
  await waitFor(async () => expect((await read(observationDraft.get))?.photo_ids).toHaveLength(1));
  screen.unmount();

  mountApp(adapters, 'observations/new');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Aphids');
  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
});

it('keeps the time and position of a draft that is finished later and elsewhere', async () => {
  const stamp = { observed_at: '2026-06-01T05:00:00.000Z', fix: { lat: 18.52, lng: 73.85, accuracyM: 6 } };
  const location = {
    getPermission: async () => 'granted',
    watchPosition: (onFix) => onFix({ lat: 19, lng: 74, accuracyM: 3 }),
  };
  const { listRows } = await renderApp({
    roles: ['field'],
    seed: seedFarm,
    queue: ({ db }, farm_id) =>
      observationDraft.set(db, {
        ...stamp,
        farm_id,
        season_id: '',
        type: 'pest',
        severity: 3,
        note: '',
        photo_ids: [],
      }),
    adapters: { location },
  });
  await pressControl(/unfinished observation/);
  await pressControl('Save observation');
  await expectText('Latest observations');
  expect(await listRows(observations)).toMatchObject([
    { observed_at: stamp.observed_at, lat: 18.52, lng: 73.85 },
  ]);
});

it('keeps the lines of a note', async () => {
  const { listRows } = await openForm();
  await pressControl('2', 'radio');
  await fillFields({ Note: '1. Neem  oil \r\n2. Traps\n' });
  await pressControl('Save observation');
  await expectText('Latest observations');
  expect(await listRows(observations)).toMatchObject([{ note: '1. Neem oil\n2. Traps' }]);
});

it('adds a photo that was picked while the app was ended', async () => {
  await openForm({ takeInterruptedSelection: async () => listUris(1) });
  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

it.each([
  ['Water', /^Water/],
  ['4 or more', /^Pest/],
])('filters the list by "%s"', async (chipLabel, expectedTitle) => {
  async function seedObservations(context) {
    const farmId = await seedFarm(context);
    await addObservation(context, farmId, { type: 'pest', severity: 4 });
    await addObservation(context, farmId, { type: 'water', severity: 2 });
  }
  await renderApp({ roles: ['field'], seed: seedObservations, path: 'observations' });
  await expectText('Water · Canal plot');
  await pressControl(chipLabel, 'radio');
  await waitFor(() => expect(screen.getByText(/ · Canal plot$/)).toHaveTextContent(expectedTitle));
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { assignFarms } from '../../src/database/repositories/farmRepository';
import { defineStoredValue } from '../../src/database/storedValues';
import { collections } from '../../src/database/tables/collections';
import { cropSeasons, farms } from '../../src/database/tables/farmTables';
import { addFarm, addSeason } from '../support/farms';
import { addCollection, addReferenceData } from '../support/records';
import { expectText, fillFields, mountApp, pressControl, renderApp } from '../support/renderApp';

async function seedFarm(context) {
  const referenceIds = await addReferenceData(context);
  const farmId = await addFarm(context, referenceIds.farmer_id);
  return { referenceIds, farmId, seasonId: await addSeason(context, farmId) };
}

const renderFarm = (options) =>
  renderApp({ seed: seedFarm, path: ({ farmId }) => `farms/${farmId}`, ...options });

describe('farms', () => {
  it('finds a farm by its village', async () => {
    await renderFarm({ path: 'farms' });
    await fillFields({ 'Farm, farmer, village or survey no.': 'shirur' });
    await expectText('1.000 ha');
  });

  it("lists a farmer's farms", async () => {
    await renderFarm({ path: ({ referenceIds }) => `farmers/${referenceIds.farmer_id}` });
    await expectText('Survey 118/2');
  });

  it('requires a boundary', async () => {
    await renderFarm({ path: ({ referenceIds }) => `farms/form?farmerId=${referenceIds.farmer_id}` });
    await fillFields({ 'Farm name': 'Well field' });
    await pressControl('Save farm');
    await expectText("Draw the farm's boundary");
  });

  it('deletes a farm after a confirmation', async () => {
    const { listRows } = await renderFarm();
    await pressControl('Delete farm');
    await expectText('Delete Canal plot?');
    await pressControl('Delete farm');
    await waitFor(async () => expect(await listRows(farms)).toMatchObject([{ deleted: true }]));
  });

  it('lets the admin assign a farm', async () => {
    const { listRows, server } = await renderFarm({
      roles: ['admin', 'field'],
      seed: (context) =>
        seedFarm(context).then((ids) => assignFarms(context, [ids.farmId], null).then(() => ids)),
    });
    await pressControl('Assign farm');
    await pressControl(/Sagar Bhosale/);
    await waitFor(async () =>
      expect(await listRows(farms)).toMatchObject([{ assigned_to: server.member.id }]),
    );
  });

  it('confirms an assignment', async () => {
    const { adapters } = await renderFarm({ roles: ['admin', 'field'] });
    await pressControl('Assign farm');
    await pressControl(/Not assigned/);
    await expectText('Saved on this phone');
    expect(adapters.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('offers a field officer no assignment', async () => {
    await renderFarm({ roles: ['field'] });
    await expectText('Field officer');
    expect(screen.queryByRole('button', { name: 'Assign farm' })).toBeNull();
  });
});

describe('seasons', () => {
  async function fillSeason(harvestDate) {
    const DatePicker = jest.fn(() => null);
    const app = await renderFarm({ adapters: { DatePicker } });
    await pressControl('Add season');
    await fillFields({ Crop: 'Onion', 'Expected yield': '4,200' });
    for (const [label, date] of [
      ['Sowing date', '2026-04-01'],
      ['Expected harvest', harvestDate],
    ]) {
      await pressControl(`${label}: Choose`);
      await act(async () => DatePicker.mock.lastCall[0].onSelect(date));
    }
    await pressControl('Save season');
    return app;
  }

  it('shows a new season on its farm', async () => {
    await fillSeason('2026-08-01');
    await expectText('Sowing on 1 Apr 2026 · 4,200 kg expected');
  });

  it('refuses a harvest before sowing', async () => {
    await fillSeason('2026-03-01');
    await expectText('The harvest must be after the sowing date');
  });

  it('offers no status change after abandoning', async () => {
    const { listRows } = await renderFarm({ path: ({ seasonId }) => `seasons/${seasonId}` });
    await pressControl('Abandon season');
    await expectText('Mark as “Abandoned”?');
    await pressControl('Abandon season');
    await expectText('Abandoned');
    expect(screen.queryByRole('button', { name: /^Mark as/ })).toBeNull();
    expect(await listRows(cropSeasons)).toMatchObject([{ status: 'abandoned' }]);
  });

  it('compares the collected weight with the expected yield', async () => {
    await renderFarm({
      queue: (context, { referenceIds, seasonId }) =>
        addCollection(context, referenceIds, { season_id: seasonId }),
      path: ({ seasonId }) => `seasons/${seasonId}`,
    });
    await expectText('25% of the expected yield');
  });

  it("links a collection to the farmer's season", async () => {
    const { ids, listRows } = await renderFarm({
      path: ({ referenceIds }) => `collections/new?farmerId=${referenceIds.farmer_id}`,
    });
    await pressControl('Crop season: No season');
    await pressControl(/Wheat · Lokwan · Canal plot/);
    await fillFields({ Bags: '1', 'Gross weight': '50' });
    await pressControl('Save and issue receipt');
    await screen.findByTestId('receipt');
    expect(await listRows(collections)).toMatchObject([{ season_id: ids.seasonId }]);
  });
});

it('reopens the boundary editor of a new farm after a restart, with nothing typed', async () => {
  const { adapters, read } = await renderFarm({
    path: ({ referenceIds }) => `farms/form?farmerId=${referenceIds.farmer_id}`,
  });
  await pressControl('Draw boundary');
  await pressControl('Type coordinates');
  await fillFields({ 'Latitude, longitude': '18.52, 73.85\n18.52, 73.851\n18.521, 73.851' });
  await pressControl('Show on map');
  await waitFor(async () => expect(await read(defineStoredValue('farmDraft:new').get)).toBeDefined());
  screen.unmount();

  mountApp(adapters, 'farms/form');

  await expectText('Use this boundary');
});

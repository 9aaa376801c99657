import { addBusinessDays, getBusinessDate } from '../../domain/date';
import { addFarm, addSeason } from '../../test/support/farms';
import { addCollection } from '../../test/support/records';
import { setAirplaneMode } from './steps/network';
import { test } from './support/fixtures';

async function chooseDate(app, label, date) {
  await app.pressButton(label);
  await app.page.locator('input[type="date"]').fill(date);
  await app.pressButton(app.t('common.done'));
}

test('crop season', async ({ app, organisation, variant, t }) => {
  const today = getBusinessDate(new Date());
  const isExtreme = variant.dataset === 'extreme';
  const yieldKg = isExtreme ? '9999999' : '4200';
  const ids = await organisation.addReferenceData();
  const { farmId, seasonId } = await organisation.writeAsAdmin(async (writeContext) => {
    const newFarmId = await addFarm(writeContext, ids.farmer_id, { name: app.getName('Canal plot') });
    const fields = { crop: app.getName('Wheat'), expected_yield_kg: yieldKg };
    const newSeasonId = await addSeason(writeContext, newFarmId, fields);
    await addCollection(writeContext, ids, {
      season_id: newSeasonId,
      gross_kg: isExtreme ? '19999.5' : '1520',
    });
    return { farmId: newFarmId, seasonId: newSeasonId };
  });
  await app.signIn(organisation.admin);
  await app.openPath(`/seasons/${seasonId}`);
  await app.capture('season-filled');

  await app.openPath(`/farms/${farmId}`);
  await app.capture('weather-no-forecast');
  await app.pressButton(t('seasons.add'));
  await app.capture('season-form-empty');
  await app.pressButton(t('seasons.save'));
  await app.capture('season-form-validation-error');
  const crop = app.getName('Onion');
  await app.fillFields({ [t('fields.crop')]: crop, [t('fields.expected_yield_kg')]: yieldKg });
  await chooseDate(app, t('fields.sowing_date'), addBusinessDays(today, -100));
  await chooseDate(app, t('fields.expected_harvest'), addBusinessDays(today, 45));
  await app.capture('season-form-filled');
  await setAirplaneMode(app, true);
  await app.pressButton(t('seasons.save'));

  await app.pressButton(crop);
  await app.pressButton(t('seasons.actions.sown'));
  await app.capture('season-status-confirmation');
  await app.pressButton(t('seasons.actions.sown'));
  await app.capture('season-pending');
  await app.pressButton(t('seasons.actions.abandoned'));
  await app.capture('season-abandon-confirmation');
  await app.pressButton(t('seasons.actions.abandoned'));
  await app.capture('season-abandoned');
});

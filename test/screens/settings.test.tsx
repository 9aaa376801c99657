import { screen, waitFor } from '@testing-library/react-native';

import { commodities, gradeRates } from '../../src/database/tables/referenceTables';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

const renderRateForm = () => renderApp({ path: (ids) => `settings/rates/${ids.commodity_id}/form` });

it('shows both units and a warning before saving a quintal price per kg', async () => {
  const { listRows } = await renderRateForm();
  await fillFields({ 'Grade A': '4,892' });
  await pressControl('Review rates');
  await expectText('₹4,892.00 per kg');
  await expectText('₹4,89,200 per quintal');
  await expectText(/^A rate looks unusually high or low/);
  expect(await listRows(gradeRates)).toHaveLength(2);
});

it('stores a rate per quintal as a rate per kg', async () => {
  const { listRows } = await renderRateForm();
  await pressControl('per quintal', 'radio');
  await fillFields({ 'Grade C': '2,275' });
  await pressControl('Review rates');
  await pressControl('Save rates');
  await waitFor(async () =>
    expect(await listRows(gradeRates)).toContainEqual(
      expect.objectContaining({ grade: 'C', rate_per_kg: '22.75' }),
    ),
  );
});

it('requires at least one rate', async () => {
  await renderRateForm();
  await pressControl('Review rates');
  await expectText('Enter a rate for at least one grade');
});

it('suggests a picture from the name of a commodity', async () => {
  await renderApp({ path: 'settings/commodities/form' });
  await fillFields({ Name: 'कांदा' });
  expect(screen.getByRole('radio', { name: 'Onion' })).toBeChecked();
});

it('archives a commodity after a confirmation', async () => {
  const { listRows } = await renderApp({ path: 'settings/commodities' });
  await pressControl(/Wheat/);
  await pressControl('Archive');
  await expectText('Archive Wheat?');
  await pressControl('Archive');
  await expectText('Use again');
  expect(await listRows(commodities)).toMatchObject([{ archived: true }]);
});

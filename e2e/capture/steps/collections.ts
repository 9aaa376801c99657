import { selectOption } from './controls';

/** Opens the collection form for the demo farmer with `memberCode`, and chooses `commodity` at Shirur yard. */
export async function openCollectionForm(app, { memberCode = 'SFP-0001', commodity = 'Wheat' } = {}) {
  await app.openPath('/collections/new');
  await app.page.getByRole('searchbox').fill(memberCode);
  await app.pressButton(memberCode);
  await selectOption(app, app.t('fields.commodity_id'), app.getName(commodity));
  await selectOption(app, app.t('fields.collection_point_id'), app.getName('Shirur yard'));
}

/** The `extreme` dataset gets weights near the limits. */
export function fillWeights(app) {
  const { t } = app;
  const [bags, grossKg, tareKg] =
    app.variant.dataset === 'extreme' ? ['1000', '19999.75', '500.25'] : ['10', '520', '5'];
  return app.fillFields({
    [t('fields.bags')]: bags,
    [t('fields.gross_kg')]: grossKg,
    [t('fields.tare_kg')]: tareKg,
  });
}

export async function issueReceipt(app, options) {
  await openCollectionForm(app, options);
  await fillWeights(app);
  await app.pressButton(app.t('collections.save'));
  await app.page.getByTestId('receipt').waitFor();
}

import { tareField, weightField } from './collection';
import { moisturePercentField } from './deductions';
import { rateFieldsByUnit } from './gradeRate';
import { entryAmountField } from './ledger/ledgerEntry';
import { quantityField } from './stock/stockLine';

const texts = ['Rs. 12/-', '12 kg', '12%', '12/kg', '12/qtl'];

it.each([
  ['a payment', ['Rs. 12/-'], entryAmountField],
  ['a gross weight', ['12 kg'], weightField],
  ['a tare', ['12 kg'], tareField],
  ['a stock quantity', ['12 kg'], quantityField],
  ['a moisture reading', ['12%'], moisturePercentField],
  ['a rate per kg', ['Rs. 12/-', '12/kg'], rateFieldsByUnit.kg],
  ['a rate per quintal', ['Rs. 12/-', '12/qtl'], rateFieldsByUnit.quintal],
])('accepts as %s only %j', (_name, expectedTexts, field) => {
  expect(texts.filter((text) => field.safeParse(text).success)).toEqual(expectedTexts);
});

import { formatFarmerCardCode, parseFarmerCardCode } from './farmerCard';

const FARMER_ID = '3f2b8c1e-9a4d-4e6f-8b1a-2c3d4e5f6a7b';

it('keeps the format of cards that are already printed', () => {
  expect(formatFarmerCardCode(FARMER_ID)).toBe('KOTHAR:FARMER:3F2B8C1E-9A4D-4E6F-8B1A-2C3D4E5F6A7B');
});

it('returns the farmer id of a formatted code', () => {
  expect(parseFarmerCardCode(formatFarmerCardCode(FARMER_ID))).toBe(FARMER_ID);
});

it('ignores letter case and surrounding whitespace', () => {
  expect(parseFarmerCardCode(` kothar:farmer:${FARMER_ID}\n`)).toBe(FARMER_ID);
});

it.each(['', FARMER_ID, 'SFP-K7-270110-014', 'upi://pay?pa=farmer@bank', 'KOTHAR:FARMER:0412'])(
  'returns null for %j',
  (text) => {
    expect(parseFarmerCardCode(text)).toBeNull();
  },
);

import { decodeAgentShortId, encodeAgentShortId, formatReceiptNumber } from './receiptNumber';

it('dates a receipt of 00:10 IST by the Indian day', () => {
  const parts = {
    organisationCode: 'SFP',
    agentShortId: 'K7',
    collectedAt: new Date('2026-03-31T18:40:00Z'),
    sequence: 14,
  };
  expect(formatReceiptNumber(parts)).toBe('SFP-K7-260401-014');
});

it('gives 30,000 devices distinct short ids', () => {
  expect(new Set(Array.from({ length: 30_000 }, (_, index) => encodeAgentShortId(index))).size).toBe(30_000);
});

it.each([0, 29, 900, 32_000_000])('decodes the short id of device %i', (deviceIndex) => {
  expect(decodeAgentShortId(encodeAgentShortId(deviceIndex))).toBe(deviceIndex);
});

it.each(['A', 'AAB', 'B0', '0A', 'Z'.repeat(30)])('decodes no index from %s', (agentShortId) => {
  expect(decodeAgentShortId(agentShortId)).toBeNull();
});

/** A generated week of business, and its totals in integer arithmetic that shares no code with the app. */
import fc from 'fast-check';

export const DATES = [
  '2026-03-28',
  '2026-03-29',
  '2026-03-30',
  '2026-03-31',
  '2026-04-01',
  '2026-04-02',
  '2026-04-03',
];
export const VILLAGES = ['Shirur', 'Shirur', 'Pabal', 'निघोज'];
const COMMODITY_COUNT = 2;
export const POINT_COUNT = 2;

/** Midnight in Asia/Kolkata and in UTC, each from both sides, and noon. */
const TIMES = ['00:00', '05:29', '05:30', '12:00', '23:59'];

const createIndexArbitrary = (length) => fc.nat({ max: length - 1 });
const dateArbitrary = fc.constantFrom(...DATES);
const createIntegerArbitrary = (min, max) => fc.integer({ min, max });

/** Every rate, weight, percentage and amount below is in integer hundredths. */
const commodityArbitrary = fc.record({
  rate: createIntegerArbitrary(100, 9999),
  handlingPerBag: fc.option(createIntegerArbitrary(1, 2000), { freq: 3 }),
  moisture: fc.option(
    fc.record({ limit: createIntegerArbitrary(800, 1400), percentPerPoint: createIntegerArbitrary(1, 300) }),
    { freq: 3 },
  ),
});

const collectionArbitrary = fc.record({
  farmerIndex: createIndexArbitrary(VILLAGES.length),
  commodityIndex: createIndexArbitrary(COMMODITY_COUNT),
  pointIndex: createIndexArbitrary(POINT_COUNT),
  author: fc.constantFrom('admin', 'agent'),
  date: dateArbitrary,
  time: fc.constantFrom(...TIMES),
  bags: createIntegerArbitrary(1, 60),
  netWeight: createIntegerArbitrary(1, 300_000),
  moisture: createIntegerArbitrary(500, 2500),
  outcome: fc.constantFrom('recorded', 'received', 'received', 'void', 'rejected'),
});

const entryArbitrary = fc.record({
  farmerIndex: createIndexArbitrary(VILLAGES.length),
  kind: fc.constantFrom('payment', 'advance', 'increase', 'decrease'),
  amount: createIntegerArbitrary(1, 5_000_000),
  date: dateArbitrary,
  reversalDate: fc.option(dateArbitrary, { freq: 2 }),
});

export const scenarioArbitrary = fc.record({
  commodities: fc.array(commodityArbitrary, { minLength: COMMODITY_COUNT, maxLength: COMMODITY_COUNT }),
  collections: fc.array(collectionArbitrary, { minLength: 12, maxLength: 30, size: 'max' }),
  entries: fc.array(entryArbitrary, { minLength: 3, maxLength: 12, size: 'max' }),
  dateRange: fc
    .tuple(dateArbitrary, dateArbitrary)
    .map((dates) => ({ from: [...dates].sort()[0], to: [...dates].sort()[1] })),
});

export function formatHundredths(value) {
  const digits = String(Math.abs(value)).padStart(3, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** A reversal is never dated before its entry. */
export function getReversalDate({ date, reversalDate }) {
  return reversalDate !== null && reversalDate < date ? date : reversalDate;
}

function divideHalfUp(dividend, divisor) {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

function priceCollection(collection, { rate, handlingPerBag, moisture }) {
  const amount = divideHalfUp(BigInt(collection.netWeight * rate), 100n);
  const excessMoisture = moisture ? Math.max(0, collection.moisture - moisture.limit) : 0;
  const moistureDeduction = divideHalfUp(
    BigInt(amount) * BigInt(excessMoisture * (moisture?.percentPerPoint ?? 0)),
    1_000_000n,
  );
  const netPayable = Math.max(0, amount - moistureDeduction - collection.bags * (handlingPerBag ?? 0));
  return { ...collection, amount, netPayable };
}

function sumValues(rows, name) {
  return formatHundredths(rows.reduce((sum, row) => sum + row[name], 0));
}

function listLedgerChanges(entry) {
  const change = entry.kind === 'increase' ? entry.amount : -entry.amount;
  const reversalDate = getReversalDate(entry);
  return [{ ...entry, change }, ...(reversalDate ? [{ ...entry, date: reversalDate, change: -change }] : [])];
}

export function calculateExpectedTotals({ commodities, collections, entries, dateRange: { from, to } }) {
  const counted = collections
    .filter(({ outcome }) => outcome === 'recorded' || outcome === 'received')
    .map((collection) => priceCollection(collection, commodities[collection.commodityIndex]));
  const ledgerChanges = entries.flatMap(listLedgerChanges);
  const changes = [...counted.map((row) => ({ ...row, change: row.netPayable })), ...ledgerChanges];
  const received = counted.filter(({ outcome }) => outcome === 'received');
  const isInRange = ({ date }) => from <= date && date <= to;
  const isUntilRangeEnd = ({ date }) => date <= to;
  const listBalances = (isIncluded) =>
    VILLAGES.map((_, index) =>
      sumValues(
        changes.filter((row) => row.farmerIndex === index && isIncluded(row)),
        'change',
      ),
    );

  return {
    netKg: sumValues(counted.filter(isInRange), 'netWeight'),
    amount: sumValues(counted.filter(isInRange), 'amount'),
    netPayable: sumValues(counted.filter(isInRange), 'netPayable'),
    ledgerChange: sumValues(ledgerChanges.filter(isInRange), 'change'),
    openingBalances: listBalances(({ date }) => date < from),
    closingBalances: listBalances(isUntilRangeEnd),
    currentBalances: listBalances(() => true),
    stockChangeKg: sumValues(received.filter(isInRange), 'netWeight'),
    closingStockKg: sumValues(received.filter(isUntilRangeEnd), 'netWeight'),
  };
}

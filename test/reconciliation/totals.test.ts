import fc from 'fast-check';

import { sumDecimals } from '../../domain/decimal';
import { refreshBalanceCache } from '../../src/database/repositories/balanceCache';
import { getBalanceSummary } from '../../src/database/repositories/duesQueries';
import {
  dimensions,
  getCollectionSummary,
  listGroupTotals,
  listIntervalTotals,
} from '../../src/database/repositories/reports/collectionReports';
import { getDaySummary } from '../../src/database/repositories/reports/daySummary';
import { getStockReport } from '../../src/database/repositories/reports/stockReports';
import { getStatement } from '../../src/database/repositories/statementQueries';
import { readRegister } from '../support/readRegister';
import { setUpBackend } from '../support/setUpBackend';
import { formatMemberCode, recordScenario } from './recordScenario';
import { calculateExpectedTotals, DATES, scenarioArbitrary } from './scenario';

const SEED = Number(process.env.RECONCILIATION_SEED ?? 2027);
const RUN_COUNT = Number(process.env.RECONCILIATION_RUN_COUNT ?? 6);

const fixture = setUpBackend();

/** An empty cell counts as 0, as it does in a spreadsheet's SUM. */
const sumColumn = (rows, name) => sumDecimals(rows.map((row) => String(row[name] ?? 0)));
const sumColumns = (rows, names) => Object.fromEntries(names.map((name) => [name, sumColumn(rows, name)]));

async function expectReportTotals({ devices: { admin } }, dateRange, expected) {
  const { netKg, amount, netPayable } = expected;
  expect(await admin.read((db) => getCollectionSummary(db, { dateRange }))).toMatchObject({
    netKg,
    amount,
    netPayable,
  });

  const breakdowns = [await admin.read((db) => listIntervalTotals(db, { dateRange }, 'day'))];
  for (const dimension of dimensions)
    breakdowns.push(await admin.read((db) => listGroupTotals(db, { dateRange }, dimension)));
  for (const rows of breakdowns) expect(sumColumns(rows, ['netKg', 'amount'])).toEqual({ netKg, amount });

  const { total } = await admin.read((db) => getStockReport(db, { dateRange }));
  expect(total).toMatchObject({ inbound: expected.stockChangeKg, closing: expected.closingStockKg });

  await refreshBalanceCache(admin.session.database);
  const dues = await admin.read((db) => getBalanceSummary(db, { status: 'due', searchText: '' }));
  expect(dues.total).toBe(
    sumDecimals(expected.currentBalances.filter((balance) => !balance.startsWith('-'))),
  );
}

async function expectDaySummaryTotals({ devices }, { from, to }, { netKg, amount, netPayable }) {
  const dailyTotals = [];
  for (const device of Object.values(devices)) {
    for (const date of DATES.filter((value) => from <= value && value <= to)) {
      dailyTotals.push((await device.read((db) => getDaySummary(db, device.session.memberId, date))).totals);
    }
  }
  expect(sumColumns(dailyTotals, ['netKg', 'amount', 'netPayable'])).toEqual({ netKg, amount, netPayable });
}

async function expectStatementTotals({ devices: { admin }, farmerIds }, dateRange, expected) {
  const statements = [];
  for (const farmerId of farmerIds)
    statements.push(await admin.read((db) => getStatement(db, farmerId, dateRange)));
  const lines = statements.flatMap((statement) => statement.lines);
  const sumChanges = (source) =>
    sumColumn(
      lines.filter((line) => line.source === source),
      'balanceChange',
    );

  expect(statements.map((statement) => statement.openingBalance)).toEqual(expected.openingBalances);
  expect(statements.map((statement) => statement.closingBalance)).toEqual(expected.closingBalances);
  expect(sumChanges('collection')).toBe(expected.netPayable);
  expect(sumChanges('entry')).toBe(expected.ledgerChange);
}

async function expectExportTotals({ devices: { admin }, farmerIds }, dateRange, expected) {
  const collectionRows = await readRegister(admin, 'collections', dateRange);
  expect(sumColumn(collectionRows, 'Net weight (kg)')).toBe(expected.netKg);
  expect(sumColumn(collectionRows, 'Amount (₹)')).toBe(expected.amount);
  expect(sumColumn(collectionRows, 'Net payable (₹)')).toBe(expected.netPayable);

  const duesRows = await readRegister(admin, 'dues', dateRange);
  const sumByFarmer = (name) =>
    farmerIds.map((_, index) =>
      sumColumn(
        duesRows.filter((row) => row['Member ID'] === formatMemberCode(index)),
        name,
      ),
    );
  expect(sumByFarmer('Opening balance (₹)')).toEqual(expected.openingBalances);
  expect(sumByFarmer('Due (₹)')).toEqual(expected.closingBalances);
  expect(sumColumn(duesRows, 'Supplied (₹)')).toBe(expected.netPayable);

  expect(sumColumn(await readRegister(admin, 'ledger', dateRange), 'Change in dues (₹)')).toBe(
    expected.ledgerChange,
  );
  expect(sumColumn(await readRegister(admin, 'stock', dateRange), 'Quantity (kg)')).toBe(
    expected.stockChangeKg,
  );
}

const scenarios = fc.sample(scenarioArbitrary, { seed: SEED, numRuns: RUN_COUNT });

it.each(scenarios)(
  `agrees to the paisa in reports, statements and exports, in scenario %# of seed ${SEED}`,
  async (scenario) => {
    const recorded = await recordScenario(fixture.organisation, scenario);
    const expected = calculateExpectedTotals(scenario);

    await expectReportTotals(recorded, scenario.dateRange, expected);
    await expectDaySummaryTotals(recorded, scenario.dateRange, expected);
    await expectStatementTotals(recorded, scenario.dateRange, expected);
    await expectExportTotals(recorded, scenario.dateRange, expected);
  },
);

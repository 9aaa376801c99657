import { addBusinessDays, getBusinessDate } from '../../domain/date';
import { selectChip } from './steps/controls';
import { capturePrintout } from './steps/printouts';
import { demoLogins, test } from './support/fixtures';

const ROLL_WIDTH_PX = 220;
const today = getBusinessDate(new Date());
const DATE_QUERY = `from=${addBusinessDays(today, -20)}&to=${today}`;

test('collection reports', async ({ app, demo, t }) => {
  await demo.runSql(`UPDATE devices SET last_synced_at = now() - interval '2 days'`);
  await app.signIn(demoLogins.admin);
  await app.captureQueryStates('reports', '/reports?period=year');
  await selectChip(app, t('reports.periods.week'));
  await app.capture('reports-collections-filled');
  await app.pressButton(t('reports.stale.agentCount', { count: 1 }));
  await app.capture('reports-stale-agents');
  await app.pressButton(t('common.done'));
  await selectChip(app, t('reports.periods.custom'));
  await selectChip(app, t('reports.measures.amount'));
  await app.capture('reports-collections-dates');
  await app.pressButton(app.getName('Shirur yard'));
  await app.capture('report-collections-filled');
  await app.openPath(`/reports/breakdown?${DATE_QUERY}&dimension=village&measure=amount`);
  await app.capture('report-breakdown-filled');
  await app.openPath(`/reports/breakdown?${DATE_QUERY}&dimension=agent&measure=netKg`);
  await app.capture('report-breakdown-stale-agent');
});

test('stock and harvest reports', async ({ app, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath('/reports?section=stock');
  await app.capture('reports-stock-filled');
  await app.openPath(`/reports/movements?${DATE_QUERY}&category=outbound`);
  await app.capture('report-movements-filled');
  await app.openPath(`/reports/movements?${DATE_QUERY}&category=intakeLoss`);
  await app.capture('report-intake-losses-filled');
  await app.openPath(`/reports/transit-losses?${DATE_QUERY}`);
  await app.capture('report-transit-losses-filled');
  await app.openPath('/reports?section=harvest');
  await app.capture('reports-harvest-filled');
  await app.pressButton(t('reports.harvest.expected', { dates: '' }));
  await app.capture('report-harvests-filled');
});

test('reports of a new organisation', async ({ app, organisation }) => {
  await app.signIn(organisation.admin);
  const pathsByName = {
    'reports-collections': '/reports?section=collections',
    'reports-stock': '/reports?section=stock',
    'reports-harvest': '/reports?section=harvest',
    'report-collections': `/reports/collections?${DATE_QUERY}`,
    'report-movements': `/reports/movements?${DATE_QUERY}&category=outbound`,
    'report-transit-losses': `/reports/transit-losses?${DATE_QUERY}`,
    'report-harvests': '/reports/harvests',
    'day-summary': '/day-summary',
  };
  for (const [name, screenPath] of Object.entries(pathsByName)) {
    await app.openPath(screenPath);
    await app.capture(`${name}-empty`);
  }
});

test('day summary', async ({ app, t }) => {
  await app.signIn(demoLogins.collector);
  await app.openPath('/day-summary');
  await app.pressButton(t('reports.day.previous'));
  await app.capture('day-summary-filled');
  await capturePrintout(app, 'day-summary-printed', t('common.print'), ROLL_WIDTH_PX);
  await app.pressButton(t('reports.day.seeReceipts'));
  await app.capture('day-receipts-filled');
  await app.openPath('/payments');
  await app.capture('dues-not-permitted');
});

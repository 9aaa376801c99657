import { getBusinessDate } from '../../domain/date';
import { getPeriodRange } from '../../domain/reports/period';
import { agentSyncStatus } from '../../src/database/repositories/reports/agentSync';
import { getTransitLoss } from '../../src/database/repositories/reports/lossReports';
import { getStockReport } from '../../src/database/repositories/reports/stockReports';
import { setUpBackend } from '../support/setUpBackend';
import { addDispatch, addStockedWarehouse, addWeighedTrip } from '../support/stockRecords';

const fixture = setUpBackend();
const buildFilter = () => ({ dateRange: getPeriodRange('week', getBusinessDate(new Date())) });

it('leaves a rejected dispatch out of the stock report', async () => {
  const { organisation } = fixture;
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  const device = await organisation.createDevice();
  await device.write((context) => addDispatch(context, ids, '600.00'));
  await organisation.writeAsAdmin((context) => addDispatch(context, ids, '500.00'));

  await device.synchronize();

  const { total } = await device.read((db) => getStockReport(db, buildFilter()));
  expect(total).toMatchObject({ opening: '0.00', outbound: '-500.00', closing: '315.00' });
});

it('reports the transit loss of a trip that another device delivered', async () => {
  const { organisation } = fixture;
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  await organisation.writeAsAdmin((context) => addWeighedTrip(context, ids, '500.00', '497.00'));

  const device = await organisation.createDevice();

  expect(await device.read((db) => getTransitLoss(db, buildFilter()))).toMatchObject({
    recordedKg: '500.00',
    shortageKg: '3.00',
  });
});

it("deletes the agents' sync status at sign-out", async () => {
  const { organisation } = fixture;
  const device = await organisation.createDevice();
  await device.write(({ db, now }) => agentSyncStatus.set(db, { checked_at: now.toISOString(), agents: [] }));

  await device.sessionManager.signOut();
  await device.signIn(organisation.admin);

  expect(await device.read(agentSyncStatus.get)).toBeUndefined();
});

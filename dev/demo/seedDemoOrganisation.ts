import { type Role, roles } from '../../domain/permissions';
import { getQueueCounts } from '../../src/database/queue/queueStatus';
import type { WriteContext } from '../../src/database/writeContext';
import type { Backend } from '../backend/Backend';
import { withClient } from '../backend/databases';
import { addMember, createOrganisation } from '../backend/organisations';
import { SimulatedDevice } from '../simulation/SimulatedDevice';
import { addDemoCollections, addDemoReferenceData } from './demoCollections';
import { addDemoFarms } from './demoFarms';
import { demoLogins } from './demoLogins';
import { addDemoPayments } from './demoPayments';
import { addDemoStockHistory, addDemoStockReferenceData } from './demoStock';
import { addDemoTrips } from './demoTrips';
import { SeededRandom } from './SeededRandom';

const HISTORY_DAY_COUNT = 21;
const MAPPED_FARMER_COUNT = 48;

function isDemoSeeded(backend: Backend): Promise<boolean> {
  return withClient(backend.databaseUrl, async (client) => {
    const phoneNumber = `+91${demoLogins.admin.phoneNumber}`;
    await client.query(`SELECT set_config('app.phone_number', $1, false)`, [phoneNumber]);
    return (await client.query('SELECT FROM members WHERE phone = $1', [phoneNumber])).rowCount === 1;
  });
}

/** Signs in as the demo member of `role`, runs `work` on their device and syncs it. */
async function writeAsRole<Result>(
  backend: Backend,
  role: Role,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const device = new SimulatedDevice(backend);
  try {
    await device.signIn(demoLogins[role]);
    await device.synchronize();
    const result = await device.write(work);
    await device.synchronize();
    const { waitingCount, rejectedCount } = await device.read(getQueueCounts);
    if (waitingCount + rejectedCount > 0) {
      throw new Error(
        `Demo data of ${role} did not sync: ${waitingCount} waiting, ${rejectedCount} rejected`,
      );
    }
    return result;
  } finally {
    await device.destroy();
  }
}

/**
 * Creates the demo organisation through the app's own repositories and sync, unless it exists.
 * `loadFactor`, at most 10, multiplies weights and capacities.
 */
export async function seedDemoOrganisation(backend: Backend, loadFactor = 1): Promise<void> {
  if (await isDemoSeeded(backend)) return;
  const orgId = await createOrganisation(
    backend,
    { name: 'Sahyog Farmer Producer Co.', code: 'SFP' },
    demoLogins.admin,
  );
  for (const role of roles.filter((name) => name !== 'admin'))
    await addMember(backend, orgId, demoLogins[role], [role]);

  const random = new SeededRandom(2027);
  const ids = await writeAsRole(backend, 'admin', (context) =>
    addDemoReferenceData(context, random, { farmerCount: 120, historyDayCount: HISTORY_DAY_COUNT }),
  );
  await writeAsRole(backend, 'field', (context) =>
    addDemoFarms(context, random, ids.farmerIds.slice(0, MAPPED_FARMER_COUNT)),
  );
  await writeAsRole(backend, 'admin', (context) => addDemoStockReferenceData(context, loadFactor));
  await writeAsRole(backend, 'collector', (context) =>
    addDemoCollections(context, random, ids, {
      dayCount: HISTORY_DAY_COUNT,
      averageDailyCount: 12,
      loadFactor,
    }),
  );
  await writeAsRole(backend, 'warehouse', (context) => addDemoStockHistory(context, HISTORY_DAY_COUNT));
  await writeAsRole(backend, 'logistics', addDemoTrips);
  await writeAsRole(backend, 'admin', (context) =>
    addDemoPayments(context, random, { farmerIds: ids.farmerIds, historyDayCount: HISTORY_DAY_COUNT }),
  );
}

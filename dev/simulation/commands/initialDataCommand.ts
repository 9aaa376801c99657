import { saveFarmer } from '../../../src/database/repositories/farmerRepository';
import { assignFarms } from '../../../src/database/repositories/farmRepository';
import { addGradeRate } from '../../../src/database/repositories/gradeRateRepository';
import { listActiveMembers } from '../../../src/database/repositories/memberRepository';
import {
  saveBuyer,
  saveCollectionPoint,
  saveCommodity,
  saveVehicle,
  saveWarehouse,
} from '../../../src/database/repositories/referenceRepository';
import { generateFarmerFields, saveGeneratedFarm } from './farmCommands';
import { recordGeneratedCollection } from './moneyCommands';
import { NO_POSITION } from './settingsCommands';
import { receiveGeneratedIntake, saveGeneratedTrip } from './stockCommands';
import { pickCandidate, type WriteCommand } from './writeCommand';

/** Gives a run the rows that most commands need. They are few, so that devices change the same ones. */
export const initialDataCommand: WriteCommand = {
  name: 'add initial data',
  operations: [],
  weight: 0,
  run: async (context) => {
    const { db, createUuid } = context;
    const commodity_id = createUuid();
    await saveCommodity(context, commodity_id, { name: 'Wheat', icon: 'wheat' });
    for (const grade of ['A', 'B'] as const) {
      await addGradeRate(context, { commodity_id, grade, rate_per_kg: '25.50', valid_from: '2020-01-01' });
    }
    await saveCollectionPoint(context, createUuid(), { name: 'Shirur yard', ...NO_POSITION });
    await saveVehicle(context, createUuid(), { name: 'MH 12', driver_name: null, capacity_kg: null });
    await saveBuyer(context, createUuid(), { name: 'Mill', phone: null, address: null, ...NO_POSITION });
    for (const name of ['Shirur', 'Nashik']) {
      await saveWarehouse(context, createUuid(), { name, capacity_kg: '5000.00', ...NO_POSITION });
      await saveFarmer(context, createUuid(), generateFarmerFields(context, name));
    }

    const farmId = createUuid();
    await saveGeneratedFarm(context, farmId);
    await assignFarms(context, [farmId], pickCandidate(context, await listActiveMembers(db, 'field')).id);
    for (let count = 0; count < 4; count += 1) await recordGeneratedCollection(context);
    await receiveGeneratedIntake(context);
    await saveGeneratedTrip(context, createUuid());
  },
};

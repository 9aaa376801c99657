import { addBusinessDays, getBusinessDate } from '../../../domain/date';
import { NO_DEDUCTION_TERMS, setDeductionTermsOperation } from '../../../domain/deductions';
import { addGradeRateOperation } from '../../../domain/gradeRate';
import { saveOrganisationOperation } from '../../../domain/organisation';
import {
  archiveCollectionPointOperation,
  archiveCommodityOperation,
  saveCollectionPointOperation,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import { archiveWarehouseOperation, saveWarehouseOperation } from '../../../domain/stock/warehouse';
import type { SyncOperation } from '../../../domain/sync/operation';
import {
  archiveBuyerOperation,
  archiveVehicleOperation,
  saveBuyerOperation,
  saveVehicleOperation,
} from '../../../domain/trips/tripReferenceData';
import { addGradeRate } from '../../../src/database/repositories/gradeRateRepository';
import { saveOrganisation } from '../../../src/database/repositories/memberRepository';
import {
  type ArchiveOperation,
  saveBuyer,
  saveCollectionPoint,
  saveCommodity,
  saveVehicle,
  saveWarehouse,
  setArchived,
  setDeductionTerms,
} from '../../../src/database/repositories/referenceRepository';
import { commodities } from '../../../src/database/tables/referenceTables';
import { syncedTables } from '../../../src/database/tables/syncedTables';
import {
  type CommandContext,
  defineCommands,
  generateDecimal,
  generateName,
  hasChance,
  pickEditedRow,
  pickRow,
  type WriteCommand,
} from './writeCommand';

export const NO_POSITION = { lat: null, lng: null };

function createReferenceCommands(
  tableName: 'commodities' | 'collection_points' | 'warehouses' | 'vehicles' | 'buyers',
  [saveOperation, archiveOperation]: [SyncOperation, ArchiveOperation],
  saveRow: (context: CommandContext, id: string, name: string) => Promise<void>,
): WriteCommand[] {
  const table = syncedTables[tableName];
  return [
    {
      name: `save ${tableName}`,
      operations: [saveOperation],
      weight: 2,
      run: async (context) => {
        const row = await pickEditedRow(context, table);
        await saveRow(context, row?.id ?? context.createUuid(), generateName(context, 'NAME'));
      },
    },
    {
      name: `archive ${tableName}`,
      operations: [archiveOperation],
      weight: 0.5,
      run: async (context) => {
        const row = await pickRow(context, table);
        await setArchived(context, archiveOperation, row.id, !row.archived);
      },
    },
  ];
}

export const settingsCommands = defineCommands([
  ...createReferenceCommands(
    'commodities',
    [saveCommodityOperation, archiveCommodityOperation],
    (context, id, name) => saveCommodity(context, id, { name, icon: 'wheat' }),
  ),
  ...createReferenceCommands(
    'collection_points',
    [saveCollectionPointOperation, archiveCollectionPointOperation],
    (context, id, name) => saveCollectionPoint(context, id, { name, ...NO_POSITION }),
  ),
  ...createReferenceCommands(
    'warehouses',
    [saveWarehouseOperation, archiveWarehouseOperation],
    (context, id, name) =>
      saveWarehouse(context, id, { name, capacity_kg: generateDecimal(context, 5000), ...NO_POSITION }),
  ),
  ...createReferenceCommands(
    'vehicles',
    [saveVehicleOperation, archiveVehicleOperation],
    (context, id, name) => saveVehicle(context, id, { name, driver_name: null, capacity_kg: null }),
  ),
  ...createReferenceCommands('buyers', [saveBuyerOperation, archiveBuyerOperation], (context, id, name) =>
    saveBuyer(context, id, { name, phone: null, address: null, ...NO_POSITION }),
  ),
  {
    name: 'add rate',
    operations: [addGradeRateOperation],
    weight: 4,
    run: async (context) => {
      await addGradeRate(context, {
        commodity_id: (await pickRow(context, commodities)).id,
        grade: context.random.pickItem(['A', 'B'] as const),
        rate_per_kg: generateDecimal(context, 80),
        valid_from: addBusinessDays(getBusinessDate(context.now), context.random.nextInteger(-2, 1)),
      });
    },
  },
  {
    name: 'set deductions',
    operations: [setDeductionTermsOperation],
    weight: 3,
    run: async (context) => {
      const terms = {
        tare_per_bag_kg: '0.50',
        handling_per_bag: generateDecimal(context, 20),
        moisture_limit_percent: generateDecimal(context, 15),
        deduction_percent_per_point: generateDecimal(context, 3),
      };
      const { id } = await pickRow(context, commodities);
      await setDeductionTerms(context, id, hasChance(context, 75) ? terms : NO_DEDUCTION_TERMS);
    },
  },
  {
    name: 'save organisation',
    operations: [saveOrganisationOperation],
    weight: 1,
    run: (context) =>
      saveOrganisation(context, {
        name: generateName(context, 'FPO'),
        state: 'Maharashtra',
        district: 'Pune',
      }),
  },
]);

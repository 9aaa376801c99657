import { getVoidError, recordCollectionOperation, voidCollectionOperation } from '../../../domain/collection';
import { getBusinessDate } from '../../../domain/date';
import {
  correctionDirections,
  paymentKinds,
  paymentModes,
  recordCorrectionOperation,
  recordPaymentOperation,
  reverseEntryOperation,
} from '../../../domain/ledger/ledgerEntry';
import { recordCollection, voidCollection } from '../../../src/database/repositories/collectionRepository';
import {
  recordCorrection,
  recordPayments,
  reverseEntry,
} from '../../../src/database/repositories/paymentRepository';
import { listCollectableSeasons } from '../../../src/database/repositories/seasonRepository';
import { collections } from '../../../src/database/tables/collections';
import { ledgerEntries } from '../../../src/database/tables/ledgerTables';
import { collectionPoints, commodities } from '../../../src/database/tables/referenceTables';
import { pickFarmer } from './farmCommands';
import { NO_POSITION } from './settingsCommands';
import { type CommandContext, defineCommands, generateDecimal, pickRow } from './writeCommand';

export async function recordGeneratedCollection(context: CommandContext): Promise<void> {
  const { db, now, random } = context;
  const farmer = await pickFarmer(context);
  const seasons = await listCollectableSeasons(db, farmer.id, getBusinessDate(now));
  await recordCollection(context, {
    id: context.createUuid(),
    farmer_id: farmer.id,
    season_id: random.pickItem([...seasons.map((season) => season.id), null]),
    commodity_id: (await pickRow(context, commodities, ({ archived }) => !archived)).id,
    collection_point_id: (await pickRow(context, collectionPoints, ({ archived }) => !archived)).id,
    bags: random.nextInteger(1, 10),
    gross_kg: generateDecimal(context, 500),
    tare_kg: '0.50',
    grade: random.pickItem(['A', 'A', 'A', 'B'] as const),
    moisture_percent: generateDecimal(context, 25),
    ...NO_POSITION,
  });
}

export const moneyCommands = defineCommands([
  {
    name: 'record collection',
    operations: [recordCollectionOperation],
    weight: 20,
    run: recordGeneratedCollection,
  },
  {
    name: 'void collection',
    operations: [voidCollectionOperation],
    weight: 4,
    run: async (context) => {
      const { id } = await pickRow(context, collections, (row) => !getVoidError(row, context.member));
      await voidCollection(context, id, 'Wrong farmer');
    },
  },
  {
    name: 'pay farmers',
    operations: [recordPaymentOperation],
    weight: 6,
    run: async (context) => {
      const farmerIds = new Set([(await pickFarmer(context)).id, (await pickFarmer(context)).id]);
      const inputs = [...farmerIds].map((farmer_id) => ({
        id: context.createUuid(),
        farmer_id,
        kind: context.random.pickItem(paymentKinds),
        amount: generateDecimal(context, 9000),
        mode: context.random.pickItem(paymentModes),
        entry_date: getBusinessDate(context.now),
        reference: null,
      }));
      await recordPayments(context, inputs);
    },
  },
  {
    name: 'correct balance',
    operations: [recordCorrectionOperation],
    weight: 2,
    run: async (context) => {
      await recordCorrection(context, {
        id: context.createUuid(),
        farmer_id: (await pickFarmer(context)).id,
        direction: context.random.pickItem(correctionDirections),
        amount: generateDecimal(context, 900),
        entry_date: getBusinessDate(context.now),
        reason: 'Opening balance',
      });
    },
  },
  {
    name: 'reverse entry',
    operations: [reverseEntryOperation],
    weight: 5,
    run: async (context) => reverseEntry(context, (await pickRow(context, ledgerEntries)).id, 'Paid twice'),
  },
]);

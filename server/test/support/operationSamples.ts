import { randomUUID } from 'node:crypto';

import { getReversalId } from '../../../domain/ledger/ledgerEntry';
import { getOperationKey } from '../../../domain/sync/operation';
import { syncTables } from '../../src/sync/syncTables';
import { buildFarmItem, buildObservationItem, buildSeasonItem } from './farmItems';
import { buildFarmerItem, buildItem, buildRateItem } from './items';
import { createMember, generatePhoneNumber } from './members';
import { addRow, buildPaymentItem } from './populatedOrganisation';
import { buildStatusItem } from './stock';

export const operationsByKey = Object.fromEntries(
  syncTables
    .flatMap((table) => table.handlers)
    .map(({ operation }) => [getOperationKey(operation), operation]),
);

const getTimestamp = () => new Date().toISOString();
const buildEdit = (id, fields) => ({ id, updated_at: getTimestamp(), ...fields });
const addMember = async ({ admin }) => (await createMember(admin, ['collector'])).id;
const addFarm = ({ actors, farmerId }) => addRow(actors.field, buildFarmItem(farmerId));

/** Each builds a valid payload for `actor` in a populated organisation, and first adds any row that it uses up. */
const payloadBuilders = {
  'organisations.upsert.save': ({ admin }) =>
    buildEdit(admin.orgId, { name: 'Sahyog FPC', state: 'Maharashtra', district: 'Nashik' }),
  'members.upsert.save': ({ collector }) =>
    buildEdit(collector.id, {
      name: 'Sagar B.',
      phone: generatePhoneNumber(),
      email: 'sagar@example.org',
      initial_roles: ['collector'],
    }),
  'members.upsert.set_roles': async (organisation) => ({
    id: await addMember(organisation),
    roles: ['admin'],
  }),
  'members.upsert.set_active': async (organisation) => ({ id: await addMember(organisation), active: false }),

  'commodities.upsert.save': ({ commodityId }) => buildEdit(commodityId, { name: 'Wheat', icon: 'sack' }),
  'commodities.upsert.archive': ({ commodityId }) => ({ id: commodityId, archived: false }),
  'commodities.upsert.set_deductions': ({ commodityId }) => ({
    id: commodityId,
    tare_per_bag_kg: '0.50',
    handling_per_bag: '5.00',
    moisture_limit_percent: '12.00',
    deduction_percent_per_point: '1.00',
    deductions_updated_at: getTimestamp(),
  }),
  'collection_points.upsert.save': ({ collection }) =>
    buildEdit(collection.collection_point_id, { name: 'Shirur yard', lat: 18.83, lng: 74.37 }),
  'collection_points.upsert.archive': ({ collection }) => ({
    id: collection.collection_point_id,
    archived: false,
  }),
  'warehouses.upsert.save': ({ shirurId }) =>
    buildEdit(shirurId, { name: 'Shirur warehouse', capacity_kg: '2000', lat: 18.83, lng: 74.37 }),
  'warehouses.upsert.archive': ({ shirurId }) => ({ id: shirurId, archived: false }),
  'vehicles.upsert.save': ({ vehicleId }) =>
    buildEdit(vehicleId, { name: 'MH 12 AB 4321', driver_name: 'Dilip Kadam', capacity_kg: '700' }),
  'vehicles.upsert.archive': ({ vehicleId }) => ({ id: vehicleId, archived: false }),
  'buyers.upsert.save': ({ buyerId }) =>
    buildEdit(buyerId, { name: 'Godavari Mills', phone: null, address: 'Nashik', lat: 20, lng: 73.79 }),
  'buyers.upsert.archive': ({ buyerId }) => ({ id: buyerId, archived: false }),
  'grade_rates.upsert.add': ({ commodityId }) => buildRateItem(commodityId).payload,

  'farmers.upsert.save': ({ farmerId }) => buildFarmerItem({ id: farmerId, village: 'Pabal' }).payload,
  'farmers.delete.delete': async ({ admin }) => ({ id: await addRow(admin, buildFarmerItem()) }),
  'farms.upsert.save': ({ farmerId, farmId }) => buildFarmItem(farmerId, { id: farmId }).payload,
  'farms.upsert.assign': async (organisation) => ({
    id: await addFarm(organisation),
    assigned_to: organisation.actors.otherField.id,
  }),
  'farms.delete.delete': async (organisation) => ({ id: await addFarm(organisation) }),
  'crop_seasons.upsert.save': ({ farmId }) => buildSeasonItem(farmId).payload,
  'crop_seasons.upsert.set_status': async ({ actors, farmId }) => ({
    id: await addRow(actors.field, buildSeasonItem(farmId)),
    status: 'sown',
  }),
  'observations.upsert.record': ({ farmId, seasonId }) =>
    buildObservationItem(farmId, { season_id: seasonId, photo_ids: [randomUUID()], lat: 18.52, lng: 73.85 })
      .payload,

  'collections.upsert.record': ({ buildCollectionItem }, actor) =>
    buildCollectionItem({ lat: 18.83, lng: 74.37 }, actor).payload,
  'collections.upsert.void': async ({ addCollection }) => ({
    id: (await addCollection(50)).id,
    void_reason: 'Weighed twice',
  }),

  'ledger_entries.upsert.record': ({ farmerId }) => buildPaymentItem(farmerId).payload,
  'ledger_entries.upsert.correct': ({ farmerId }) => ({
    id: randomUUID(),
    farmer_id: farmerId,
    direction: 'increase',
    amount: '50.00',
    entry_date: '2026-04-01',
    reason: 'Opening balance',
    created_at: getTimestamp(),
  }),
  'ledger_entries.upsert.reverse': async ({ admin, farmerId }) => {
    const entryId = await addRow(admin, buildPaymentItem(farmerId));
    return {
      id: getReversalId(entryId),
      reversed_entry_id: entryId,
      entry_date: '2026-04-02',
      reason: 'Wrong farmer',
      created_at: getTimestamp(),
    };
  },

  'trips.upsert.save': ({ buildTripItem }) => buildTripItem('1.00').payload,
  'trips.upsert.change_status': async ({ coordinator, buildTripItem }) => {
    const trip = buildTripItem('1.00');
    await addRow(coordinator, trip);
    return buildStatusItem(trip, 'loaded').payload;
  },
  'stock_movements.upsert.receive': async ({ addCollection, buildReceiveItem, buildLine }) =>
    buildReceiveItem([await addCollection(50)], { weighed_load: [buildLine('49.00')] }).payload,
  'stock_movements.upsert.dispatch': ({ buildDispatchItem, buyerId }) =>
    buildDispatchItem('1.00', { buyer_id: buyerId, sale_rate_per_kg: '28.00' }).payload,
  'stock_movements.upsert.adjust': ({ buildAdjustmentItem }) =>
    buildAdjustmentItem('increase', '1.00').payload,

  'review_flags.upsert.mark_reviewed': async ({ query }) => ({
    id: (await query('SELECT id FROM review_flags'))[0].id,
    reviewed: true,
  }),
  'rejected_records.upsert.decide': async ({ actors, farmId, query }) => {
    const item = buildObservationItem(farmId);
    await actors.otherField.push(item);
    const [{ id }] = await query('SELECT id FROM rejected_records WHERE item_id = $1', [item.id]);
    return { id, status: 'accepted' };
  },
};

export async function buildSampleItem(operationKey, organisation, actor) {
  const buildPayload = payloadBuilders[operationKey];
  if (!buildPayload) throw new Error(`payloadBuilders has no entry for ${operationKey}`);
  return buildItem(operationsByKey[operationKey], await buildPayload(organisation, actor));
}

import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { recordPaymentOperation } from '../../../domain/ledger/ledgerEntry';
import { buildFarmItem, buildObservationItem, buildSeasonItem } from './farmItems';
import { buildItem } from './items';
import { createMember } from './members';
import { api } from './server';
import { createStockFixture } from './stock';

export const JPEG_CONTENT = await sharp({
  create: { width: 80, height: 60, channels: 3, background: 'green' },
})
  .jpeg()
  .toBuffer();

export function buildPaymentItem(farmerId) {
  return buildItem(recordPaymentOperation, {
    id: randomUUID(),
    farmer_id: farmerId,
    kind: 'payment',
    amount: '1000.00',
    mode: 'upi',
    entry_date: '2026-04-01',
    reference: 'UPI-4471',
    known_balance: '0.00',
    known_paid: '0.00',
    created_at: new Date().toISOString(),
  });
}

/** Pushes `item` as `author` and returns the id of its row. */
export async function addRow(author, item) {
  const [result] = await author.push(item);
  if (result.status !== 'applied') throw new Error(`Expected applied, received ${JSON.stringify(result)}`);
  return item.payload.id;
}

/**
 * Creates an organisation with rows in every table, and a client for each actor.
 * `field` and `collector` are the authors of its farm and collections. `otherField` and `otherCollector` are not.
 */
export async function createPopulatedOrganisation() {
  const fixture = await createStockFixture();
  const { admin, collector, manager, coordinator, farmerId, buildCollectionItem } = fixture;
  const field = await createMember(admin, ['field']);
  const actors = {
    admin,
    field,
    otherField: await createMember(admin, ['field']),
    collector,
    otherCollector: await createMember(admin, ['collector']),
    warehouse: manager,
    logistics: coordinator,
  };

  const farmId = await addRow(field, buildFarmItem(farmerId));
  const seasonId = await addRow(field, buildSeasonItem(farmId));
  const photoId = randomUUID();
  const observationId = await addRow(field, buildObservationItem(farmId, { photo_ids: [photoId] }));
  await api
    .put(`/photos/${observationId}?photo_id=${photoId}`)
    .auth(field.accessToken, { type: 'bearer' })
    .type('image/jpeg')
    .send(JPEG_CONTENT)
    .expect(200);

  const collection = await fixture.addCollection(515);
  await addRow(manager, fixture.buildReceiveItem([await fixture.addCollection(10_000)]));
  await addRow(manager, fixture.buildDispatchItem('100.00'));
  const trip = fixture.buildTripItem('1.00');
  await addRow(coordinator, trip);
  await addRow(admin, buildPaymentItem(farmerId));
  // A receipt that is dated tomorrow is flagged, and one with an incorrect amount is kept for review.
  await addRow(
    collector,
    buildCollectionItem({ collected_at: new Date(Date.now() + 86_400_000).toISOString() }),
  );
  await collector.push(buildCollectionItem({ amount: '1.00' }));

  return {
    ...fixture,
    actors,
    farmId,
    seasonId,
    observationId,
    photoId,
    collection,
    vehicleId: trip.payload.vehicle_id,
  };
}

import { randomUUID } from 'node:crypto';

import { recordCollectionOperation } from '../../../domain/collection';
import { saveFarmerOperation } from '../../../domain/farmer';
import { addGradeRateOperation } from '../../../domain/gradeRate';
import { formatReceiptNumber } from '../../../domain/receiptNumber';
import { saveCollectionPointOperation, saveCommodityOperation } from '../../../domain/referenceData';
import { createAdmin, createMember } from './members';

export function buildItem({ table, op, action }, payload) {
  return { id: randomUUID(), table, op, action, payload };
}

export function buildSaveItem(operation, fields) {
  return buildItem(operation, { id: randomUUID(), updated_at: new Date().toISOString(), ...fields });
}

export function buildFarmerItem(overrides = {}) {
  return buildSaveItem(saveFarmerOperation, {
    name: 'Ramesh Patil',
    phone: null,
    village: 'Shirur',
    member_code: randomUUID().slice(0, 8),
    bank_last4: null,
    ...overrides,
  });
}

export function buildRateItem(commodityId, overrides = {}) {
  return buildItem(addGradeRateOperation, {
    id: randomUUID(),
    commodity_id: commodityId,
    grade: 'A',
    rate_per_kg: '25.50',
    valid_from: '2026-01-01',
    created_at: new Date().toISOString(),
    ...overrides,
  });
}

/** Creates an organisation with a collector, a farmer, a point, and wheat at 25.50 for grade A. */
export async function createCollectionFixture() {
  const admin = await createAdmin();
  const collector = await createMember(admin, ['collector']);
  const commodity = buildSaveItem(saveCommodityOperation, { name: 'Wheat', icon: 'wheat' });
  const point = buildSaveItem(saveCollectionPointOperation, { name: 'Shirur yard' });
  const rate = buildRateItem(commodity.payload.id);
  const farmer = buildFarmerItem();
  await admin.push(commodity, point, rate, farmer);
  let sequence = 0;

  /** Builds a collection of 515 kg net. */
  function buildCollectionItem(overrides = {}, agent = collector) {
    const collectedAt = new Date(overrides.collected_at ?? Date.now());
    sequence += 1;
    return buildItem(recordCollectionOperation, {
      id: randomUUID(),
      receipt_no: formatReceiptNumber({
        organisationCode: agent.orgCode,
        agentShortId: agent.agentShortId,
        collectedAt,
        sequence,
      }),
      farmer_id: farmer.payload.id,
      commodity_id: commodity.payload.id,
      commodity: 'Wheat',
      collection_point_id: point.payload.id,
      point_name: 'Shirur yard',
      bags: 10,
      gross_kg: '520.00',
      tare_kg: '5.00',
      net_kg: '515.00',
      grade: 'A',
      grade_rate_id: rate.payload.id,
      rate_per_kg: '25.50',
      amount: '13132.50',
      collected_at: collectedAt.toISOString(),
      lat: null,
      lng: null,
      ...overrides,
    });
  }

  return {
    admin,
    collector,
    commodityId: commodity.payload.id,
    farmerId: farmer.payload.id,
    buildCollectionItem,
  };
}

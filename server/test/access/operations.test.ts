/** Pushes a valid item of each sync operation as each actor. */
import { beforeAll, describe, expect, it } from 'vitest';

import { createAdmin } from '../support/members';
import { buildSampleItem, operationsByKey } from '../support/operationSamples';
import { createPopulatedOrganisation } from '../support/populatedOrganisation';
import { listStoredRows } from '../support/storedRows';
import { accessByTable, actorsByOperation } from './accessMatrix';

/** A row that the member may not read is reported as missing. */
const DENIAL_CODES = ['permission_denied', 'row_not_found'];

/** These items refer to no other row, so in another organisation they create a separate row with the same id. */
const SELF_CONTAINED_OPERATIONS = [
  'members.upsert.save',
  'commodities.upsert.save',
  'collection_points.upsert.save',
  'warehouses.upsert.save',
  'vehicles.upsert.save',
  'buyers.upsert.save',
  'farmers.upsert.save',
];

let organisation;

beforeAll(async () => {
  organisation = await createPopulatedOrganisation();
});

function readOrganisationRows() {
  return Promise.all(
    Object.keys(accessByTable).map((table) => listStoredRows(table, organisation.admin.orgId)),
  );
}

it('has a matrix entry for each sync operation', () => {
  expect(Object.keys(actorsByOperation).toSorted()).toEqual(Object.keys(operationsByKey).toSorted());
});

describe.each(Object.entries(actorsByOperation))('%s', (operationKey, expectedActors) => {
  it('is applied for the actors in the matrix and denied to the others', async () => {
    const outcomes = {};
    const expectedOutcomes = {};
    for (const [name, actor] of Object.entries(organisation.actors)) {
      const [result] = await actor.push(await buildSampleItem(operationKey, organisation, actor));
      outcomes[name] = result.error?.code ?? result.status;
      expectedOutcomes[name] = expectedActors.includes(name) ? 'applied' : expect.toBeOneOf(DENIAL_CODES);
    }
    expect(outcomes).toEqual(expectedOutcomes);
  });

  it("changes nothing for another organisation's admin who knows the ids", async () => {
    const otherAdmin = await createAdmin();
    const item = await buildSampleItem(operationKey, organisation, otherAdmin);
    const rowsBefore = await readOrganisationRows();

    const [{ status }] = await otherAdmin.push(item);

    expect(status).toBe(SELF_CONTAINED_OPERATIONS.includes(operationKey) ? 'applied' : 'rejected');
    expect(await readOrganisationRows()).toEqual(rowsBefore);
  });
});

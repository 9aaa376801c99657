/** Sends invalid and extreme items of every registered sync operation. */
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildFarmerItem } from '../support/items';
import { createAdmin } from '../support/members';
import { buildSampleItem, operationsByKey } from '../support/operationSamples';
import { createPopulatedOrganisation } from '../support/populatedOrganisation';
import {
  createMutationsArbitrary,
  edgeJsonValues,
  listFieldPaths,
  propertyParameters,
  serializeMutated,
} from './mutations';

/** Pushes `itemTexts` between two valid items. Expects a result for each item, and the valid ones to be applied. */
async function expectBatchResolved(member, itemTexts, description) {
  const texts = [JSON.stringify(buildFarmerItem()), ...itemTexts, JSON.stringify(buildFarmerItem())];
  const { status, body } = await member.post('/sync').type('json').send(`{"items":[${texts.join()}]}`);
  expect(status, description).toBe(200);
  expect(body.results, description).toHaveLength(texts.length);
  expect([body.results.at(0).status, body.results.at(-1).status], description).toEqual([
    'applied',
    'applied',
  ]);
}

describe.each(Object.entries(operationsByKey))('%s', (operationKey, { payloadSchema }) => {
  let organisation, sample, paths;
  const buildSample = () => buildSampleItem(operationKey, organisation, organisation.admin);

  beforeAll(async () => {
    organisation = await createPopulatedOrganisation();
    sample = await buildSample();
    paths = listFieldPaths(payloadSchema, sample.payload).map((path) => ['payload', ...path]);
  });

  /** A payload that passes its schema gets a new sample, because applying it may use up the sample's rows. */
  async function serializeMutatedItem(mutations) {
    const text = serializeMutated({ ...sample, id: randomUUID() }, mutations);
    const reachesHandler = payloadSchema.safeParse(JSON.parse(text).payload).success;
    return reachesHandler ? serializeMutated(await buildSample(), mutations) : text;
  }

  it.each(Object.keys(payloadSchema.shape))('resolves a batch with each edge value in %s', async (field) => {
    for (const path of paths.filter(([, name]) => name === field)) {
      const itemTexts = [];
      for (const json of edgeJsonValues) itemTexts.push(await serializeMutatedItem([[path, json]]));
      await expectBatchResolved(organisation.admin, itemTexts, path.join('.'));
    }
  });

  it('resolves a batch with random values in several fields', async () => {
    const batchArbitrary = fc.array(createMutationsArbitrary(paths), { minLength: 10, maxLength: 10 });
    await fc.assert(
      fc.asyncProperty(batchArbitrary, async (batch) => {
        const itemTexts = [];
        for (const mutations of batch) itemTexts.push(await serializeMutatedItem(mutations));
        await expectBatchResolved(organisation.admin, itemTexts);
      }),
      propertyParameters,
    );
  });
});

it.each(['table', 'op', 'action', 'payload', 'unknown_field'])(
  'resolves a batch with each edge value as the %s of an item',
  async (field) => {
    const itemTexts = edgeJsonValues.map((json) => serializeMutated(buildFarmerItem(), [[[field], json]]));
    await expectBatchResolved(await createAdmin(), itemTexts);
  },
);

/** Sends a valid request to each endpoint as each actor. */
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { registerNames } from '../../../domain/exports';
import { createAdmin, createClient, createMember, runAsOwner } from '../support/members';
import { createPopulatedOrganisation } from '../support/populatedOrganisation';
import {
  buildSampleRequest,
  endpointsByKey,
  EXPORT_RANGE,
  getResponseOutcome,
  sendRequest,
} from '../support/requestSamples';
import { api } from '../support/server';
import { actorsByEndpoint, publicEndpointKeys } from './accessMatrix';

/** A row that the member may not read is reported as missing. */
const DENIAL_CODES = ['permission_denied', 'row_not_found'];
/** No forecast is stored near the sample's position. */
const SERVED_OUTCOMES = ['ok', 'weather_unavailable'];

/** These address one row, so another organisation's admin gets an error instead of an empty result. */
const ROW_ENDPOINT_KEYS = [
  'POST /devices/revoke',
  'PUT /photos/{observationId}',
  'GET /photos/{observationId}/{photoId}',
];

const organisation = await createPopulatedOrganisation();
let otherAdmin, deactivatedAdmin, revokedAdmin;

beforeAll(async () => {
  otherAdmin = await createAdmin();
  deactivatedAdmin = await createMember(organisation.admin, ['admin']);
  await runAsOwner(deactivatedAdmin, 'UPDATE members SET active = false WHERE id = $1', [
    deactivatedAdmin.id,
  ]);
  revokedAdmin = await createClient(organisation.admin);
  await api.post('/auth/sign-out').send({ refresh_token: revokedAdmin.refreshToken });
});

async function sendSample(endpointKey, actor) {
  return sendRequest(endpointKey, actor, await buildSampleRequest(endpointKey, organisation));
}

/** Returns the text of a response, or of all the files in a workbook. */
function readResponseText({ body }) {
  const isZipFile = body.subarray(0, 2).toString() === 'PK';
  return (isZipFile ? Object.values(unzipSync(body)) : [body]).map((content) => strFromU8(content)).join();
}

it('has a matrix entry for each endpoint', () => {
  expect([...publicEndpointKeys, ...Object.keys(actorsByEndpoint)].toSorted()).toEqual(
    Object.keys(endpointsByKey).toSorted(),
  );
});

describe.each(Object.entries(actorsByEndpoint))('%s', async (endpointKey, expectedActors) => {
  const getOutcome = async (actor) => getResponseOutcome(await sendSample(endpointKey, actor));
  const { privateText } = await buildSampleRequest(endpointKey, organisation);

  it('serves the actors in the matrix and denies the others', async () => {
    const outcomes = {};
    const expectedOutcomes = {};
    for (const [name, actor] of Object.entries(organisation.actors)) {
      outcomes[name] = await getOutcome(actor);
      expectedOutcomes[name] = expect.toBeOneOf(
        expectedActors.includes(name) ? SERVED_OUTCOMES : DENIAL_CODES,
      );
    }
    expect(outcomes).toEqual(expectedOutcomes);
  });

  it('refuses a request without a token', async () => {
    expect(await getOutcome(null)).toBe('token_invalid');
  });

  it('refuses the unexpired token of a deactivated admin', async () => {
    expect(await getOutcome(deactivatedAdmin)).toBe('member_deactivated');
  });

  it('refuses the unexpired token of a revoked device', async () => {
    expect(await getOutcome(revokedAdmin)).toBe('device_revoked');
  });

  if (privateText) {
    it("discloses the organisation's data to its own admin and not to another's", async () => {
      expect(readResponseText(await sendSample(endpointKey, organisation.admin))).toContain(privateText);
      expect(readResponseText(await sendSample(endpointKey, otherAdmin))).not.toContain(privateText);
    });
  }
});

it.each(ROW_ENDPOINT_KEYS)("%s finds no row for another organisation's admin", async (endpointKey) => {
  expect(getResponseOutcome(await sendSample(endpointKey, otherAdmin))).toBe('row_not_found');
});

it.each(registerNames)(
  "the %s register has the organisation's rows only for its own admin",
  async (register) => {
    const request = { parameters: { register, ...EXPORT_RANGE } };
    const readRegister = async (actor) =>
      readResponseText(await sendRequest('GET /exports/registers/{register}', actor, request));
    const privateNames = /Ramesh Patil|Shirur warehouse/;
    expect(await readRegister(organisation.admin)).toMatch(privateNames);
    expect(await readRegister(otherAdmin)).not.toMatch(privateNames);
  },
);

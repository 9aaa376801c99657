/** Sends invalid and extreme requests to every registered endpoint. */
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hasJsonBody } from '../../src/http/endpoint';
import { CLEAN_ROWS, createCsv, createXlsx } from '../support/farmerFiles';
import { buildObservationItem } from '../support/farmItems';
import { addRow, createPopulatedOrganisation, JPEG_CONTENT } from '../support/populatedOrganisation';
import {
  buildSampleRequest,
  endpointsByKey,
  getResponseOutcome,
  sendRequest,
} from '../support/requestSamples';
import {
  createMutationsArbitrary,
  edgeJsonValues,
  edgeTexts,
  listFieldPaths,
  listPaths,
  propertyParameters,
  serializeMutated,
} from './mutations';

const MAX_JSON_BYTE_COUNT = 5 * 1024 * 1024;
/** Node.js answers a longer URL with 431 before it reaches the server's code. */
const MAX_PARAMETER_LENGTH = 15_000;

const edgeParameters = [...edgeTexts.map(encodeURIComponent), '%', '%ff', '%ed%a0%80'].filter(
  (text) => text.length < MAX_PARAMETER_LENGTH,
);
const bytesArbitrary = fc.uint8Array({ size: 'medium' }).map((bytes) => Buffer.from(bytes));

const organisation = await createPopulatedOrganisation();
const endpointEntries = Object.entries(endpointsByKey);

function hasParameters(endpoint) {
  return !hasJsonBody(endpoint) && Object.keys(endpoint.inputSchema.shape).length > 0;
}

async function expectNoServerError(endpointKey, request, description) {
  const { status } = await sendRequest(endpointKey, organisation.admin, request);
  expect(status, description).toBeLessThan(500);
}

describe.each(endpointEntries.filter(([, endpoint]) => hasJsonBody(endpoint)))(
  '%s',
  async (key, endpoint) => {
    const { body } = await buildSampleRequest(key, organisation);
    const paths = [[], ...listFieldPaths(endpoint.inputSchema, body)];
    const getOutcome = async (request) =>
      getResponseOutcome(await sendRequest(key, organisation.admin, request));

    it.each(paths.map((path) => [path]))('has no server error for each edge value at %j', async (path) => {
      for (const json of edgeJsonValues) {
        await expectNoServerError(key, { body: serializeMutated(body, [[path, json]]) }, json.slice(0, 50));
      }
    });

    it('has no server error for random values in several fields', async () => {
      const property = fc.asyncProperty(createMutationsArbitrary(paths), (mutations) =>
        expectNoServerError(key, { body: serializeMutated(body, mutations) }),
      );
      await fc.assert(property, propertyParameters);
    });

    it.each(['application/json', 'application/json; charset=latin1', 'application/gzip', 'text/plain'])(
      'has no server error for random bytes as %s',
      async (mediaType) => {
        const property = fc.asyncProperty(bytesArbitrary, (file) =>
          expectNoServerError(key, { file, mediaType }),
        );
        await fc.assert(property, propertyParameters);
      },
    );

    it('refuses a request without a body', async () => {
      expect(await getOutcome({})).toBe('invalid_field');
    });

    it('refuses an oversized body', async () => {
      expect(await getOutcome({ body: { ...body, padding: 'x'.repeat(MAX_JSON_BYTE_COUNT) } })).toBe(
        'request_too_large',
      );
    });

    it('refuses a small body that is oversized after decompression', async () => {
      const file = gzipSync(Buffer.alloc(MAX_JSON_BYTE_COUNT + 1, ' '));
      expect(await getOutcome({ file, mediaType: 'application/gzip' })).toBe('request_too_large');
    });
  },
);

describe.each(endpointEntries.filter(([, endpoint]) => hasParameters(endpoint)))(
  '%s',
  async (key, endpoint) => {
    const sample = await buildSampleRequest(key, organisation);
    const names = Object.keys(endpoint.inputSchema.shape);
    const expectNoErrorFor = (name, text) =>
      expectNoServerError(
        key,
        { ...sample, parameters: { ...sample.parameters, [name]: text } },
        `${name} = ${text.slice(0, 50)}`,
      );

    it.each(names)('has no server error for each edge value as %s', async (name) => {
      for (const text of [...edgeParameters, `1&${name}=2`, `1&${name}[a]=2`])
        await expectNoErrorFor(name, text);
    });

    it('has no server error for random parameters', async () => {
      const textArbitrary = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.double().map(String),
        fc.bigInt().map(String),
      );
      const property = fc.asyncProperty(fc.constantFrom(...names), textArbitrary, (name, text) =>
        expectNoErrorFor(name, encodeURIComponent(text)),
      );
      await fc.assert(property, propertyParameters);
    });
  },
);

describe.each(endpointEntries.filter(([, endpoint]) => endpoint.upload))('%s', async (key, { upload }) => {
  const sample = await buildSampleRequest(key, organisation);
  const getOutcome = async (request) =>
    getResponseOutcome(await sendRequest(key, organisation.admin, { ...sample, ...request }));

  it('refuses an oversized file', async () => {
    expect(await getOutcome({ file: Buffer.alloc(upload.maxByteCount + 1) })).toBe('request_too_large');
  });

  it('refuses another media type', async () => {
    expect(await getOutcome({ file: Buffer.from('{}'), mediaType: 'application/json' })).toBe(
      'invalid_field',
    );
  });
});

describe('a damaged file', () => {
  /** Overwrites a range of `file` with random bytes, or cuts the file off. */
  function createDamagedFileArbitrary(file) {
    const offsetArbitrary = fc.nat(file.length);
    return fc.oneof(
      offsetArbitrary.map((length) => file.subarray(0, length)),
      fc
        .tuple(offsetArbitrary, bytesArbitrary)
        .map(([offset, bytes]) =>
          Buffer.concat([file.subarray(0, offset), bytes, file.subarray(offset + bytes.length)]),
        ),
    );
  }

  it('causes no server error as a photo', async () => {
    const property = fc.asyncProperty(createDamagedFileArbitrary(JPEG_CONTENT), async (file) => {
      const photo_id = randomUUID();
      const item = buildObservationItem(organisation.farmId, { photo_ids: [photo_id] });
      const parameters = { observationId: await addRow(organisation.admin, item), photo_id };
      await expectNoServerError('PUT /photos/{observationId}', { parameters, file });
    });
    await fc.assert(property, propertyParameters);
  });

  it.each([
    ['CSV', createCsv],
    ['XLSX', createXlsx],
  ])('causes no server error as a farmer list in %s', async (_format, createFile) => {
    const property = fc.asyncProperty(createDamagedFileArbitrary(await createFile(CLEAN_ROWS)), (file) =>
      expectNoServerError('POST /farmers/import/parse', { file }),
    );
    await fc.assert(property, propertyParameters);
  });
});

describe('a pull cursor', async () => {
  const { cursor } = await organisation.admin.pull({ limit: 1 });
  const fields = JSON.parse(Buffer.from(cursor, 'base64url'));

  it.each(listPaths(fields).map((path) => [path]))(
    'causes no server error for each edge value at %j',
    async (path) => {
      for (const json of edgeJsonValues.filter((text) => text.length < 100)) {
        const since = Buffer.from(serializeMutated(fields, [[path, json]])).toString('base64url');
        await expectNoServerError('GET /changes', { parameters: { since, limit: 1 } }, json);
      }
    },
  );
});

it('refuses any text as an access token', async () => {
  const tokenArbitrary = fc.array(fc.base64String(), { maxLength: 4 }).map((parts) => parts.join('.'));
  const property = fc.asyncProperty(tokenArbitrary, async (accessToken) => {
    expect(getResponseOutcome(await sendRequest('GET /changes', { accessToken }, {}))).toBe('token_invalid');
  });
  await fc.assert(property, propertyParameters);
});

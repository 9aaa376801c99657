/** Replaces parts of a valid input. Values are JSON text, because JSON.stringify cannot produce some of them. */
import fc from 'fast-check';

const NESTING_DEPTH = 10_000;

/** Set PROPERTY_SEED and PROPERTY_RUNS for a longer search. A failure prints its seed. */
export const propertyParameters = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 5),
};

export const edgeTexts = [
  ...['', ' ', '\0', 'a\0b', '\u202e', '😀', "'; --", '%_\\', '../..', '__proto__', 'constructor'],
  // The longest texts that fields accept, in characters of 3 bytes.
  ...[30, 100, 500, 2000, 5000].map((length) => 'क'.repeat(length)),
  ...['0', '-0', '-1', '0.001', '0.01', '1e3', '1e999', 'NaN', 'Infinity', '५२०.५', '1,250'],
  ...['20000', '400000', '2147483648', '99999999', '9999999999.99', '-9999999999999999.99', '9'.repeat(30)],
  ...['0000-00-00', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'],
  ...['1970-01-01T00:00:00.000Z', '2199-12-31T23:59:59.999Z', '+275760-09-13T00:00:00.000Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
];

export const edgeJsonValues = [
  ...edgeTexts.map((text) => JSON.stringify(text)),
  '"\\ud800"',
  ...['null', 'true', 'false', '[]', '[null]', '[[]]', '{}', '{"length":1e9}', '{"__proto__":{"id":1}}'],
  '{"toString":null,"valueOf":null}',
  ...[
    '0',
    '-0',
    '-1',
    '0.5',
    '90',
    '-180',
    '1000',
    '2147483648',
    '9007199254740993',
    '1e308',
    '5e-324',
    '1e999',
  ],
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH),
];

const jsonValueArbitrary = fc.oneof(
  fc.constantFrom(...edgeJsonValues),
  fc.json({ stringUnit: 'binary' }),
  fc.double({ min: -1e12, max: 1e12, noNaN: true }).map((value) => JSON.stringify(value.toFixed(2))),
  fc.double({ min: -180, max: 180, noNaN: true }).map(String),
  fc.date({ noInvalidDate: true }).map((date) => JSON.stringify(date)),
);

/** Lists the path of every property of `value`, at any depth, and of the first element of each array. */
export function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  const entries = Array.isArray(value) ? Object.entries(value).slice(0, 1) : Object.entries(value);
  return entries.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

/** Lists the paths of `sample`, and the optional fields of `schema` that the sample omits. */
export function listFieldPaths(schema, sample) {
  return listPaths({ ...Object.fromEntries(Object.keys(schema.shape).map((key) => [key, null])), ...sample });
}

/** Serialises `value` with each `[path, json]` of `mutations` in place. Of overlapping paths, the shortest wins. */
export function serializeMutated(value, mutations) {
  const replacement = mutations.find(([path]) => path.length === 0);
  if (replacement) return replacement[1];
  if (mutations.length === 0) return JSON.stringify(value);

  const keys = new Set([...Object.keys(value), ...mutations.map(([path]) => path[0])]);
  const members = [...keys].map((key) => {
    const childMutations = mutations
      .filter(([path]) => path[0] === key)
      .map(([path, json]) => [path.slice(1), json]);
    const json = serializeMutated(value[key], childMutations);
    return Array.isArray(value) ? json : `"${key}":${json}`;
  });
  return Array.isArray(value) ? `[${members.join()}]` : `{${members.join()}}`;
}

/** Generates mutations of 1 to 3 of `paths`. */
export function createMutationsArbitrary(paths) {
  return fc.array(fc.tuple(fc.constantFrom(...paths), jsonValueArbitrary), { minLength: 1, maxLength: 3 });
}

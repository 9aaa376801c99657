import { expect, it } from 'vitest';

import { convertToIsoTimestamp } from '../src/database/pool';

it.each([
  ['2027-01-10 06:30:05+00', '2027-01-10T06:30:05.000Z'],
  ['2027-01-10 06:30:05.1+00', '2027-01-10T06:30:05.100Z'],
  ['2027-01-10 06:30:05.123999+00', '2027-01-10T06:30:05.123Z'],
  ['2027-01-10 03:00:05.12+05:30', '2027-01-09T21:30:05.120Z'],
])('converts the PostgreSQL timestamp %s to %s', (text, expected) => {
  expect(convertToIsoTimestamp(text)).toBe(expected);
});

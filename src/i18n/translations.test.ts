import './i18n';

import { t } from 'i18next';

import { errorCodes } from '../../domain/errors';
import { getFailureMessage } from './errorMessages';
import { translations } from './translations';

/** Maps the path of each text to the names of its placeholders. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string')
    return { [path]: node.trim() === '' ? 'empty' : [...new Set(node.match(/{{[^}]+}}/g))].sort() };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => listPlaceholders(child, `${path}.${key}`)),
  );
}

it.each(['hi', 'mr'])('has every English key and placeholder in %s', (language) => {
  expect(listPlaceholders(translations[language])).toEqual(listPlaceholders(translations.en));
});

it('groups the digits of a count', () => {
  expect(t('collections.bagCount', { count: 173000, lng: 'mr' })).toBe('1,73,000 पोती');
});

it('has a text for every error code', () => {
  const { errors } = translations.en;
  expect(errorCodes.filter((code) => !(code in errors || `${code}_other` in errors))).toEqual([]);
});

it.each([
  [{ code: 'invalid_field', params: { field: 'village', reason: 'required' } }, 'Village: Required'],
  [
    { code: 'invalid_field', params: { field: 'id', reason: 'Too big: expected number' } },
    'Check this value',
  ],
  [
    { code: 'invalid_field', params: { field: 'to', reason: 'export_range_reversed' } },
    'The last date cannot be before the first',
  ],
  [
    { code: 'collection_not_voidable', params: { status: 'in_warehouse' } },
    'This receipt cannot be voided, because it is already marked “In warehouse”.',
  ],
  [{ code: 'code_of_a_newer_server', params: {} }, 'The server had a problem. Try again in a little while.'],
])('describes %j', (failure, expected) => {
  expect(getFailureMessage(failure)).toBe(expected);
});

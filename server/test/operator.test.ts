import { describe, expect, it } from 'vitest';

import { loadServerConfig } from '../src/config';
import { createOrganisation } from '../src/organisations/createOrganisation';
import { buildOrganisationOptions, createAdmin } from './support/members';
import { pool } from './support/server';

describe('createOrganisation', () => {
  it('creates only the organisation and its admin', async () => {
    const { tables } = await (await createAdmin()).pull();
    expect(Object.keys(tables)).toEqual(['organisations', 'members']);
    expect(tables.members).toMatchObject([{ name: 'Anita Deshmukh', roles: ['admin'], active: true }]);
  });

  it('names an invalid option', async () => {
    const options = buildOrganisationOptions({ adminPhone: '12345' });
    await expect(createOrganisation(pool, options)).rejects.toThrow('Invalid --admin-phone');
  });

  it('refuses the phone number of an existing member', async () => {
    const options = buildOrganisationOptions({ adminPhone: (await createAdmin()).phone });
    await expect(createOrganisation(pool, options)).rejects.toThrow(
      'A member with this --admin-phone exists',
    );
  });
});

describe('loadServerConfig', () => {
  it('names a missing variable', () => {
    expect(() => loadServerConfig({})).toThrow('AUTH_SECRET: Not set');
  });
});

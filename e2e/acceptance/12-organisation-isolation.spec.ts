import { TestOrganisation } from '../../test/support/TestOrganisation';
import { expect, test } from '../support/fixtures';

test("returns none of another organisation's farmers through the API", async ({
  backend,
  organisation,
  request,
}) => {
  await organisation.addReferenceData();
  const { admin } = await TestOrganisation.create(backend);
  await request.post('/api/auth/otp/request', { data: { phone: admin.phoneNumber } });
  const signIn = await request.post('/api/auth/otp/verify', {
    data: { phone: admin.phoneNumber, code: backend.inbox.getLatestCode(admin.email) },
  });

  const response = await request.get('/api/changes', {
    params: { org_id: organisation.id },
    headers: { Authorization: `Bearer ${(await signIn.json()).access_token}` },
  });

  expect(await organisation.listServerRows('farmers')).toHaveLength(1);
  expect(Object.keys((await response.json()).tables)).toEqual(['organisations', 'members']);
});

import { collections } from '../../src/database/tables/collections';
import { farmers } from '../../src/database/tables/farmers';
import { gradeRates } from '../../src/database/tables/referenceTables';
import { loadStoredSession } from '../../src/services/session/storedSession';
import { invalidateTokens, listLocalRows, listQueue, synchronizeWithTimeout } from '../support/devices';
import { addCollection, addCollections } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, ids, collector, device;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
  collector = await organisation.addMember(['collector']);
  device = await organisation.createDevice(collector);
});

const queueCollections = (count) => device.write((context) => addCollections(context, ids, count));

describe('token refresh', () => {
  beforeEach(async () => {
    await queueCollections(3);
    await invalidateTokens(device, ['accessToken']);
  });

  it('stays signed in with 3 items queued when the refresh times out', async () => {
    await synchronizeWithTimeout(device, '/auth/refresh');
    expect(device.state.status).toBe('signedIn');
    expect(await listQueue(device)).toHaveLength(3);
  });

  it('continues after a lost refresh response', async () => {
    await synchronizeWithTimeout(device, '/auth/refresh', { isDelivered: true });
    await device.synchronize();
    expect(await organisation.listServerRows('collections')).toHaveLength(3);
  });

  it('serves two requests that both need a refresh', async () => {
    const requestChanges = () => device.session.api.request({ url: '/changes' });
    expect(await Promise.all([requestChanges(), requestChanges()])).toMatchObject([
      { has_more: false },
      { has_more: false },
    ]);
  });

  it('keeps every row when the refresh token has expired', async () => {
    await invalidateTokens(device, ['refreshToken']);
    await device.synchronize();
    expect(device.state).toEqual({ status: 'signedOut', endCode: 'token_invalid' });
    await device.signIn(collector);
    expect(await listLocalRows(device, farmers)).toHaveLength(1);
  });
});

describe('sign-out with 40 unsynced receipts', () => {
  beforeEach(async () => {
    await queueCollections(40);
    await device.sessionManager.signOut();
  });

  it('neither shows them to the next member nor uploads them', async () => {
    await device.signIn(await organisation.addMember(['collector']));
    await device.synchronize();
    expect(await listLocalRows(device, collections)).toEqual([]);
    expect(await organisation.listServerRows('collections')).toEqual([]);
  });

  it('syncs them when the member returns', async () => {
    await device.signIn(collector);
    await device.synchronize();
    expect(await organisation.listServerRows('collections')).toHaveLength(40);
  });

  it('deletes the pulled rows', async () => {
    await device.signIn(collector);
    expect(await listLocalRows(device, farmers)).toEqual([]);
  });

  it('continues the receipt sequence', async () => {
    await device.signIn(collector);
    await device.synchronize();
    const id = await device.write((context) => addCollection(context, ids));
    expect((await listLocalRows(device, collections)).find((row) => row.id === id).receipt_no).toMatch(
      /-041$/,
    );
  });
});

describe('sign-out when the pulled rows cannot be deleted', () => {
  let photoFiles;

  beforeEach(async () => {
    ({ photoFiles } = device.session);
    await photoFiles.moveToCache('photo', new Uint8Array(1));
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(device.session.database, 'write').mockRejectedValue(new Error('database or disk is full'));
    await device.sessionManager.signOut();
    logError.mockRestore();
  });

  it('ends the session', () => {
    expect(device.state).toEqual({ status: 'signedOut' });
  });

  it('deletes the cached photos', async () => {
    expect(await photoFiles.findLocalUri('photo')).toBeNull();
  });

  it('shows the rows to no other member', async () => {
    await device.signIn(await organisation.addMember(['collector']));
    expect(await listLocalRows(device, farmers)).toEqual([]);
  });

  it("deletes the rows of a lost role at the member's next sync", async () => {
    await organisation.setMemberRoles(collector, ['logistics']);
    await device.signIn(collector);
    expect(await listLocalRows(device, gradeRates)).not.toEqual([]);
    await device.synchronize();
    expect(await listLocalRows(device, gradeRates)).toEqual([]);
  });
});

describe('deactivation', () => {
  beforeEach(() => organisation.setMemberActive(collector, false));

  it('shows unsynced records first, also with an expired access token', async () => {
    await queueCollections(2);
    await invalidateTokens(device, ['accessToken']);
    await device.synchronize();
    expect(device.state.status).toBe('deactivated');
    expect(await listQueue(device)).toHaveLength(2);
  });

  it('still applies after a restart', async () => {
    await queueCollections(1);
    await device.synchronize();
    await device.restart();
    expect(device.state.status).toBe('deactivated');
  });

  it('signs out at once when nothing is unsynced', async () => {
    await device.synchronize();
    expect(device.state).toEqual({ status: 'signedOut', endCode: 'member_deactivated' });
  });
});

it('signs a revoked device out', async () => {
  const { refreshToken } = await loadStoredSession(device.adapters.secureStorage);
  await device.sessionManager.authApi.revokeRefreshToken(refreshToken);
  await device.synchronize();
  expect(device.state).toEqual({ status: 'signedOut', endCode: 'device_revoked' });
});

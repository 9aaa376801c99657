import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { getRow } from '../rows';
import { members } from '../tables/organisationTables';
import { saveMember } from './memberRepository';

const secondAdmin = { name: 'Meena Kale', phone: '+919000000012', email: null, roles: ['admin'] };
let write, addSyncedRows;

beforeEach(async () => {
  ({ write, addSyncedRows } = await createOfflineSession());
});

async function inviteAdmin(context) {
  const id = context.createUuid();
  await saveMember(context, id, secondAdmin, []);
  return id;
}

/** Returns the member's roles afterwards. */
async function giveUpAdminRole(context) {
  const { name, phone, email, roles } = await getRow(context.db, members, context.memberId);
  await saveMember(context, context.memberId, { name, phone, email, roles: ['field'] }, roles);
  return (await getRow(context.db, members, context.memberId)).roles;
}

describe('giving up the admin role', () => {
  it("is refused while the other admin's invitation has not synced", async () => {
    await write(inviteAdmin);
    await expect(write(giveUpAdminRole)).rejects.toMatchObject({ code: 'last_admin' });
  });

  it('is allowed once the invitation has synced', async () => {
    await addSyncedRows(inviteAdmin);
    expect(await write(giveUpAdminRole)).toEqual(['field']);
  });

  it('is allowed while an edit of the other admin is pending', async () => {
    const id = await addSyncedRows(inviteAdmin);
    await write((context) => saveMember(context, id, { ...secondAdmin, name: 'Meena Patil' }, ['admin']));
    expect(await write(giveUpAdminRole)).toEqual(['field']);
  });
});

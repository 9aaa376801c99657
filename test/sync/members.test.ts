import { saveMember, setMemberActive } from '../../src/database/repositories/memberRepository';
import { getRow } from '../../src/database/rows';
import { members } from '../../src/database/tables/organisationTables';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();

it('deactivates a member although an earlier edit of that member is rejected', async () => {
  const { organisation } = fixture;
  const { id } = await organisation.addMember(['collector']);
  const device = await organisation.createDevice();
  const { phoneNumber: takenPhone } = await organisation.addMember(['field']);

  await device.write(async (context) => {
    const { name, email, roles } = await getRow(context.db, members, id);
    await saveMember(context, id, { name, email, roles, phone: takenPhone }, roles);
    await setMemberActive(context, id, false);
  });
  await device.synchronize();

  const serverMembers = await organisation.listServerRows('members');
  expect(serverMembers.find((member) => member.id === id)).toMatchObject({ active: false });
});

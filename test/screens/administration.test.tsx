import { screen, waitFor } from '@testing-library/react-native';

import { formatFarmerCardCode } from '../../domain/farmerCard';
import { storeServerRows } from '../../src/database/pulledRows';
import { assignFarms } from '../../src/database/repositories/farmRepository';
import { saveMember } from '../../src/database/repositories/memberRepository';
import { farms } from '../../src/database/tables/farmTables';
import { members } from '../../src/database/tables/organisationTables';
import { syncItems } from '../../src/database/tables/queueTables';
import { commodities } from '../../src/database/tables/referenceTables';
import { addFarm } from '../support/farms';
import { addCollection, addReferenceData } from '../support/records';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';

const seedNothing = async () => undefined;

async function addOfficer(context, name, phone) {
  const id = context.createUuid();
  await saveMember(context, id, { name, phone, email: null, roles: ['field'] }, []);
  return id;
}

/** Two field officers, of whom Prakash has one of two farms. */
async function seedTeam(context) {
  const { farmer_id } = await addReferenceData(context);
  const ids = {
    prakashId: await addOfficer(context, 'Prakash Jagtap', '+919000000011'),
    meenaId: await addOfficer(context, 'Meena Kale', '+919000000012'),
  };
  await assignFarms(context, [await addFarm(context, farmer_id)], ids.prakashId);
  await addFarm(context, farmer_id, { name: 'Well field' });
  return ids;
}

describe('members', () => {
  it('queues an invitation', async () => {
    await renderApp({ path: 'members/form' });
    await fillFields({ Name: 'Imran Shaikh', 'Mobile number': '90000 00005', Email: ' Imran@Example.org ' });
    await pressControl(/^Collection agent/, 'checkbox');
    await pressControl('Save member');
    await expectText('imran@example.org');
    await expectText('Pending');
  });

  it('requires a role', async () => {
    await renderApp({ path: 'members/form' });
    await pressControl('Save member');
    await expectText('Choose at least one role');
  });

  it('refuses to demote the only admin', async () => {
    await renderApp({
      seed: async (context) => context.memberId,
      path: (id) => `members/form?memberId=${id}`,
    });
    for (const name of [/^Admin/, /^Field officer/]) await pressControl(name, 'checkbox');
    await pressControl('Save');
    await pressControl('Give up the role');
    await expectText(/^Your organisation needs at least one active admin/);
  });

  it('queues no change of roles for a rename', async () => {
    const { listRows } = await renderApp({
      seed: seedTeam,
      path: (ids) => `members/form?memberId=${ids.meenaId}`,
    });
    await fillFields({ Name: 'Meena Kulkarni' });
    await pressControl('Save');
    await waitFor(async () => expect(await listRows(syncItems)).toMatchObject([{ action: 'save' }]));
  });

  it('assigns every listed farm at once', async () => {
    const { ids, listRows } = await renderApp({
      seed: seedTeam,
      path: ({ meenaId }) => `members/${meenaId}/farms`,
    });
    await pressControl('Select all in this list');
    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
    await pressControl('Save assignments');
    await waitFor(async () =>
      expect((await listRows(farms)).map((farm) => farm.assigned_to)).toEqual([ids.meenaId, ids.meenaId]),
    );
  });

  it('reassigns the farms of a deactivated member', async () => {
    const { ids, listRows } = await renderApp({
      seed: seedTeam,
      path: ({ prakashId }) => `members/${prakashId}/deactivate`,
    });
    await pressControl(/^Assign these farms to: Keep with/);
    await pressControl(/Meena Kale/);
    await pressControl('Deactivate this member');
    await waitFor(async () =>
      expect(await listRows(members)).toContainEqual(
        expect.objectContaining({ id: ids.prakashId, active: false }),
      ),
    );
    expect(await listRows(farms)).toContainEqual(
      expect.objectContaining({ name: 'Canal plot', assigned_to: ids.meenaId }),
    );
  });

  it('reassigns the farms of a member who lost the field role', async () => {
    const { ids, listRows } = await renderApp({
      seed: seedTeam,
      path: ({ prakashId }) => `members/${prakashId}`,
    });
    await pressControl('Edit member');
    await pressControl(/^Collection agent/, 'checkbox');
    await pressControl(/^Field officer/, 'checkbox');
    await pressControl('Save');
    await pressControl('Reassign farms');
    await pressControl(/^Assign these farms to/);
    await pressControl(/Meena Kale/);
    await pressControl('Save assignments');
    await waitFor(async () =>
      expect(await listRows(farms)).toContainEqual(
        expect.objectContaining({ name: 'Canal plot', assigned_to: ids.meenaId }),
      ),
    );
  });

  it('shows a member offline, and says that their phones need a network', async () => {
    await renderApp({ seed: seedTeam, path: ({ prakashId }) => `members/${prakashId}` });
    await expectText('1 farm assigned');
    await expectText('Could not reach the server. Check the network and try again.');
  });
});

describe('set-up', () => {
  it('shows the admin of an empty organisation a checklist', async () => {
    await renderApp({ seed: seedNothing });
    await expectText('0 of 5 done');
  });

  it('counts the steps that are done', async () => {
    await renderApp();
    await expectText('3 of 5 done');
  });

  it('suggests a commodity without creating it', async () => {
    const { listRows } = await renderApp({ seed: seedNothing, path: 'settings/commodities/form' });
    await pressControl('Soybean');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soybean');
    expect(await listRows(commodities)).toEqual([]);
  });

  it("shows the organisation's new name on Home", async () => {
    await renderApp({ path: 'settings/organisation' });
    await fillFields({ Name: 'Shirur Agro FPC' });
    await pressControl('Save');
    await expectText('Shirur Agro FPC');
  });
});

it('lists a flagged receipt until it is marked as reviewed', async () => {
  async function seedFlag(context) {
    const row_id = await addCollection(context, await addReferenceData(context));
    const flag = {
      id: context.createUuid(),
      table_name: 'collections',
      row_id,
      reason: 'rate_superseded',
      reviewed: false,
    };
    await storeServerRows(context.db, 'review_flags', [{ ...flag, created_at: context.now.toISOString() }]);
  }
  await renderApp({ seed: seedFlag });
  await pressControl(/1 record to review/);
  await expectText('Issued at a rate that had been replaced for that day.');
  await pressControl('Mark as reviewed');
  await expectText('Nothing to review');
});

describe('the audit log', () => {
  it('offers a retry without a network', async () => {
    await renderApp({ path: 'audit' });
    await expectText('This needs a network');
  });

  it("shows a change with its previous value in the user's words", async () => {
    const { server } = await renderApp({ path: 'audit' });
    await expectText('This needs a network');
    const entry = {
      id: 1,
      member_id: server.member.id,
      table_name: 'members',
      row_id: server.member.id,
      action: 'updated',
      previous_values: { roles: '["field"]' },
      new_values: { roles: '["collector"]' },
      created_at: new Date().toISOString(),
    };
    server.handlers['/audit'] = () => ({ data: { entries: [entry], has_more: false } });
    await pressControl('Try again');
    await expectText('Roles: Field officer → Collection agent');
  });
});

it.each([
  ['the code on their card', (ids) => formatFarmerCardCode(ids.farmer_id)],
  ['their member ID', () => 'sfp-0412'],
])('fills the collection form with a farmer from %s', async (_name, getCode) => {
  const { ids } = await renderApp({ roles: ['collector'], path: 'collections/new' });
  await pressControl('Scan farmer card');
  await fillFields({ 'Member ID': getCode(ids) });
  await pressControl('Find');
  await expectText('Save and issue receipt');
});

it('opens the privacy page from Profile for any role', async () => {
  await renderApp({ roles: ['logistics'], path: 'profile' });
  await pressControl('What Kothar records');
  await expectText('How you use the app');
});

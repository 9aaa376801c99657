import {
  saveMemberOperation,
  setMemberActiveOperation,
  setMemberRolesOperation,
} from '../../../domain/member';
import { type Role, roles } from '../../../domain/permissions';
import { decideRejectedRecordOperation, markReviewedOperation } from '../../../domain/review';
import { saveMember, setMemberActive } from '../../../src/database/repositories/memberRepository';
import { decideRejectedRecord, markReviewed } from '../../../src/database/repositories/reviewRepository';
import { members } from '../../../src/database/tables/organisationTables';
import { rejectedRecords, reviewFlags } from '../../../src/database/tables/reviewTables';
import { generateLogin } from '../../backend/organisations';
import {
  type CommandContext,
  defineCommands,
  generateName,
  hasChance,
  listRows,
  pickCandidate,
  pickRow,
} from './writeCommand';

function generateRoles(context: CommandContext): Role[] {
  const chosenRoles = roles.filter((role) => hasChance(context, role === 'admin' ? 15 : 45));
  return chosenRoles.length > 0 ? chosenRoles : ['field'];
}

export const administrationCommands = defineCommands([
  {
    name: 'invite member',
    operations: [saveMemberOperation],
    weight: 1,
    run: async (context) => {
      const { name, phoneNumber, email } = generateLogin(generateName(context, 'Member'));
      const fields = { name, phone: `+91${phoneNumber}`, email, roles: generateRoles(context) };
      await saveMember(context, context.createUuid(), fields, []);
    },
  },
  {
    name: 'edit member',
    operations: [saveMemberOperation, setMemberRolesOperation],
    weight: 8,
    run: async (context) => {
      const { id, phone, email, roles: shownRoles } = await pickRow(context, members);
      const newRoles = hasChance(context, 85) ? generateRoles(context) : shownRoles;
      const fields = { name: generateName(context, 'Member'), phone, email, roles: newRoles };
      await saveMember(context, id, fields, shownRoles);
    },
  },
  {
    name: 'deactivate or reactivate member',
    operations: [setMemberActiveOperation],
    weight: 3,
    run: async (context) => {
      const isReactivation = hasChance(context, 60);
      const { id } = await pickRow(context, members, (member) => member.active !== isReactivation);
      await setMemberActive(context, id, isReactivation);
    },
  },
  {
    name: 'review flag',
    operations: [markReviewedOperation],
    weight: 8,
    run: async (context) => {
      // The server gives flags random ids, so another order keeps a seed reproducible.
      const flags = await listRows(context, reviewFlags, (flag) => !flag.reviewed);
      flags.sort((first, second) =>
        (first.row_id + first.reason).localeCompare(second.row_id + second.reason),
      );
      await markReviewed(context, pickCandidate(context, flags).id);
    },
  },
  {
    name: 'decide rejected record',
    operations: [decideRejectedRecordOperation],
    weight: 40,
    run: async (context) => {
      const record = await pickRow(context, rejectedRecords, ({ status }) => status === 'open');
      const correctsCode = record.table_name === 'farmers' && hasChance(context, 30);
      const memberCode = correctsCode ? generateName(context, 'NEW') : undefined;
      await decideRejectedRecord(
        context,
        record.id,
        hasChance(context, 75) ? 'accepted' : 'dismissed',
        memberCode,
      );
    },
  },
]);

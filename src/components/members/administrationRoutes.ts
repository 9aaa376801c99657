import type { RouteDefinitions } from '../../navigation/routeTypes';
import { AuditLogScreen } from '../audit/AuditLogScreen';
import { RecordHistoryScreen } from '../audit/RecordHistoryScreen';
import { PrivacyScreen } from '../profile/PrivacyScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { OrganisationFormScreen } from '../settings/OrganisationFormScreen';
import { AssignFarmsScreen } from './AssignFarmsScreen';
import { DeactivateMemberScreen } from './DeactivateMemberScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MemberListScreen } from './MemberListScreen';
import { ReassignFarmsScreen } from './ReassignFarmsScreen';

export type AdministrationParamList = {
  MemberList: undefined;
  MemberDetail: { memberId: string };
  MemberForm: { memberId?: string } | undefined;
  AssignFarms: { memberId: string };
  ReassignFarms: { memberId: string };
  DeactivateMember: { memberId: string };
  OrganisationForm: undefined;
  Review: undefined;
  AuditLog: undefined;
  RecordHistory: { rowId: string };
  Privacy: undefined;
};

export const administrationRoutes: RouteDefinitions<keyof AdministrationParamList> = {
  MemberList: { component: MemberListScreen, path: 'members', permission: 'manageMembers' },
  MemberDetail: { component: MemberDetailScreen, path: 'members/:memberId', permission: 'manageMembers' },
  MemberForm: { component: MemberFormScreen, path: 'members/form', permission: 'manageMembers' },
  AssignFarms: { component: AssignFarmsScreen, path: 'members/:memberId/farms', permission: 'assignFarms' },
  ReassignFarms: {
    component: ReassignFarmsScreen,
    path: 'members/:memberId/reassign',
    permission: 'assignFarms',
  },
  DeactivateMember: {
    component: DeactivateMemberScreen,
    path: 'members/:memberId/deactivate',
    permission: 'manageMembers',
  },
  OrganisationForm: {
    component: OrganisationFormScreen,
    path: 'settings/organisation',
    permission: 'manageSettings',
  },
  Review: { component: ReviewScreen, path: 'review', permission: 'reviewRecords' },
  AuditLog: { component: AuditLogScreen, path: 'audit', permission: 'reviewRecords' },
  RecordHistory: { component: RecordHistoryScreen, path: 'audit/:rowId', permission: 'reviewRecords' },
  Privacy: { component: PrivacyScreen, path: 'privacy', permission: null },
};

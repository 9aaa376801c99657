import { t } from 'i18next';

import { listActiveMembers } from '../../database/repositories/memberRepository';
import type { HomeTile } from '../home/homeTile';

export const membersTile: HomeTile = {
  titleKey: 'members.title',
  art: 'idCard',
  permission: 'manageMembers',
  open: (navigation) => navigation.navigate('MemberList'),
  loadCaption: async (db) => t('members.activeCount', { total: (await listActiveMembers(db)).length }),
};

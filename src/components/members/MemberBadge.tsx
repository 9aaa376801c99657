import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../database/tables/organisationTables';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../common/SyncBadge';

export function MemberBadge({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SyncBadge state={member.sync_state} />
      {!member.active && <Badge tone="neutral" icon="account-off-outline" label={t('members.deactivated')} />}
    </>
  );
}

import type { ReactNode } from 'react';

import type { Member } from '../../database/tables/organisationTables';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { formatRoles } from './formatRoles';
import { MemberBadge } from './MemberBadge';

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={formatRoles(member.roles)}
      trailing={(!member.active || member.sync_state !== 'synced') && <MemberBadge member={member} />}
      onPress={onPress}
    />
  );
}

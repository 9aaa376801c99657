import type { ReactNode } from 'react';

import { saveMemberOperation } from '../../../domain/member';
import { findRejectedItem } from '../../database/queue/rejectedItems';
import { type FarmTotals, getFarmTotals } from '../../database/repositories/farmRepository';
import { findRow } from '../../database/rows';
import { type Member, members } from '../../database/tables/organisationTables';
import type { Failure } from '../../services/api/apiTypes';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { QueryScreen } from '../common/QueryScreen';

export interface MemberDetails {
  member: Member;
  assignedFarms: FarmTotals;
  /** Why the server rejected the invitation or an edit. */
  rejection: Failure | null | undefined;
}

interface MemberScreenLoaderProps {
  title: string;
  memberId: string;
  children: (details: MemberDetails) => ReactNode;
}

/** Loads the member that a screen is about. */
export function MemberScreenLoader({ title, memberId, children }: MemberScreenLoaderProps): ReactNode {
  const viewer = useProfile().member;
  const query = useLocalQuery(['memberDetails', memberId], async (db) => {
    const member = await findRow(db, members, memberId);
    return (
      member && {
        member,
        assignedFarms: await getFarmTotals(db, { member: viewer, assigneeId: memberId }),
        rejection: (await findRejectedItem(db, saveMemberOperation, memberId))?.last_error,
      }
    );
  });
  return (
    <QueryScreen title={title} skeleton="detail" query={query}>
      {children}
    </QueryScreen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assignFarms } from '../../database/repositories/farmRepository';
import { listAllMembers } from '../../database/repositories/memberRepository';
import type { Farm } from '../../database/tables/farmTables';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { OptionList } from '../common/form/SelectField';
import { FullScreenModal } from '../common/FullScreenModal';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useMemberSession, usePermission } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';

const UNASSIGNED = '';

/** The farm's field officer, whom the admin can change. */
export function FarmOfficerRow({ farm }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const canAssign = usePermission('assignFarms') && !farm.deleted;
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: allMembers } = useLocalQuery(['members'], listAllMembers);
  const closeList = (): void => setIsChoosing(false);

  const assignment = useAction(async (memberId: string) => {
    closeList();
    const assigneeId = memberId === UNASSIGNED ? null : memberId;
    if (assigneeId !== farm.assigned_to)
      await session.write((context) => assignFarms(context, [farm.id], assigneeId));
  });

  if (!allMembers) return null;
  const officerName = allMembers.find((member) => member.id === farm.assigned_to)?.name;
  const officers = allMembers.filter((member) => member.active && member.roles.includes('field'));
  return (
    <>
      <ListRow
        leading={officerName ? <Avatar name={officerName} /> : undefined}
        title={officerName ?? t('farms.unassigned')}
        subtitle={t('farms.officer')}
        trailing={
          canAssign && <Button variant="link" label={t('farms.assign')} onPress={() => setIsChoosing(true)} />
        }
      />
      {isChoosing && (
        <FullScreenModal onClose={closeList}>
          <OptionList
            title={t('farms.assign')}
            options={[
              ...officers.map(({ id, name }) => ({ value: id, label: name })),
              { value: UNASSIGNED, label: t('farms.unassigned') },
            ]}
            selectedValue={farm.assigned_to ?? UNASSIGNED}
            onSelect={assignment.run}
            onClose={closeList}
          />
        </FullScreenModal>
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assignFarms } from '../../database/repositories/farmRepository';
import { listAllMembers } from '../../database/repositories/memberRepository';
import type { Farm } from '../../database/tables/farmTables';
import { Avatar } from '../common/Avatar';
import { OptionList } from '../common/form/SelectField';
import { FullScreenModal } from '../common/FullScreenModal';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession, usePermission } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { EmptySection } from './EmptySection';

const UNASSIGNED = '';

/** The farm's field officer, whom the admin can change. */
export function FarmOfficerRow({ farm }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const canAssign = usePermission('assignFarms') && !farm.deleted;
  const showSaveFeedback = useSaveFeedback();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: allMembers } = useLocalQuery(['members'], listAllMembers);
  const closeList = (): void => setIsChoosing(false);

  const assignment = useAction(async (memberId: string) => {
    closeList();
    const assigneeId = memberId === UNASSIGNED ? null : memberId;
    if (assigneeId === farm.assigned_to) return;
    await session.write((context) => assignFarms(context, [farm.id], assigneeId));
    showSaveFeedback();
  });

  if (!allMembers) return null;
  const officerName = allMembers.find((member) => member.id === farm.assigned_to)?.name;
  const officers = allMembers.filter((member) => member.active && member.roles.includes('field'));
  return (
    <View>
      <SectionHeader
        title={t('farms.officer')}
        action={canAssign ? { label: t('farms.assign'), onPress: () => setIsChoosing(true) } : undefined}
      />
      {officerName ? (
        <ListRow leading={<Avatar name={officerName} />} title={officerName} />
      ) : (
        <EmptySection art="idCard" message={t('farms.unassigned')} />
      )}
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
    </View>
  );
}

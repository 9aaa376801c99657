import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setMemberActive } from '../../database/repositories/memberRepository';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { HistoryButton } from '../audit/HistoryButton';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';
import { AssignedFarmsSection } from './AssignedFarmsSection';
import { DeviceList } from './DeviceList';
import { MemberCard } from './MemberCard';
import { type MemberDetails, MemberScreenLoader } from './MemberScreenLoader';

function MemberDetail({ member, assignedFarms, rejection }: MemberDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const memberId = member.id;
  const isRegistered = member.sync_state !== 'rejected';
  const showSaveFeedback = useSaveFeedback();
  const reactivation = useAction(async () => {
    await session.write((context) => setMemberActive(context, memberId, true));
    showSaveFeedback();
  });
  const editAction = {
    icon: 'pencil-outline' as const,
    label: t('members.edit'),
    onPress: () => navigation.navigate('MemberForm', { memberId }),
  };

  function renderFooter(): ReactNode {
    if (rejection) return <Button {...editAction} />;
    return !member.active && <Button label={t('members.reactivate')} onPress={reactivation.run} />;
  }

  return (
    <Screen title={t('members.itemTitle')} action={editAction} footer={renderFooter()}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <MemberCard member={member} />
      {isRegistered && <AssignedFarmsSection member={member} assignedFarms={assignedFarms} />}
      {isRegistered && <DeviceList memberId={memberId} />}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <HistoryButton rowId={memberId} />
        {isRegistered && member.active && memberId !== session.memberId && (
          <Button
            variant="dangerLink"
            icon="account-off-outline"
            label={t('members.deactivate')}
            onPress={() => navigation.navigate('DeactivateMember', { memberId })}
          />
        )}
      </View>
    </Screen>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MemberScreenLoader title={t('members.itemTitle')} memberId={route.params.memberId}>
      {(details) => <MemberDetail {...details} />}
    </MemberScreenLoader>
  );
}

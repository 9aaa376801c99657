import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setMemberActive } from '../../database/repositories/memberRepository';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { HistoryButton } from '../audit/HistoryButton';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { useAction } from '../common/hooks/useAction';
import { useMemberSession } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { formatHectares } from '../maps/formatArea';
import { DeviceList } from './DeviceList';
import { MemberCard } from './MemberCard';
import { type MemberDetails, MemberScreenLoader } from './MemberScreenLoader';

function MemberDetail({ member, assignedFarms, rejection }: MemberDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const memberId = member.id;
  const isRegistered = member.sync_state !== 'rejected';
  const canTakeFarms = isRegistered && member.active && member.roles.includes('field');
  const reactivation = useAction(() => session.write((context) => setMemberActive(context, memberId, true)));

  return (
    <Screen
      title={t('members.itemTitle')}
      action={{
        icon: 'pencil-outline',
        label: t('members.edit'),
        onPress: () => navigation.navigate('MemberForm', { memberId }),
      }}
      footer={!member.active && <Button label={t('members.reactivate')} onPress={reactivation.run} />}
    >
      <MemberCard member={member} />
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      {(canTakeFarms || assignedFarms.farmCount > 0) && (
        <ListRow
          leading={<ArtDisc name="seedling" />}
          title={t('members.assignedFarms', { count: assignedFarms.farmCount })}
          subtitle={formatHectares(assignedFarms.areaHa)}
          trailing={
            canTakeFarms && (
              <Button
                variant="link"
                label={t('members.assignFarms')}
                onPress={() => navigation.navigate('AssignFarms', { memberId })}
              />
            )
          }
        />
      )}
      {!canTakeFarms && assignedFarms.farmCount > 0 && (
        <Text variant="secondary">{t('members.reassignHint')}</Text>
      )}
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

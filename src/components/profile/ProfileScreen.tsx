import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getQueueCounts } from '../../database/queue/queueStatus';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession, useProfile, useSessionManager } from '../common/hooks/useSession';
import { Icon, type IconName } from '../common/Icon';
import { LanguageChips } from '../common/LanguageChips';
import { ListRow } from '../common/ListRow';
import { RoleBadges } from '../common/RoleBadges';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

/** With a zero-width space, a long address wraps after its @ and not inside a word. */
function allowBreakInEmail(email: string): string {
  return email.replace('@', '@\u200B');
}

function ProfileRow({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon name={icon} color="accent" />
      <View className="flex-1">
        <Text variant="secondary">{label}</Text>
        <Text variant="strong">{value}</Text>
      </View>
    </View>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { appVersion } = useAdapters();
  const { member, organisation } = useProfile();
  const { database } = useMemberSession();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();

  const signOut = useAction(async () => {
    const { waitingCount, rejectedCount } = await database.read(getQueueCounts);
    const count = waitingCount + rejectedCount;
    const isConfirmed = await requestConfirmation({
      title: count > 0 ? t('profile.unsyncedTitle', { count }) : t('profile.signOutTitle'),
      message: count > 0 ? t('profile.unsyncedMessage') : t('profile.signOutMessage'),
      confirmLabel: count > 0 ? t('profile.signOutAnyway') : t('profile.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await sessionManager.signOut();
  });

  return (
    <Screen title={t('tabs.Profile')}>
      <View className="items-center gap-1 pb-2">
        <Avatar name={member.name} size={84} />
        <Text variant="figure" className="mt-1 text-center">
          {member.name}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <RoleBadges roles={member.roles} />
        </View>
      </View>
      <Card className="gap-2">
        <ProfileRow icon="phone-outline" label={t('fields.phone')} value={formatPhoneNumber(member.phone)} />
        {member.email ? (
          <ProfileRow
            icon="email-outline"
            label={t('fields.email')}
            value={allowBreakInEmail(member.email)}
          />
        ) : null}
        <ProfileRow
          icon="office-building-outline"
          label={t('profile.organisation')}
          value={organisation.name}
        />
        <ProfileRow
          icon="map-marker-outline"
          label={t('fields.district')}
          value={`${organisation.district}, ${organisation.state}`}
        />
      </Card>
      <View>
        <SectionHeader title={t('profile.language')} />
        <LanguageChips />
      </View>
      <ListRow
        leading={<ArtDisc name="lock" />}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <View className="grow justify-end gap-3">
        <Button variant="outline" icon="logout" label={t('profile.signOut')} onPress={signOut.run} />
        <Text variant="secondary" className="text-center">
          {t('profile.version', { version: appVersion })}
        </Text>
      </View>
    </Screen>
  );
}

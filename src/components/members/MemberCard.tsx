import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../database/tables/organisationTables';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { RoleBadges } from '../common/RoleBadges';
import { Text } from '../common/Text';
import { MemberBadge } from './MemberBadge';

function ContactLine({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color="text-muted" />
      <Text numberOfLines={1} ellipsizeMode="middle" className="flex-1">
        {value}
      </Text>
    </View>
  );
}

export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} size={56} />
        <Text variant="title" className="flex-1">
          {member.name}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <RoleBadges roles={member.roles} />
        <MemberBadge member={member} />
      </View>
      <View className="gap-1 border-t border-border pt-3">
        <ContactLine icon="phone-outline" label={t('fields.phone')} value={formatPhoneNumber(member.phone)} />
        <ContactLine
          icon="email-outline"
          label={t('fields.email')}
          value={member.email ?? t('common.notGiven')}
        />
      </View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../database/tables/organisationTables';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { RoleBadges } from '../common/RoleBadges';
import { Text } from '../common/Text';
import { MemberBadge } from './MemberBadge';

export function MemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} size={56} />
        <View className="flex-1 gap-1">
          <Text variant="title">{member.name}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <RoleBadges roles={member.roles} />
            <MemberBadge member={member} />
          </View>
        </View>
      </View>
      <View className="border-t border-border pt-2">
        <DetailRow label={t('fields.phone')} value={formatPhoneNumber(member.phone)} />
        <DetailRow label={t('fields.email')} value={member.email ?? t('common.notGiven')} />
      </View>
    </Card>
  );
}

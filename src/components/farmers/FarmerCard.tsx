import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Farmer } from '../../database/tables/farmers';
import { joinDetails } from '../../i18n/format';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface FarmerCardProps {
  farmer: Farmer;
  /** Shown under the name. */
  badge?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function FarmerCard({ farmer, badge, trailing, children }: FarmerCardProps): ReactNode {
  return (
    <Card className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={farmer.name} />
        <View className="flex-1 items-start">
          <Text variant="strong">{farmer.name}</Text>
          <Text variant="secondary">{joinDetails(farmer.village, farmer.member_code)}</Text>
          {badge}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Farmer } from '../../database/tables/farmers';
import { joinDetails } from '../../i18n/format';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface FarmerCardProps {
  farmer: Farmer;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function FarmerCard({ farmer, trailing, children }: FarmerCardProps): ReactNode {
  return (
    <Card className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={farmer.name} />
        <View className="flex-1">
          <Text variant="strong">{farmer.name}</Text>
          <Text variant="secondary">{joinDetails(farmer.village, farmer.member_code)}</Text>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Text } from '../common/Text';

interface LedgerRowProps {
  icon: ReactNode;
  title: string;
  change: string;
  changeColor?: ColorName;
  time: string;
  /** The balance after `change`. */
  balance?: string;
  details: string;
  badge?: ReactNode;
  onPress: () => void;
}

/** A line of a stock ledger or of a farmer's account. Its details take the full width, under the figures. */
export function LedgerRow({
  icon,
  title,
  change,
  changeColor,
  time,
  balance,
  details,
  badge,
  onPress,
}: LedgerRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 border-b border-border py-2.5 active:opacity-60"
    >
      <View className="pt-1">{icon}</View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="strong" className="shrink grow basis-28">
            {title}
          </Text>
          <Text variant="strong" color={changeColor}>
            {change}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="secondary" className="grow">
            {time}
          </Text>
          {balance ? <Text variant="secondary">{balance}</Text> : null}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          {details ? (
            <Text variant="secondary" className="shrink grow">
              {details}
            </Text>
          ) : null}
          {badge}
        </View>
      </View>
    </Pressable>
  );
}

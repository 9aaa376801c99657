import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-px ${backgroundClass}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

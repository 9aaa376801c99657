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

/** The white border sets it apart from a banner of the same tone. */
export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { color, backgroundClass } = tones[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-2xl border border-white px-2.5 ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

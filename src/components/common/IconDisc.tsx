import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, tones } from './tones';

export interface IconDiscProps {
  icon: IconName;
  tone: Tone;
}

/** Marks the kind of a ledger line. */
export function IconDisc({ icon, tone }: IconDiscProps): ReactNode {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${tones[tone].backgroundClass}`}>
      <Icon name={icon} size={20} color={tones[tone].color} />
    </View>
  );
}

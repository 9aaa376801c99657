import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-touch w-touch items-center justify-center rounded-full bg-input-background active:bg-border-strong"
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}
